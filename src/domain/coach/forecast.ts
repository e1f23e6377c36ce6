import type { Progress } from './progress';

/** Points out of 100. */
export interface Forecast {
  score: number;
  low: number;
  high: number;
}

const QUESTIONS_NEEDED = 50;
const MARGIN = 10;

export function questionsUntilForecast({ bank, memoryOf }: Omit<Progress, 'now'>): number {
  return Math.max(0, QUESTIONS_NEEDED - bank.filter(({ id }) => memoryOf(id)).length);
}

export function forecastScore(progress: Progress): Forecast | null {
  if (questionsUntilForecast(progress) > 0) return null;
  const seen = progress.bank.flatMap(({ id }) => progress.memoryOf(id) ?? []);
  const score = Math.round(
    (100 * seen.filter((memory) => memory.firstCorrect).length) / seen.length,
  );
  return { score, low: Math.max(0, score - MARGIN), high: Math.min(100, score + MARGIN) };
}
