import type { Card } from '../domain/card';
import type { FieldId } from '../domain/question';
import type { Mode } from '../domain/session';
import { UNSEEN, type QuestionStat, type Stats } from '../domain/stat';
import type { Access, QuestionOutline } from './access';
import { search, type Found } from './search';

const ON_SHELF = {
  all: () => true,
  flagged: (stat) => stat.flagged,
  wrong: (stat) => stat.attempts > 0 && !stat.lastCorrect,
  unseen: (stat) => stat.attempts === 0,
  cards: () => false,
} satisfies Record<string, (stat: QuestionStat) => boolean>;

export type Shelf = keyof typeof ON_SHELF;
export const SHELVES = Object.keys(ON_SHELF) as Shelf[];

/** Practising flagged questions is Weak mode, and so premium, whichever screen starts it. */
export const modeFor = (shelf: Shelf): Mode => (shelf === 'flagged' ? 'weak' : 'list');

export interface Scope {
  fieldId?: FieldId;
  topic?: string;
}

export interface Listing extends Found {
  lockedQuestions: number;
  lockedCards: number;
}

/** The library's list. What is locked is counted without the query, which must not probe its text. */
export function browse(
  access: Access,
  stats: Stats,
  query: string,
  shelf: Shelf,
  scope: Scope,
): Listing {
  const inScope = ({ fieldId, topic }: QuestionOutline): boolean =>
    fieldId === (scope.fieldId ?? fieldId) && topic === (scope.topic ?? topic);
  const listed = (question: QuestionOutline): boolean =>
    inScope(question) && ON_SHELF[shelf](stats.get(question.id) ?? UNSEEN);

  const withCards =
    shelf === 'cards' || (shelf === 'all' && (query.trim() !== '' || scope.topic !== undefined));
  const cardQuestions = new Set(
    withCards ? access.outline.filter(inScope).map(({ id }) => id) : [],
  );
  const cardListed = ({ questionIds }: Pick<Card, 'questionIds'>): boolean =>
    questionIds.some((id) => cardQuestions.has(id));

  const found = search(access, query);
  return {
    questions: found.questions.filter(listed),
    cards: found.cards.filter(cardListed),
    lockedQuestions: access.outline.filter((each) => !access.question(each.id) && listed(each))
      .length,
    lockedCards: access.lockedCards.filter(cardListed).length,
  };
}
