import { measureAccuracy } from '../../bench/simulation/accuracy';
import { firstFields, FREE_POOL } from '../../bench/simulation/bank';
import { drawCohort } from '../../bench/simulation/cohort';
import { study } from '../../bench/simulation/course';
import { efficiencyOver, runTrial } from '../../bench/simulation/efficiency';
import { randomOrder } from '../../bench/simulation/orders';
import { TARGETS } from '../../bench/simulation/targets';

const SEED = 5;

describe('three weeks on two fields', () => {
  const routine = { pool: firstFields(2), days: 21, daily: 20 };
  const trials = drawCohort(24, SEED, routine).map(runTrial);

  // Below the targets, which are for the whole bank and need a cohort too slow for a test.
  test.each([
    ['random', 1.25],
    ['wrongFirst', 1.08],
  ] as const)('%s order needs over %d times the plan’s answers', (baseline, ratio) => {
    expect(efficiencyOver(baseline, trials)).toBeGreaterThan(ratio);
  });

  test('the measure finds random order with half as many answers again to be 1.5 times itself', () => {
    const diligent = trials.map((trial) => ({
      ...trial,
      plan: study({ ...trial.candidate, daily: 1.5 * routine.daily }, randomOrder),
    }));
    expect(efficiencyOver('random', diligent)).toBeCloseTo(1.5, 1);
  });
});

test('the forecast does not flatter free users, as their lifetime accuracy does', () => {
  const cohort = drawCohort(120, SEED, { pool: FREE_POOL, days: 14, daily: 20 });
  const { forecast, lifetime, firstAnswers, inRange, widest } = measureAccuracy(cohort);
  expect(lifetime.bias).toBeGreaterThan(15);
  expect(Math.abs(forecast.bias)).toBeLessThanOrEqual(TARGETS.bias);
  expect(forecast.error).toBeLessThan(firstAnswers.error);
  expect(inRange).toBeGreaterThanOrEqual(TARGETS.inRange);
  expect(widest).toBeLessThanOrEqual(TARGETS.widest);
});
