import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, usePalette, type Colour } from './theme';

export function Panel({
  tint = 'sunken',
  style,
  ...rest
}: ViewProps & { tint?: Colour }): ReactElement {
  return <View style={[styles.panel, { backgroundColor: usePalette()[tint] }, style]} {...rest} />;
}

const styles = StyleSheet.create({ panel: { padding: 12, gap: 8, borderRadius: RADIUS } });
