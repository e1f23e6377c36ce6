import * as v from 'valibot';

import type { Attempt } from './attempt';
import { MemorySchema, remember, type Memory } from './coach/memory';
import { CountSchema } from './count';

export const QuestionStatSchema = v.object({
  attempts: CountSchema,
  correctCount: CountSchema,
  lastCorrect: v.boolean(),
  lastAnsweredAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  flagged: v.boolean(),
  lastSessionId: v.nullable(v.string()),
  lastUnsure: v.boolean(),
  memory: v.nullable(MemorySchema),
  /** The memory before the last answer, which "I was unsure" replays that answer on. */
  earlierMemory: v.nullable(MemorySchema),
});
export type QuestionStat = v.InferOutput<typeof QuestionStatSchema>;

export interface Stats extends Iterable<[questionId: string, stat: QuestionStat]> {
  get(questionId: string): QuestionStat | undefined;
}

export const UNSEEN: QuestionStat = {
  attempts: 0,
  correctCount: 0,
  lastCorrect: false,
  lastAnsweredAt: null,
  flagged: false,
  lastSessionId: null,
  lastUnsure: false,
  memory: null,
  earlierMemory: null,
};

export function withAttempt(stat: QuestionStat, attempt: Attempt): QuestionStat {
  return {
    attempts: stat.attempts + 1,
    correctCount: stat.correctCount + Number(attempt.correct),
    lastCorrect: attempt.correct,
    lastAnsweredAt: attempt.answeredAt,
    flagged: stat.flagged,
    lastSessionId: attempt.sessionId,
    lastUnsure: attempt.unsure,
    memory: remember(stat.memory, attempt),
    earlierMemory: stat.memory,
  };
}

export function withUnsure(stat: QuestionStat, unsure: boolean): QuestionStat {
  if (stat.lastAnsweredAt === null) return stat;
  const answer = { correct: stat.lastCorrect, unsure, answeredAt: stat.lastAnsweredAt };
  return { ...stat, lastUnsure: unsure, memory: remember(stat.earlierMemory, answer) };
}

/** Only a right answer can be called unsure, and only while it is the question's latest. */
export function canBeUnsure(stat: QuestionStat, sessionId: string): boolean {
  return stat.lastCorrect && stat.lastSessionId === sessionId;
}

export function memoryIn(stats: Stats): (questionId: string) => Memory | null {
  return (questionId) => stats.get(questionId)?.memory ?? null;
}

export function flaggedIn(stats: Stats): string[] {
  return [...stats].flatMap(([id, { flagged }]) => (flagged ? id : [])).sort();
}
