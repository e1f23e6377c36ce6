import * as fc from 'fast-check';

import { BANK } from '../../bench/simulation/bank';
import { forecastScore } from '../../src/domain/coach/forecast';
import type { Answer } from '../../src/domain/coach/memory';
import { topicStandings } from '../../src/domain/coach/topics';
import { sum } from '../../src/domain/sum';
import { anyDay, anyProgress, day, right, studied, unsure, wrong } from './histories';

const questionsOf = (topic: string) => BANK.filter((question) => question.topic === topic);
const TOPICS = [...new Set(BANK.map(({ topic }) => topic))];
const FIRST_TOPIC = questionsOf(TOPICS[0]!);

function firstTopicOn(days: number, answers: Answer[]) {
  const memoryOf = studied(FIRST_TOPIC, () => answers);
  return topicStandings({ bank: BANK, memoryOf, now: day(days) })[0]!;
}

test('each topic is listed in bank order, and counts each of its questions once', () => {
  const sizes = TOPICS.map((topic) => [topic, questionsOf(topic).length]);
  fc.assert(
    fc.property(anyProgress, anyDay, (memoryOf, days) => {
      const standings = topicStandings({ bank: BANK, memoryOf, now: day(days) });
      expect(
        standings.map(({ topic, unseen, shaky, learned }) => [topic, unseen + shaky + learned]),
      ).toEqual(sizes);
    }),
  );
});

test('the gains never promise more than the forecast leaves to gain', () => {
  fc.assert(
    fc.property(anyProgress, anyDay, (memoryOf, days) => {
      const progress = { bank: BANK, memoryOf, now: day(days) };
      const gains = topicStandings(progress).map(({ gain }) => gain);
      expect(Math.min(...gains)).toBeGreaterThanOrEqual(0);
      expect(Math.floor(sum(gains)) + (forecastScore(progress)?.score ?? 0)).toBeLessThanOrEqual(
        100,
      );
    }),
  );
});

test.each([
  ['never answered', 'unseen', 1, []],
  ['just answered wrong', 'shaky', 0, [wrong(0)]],
  ['just marked unsure', 'shaky', 0, [unsure(0)]],
  ['right at first sight a month ago', 'learned', 30, [right(0)]],
  ['put right five days ago', 'learned', 6, [wrong(0), right(1)]],
  ['put right a month ago', 'shaky', 31, [wrong(0), right(1)]],
  [
    'last reviewed a month ago, after three successes',
    'learned',
    51,
    [wrong(0), right(1), right(7), right(21)],
  ],
] as const)('a question %s is %s', (_, standing, days, answers) => {
  expect(firstTopicOn(days, [...answers])[standing]).toBe(FIRST_TOPIC.length);
});

test('mistakes raise a topic’s gain, and putting them right removes it', () => {
  expect(firstTopicOn(1, [wrong(0)]).gain).toBeGreaterThan(firstTopicOn(1, []).gain);
  expect(firstTopicOn(1, [wrong(0), right(1)]).gain).toBe(0);
});

test('a weak field raises the gain of its untouched topics', () => {
  const gainBeside = (answer: Answer) => {
    const others = BANK.slice(FIRST_TOPIC.length);
    const memoryOf = studied(others, ({ fieldId }) => [fieldId === 1 ? answer : right(0)]);
    return topicStandings({ bank: BANK, memoryOf, now: day(1) })[0]!.gain;
  };
  expect(gainBeside(wrong(0))).toBeGreaterThan(gainBeside(right(0)));
});
