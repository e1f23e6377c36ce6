import type { FieldId } from '../question';
import { sum } from '../sum';
import { type Group, groupedBy } from './grouping';
import { recallAt } from './memory';
import type { CoachQuestion, Progress } from './progress';
import { type Evidence, observed, pooled } from './regression';

export interface TopicEvidence {
  fieldId: FieldId;
  questions: Group<CoachQuestion>;
  /** Each first answer, against the share of the topic that was in mind when it was given. */
  firstAnswers: Evidence;
  /** The share of the topic's explanations that is in mind now. */
  inMind: number;
}

/** That of one answer at a score of 60%, and much the same from 30% to 75%. */
const ANSWER_VARIANCE = 0.24;
/** Memories keep no history, so an explanation read before a first answer counts for this much. */
const TYPICAL_RECALL = 0.65;

/** Only a first answer is like an exam question: every later one follows the explanation. */
export function evidenceByTopic({ bank, memoryOf, now }: Progress): TopicEvidence[] {
  return groupedBy(bank, ({ topic }) => topic).map((questions) => {
    const memories = questions
      .flatMap(({ id }) => memoryOf(id) ?? [])
      .sort((a, b) => a.firstAt - b.firstAt);
    const answers = memories.map(({ firstCorrect }, readBefore) => {
      const inMindThen = (TYPICAL_RECALL * readBefore) / questions.length;
      return observed(inMindThen, Number(firstCorrect), ANSWER_VARIANCE);
    });
    const recalls = memories.map((memory) => recallAt(memory, now.getTime()));
    return {
      fieldId: questions[0].fieldId,
      questions,
      firstAnswers: pooled(answers),
      inMind: sum(recalls) / questions.length,
    };
  });
}
