import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

import { SeenContext } from './pageContext';

const POP_MS = 160;

/** Swells once and settles. It starts at full size, so the first frame is already readable. */
export function Pop({ children }: { children: ReactNode }): ReactElement {
  const [time] = useState(() => new Animated.Value(0));
  const seen = use(SeenContext);
  useEffect(() => {
    if (!seen) return;
    const pop = Animated.timing(time, {
      toValue: 1,
      duration: POP_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced || pop.start());
    return pop.stop;
  }, [seen, time]);
  const scale = time.interpolate({ inputRange: [0, 0.4, 1], outputRange: [1, 1.18, 1] });
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
