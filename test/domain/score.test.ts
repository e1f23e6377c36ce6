import * as fc from 'fast-check';

import {
  answersShortOfPass,
  needsReview,
  outlookOf,
  passes,
  percentOf,
  withMock,
} from '../../src/domain/score';

test.each([
  [0, 0, null, true],
  [9, 9, 100, true],
  [7, 10, 70, false],
  [87, 125, 69, true],
  [29, 100, 29, true],
])('%i of %i reads %p, review recommended: %p', (correct, total, percent, badge) => {
  expect([percentOf({ correct, total }), needsReview({ correct, total })]).toEqual([
    percent,
    badge,
  ]);
});

test('the figure shown never contradicts the badge, or the count still needed', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 5000 }),
      fc.integer({ min: -3, max: 3 }),
      (total, offset) => {
        const score = { total, correct: Math.floor(total * 0.7) + offset };
        const short = answersShortOfPass(score);
        expect([percentOf(score) < 70, short > 0]).toEqual([
          needsReview(score),
          needsReview(score),
        ]);
        expect(passes({ total, correct: score.correct + short })).toBe(true);
      },
    ),
  );
});

test('a forecast promises a pass only when its whole range passes', () => {
  expect(
    [
      [70, 85],
      [69, 88],
      [55, 70],
      [50, 69],
    ].map(([low, high]) => outlookOf({ low, high })),
  ).toEqual(['above', 'near', 'near', 'below']);
});

test.each([
  ['finished', Array(90).fill(null), 1],
  ['abandoned', Array(90).fill(0), 1],
  ['abandoned', [...Array(89).fill(0), null], 0],
  ['finished', Array(39).fill(0), 0],
])('only a whole mock is plotted (%s, case %#)', (state, answers, plotted) => {
  const session = {
    mode: '90',
    state,
    answers,
    keys: answers,
    questionIds: [],
    endedAt: '2027-01-10T00:00:00Z',
  };
  expect(withMock([], session)).toHaveLength(plotted);
});
