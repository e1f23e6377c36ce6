import type { KeyboardEvent, TouchEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';

let isPlainTap = false;
let isClickSpent = false;

/** A press also ends on a key's release, which has no `nativeEvent`, and when it is called off. */
function isLastFingerLifted({
  nativeEvent,
}: {
  nativeEvent?: { type?: string; touches: unknown[] };
}): boolean {
  return ['touchend', 'mouseup'].includes(nativeEvent?.type ?? '') && !nativeEvent?.touches.length;
}

/**
 * Has a control answer as it does on a phone: pressed as the finger lands, and acting as it lifts.
 * react-native-web waits for the click, before which a browser plays a mouse's events. A press that
 * moved, or stopped a scroll, is still left to the browser to judge.
 */
export function pressOnRelease(
  press: (event: GestureResponderEvent) => void,
  onHold: (held: boolean) => void,
): object {
  return {
    delayPressIn: 0,
    onMouseDown() {
      isPlainTap = true;
      isClickSpent = false;
    },
    // A touch that stops a scroll is the one that cannot be cancelled.
    onTouchStart: ({ cancelable }: TouchEvent) => (isPlainTap = cancelable),
    onPressIn: () => onHold(true),
    onPressMove: () => (isPlainTap = false),
    onPressOut(event: GestureResponderEvent) {
      onHold(false);
      if (!isPlainTap || !isLastFingerLifted(event)) return;
      // This stops a touch's click. A mouse's cannot be stopped, and comes within this task.
      event.preventDefault();
      isClickSpent = true;
      setTimeout(() => (isClickSpent = false));
      press(event);
    },
    onPress(event: GestureResponderEvent) {
      if (!isClickSpent) press(event);
    },
  };
}

/** In a browser, Space presses buttons only, though it should also work a checkbox or a switch. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
