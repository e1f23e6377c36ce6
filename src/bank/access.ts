import type { Card } from '../domain/card';
import type { Question } from '../domain/question';
import type { Mode, PickerMode, QuestionSource } from '../domain/session';
import { indexBank, type Bank } from './bank';

const PREMIUM_MODES: readonly Mode[] = ['90', '600', 'weak', 'topic'];

/** Where a question sits in the syllabus, without any of its text. */
export type QuestionOutline = Pick<Question, 'id' | 'fieldId' | 'topic'>;

/**
 * The bank as one user may see it. This is the only place that knows what premium unlocks, and
 * screens get no other bank, so locked text cannot reach a screen or a search.
 */
export interface Access extends Bank, QuestionSource {
  premium: boolean;
  /** Every question, locked or not. */
  outline: readonly QuestionOutline[];
  lockedCards: readonly Pick<Card, 'questionIds'>[];
  allows(mode: Mode): boolean;
  visibleAmong(ids: readonly string[]): Question[];
  /** Locked questions included. */
  idsInTopic(topicId: string): string[];
}

function withoutPremiumText(question: Question): Question {
  return { ...question, detail: '', choiceReasons: ['', '', '', ''], relatedLaws: [], sources: [] };
}

export function accessTo(bank: Bank, premium: boolean): Access {
  const visible = premium
    ? bank
    : indexBank({
        ...bank,
        questions: bank.questions.filter(({ free }) => free).map(withoutPremiumText),
        cards: bank.cards.filter(({ free }) => free),
      });
  return {
    ...visible,
    premium,
    outline: bank.questions.map(({ id, fieldId, topic }) => ({ id, fieldId, topic })),
    lockedCards: bank.cards
      .filter((card) => !visible.cards.includes(card))
      .map(({ questionIds }) => ({ questionIds })),
    isUnchanged(id, revision, key) {
      const question = bank.question(id);
      return (
        question !== undefined && question.revision === revision && question.correctIndex === key
      );
    },
    visibleAmong: (ids) => ids.flatMap((id) => visible.question(id) ?? []),
    idsInTopic: (topicId) =>
      bank.questions.filter(({ topic }) => topic === topicId).map(({ id }) => id),
    allows: (mode) => premium || !PREMIUM_MODES.includes(mode),
  };
}

/** A saved mode that is no longer allowed, as after a refund, falls back to 10. */
export function usableMode(access: Access, saved: PickerMode): PickerMode {
  return access.allows(saved) ? saved : '10';
}
