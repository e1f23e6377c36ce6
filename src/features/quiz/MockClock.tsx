import { use, useEffect, useReducer, type ReactElement } from 'react';
import { View } from 'react-native';

import { MOCK_MINUTES } from '../../domain/session';
import { stopwatchText } from '../../strings/dates';
import { useStrings } from '../../strings/strings';
import { SeenContext } from '../../ui/pageContext';
import { Tag } from '../../ui/Tag';
import type { Stopwatch } from './useStopwatch';

const REFERENCE_MS = MOCK_MINUTES * 60_000;

/** Elapsed time against the exam's length. It never ends the mock. */
export function MockClock({ stopwatch }: { stopwatch: Stopwatch }): ReactElement {
  const t = useStrings();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const elapsed = stopwatch.total();
  useEffect(() => {
    const timer = setTimeout(tick, Math.max(250, 1000 - (elapsed % 1000)));
    return () => clearTimeout(timer);
  });
  const text = `${stopwatchText(elapsed)} / ${stopwatchText(REFERENCE_MS)}`;
  return (
    <View accessible={use(SeenContext)} role="timer" aria-label={`${t.quiz.elapsed} ${text}`}>
      <Tag icon="timer" text={text} colour={elapsed > REFERENCE_MS ? 'signal' : 'onBand'} />
    </View>
  );
}
