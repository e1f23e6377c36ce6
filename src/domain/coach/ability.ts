import { sum } from '../sum';
import { clamped } from '../clamped';
import { type Group, groupedBy } from './grouping';
import type { CoachQuestion, Progress } from './progress';
import { aboutParent, fitLevel, fitLine, pooled } from './regression';
import { evidenceByTopic } from './topicEvidence';

export interface TopicAbility {
  questions: Group<CoachQuestion>;
  chance: number;
}

/** Chances of answering a question that was never seen. */
export interface Ability {
  chance: number;
  deviation: number;
  topics: TopicAbility[];
}

const PRIOR = {
  /** Nearly every candidate starts somewhere between guessing and a comfortable pass. */
  level: { mean: 0.56, variance: 0.13 ** 2 },
  /** What a whole topic's explanations add on its new questions: little, until answers show more. */
  slope: { mean: 0.06, variance: 0.08 ** 2 },
};
/** One person's topics differ more than their fields, each of which averages twelve topics. */
const FIELD_VARIANCE = 0.06 ** 2;
const TOPIC_VARIANCE = 0.1 ** 2;

/** A topic with few answers leans on its field, and a field on the user's overall level. */
export function estimateAbility(progress: Progress): Ability {
  const evidence = evidenceByTopic(progress);
  const fields = groupedBy(evidence, ({ fieldId }) => fieldId).map((members) => ({
    id: members[0].fieldId,
    answers: pooled(members.map(({ firstAnswers }) => aboutParent(firstAnswers, TOPIC_VARIANCE))),
  }));
  const overall = pooled(fields.map(({ answers }) => aboutParent(answers, FIELD_VARIANCE)));
  const { level, slope, varianceAt } = fitLine(overall, PRIOR);

  const topics = evidence.map(({ fieldId, questions, firstAnswers, inMind }) => {
    const { answers } = fields.find(({ id }) => id === fieldId)!;
    const field = fitLevel(answers, { mean: level, variance: FIELD_VARIANCE }, slope);
    const own = fitLevel(firstAnswers, { mean: field.mean, variance: TOPIC_VARIANCE }, slope);
    const share = questions.length / progress.bank.length;
    return { questions, inMind, share, chance: clamped(own.mean + slope * inMind, 0, 1) };
  });
  return {
    chance: sum(topics.map(({ share, chance }) => share * chance)),
    deviation: Math.sqrt(varianceAt(sum(topics.map(({ share, inMind }) => share * inMind)))),
    topics,
  };
}
