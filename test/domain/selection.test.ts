import * as fc from 'fast-check';

import { seededRandom } from '../../bench/simulation/seededRandom';
import { FIELD_IDS } from '../../src/domain/question';
import { apportion, selectQuestions, sessionLength } from '../../src/domain/selection';
import { PICKER_MODES } from '../../src/domain/session';
import { UNSEEN } from '../../src/domain/stat';
import { sum } from '../../src/domain/sum';
import { free, premium } from '../support/bank';

function randomStats(random) {
  const seen = premium.questions.filter(() => random() < 0.7);
  const stat = () => ({
    ...UNSEEN,
    attempts: 1,
    flagged: random() < 0.2,
    lastCorrect: random() < 0.8,
    lastAnsweredAt: new Date(random() * 2e12).toISOString(),
  });
  return new Map(seen.map(({ id }) => [id, stat()]));
}

const selections = fc.record({
  mode: fc.constantFrom(...PICKER_MODES),
  fieldIds: fc.subarray([...FIELD_IDS]),
  wrongFirst: fc.boolean(),
});

function forAnySession(check, fixed = {}) {
  fc.assert(
    fc.property(selections, fc.boolean(), fc.nat(), (chosen, paid, seed) => {
      const selection = { ...chosen, ...fixed };
      const { questions } = paid ? premium : free;
      const random = seededRandom(seed);
      const stats = randomStats(random);
      const pool = questions
        .filter(({ fieldId }) => selection.fieldIds.includes(fieldId))
        .filter(({ id }) => selection.mode !== 'weak' || stats.get(id)?.flagged);
      const promised = sessionLength(questions, selection, stats);
      check({
        ...selection,
        pool,
        stats,
        promised,
        picked: selectQuestions(questions, selection, stats, random),
      });
    }),
  );
}

test('a session has min(mode count, pool size) different questions of the pool, as Start says', () => {
  forAnySession(({ mode, pool, picked, promised }) => {
    const length = Math.min(Number(mode) || Infinity, pool.length);
    expect([picked.length, new Set(picked).size, promised]).toEqual([length, length, length]);
    expect(picked.every((question) => pool.includes(question))).toBe(true);
  });
});

test('wrong-first puts the oldest wrong, then unseen, then the oldest right, and passes none over', () => {
  forAnySession(
    ({ mode, pool, picked, stats }) => {
      const urgency = ({ id }) => {
        const stat = stats.get(id);
        return stat ? `${stat.lastCorrect ? 3 : 1} ${stat.lastAnsweredAt}` : '2';
      };
      expect(picked.map(urgency)).toEqual(picked.map(urgency).sort());
      const groups =
        mode === '90' ? FIELD_IDS.map((id) => (question) => question.fieldId === id) : [() => true];
      for (const inGroup of groups) {
        const taken = picked.filter(inGroup).map(urgency);
        expect(taken).toEqual(pool.filter(inGroup).map(urgency).sort().slice(0, taken.length));
      }
    },
    { wrongFirst: true },
  );
});

test('a mock draws from each field in proportion to its pool', () => {
  forAnySession(
    ({ fieldIds, picked }) => {
      for (const id of fieldIds) {
        const drawn = picked.filter(({ fieldId }) => fieldId === id).length;
        expect(Math.abs(drawn - picked.length / fieldIds.length)).toBeLessThan(1);
      }
    },
    { mode: '90' },
  );
});

test('quotas go by largest remainder and sum exactly', () => {
  expect(apportion([100, 60, 10], 90)).toEqual([53, 32, 5]);
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 }), (sizes) => {
      const quotas = apportion(sizes, 90);
      const total = Math.min(90, sum(sizes));
      expect(sum(quotas)).toBe(total);
      quotas.forEach((quota, at) =>
        expect(Math.abs(quota - (sizes[at] * total) / sum(sizes))).toBeLessThan(1),
      );
    }),
  );
});
