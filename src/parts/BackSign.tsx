import type { ComponentProps, ReactElement } from 'react';

import { useStack } from '../context/routes';
import { useStrings } from '../strings/strings';
import { IconButton } from '../ui/Button';
import { Sign } from '../ui/Screen';

/** The sign of a screen that was pushed over another. */
export function BackSign(props: ComponentProps<typeof Sign>): ReactElement {
  const stack = useStack();
  const t = useStrings();
  return (
    <Sign
      left={
        <IconButton
          testID="back"
          icon="back"
          colour="onBand"
          label={t.common.back}
          onPress={stack.goBack}
        />
      }
      {...props}
    />
  );
}
