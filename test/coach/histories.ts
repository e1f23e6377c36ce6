import * as fc from 'fast-check';

import { BANK } from '../../bench/simulation/bank';
import { type Answer, type Memory, remember } from '../../src/domain/coach/memory';
import type { CoachQuestion, MemoryOf } from '../../src/domain/coach/progress';

/** Noon on 1 March 2027 is day 0. */
export function day(days: number): Date {
  return new Date(new Date(2027, 2, 1, 12).getTime() + days * 86_400_000);
}

const answerOf =
  (correct: boolean, unsure: boolean) =>
  (days: number): Answer => ({ correct, unsure, answeredAt: day(days).toISOString() });
export const right = answerOf(true, false);
export const unsure = answerOf(true, true);
export const wrong = answerOf(false, false);

export function after(...answers: Answer[]): Memory {
  return answers.reduce<Memory | null>(remember, null)!;
}

/** Gives each question the answers that `answersTo` lists for it. */
export function studied(
  questions: readonly CoachQuestion[],
  answersTo: (question: CoachQuestion, at: number) => Answer[],
): MemoryOf {
  const memories = new Map(questions.map((item, at) => [item.id, after(...answersTo(item, at))]));
  return (id) => memories.get(id) ?? null;
}

/** Bursts within one day, and a clock that jumps years either way. */
export const anyDay = fc.oneof(
  fc.integer({ min: 0, max: 40 }).map((quarters) => quarters / 4),
  fc.integer({ min: -3000, max: 3000 }),
);

export const anyAnswer = fc
  .tuple(fc.constantFrom(right, unsure, wrong), anyDay)
  .map(([answer, days]) => answer(days));

export const anyProgress = fc
  .array(fc.array(anyAnswer, { maxLength: 3 }), { maxLength: 200, size: 'max' })
  .map((histories) => studied(BANK, (_, at) => histories[at] ?? []));
