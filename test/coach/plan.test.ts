import * as fc from 'fast-check';

import { BANK, FREE_POOL } from '../../bench/simulation/bank';
import { seededRandom } from '../../bench/simulation/seededRandom';
import { localDate } from '../../src/domain/calendar';
import { pickToday, type PlanRequest } from '../../src/domain/coach/plan';
import { anyDay, anyProgress, day, right, studied, unsure, wrong } from './histories';

function plan(request: Partial<PlanRequest>): string[] {
  return pickToday({
    pool: BANK,
    memoryOf: () => null,
    now: day(3),
    examDate: localDate(day(30)),
    count: 20,
    random: seededRandom(1),
    ...request,
  });
}

const idsOf = (questions: typeof BANK) => questions.map(({ id }) => id);
const topicOf = (id: string) => BANK.find((question) => question.id === id)!.topic;

test('the plan is as many different questions of the pool as were asked for, or all of it', () => {
  const anyRequest = fc.record({
    pool: fc.subarray([...BANK]),
    memoryOf: anyProgress,
    now: anyDay.map(day),
    examDate: fc.option(anyDay.map((days) => localDate(day(days)))),
    count: fc.nat(100),
    random: fc.integer().map(seededRandom),
  });
  fc.assert(
    fc.property(anyRequest, (request) => {
      const ids = pickToday(request);
      expect(ids).toHaveLength(Math.min(request.count, request.pool.length));
      expect(request.pool.filter(({ id }) => ids.includes(id))).toHaveLength(ids.length);
    }),
  );
});

test('an empty pool gives an empty plan', () => {
  expect(plan({ pool: [] })).toEqual([]);
});

describe.each([
  ['wrong', wrong],
  ['unsure', unsure],
])('a question whose answer was %s', (_, answer) => {
  const memoryOf = studied(FREE_POOL, (_, at) => [at === 7 ? answer(0) : right(0)]);

  test.each([null, localDate(day(3)), localDate(day(400))])(
    'comes before the right ones, with exam date %s',
    (examDate) => {
      expect(plan({ pool: FREE_POOL, memoryOf, examDate, count: 1 })).toEqual([FREE_POOL[7]!.id]);
    },
  );

  test('returns the next day, though hundreds are unseen', () => {
    expect(plan({ memoryOf, now: day(1) })).toContain(FREE_POOL[7]!.id);
  });
});

test('unseen questions come before those that were right at first sight', () => {
  const memoryOf = studied(FREE_POOL.slice(20), () => [right(0)]);
  expect(plan({ pool: FREE_POOL, memoryOf }).sort()).toEqual(idsOf(FREE_POOL.slice(0, 20)).sort());
});

test('old mistakes take over from unseen questions as the exam nears', () => {
  const memoryOf = studied(FREE_POOL, () => [wrong(-14)]);
  expect(plan({ memoryOf, examDate: localDate(day(60)) }).filter(memoryOf)).toHaveLength(2);
  expect(plan({ memoryOf, examDate: localDate(day(4)) }).filter(memoryOf)).toHaveLength(20);
});

test('a second plan on one local day repeats nothing, even across midnight UTC', () => {
  const dawn = 2.7;
  const memoryOf = studied(FREE_POOL, (_, at) => (at < 40 ? [wrong(dawn)] : [right(0), right(2)]));
  expect(plan({ pool: FREE_POOL, memoryOf, now: day(3.4) }).sort()).toEqual(
    idsOf(FREE_POOL.slice(40)).sort(),
  );
});

test('once the whole pool was answered today, its mistakes come first', () => {
  const memoryOf = studied(FREE_POOL, (_, at) => [at < 20 ? wrong(3) : right(2.9)]);
  expect(plan({ pool: FREE_POOL, memoryOf }).sort()).toEqual(idsOf(FREE_POOL.slice(0, 20)).sort());
});

test('a past exam date is as good as none', () => {
  const memoryOf = studied(FREE_POOL, (_, at) => [wrong(-at)]);
  expect(plan({ memoryOf, examDate: localDate(day(2)) })).toEqual(
    plan({ memoryOf, examDate: null }),
  );
});

test('the first plan takes each question from a different topic', () => {
  expect(new Set(plan({}).map(topicOf)).size).toBe(20);
});

test('two topics of one size alternate', () => {
  const topics = plan({ pool: BANK.slice(0, 12) }).map(topicOf);
  expect(topics.filter((topic, at) => topic === topics[at - 1])).toEqual([]);
});
