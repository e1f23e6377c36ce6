import type { Question } from '../question';
import type { Memory } from './memory';

export type CoachQuestion = Pick<Question, 'id' | 'fieldId' | 'topic'>;

/** Gives null for a question that was never answered. */
export type MemoryOf = (questionId: string) => Memory | null;

export interface Progress {
  /** Every question, whether or not the user may see it. */
  bank: readonly CoachQuestion[];
  memoryOf: MemoryOf;
  now: Date;
}
