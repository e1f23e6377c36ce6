import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useApp } from '../../context/app';

export interface Stopwatch {
  /** The session's milliseconds so far. */
  total(): number;
  /** Hands over the milliseconds not yet stored with the session, to be stored. */
  lap(): number;
}

function createStopwatch(stored: () => number): Stopwatch & { start(): void; stop(): number } {
  let since: number | null = null;
  const running = (): number => (since === null ? 0 : performance.now() - since);
  const restart = (from: number | null): number => {
    const spent = running();
    since = from;
    return spent;
  };
  return {
    total: () => stored() + running(),
    lap: () => restart(performance.now()),
    stop: () => restart(null),
    start: () => void (since ??= performance.now()),
  };
}

/** Counts the time for which the session is on screen and the app in the foreground. */
export function useStopwatch(sessionId: string): Stopwatch {
  const { records } = useApp();
  const [stopwatch] = useState(() =>
    createStopwatch(() => records.openSessions.get().get(sessionId)?.elapsedMs ?? 0),
  );
  useFocusEffect(
    useCallback(() => {
      const pause = (): void => records.addTime(sessionId, stopwatch.stop());
      stopwatch.start();
      const appState = AppState.addEventListener('change', (state) =>
        state === 'active' ? stopwatch.start() : pause(),
      );
      return () => {
        appState.remove();
        pause();
      };
    }, [records, sessionId, stopwatch]),
  );
  return stopwatch;
}
