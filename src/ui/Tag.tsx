import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { layout, usePalette, type Colour } from './theme';

interface Props {
  text: string;
  icon?: IconName;
  colour?: Colour;
  tint?: Colour;
}

/** A few words with an icon, plain or on a small plate. */
export function Tag({ text, icon, colour = 'muted', tint }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tag, tint && [styles.plate, { backgroundColor: palette[tint] }]]}>
      {icon && <Icon name={icon} colour={colour} size={14} weight={3.2} />}
      <Text variant="tag" colour={colour} style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  plate: { paddingHorizontal: 8, paddingVertical: 5, borderRadius: 4 },
});
