import { use, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { pressOnRelease, pressOnSpace } from './browserPress';
import { isDoubleTap, type Tap } from './doubleTap';
import { ExpectContext, SeenContext } from './pageContext';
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
  /** The key of the prepared page that it shows. */
  leadsTo?: string;
  /** The control stays where it is, so a second tap on it is meant. True of all but buttons. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be tapped: thumb-sized, visibly pressed, and deaf to a double tap. */
export function Touchable({
  onPress,
  leadsTo,
  role = 'button',
  repeatable = role !== 'button',
  style,
  ...rest
}: TouchableProps): ReactElement {
  const press = (event: GestureResponderEvent): void => {
    if (accepts(event, repeatable)) onPress();
  };
  const expect = use(ExpectContext);
  // Android lets a keyboard reach a view that is transparent, as a prepared page is.
  const outOfReach = Platform.OS === 'android' && !use(SeenContext);
  const inBrowser = Platform.OS === 'web' && !rest.disabled;
  return (
    <Pressable
      role={role}
      {...(outOfReach && { accessible: false, focusable: false })}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...(inBrowser && pressOnRelease(press, (held) => expect(held ? leadsTo : undefined)))}
      {...(inBrowser && role !== 'button' && pressOnSpace(onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
