import type { ReactElement } from 'react';

import { Body, Screen } from '../ui/Screen';
import { BackSign } from './BackSign';
import { Teaser } from './Teaser';

/** What is left of a screen when a refund locks its content while it is open. */
export function LockedScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen>
      <BackSign title={title} />
      <Body>
        <Teaser label={title} />
      </Body>
    </Screen>
  );
}
