import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

import type { Observable } from '../domain/observable';

/**
 * Follows a value. A screen that is covered catches up only when it is shown again, so that an
 * answer does not also redraw Home and Analysis beneath the quiz.
 */
export function useObserved<T>(source: Observable<T>): T {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        source.subscribe(() => {
          if (screen?.isFocused() ?? true) onChange();
        }),
        screen?.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [source, screen],
  );
  return useSyncExternalStore(subscribe, source.get);
}
