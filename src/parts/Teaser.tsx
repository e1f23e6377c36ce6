import type { ReactElement } from 'react';

import { useStack } from '../context/routes';
import { useStrings } from '../strings/strings';
import { LabelRow } from '../ui/Row';

/** Names what is locked, holds none of its text, and opens Premium. */
export function Teaser({ label }: { label: string }): ReactElement {
  const stack = useStack();
  const t = useStrings();
  return (
    <LabelRow
      icon="lock"
      label={label}
      note={t.explanation.unlock}
      onPress={() => stack.navigate('Premium')}
    />
  );
}
