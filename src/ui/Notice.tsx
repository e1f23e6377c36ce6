import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Panel } from './Panel';
import { Text } from './Text';
import { layout } from './theme';

const TONES = {
  good: { icon: 'check', colour: 'right', tint: 'rightTint' },
  bad: { icon: 'warning', colour: 'wrong', tint: 'wrongTint' },
  plain: { icon: 'info', colour: 'ink', tint: 'signalTint' },
} as const;
export type Tone = keyof typeof TONES;

/** A message that is read out when it appears. */
export function Notice({
  tone,
  text,
  children,
}: {
  tone: Tone;
  text: string;
  children?: ReactNode;
}): ReactElement {
  const { icon, colour, tint } = TONES[tone];
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Panel tint={tint}>
      <View role="alert" style={layout.row}>
        <Icon name={icon} colour={colour} size={20} />
        <Text variant="item" style={layout.fill}>
          {text}
        </Text>
      </View>
      {children}
    </Panel>
  );
}
