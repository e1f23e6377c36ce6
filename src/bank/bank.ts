import * as v from 'valibot';

import { CardSchema, type Card } from '../domain/card';
import { FieldIdSchema, QuestionSchema, TextSchema, type Question } from '../domain/question';

const TopicSchema = v.strictObject({ id: TextSchema, fieldId: FieldIdSchema, name: TextSchema });
export type Topic = v.InferOutput<typeof TopicSchema>;

const LawSchema = v.strictObject({ name: TextSchema, aliases: v.array(TextSchema) });
export type Law = v.InferOutput<typeof LawSchema>;

const ContentSchema = v.object({
  questions: v.array(QuestionSchema),
  cards: v.array(CardSchema),
  topics: v.array(TopicSchema),
  laws: v.array(LawSchema),
  synonyms: v.array(v.array(TextSchema)),
});

export interface Bank {
  questions: readonly Question[];
  cards: readonly Card[];
  topics: readonly Topic[];
  laws: readonly Law[];
  /** Readings and other names that search treats as one word. */
  synonyms: readonly string[][];
  question(id: string): Question | undefined;
  topicName(id: string): string;
}

export function indexBank(content: Omit<Bank, 'question' | 'topicName'>): Bank {
  const questions = new Map(content.questions.map((question) => [question.id, question]));
  const topicNames = new Map(content.topics.map(({ id, name }) => [id, name]));
  return {
    ...content,
    question: (id) => questions.get(id),
    topicName: (id) => topicNames.get(id) ?? id,
  };
}

/** Validates the content. A fault is thrown with the id of the record that holds it. */
export function loadBank(content: unknown): Bank {
  const result = v.safeParse(ContentSchema, content);
  if (!result.success) throw new Error(result.issues.map(describeIssue).join('\n'));
  return indexBank(result.output);
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const record = issue.path?.[1]?.value;
  const id = v.is(v.object({ id: v.string() }), record) ? record.id : 'content';
  return `${id}: ${v.getDotPath(issue)}: ${issue.message}`;
}
