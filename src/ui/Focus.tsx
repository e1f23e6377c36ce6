import { use, useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { afterPaint } from './afterPaint';
import { SeenContext } from './pageContext';

function moveFocus(view: View | null): void {
  if (!view) return;
  if (Platform.OS === 'web') (view as unknown as HTMLElement).focus({ preventScroll: true });
  else AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Takes the keyboard's and the screen reader's focus when it appears, so it is read out first. */
export function Focus({ style, ...rest }: ViewProps): ReactElement {
  const view = useRef<View>(null);
  const seen = use(SeenContext);
  useEffect(() => (seen ? afterPaint(() => moveFocus(view.current)) : undefined), [seen]);
  return (
    <View
      ref={view}
      accessible={seen}
      {...(Platform.OS === 'web' && { tabIndex: -1 })}
      style={[styles.unringed, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ unringed: { outlineStyle: 'solid', outlineWidth: 0 } });
