import type { TopicStanding } from './coach/topics';
import { FIELD_IDS } from './question';
import { sum } from './sum';

const SUGGESTIONS = 3;

/** A topic, or without `topic` a whole field. */
type Gain = Pick<TopicStanding, 'fieldId' | 'gain' | 'shaky' | 'unseen'> & { topic?: string };

export function mostToGain(topics: readonly Gain[], unit: 'topic' | 'field'): Gain[] {
  const fields = FIELD_IDS.map((fieldId) => {
    const total = (count: 'gain' | 'shaky' | 'unseen'): number =>
      sum(topics.filter((topic) => topic.fieldId === fieldId).map((topic) => topic[count]));
    return { fieldId, gain: total('gain'), shaky: total('shaky'), unseen: total('unseen') };
  });
  return (unit === 'topic' ? topics : fields)
    .filter(({ gain }) => gain > 0)
    .sort((a, b) => b.gain - a.gain)
    .slice(0, SUGGESTIONS);
}
