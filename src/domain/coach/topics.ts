import type { FieldId } from '../question';
import { recallAt } from './memory';
import type { Progress } from './progress';

export interface TopicStanding {
  topic: string;
  fieldId: FieldId;
  unseen: number;
  shaky: number;
  learned: number;
  /** Exam points, out of 100, still to be gained in this topic. */
  gain: number;
}

const LEARNED_RECALL = 0.8;

export function topicStandings({ bank, memoryOf, now }: Progress): TopicStanding[] {
  const standings = new Map<string, TopicStanding>();
  for (const { id, topic, fieldId } of bank) {
    const standing = standings.get(topic) ?? {
      topic,
      fieldId,
      unseen: 0,
      shaky: 0,
      learned: 0,
      gain: 0,
    };
    const memory = memoryOf(id);
    const recall = memory ? recallAt(memory, now) : 0;
    if (!memory) standing.unseen += 1;
    else if (recall < LEARNED_RECALL) standing.shaky += 1;
    else standing.learned += 1;
    standing.gain += (100 * (1 - recall)) / bank.length;
    standings.set(topic, standing);
  }
  return [...standings.values()];
}
