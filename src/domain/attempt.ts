import * as v from 'valibot';

import { InstantSchema, localDate, LocalDateSchema } from './calendar';
import { ChoiceIndexSchema, QuestionIdSchema } from './question';
import { SessionIdSchema, type Session } from './session';

export const AttemptSchema = v.pipe(
  v.object({
    id: v.string(),
    questionId: QuestionIdSchema,
    sessionId: SessionIdSchema,
    /** The bank's index of the choice, not the position at which it was shown. */
    chosenIndex: ChoiceIndexSchema,
    correct: v.boolean(),
    unsure: v.boolean(),
    answeredAt: InstantSchema,
    /** Stored, since travel would change the day that `answeredAt` falls on. */
    localDate: LocalDateSchema,
  }),
  v.check(({ id, sessionId, questionId }) => id === attemptId(sessionId, questionId)),
);
export type Attempt = v.InferOutput<typeof AttemptSchema>;

/** A session asks a question once, so a save that is repeated cannot make a second attempt. */
export function attemptId(sessionId: string, questionId: string): string {
  return `${sessionId}:${questionId}`;
}

/**
 * The attempt that a session's answer stands for, or null for a blank. A draft is answered when
 * its verdict is given, at `now`, but belongs to the day on which it was written.
 */
export function attemptAt(session: Session, position: number, now: Date): Attempt | null {
  const questionId = session.questionIds[position];
  const chosenIndex = session.answers[position] ?? null;
  if (questionId === undefined || chosenIndex === null) return null;
  return {
    id: attemptId(session.id, questionId),
    questionId,
    sessionId: session.id,
    chosenIndex,
    correct: chosenIndex === session.keys[position],
    unsure: false,
    answeredAt: now.toISOString(),
    localDate: session.exam?.draftedOn[questionId] ?? localDate(now),
  };
}

/** Sessions hold their answers too, so attempts lost from a damaged log return, with a rough time. */
export function withLostAttempts(
  log: ReadonlyMap<string, Attempt>,
  sessions: Session[],
): Attempt[] {
  const lost = sessions
    .filter(({ exam, state }) => exam === null || state !== 'active')
    .flatMap((session) =>
      session.answers.flatMap((_, at) => attemptAt(session, at, new Date(session.startedAt)) ?? []),
    )
    .filter(({ id }) => !log.has(id));
  const attempts = [...log.values(), ...lost];
  if (lost.length === 0) return attempts;
  return attempts.sort((a, b) => Date.parse(a.answeredAt) - Date.parse(b.answeredAt));
}

/** Whether an open session has yet to give this attempt. */
export function isStillToCome({ sessionId, questionId }: Attempt, open: Session): boolean {
  if (sessionId !== open.id) return false;
  return open.exam !== null || open.answers[open.questionIds.indexOf(questionId)] === null;
}
