import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { afterPaint } from '../ui/afterPaint';
import { layout } from '../ui/theme';

/**
 * Does for a browser what a phone's navigator does itself: keeps the keyboard out of a screen that
 * is covered, and returns the focus to where it was when the screen is shown again.
 */
function BrowserScene({ children }: { children: ReactNode }): ReactElement {
  const shown = useIsFocused();
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(
    () =>
      shown ? afterPaint(() => lastFocused.current?.focus({ preventScroll: true })) : undefined,
    [shown],
  );
  return (
    <View
      style={shown ? layout.fill : styles.covered}
      onFocus={({ target }) => (lastFocused.current = target as unknown as HTMLElement)}
    >
      {children}
    </View>
  );
}

export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === 'web' ? <BrowserScene>{children}</BrowserScene> : children;
}

const styles = StyleSheet.create({ covered: { display: 'none' } });
