import { FSRSAlgorithm, Rating } from 'ts-fsrs';
import * as v from 'valibot';

export const MemorySchema = v.object({
  firstCorrect: v.boolean(),
  lastAt: v.number(),
  stability: v.number(),
  difficulty: v.number(),
});
export type Memory = v.InferOutput<typeof MemorySchema>;

export interface Answer {
  correct: boolean;
  unsure: boolean;
  answeredAt: string;
}

const DAY_MS = 86_400_000;
const fsrs = new FSRSAlgorithm({});

export function remember(before: Memory | null, { correct, unsure, answeredAt }: Answer): Memory {
  const lastAt = Date.parse(answeredAt);
  const gap = before ? Math.abs(lastAt - before.lastAt) / DAY_MS : 0;
  const next = fsrs.next_state(before, gap, correct && !unsure ? Rating.Good : Rating.Again);
  return { firstCorrect: before?.firstCorrect ?? correct, lastAt, ...next };
}

export function recallAt(memory: Memory, now: Date): number {
  return fsrs.forgetting_curve(Math.abs(now.getTime() - memory.lastAt) / DAY_MS, memory.stability);
}
