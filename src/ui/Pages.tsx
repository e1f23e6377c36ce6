import {
  memo,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { usePainted } from './afterPaint';
import { ExpectContext, SeenContext } from './pageContext';

/** A test id means "this is on screen". Phones' tools pass over hidden views, but a browser's do not. */
function showTestIDs(page: HTMLElement, shown: boolean): void {
  const [from, to] = shown ? ['data-waiting', 'data-testid'] : ['data-testid', 'data-waiting'];
  for (const element of page.querySelectorAll(`[${from}]`)) {
    element.setAttribute(to, element.getAttribute(from)!);
    element.removeAttribute(from);
  }
}

interface SlotProps {
  shown: boolean;
  seen: boolean;
  expected: boolean;
  children: ReactElement;
}

const Slot = memo(function Slot({ shown, seen, expected, children }: SlotProps): ReactElement {
  const slot = useRef<View>(null);
  useLayoutEffect(() => {
    if (Platform.OS === 'web') showTestIDs(slot.current as unknown as HTMLElement, shown);
  }, [shown]);
  return (
    <View
      ref={slot}
      aria-hidden={!shown}
      collapsable={false}
      style={[
        styles.slot,
        !shown && styles.aside,
        !(shown || seen || expected) && styles.unpainted,
      ]}
    >
      <SeenContext value={seen}>{children}</SeenContext>
    </View>
  );
});

/**
 * Shows the first of these keyed pages. The others, which one tap could lead to, are built and laid
 * out while the user reads, so that tap only moves one into view. They are added, updated and
 * dropped only once its result is on screen.
 */
export function Pages({ pages }: { pages: [ReactElement, ...ReactElement[]] }): ReactElement {
  const [current] = pages;
  const painted = usePainted(pages);
  const prepared = useDeferredValue(painted);
  const [expected, expect] = useState<string>();
  const isCurrent = ({ key }: ReactElement): boolean => key === current.key;
  // In a fixed order, since a phone reorders views by detaching them, the one on screen included.
  const slots = [...(prepared?.some(isCurrent) ? prepared : [current])].sort((a, b) =>
    a.key! < b.key! ? -1 : 1,
  );
  return (
    <ExpectContext value={expect}>
      {slots.map((page) => (
        <Slot
          key={page.key}
          shown={isCurrent(page)}
          seen={page.key === painted?.[0].key}
          expected={page.key === expected}
        >
          {isCurrent(page) ? current : page}
        </Slot>
      ))}
    </ExpectContext>
  );
}

// A browser moves a layer at no cost, but repaints when `visibility` changes. So that changes while
// the finger is still down, and for the page that is left, once the new one is on screen.
const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    ...Platform.select<object>({ web: { willChange: 'transform' } }),
  },
  aside: Platform.select<object>({
    web: { transform: 'translateX(-100vw)' },
    // With `display: none`, a page would get its layout, and on iOS its views, only when shown.
    default: { opacity: 0, pointerEvents: 'none' },
  }),
  unpainted: Platform.select<object>({ web: { visibility: 'hidden' }, default: {} }),
});
