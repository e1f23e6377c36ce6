import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Panel } from './Panel';
import { Tag } from './Tag';
import { Text } from './Text';
import { layout } from './theme';

/** The one sentence on a screen that is worth remembering. */
export function Highlight({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Panel testID="point" tint="signalTint">
      <View style={layout.row}>
        <Tag text={label} colour="onSignal" tint="signal" />
      </View>
      <Text variant="point">{text}</Text>
    </Panel>
  );
}
