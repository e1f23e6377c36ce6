export interface Tap {
  x: number;
  y: number;
  time: number;
}

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 32;

/** Soon after the first tap and in the same place. A quick tap somewhere else is a new tap. */
export function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    Math.abs(second.time - first.time) < DOUBLE_TAP_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_DISTANCE
  );
}
