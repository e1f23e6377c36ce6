import * as fc from 'fast-check';
import * as v from 'valibot';

import { MemorySchema, recallAt, remember } from '../../src/domain/coach/memory';
import { after, anyAnswer, anyDay, day, right, unsure, wrong } from './histories';

const anyHistory = fc.array(anyAnswer, { minLength: 1, maxLength: 80, size: 'max' });

test('a memory survives storage exactly, whatever the answers and the clock', () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      const memory = after(...history);
      expect(v.parse(MemorySchema, JSON.parse(JSON.stringify(memory)))).toEqual(memory);
    }),
  );
});

test('a sure right answer never leaves a question looking less known than another would', () => {
  fc.assert(
    fc.property(anyHistory, anyDay, fc.constantFrom(unsure, wrong), (history, days, other) => {
      const before = Object.freeze(after(...history));
      expect(remember(before, right(days)).known).toBeGreaterThanOrEqual(
        remember(before, other(days)).known,
      );
    }),
  );
});

test('one right answer may be luck, but several weeks apart are knowledge', () => {
  expect(after(right(0)).known).toBeLessThan(0.5);
  expect(after(right(0), right(30), right(60)).known).toBeGreaterThan(0.5);
});

test('an unsure answer counts for little more than a wrong one', () => {
  expect(after(unsure(0)).known).toBeCloseTo(after(wrong(0)).known, 1);
});

test('repeating an answer straight after its explanation proves nothing', () => {
  const { known, stability } = after(wrong(0));
  expect(after(wrong(0), right(0), right(0))).toMatchObject({ known, stability });
});

test('a spaced review strengthens more than a prompt one, and a lapse undoes it', () => {
  const spaced = after(wrong(0), right(7));
  expect(spaced.stability).toBeGreaterThan(after(wrong(0), right(1)).stability);
  expect(remember(spaced, wrong(14)).stability).toBeLessThan(spaced.stability);
});

test('later answers leave the first one as it was', () => {
  expect(after(wrong(0), right(1), right(-5))).toMatchObject({
    firstAt: day(0).getTime(),
    firstCorrect: false,
  });
});

test('an answer dated next year does not stay fresh until then', () => {
  const misdated = after(wrong(365));
  expect(recallAt(misdated, day(1).getTime())).toBeLessThan(0.5);
  expect(recallAt(remember(misdated, right(1)), day(1).getTime())).toBe(1);
});

test.each([{ stability: 0 }, { known: 1.5 }, { lastAt: 'today' }])(
  'the schema refuses %j',
  (damage) => {
    expect(v.is(MemorySchema, { ...after(right(0)), ...damage })).toBe(false);
  },
);
