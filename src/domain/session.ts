import * as v from 'valibot';

import { InstantSchema, LocalDateSchema, type LocalDate } from './calendar';
import { CountSchema } from './count';
import {
  CHOICE_INDICES,
  ChoiceIndexSchema,
  FIELD_IDS,
  FieldIdSchema,
  QuestionIdSchema,
  RevisionSchema,
  type ChoiceIndex,
  type Question,
} from './question';
import { shuffled, type Random } from './random';

export const PICKER_MODES = ['10', '20', '90', '600', 'weak'] as const;
export type PickerMode = (typeof PICKER_MODES)[number];

/** `plan` is today's plan, `topic` one topic, and `list` a list from the library or a card. */
const ModeSchema = v.picklist([...PICKER_MODES, 'review', 'plan', 'topic', 'list']);
export type Mode = v.InferOutput<typeof ModeSchema>;

export const MOCK_MINUTES = 90;

export const SessionIdSchema = v.pipe(v.string(), v.regex(/^[a-z\d]+-[a-z\d]+$/));

const OrderSchema = v.pipe(
  v.array(ChoiceIndexSchema),
  v.check((order) => order.length === 4 && new Set(order).size === 4),
);

export const SessionSchema = v.pipe(
  v.object({
    id: SessionIdSchema,
    mode: ModeSchema,
    fieldIds: v.array(FieldIdSchema),
    wrongFirst: v.boolean(),
    questionIds: v.array(QuestionIdSchema),
    /** For each question, the bank's index of the choice at each shown position. */
    order: v.array(OrderSchema),
    /** Each question's revision and correct choice at the start, since an update may change them. */
    revisions: v.array(RevisionSchema),
    keys: v.array(ChoiceIndexSchema),
    answers: v.array(v.nullable(ChoiceIndexSchema)),
    /** The position of the first unanswered question. */
    index: CountSchema,
    elapsedMs: CountSchema,
    /** Set under exam conditions, where `answers` are drafts until the session ends. */
    exam: v.nullable(
      v.object({
        draftedOn: v.record(QuestionIdSchema, LocalDateSchema),
        marked: v.array(QuestionIdSchema),
      }),
    ),
    startedAt: InstantSchema,
    endedAt: v.nullable(InstantSchema),
    state: v.picklist(['active', 'finished', 'abandoned']),
  }),
  v.check(({ questionIds, order, revisions, keys, answers }) => {
    const count = new Set(questionIds).size;
    return [questionIds, order, revisions, keys, answers].every(({ length }) => length === count);
  }),
);
export type Session = v.InferOutput<typeof SessionSchema>;

export type Ending = Exclude<Session['state'], 'active'>;

export interface SessionRequest {
  mode: Mode;
  questions: readonly Question[];
  wrongFirst?: boolean;
  examConditions?: boolean;
}

export function createSession(request: SessionRequest, now: Date, random: Random): Session {
  const { mode, questions, wrongFirst = false, examConditions = false } = request;
  return {
    id: `${Math.abs(now.getTime()).toString(36)}-${Math.floor(random() * 36 ** 6).toString(36)}`,
    mode,
    fieldIds: FIELD_IDS.filter((id) => questions.some(({ fieldId }) => fieldId === id)),
    wrongFirst,
    questionIds: questions.map(({ id }) => id),
    order: questions.map(() => shuffled(CHOICE_INDICES, random)),
    revisions: questions.map(({ revision }) => revision),
    keys: questions.map(({ correctIndex }) => correctIndex),
    answers: questions.map(() => null),
    index: 0,
    elapsedMs: 0,
    exam: mode === '90' && examConditions ? { draftedOn: {}, marked: [] } : null,
    startedAt: now.toISOString(),
    endedAt: null,
    state: 'active',
  };
}

const isLong = (mode: Mode): boolean => mode === '90' || mode === '600';

