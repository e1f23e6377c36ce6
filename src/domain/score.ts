import * as v from 'valibot';

import { InstantSchema } from './calendar';
import { CountSchema } from './count';
import { FIELD_IDS, fieldOf, type FieldId } from './question';
import type { Session } from './session';
import type { Stats } from './stat';
import { sum } from './sum';

export const PASS_MARK = 70;
export const ATTEMPTS_TO_JUDGE = 10;
const MOCKS_PLOTTED = 10;
/** An update may take a few questions from a mock. One that a refund cut short is no mock. */
const SHORTEST_MOCK = 80;

export interface Score {
  correct: number;
  total: number;
}

export type FieldScore = Score & { fieldId: FieldId };

/** Rounded down, so that a score below the pass mark never reads as 70. */
export function percentOf({ correct, total }: Score): number | null {
  return total === 0 ? null : Math.floor((correct * 100) / total);
}

export function passes({ correct, total }: Score): boolean {
  return total > 0 && correct * 100 >= total * PASS_MARK;
}

export function answersShortOfPass({ correct, total }: Score): number {
  return Math.max(0, Math.ceil((total * PASS_MARK) / 100) - correct);
}

export function needsReview(score: Score): boolean {
  return score.total < ATTEMPTS_TO_JUDGE || !passes(score);
}

export function totalOf(scores: readonly Score[]): Score {
  return {
    correct: sum(scores.map(({ correct }) => correct)),
    total: sum(scores.map(({ total }) => total)),
  };
}

function byField(scores: FieldScore[]): FieldScore[] {
  return FIELD_IDS.map((fieldId) => ({
    fieldId,
    ...totalOf(scores.filter((score) => score.fieldId === fieldId)),
  }));
}

/** All attempts ever made, for each of the six fields. */
export function fieldAccuracy(stats: Stats): FieldScore[] {
  return byField(
    [...stats].map(([id, stat]) => ({
      fieldId: fieldOf(id),
      correct: stat.correctCount,
      total: stat.attempts,
    })),
  );
}

/** The latest answer to each of these questions that has been answered. */
export function recentAccuracy(questionIds: readonly string[], stats: Stats): Score {
  const answered = questionIds.map((id) => stats.get(id)).filter((stat) => stat?.attempts);
  return { correct: answered.filter((stat) => stat?.lastCorrect).length, total: answered.length };
}

/** A session's score in each field that it drew on. A blank scores nothing. */
export function sessionScores({ questionIds, answers, keys }: Session): FieldScore[] {
  return byField(
    questionIds.map((id, at) => ({
      fieldId: fieldOf(id),
      correct: Number(answers[at] === keys[at]),
      total: 1,
    })),
  ).filter(({ total }) => total > 0);
}

export const MockResultSchema = v.object({
  endedAt: InstantSchema,
  correct: CountSchema,
  total: CountSchema,
});
export type MockResult = v.InferOutput<typeof MockResultSchema>;

/** The latest mocks, with this session among them if it is a complete mock. */
export function withMock(mocks: MockResult[], session: Session): MockResult[] {
  const { mode, state, endedAt, answers } = session;
  const isComplete = state === 'finished' || !answers.includes(null);
  if (mode !== '90' || !isComplete || !endedAt || answers.length < SHORTEST_MOCK) return mocks;
  return [...mocks, { endedAt, ...totalOf(sessionScores(session)) }].slice(-MOCKS_PLOTTED);
}

/** A forecast takes a side only when its whole range lies on that side of the pass mark. */
export function outlookOf({
  low,
  high,
}: {
  low: number;
  high: number;
}): 'above' | 'near' | 'below' {
  if (low >= PASS_MARK) return 'above';
  return high < PASS_MARK ? 'below' : 'near';
}
