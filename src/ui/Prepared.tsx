import { Activity, createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from './theme';

const ShownContext = createContext(true);

/** Builds a page in idle time, out of sight, so that the tap which shows it has little left to do. */
export function Prepared({
  shown,
  children,
}: {
  shown: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden={!shown} collapsable={false} style={shown && layout.fill}>
      <ShownContext value={shown}>
        <Activity mode={shown ? 'visible' : 'hidden'}>{children}</Activity>
      </ShownContext>
    </View>
  );
}

/** A test id means "this is on screen", so a page that is only prepared has none. */
export function useShownID(testID: string | undefined): string | undefined {
  return testID !== undefined && use(ShownContext) ? testID : undefined;
}
