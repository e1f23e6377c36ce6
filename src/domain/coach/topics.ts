import type { FieldId } from '../question';
import { estimateAbility } from './ability';
import { type Memory, recallAt } from './memory';
import type { Progress } from './progress';

type Standing = 'unseen' | 'shaky' | 'learned';

export interface TopicStanding extends Record<Standing, number> {
  topic: string;
  fieldId: FieldId;
  /** Exam points, out of 100, that are being lost in the part of the topic not yet learned. */
  gain: number;
}

/** A mistake put right once stays above this for a week or so, and longer with each review. */
const LEARNED_CHANCE = 0.7;

export function topicStandings(progress: Progress): TopicStanding[] {
  const { bank, memoryOf, now } = progress;
  const pointsPerQuestion = 100 / bank.length;
  return estimateAbility(progress).topics.map(({ questions, chance }) => {
    const [{ topic, fieldId }] = questions;
    const counts = { unseen: 0, shaky: 0, learned: 0 };
    for (const { id } of questions) counts[standingOf(memoryOf(id), now)] += 1;
    const gain = pointsPerQuestion * (counts.unseen + counts.shaky) * (1 - chance);
    return { topic, fieldId, ...counts, gain };
  });
}

function standingOf(memory: Memory | null, now: Date): Standing {
  if (!memory) return 'unseen';
  const chance = memory.known + (1 - memory.known) * recallAt(memory, now.getTime());
  return memory.lastSure && chance >= LEARNED_CHANCE ? 'learned' : 'shaky';
}
