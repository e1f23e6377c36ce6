import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTES } from '../ui/theme';

/** Carries on the native splash screen's colour, the same in both themes, while the records open. */
export function SplashScreen(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: PALETTES.light.band }]} />;
}
