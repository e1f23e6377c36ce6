import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { isDoubleTap, type Tap } from './doubleTap';
import { useShownID } from './Prepared';
import { TARGET } from './theme';

/** Shared by all controls, since a double tap's second half lands on whatever the first revealed. */
let lastTap: Tap | null = null;

function accepts(event: GestureResponderEvent | undefined, repeatable: boolean): boolean {
  // Keyboards and screen readers press without a position.
  const tap = event?.nativeEvent?.pageY
    ? { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, time: event.timeStamp }
    : null;
  if (tap && lastTap && isDoubleTap(lastTap, tap)) return false;
  lastTap = repeatable ? null : tap;
  return true;
}

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress(): void;
  /** The control stays where it is, so a second tap on it is meant. True of all but buttons. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be tapped: thumb-sized, visibly pressed, and deaf to a double tap. */
export function Touchable({
  onPress,
  role = 'button',
  repeatable = role !== 'button',
  style,
  testID,
  ...rest
}: TouchableProps): ReactElement {
  // In a browser, Space presses buttons only, though it should also work a checkbox or a switch.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      testID={useShownID(testID)}
      onPress={(event) => accepts(event, repeatable) && onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
