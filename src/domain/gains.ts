import { FIELD_IDS, type FieldId } from './question';
import { sum } from './sum';

const SUGGESTIONS = 3;
/** Less would read as 0.0 points. */
const SMALLEST_GAIN = 0.05;

export interface Gain {
  fieldId: FieldId;
  topic?: string;
  /** Exam points still to be had there. */
  gain: number;
}

export function mostToGain(topics: readonly Gain[], unit: 'topic' | 'field'): Gain[] {
  const fields = FIELD_IDS.map((fieldId) => ({
    fieldId,
    gain: sum(topics.filter((topic) => topic.fieldId === fieldId).map(({ gain }) => gain)),
  }));
  return (unit === 'topic' ? topics : fields)
    .filter(({ gain }) => gain >= SMALLEST_GAIN)
    .sort((a, b) => b.gain - a.gain)
    .slice(0, SUGGESTIONS);
}