/** One long session can wait beside one short one, so a new session displaces only its own kind. */
export function displacedBy(mode: Mode, open: Iterable<Session>): Session | undefined {
  return [...open].find((session) => isLong(session.mode) === isLong(mode));
}

export function withAnswer(
  session: Session,
  position: number,
  choice: ChoiceIndex,
  today: LocalDate,
): Session {
  const { exam, questionIds } = session;
  const answers = [...session.answers];
  answers[position] = choice;
  return {
    ...session,
    answers,
    index: firstBlank(answers),
    exam: exam && { ...exam, draftedOn: { ...exam.draftedOn, [questionIds[position]!]: today } },
  };
}

export function withTime(session: Session, spentMs: number): Session {
  return { ...session, elapsedMs: session.elapsedMs + Math.max(0, Math.round(spentMs)) };
}

export function withMark(session: Session, questionId: string, isMarked: boolean): Session {
  if (!session.exam) return session;
  const others = session.exam.marked.filter((id) => id !== questionId);
  return {
    ...session,
    exam: { ...session.exam, marked: isMarked ? [...others, questionId] : others },
  };
}

function firstBlank(answers: Session['answers']): number {
  return answers.includes(null) ? answers.indexOf(null) : answers.length;
}

/** The bank as one user finds it today, which may not be as it was when a session began. */
export interface QuestionSource {
  /** Undefined for a question that is locked or gone. */
  question(id: string): Question | undefined;
  /** Whether the bank, locked or not, still has the question as it was. */
  isUnchanged(id: string, revision?: number, key?: ChoiceIndex): boolean;
}

function isUnchanged(
  { questionIds, revisions, keys }: Session,
  position: number,
  source: QuestionSource,
): boolean {
  return source.isUnchanged(questionIds[position]!, revisions[position], keys[position]);
}

export interface SessionItem {
  position: number;
  question: Question;
  order: ChoiceIndex[];
}

/** The session's questions that can be shown: not those locked, removed or changed since. */
export function shownItems(session: Session, source: QuestionSource): SessionItem[] {
  const items: SessionItem[] = [];
  session.questionIds.forEach((id, position) => {
    const question = source.question(id);
    if (question && isUnchanged(session, position, source)) {
      items.push({ position, question, order: session.order[position]! });
    }
  });
  return items;
}

export function unanswered(session: Session, items: readonly SessionItem[]): SessionItem[] {
  return items.filter(({ position }) => session.answers[position] === null);
}

/** Whether going on without premium would only cut the session short, or hand in part of a paper. */
export function waitsForPremium(session: Session, source: QuestionSource): boolean {
  const anyLocked = session.questionIds.some(
    (id, at) =>
      session.answers[at] === null && !source.question(id) && isUnchanged(session, at, source),
  );
  return (
    anyLocked &&
    (session.exam !== null || unanswered(session, shownItems(session, source)).length === 0)
  );
}

/** Wrong answers. A blank was never an answer. */
export function mistakes(session: Session, items: readonly SessionItem[]): SessionItem[] {
  return items.filter(
    ({ position }) => ![null, session.keys[position]].includes(session.answers[position]),
  );
}

/** Ends a session. A question that it had to skip leaves it, and so does not count as a miss. */
export function ended(session: Session, state: Ending, source: QuestionSource, now: Date): Session {
  const counts = session.questionIds.map((id, position) => {
    const isCurrent = isUnchanged(session, position, source);
    if (session.answers[position] === null) return isCurrent && source.question(id) !== undefined;
    return isCurrent || session.exam === null;
  });
  const kept = <T>(items: T[]): T[] => items.filter((_, position) => counts[position]);
  const answers = kept(session.answers);
  return {
    ...session,
    questionIds: kept(session.questionIds),
    order: kept(session.order),
    revisions: kept(session.revisions),
    keys: kept(session.keys),
    answers,
    index: firstBlank(answers),
    endedAt: now.toISOString(),
    state,
  };
}
