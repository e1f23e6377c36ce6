import * as fc from 'fast-check';

import { BANK, firstFields, FREE_POOL } from '../../bench/simulation/bank';
import { forecastScore, questionsUntilForecast } from '../../src/domain/coach/forecast';
import type { MemoryOf } from '../../src/domain/coach/progress';
import { anyDay, anyProgress, day, right, studied, wrong } from './histories';

const forecastOf = (memoryOf: MemoryOf) => forecastScore({ bank: BANK, memoryOf, now: day(20) })!;
const halfRight = (_: unknown, at: number) => [at % 2 ? right(0) : wrong(0)];

test('there is a forecast exactly when no more questions are needed, and its range is sound', () => {
  fc.assert(
    fc.property(anyProgress, anyDay, (memoryOf, days) => {
      const forecast = forecastScore({ bank: BANK, memoryOf, now: day(days) });
      expect(forecast === null).toBe(questionsUntilForecast({ bank: BANK, memoryOf }) > 0);
      if (!forecast) return;
      const scale = [0, forecast.low, forecast.score, forecast.high, 100];
      expect(scale).toEqual(scale.filter(Number.isInteger).sort((a, b) => a - b));
      expect(forecast.high - forecast.low).toBeLessThanOrEqual(20);
    }),
  );
});

test('only different questions bring the forecast nearer, and the free ones are enough', () => {
  const repeated = studied(FREE_POOL.slice(0, 20), () => [right(0), right(1), right(2)]);
  expect(questionsUntilForecast({ bank: BANK, memoryOf: repeated })).toBe(30);
  expect(questionsUntilForecast({ bank: BANK, memoryOf: studied(FREE_POOL, halfRight) })).toBe(0);
});

test('learning the free questions by heart adds a point at most', () => {
  const drill = Array.from({ length: 19 }, (_, days) => right(days + 1));
  const drilled = studied(FREE_POOL, (question, at) => [...halfRight(question, at), ...drill]);
  const once = studied(FREE_POOL, halfRight);
  expect(forecastOf(drilled).score - forecastOf(once).score).toBeLessThanOrEqual(1);
});

test('guessing is a clear fail, and knowing everything a clear pass', () => {
  const guessing = studied(FREE_POOL, (_, at) => [at % 4 ? wrong(0) : right(0)]);
  expect(forecastOf(guessing).high).toBeLessThan(50);
  expect(forecastOf(studied(FREE_POOL, () => [right(0)])).low).toBeGreaterThan(70);
});

test('the range narrows with more questions, and more so when they cover every field', () => {
  const widthAfter = (questions: typeof BANK) => {
    const { low, high } = forecastOf(studied(questions, halfRight));
    return high - low;
  };
  expect(widthAfter(firstFields(2))).toBeLessThan(widthAfter(FREE_POOL));
  expect(widthAfter(BANK.filter((_, at) => at % 3 === 0))).toBeLessThan(widthAfter(firstFields(2)));
});

test('first answers that improved with study forecast more than the same ones in reverse', () => {
  const improving = studied(BANK, (_, at) => [at % 2 ? right(10) : wrong(0)]);
  const worsening = studied(BANK, (_, at) => [at % 2 ? right(0) : wrong(10)]);
  expect(forecastOf(improving).score).toBeGreaterThan(forecastOf(worsening).score);
});
