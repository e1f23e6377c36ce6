import { estimateAbility } from './ability';
import type { Progress } from './progress';

/** Whole points out of 100. */
export interface Forecast {
  score: number;
  low: number;
  high: number;
}

/** With fewer, an honest range is well over 20 points wide. A free user has 60. */
const QUESTIONS_NEEDED = 50;
/** Deviations on each side that hold the truth nine times in ten. */
const MARGIN_DEVIATIONS = 1.645;
/** A range wider than 20 points would say nothing about passing. */
const WIDEST_MARGIN = 10;

export function questionsUntilForecast({ bank, memoryOf }: Omit<Progress, 'now'>): number {
  return Math.max(0, QUESTIONS_NEEDED - bank.filter(({ id }) => memoryOf(id)).length);
}

/** The score to expect today on questions that the user has never seen. */
export function forecastScore(progress: Progress): Forecast | null {
  if (questionsUntilForecast(progress) > 0) return null;
  const { chance, deviation } = estimateAbility(progress);
  const score = Math.round(100 * chance);
  const margin = Math.min(WIDEST_MARGIN, Math.round(100 * MARGIN_DEVIATIONS * deviation));
  return { score, low: Math.max(0, score - margin), high: Math.min(100, score + margin) };
}
