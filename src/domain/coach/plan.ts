import type { LocalDate } from '../calendar';
import { type Random, shuffled } from '../random';
import { recallAt } from './memory';
import type { CoachQuestion, MemoryOf } from './progress';

export interface PlanRequest {
  pool: readonly CoachQuestion[];
  memoryOf: MemoryOf;
  now: Date;
  examDate: LocalDate | null;
  count: number;
  random: Random;
}

const UNSEEN_RECALL = 0.65;

export function pickToday({ pool, memoryOf, now, count, random }: PlanRequest): string[] {
  const ranked = shuffled(pool, random)
    .map(({ id }) => {
      const memory = memoryOf(id);
      return { id, recall: memory ? recallAt(memory, now) : UNSEEN_RECALL };
    })
    .sort((a, b) => a.recall - b.recall);
  return shuffled(ranked.slice(0, count), random).map(({ id }) => id);
}
