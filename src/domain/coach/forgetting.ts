import { FSRSAlgorithm, Rating } from 'ts-fsrs';

// Only the formulas, with the published weights. The library's scheduler counts whole UTC days,
// which turn at 09:00 in Japan, and costs ten times as much for each answer.
const fsrs = new FSRSAlgorithm({});

/** Days until recall falls to 90% after one reading. A lapse is followed by a reading too. */
export const FIRST_STABILITY = 0.4;

/**
 * On FSRS's scale of 1 to 10. A few answers that may be guesses say little about one question's
 * difficulty: in simulation, tracking it did worse than calling every question hard.
 */
const DIFFICULTY = 9;

const DAY_MS = 86_400_000;

/**
 * Unsigned, so that a clock put back a minute leaves an answer fresh, while an answer dated next
 * year counts as old instead of as fresh for a year.
 */
export function daysApart(time: number, otherTime: number): number {
  return Math.abs(time - otherTime) / DAY_MS;
}

export function recallAfter(days: number, stability: number): number {
  return fsrs.forgetting_curve(days, stability);
}

export function stabilityIfRecalled(stability: number, recall: number): number {
  return fsrs.next_recall_stability(DIFFICULTY, stability, recall, Rating.Good);
}

export function stabilityIfForgotten(stability: number, recall: number): number {
  return Math.max(FIRST_STABILITY, fsrs.next_forget_stability(DIFFICULTY, stability, recall));
}
