import {
  aboutParent,
  fitLevel,
  fitLine,
  observed,
  pooled,
} from '../../src/domain/coach/regression';

const VAGUE = { mean: 0, variance: 1e9 };
const evidenceOf = (...points: [number, number][]) =>
  pooled(points.map(([x, y]) => observed(x, y, 1)));

test('with no prior, the fit is least squares', () => {
  const line = fitLine(evidenceOf([0, 1], [1, 2], [2, 6]), { level: VAGUE, slope: VAGUE });
  expect(line.level).toBeCloseTo(0.5);
  expect(line.slope).toBeCloseTo(2.5);
  expect(line.varianceAt(3)).toBeCloseTo(1 / 3 + 2 ** 2 / 2);
});

test('a prior as sure as the evidence meets it halfway', () => {
  expect(fitLevel(evidenceOf([0, 4]), { mean: 2, variance: 1 }, 0)).toEqual({
    mean: 3,
    variance: 0.5,
  });
});

test('a difference between groups is not mistaken for a slope', () => {
  const groups = [evidenceOf([0, 0], [1, 1]), evidenceOf([2, 50], [3, 51])];
  const evidence = pooled(groups.map((group) => aboutParent(group, 1e6)));
  expect(fitLine(evidence, { level: VAGUE, slope: VAGUE }).slope).toBeCloseTo(1);
});
