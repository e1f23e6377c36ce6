import * as v from 'valibot';

import { attemptAt, attemptId } from '../domain/attempt';
import { localDate, type LocalDate } from '../domain/calendar';
import type { Entitlement } from '../domain/entitlement';
import type { ChoiceIndex } from '../domain/question';
import { withMock } from '../domain/score';
import {
  createSession,
  displacedBy,
  ended,
  withAnswer,
  withMark,
  withTime,
  type Ending,
  type QuestionSource,
  type Session,
  type SessionRequest,
} from '../domain/session';
import type { Settings } from '../domain/settings';
import { canBeUnsure, UNSEEN, withAttempt, withUnsure, type QuestionStat } from '../domain/stat';
import { advanceStreak } from '../domain/streak';
import { monthAfter, monthOf, studiedOn } from '../domain/studyDays';
import type { Services } from '../services/services';
import { statRowId, type StatRow } from './statRows';
import type { Storage } from './storage';
import {
  ATTEMPTS,
  ENDED_SESSIONS,
  ENTITLEMENT,
  MOCKS,
  OPEN_SESSIONS,
  progressCell,
  SETTINGS,
  STATS,
  STREAK,
  STUDY_DAYS,
  type Single,
  type Table,
} from './tables';
import type { Views } from './views';

/** One function, and one transaction, for each thing that the user can do. */
export interface Actions {
  /** Abandons the unfinished session of the same kind, if there is one. */
  startSession(request: SessionRequest, source: QuestionSource): Session;
  /** Under exam conditions a draft, which can be changed; otherwise an attempt, which cannot. */
  answer(sessionId: string, position: number, choice: ChoiceIndex, spentMs: number): void;
  addTime(sessionId: string, spentMs: number): void;
  markForLater(sessionId: string, questionId: string, marked: boolean): void;
  /** Undefined if the session had already ended. */
  endSession(sessionId: string, state: Ending, source: QuestionSource): Session | undefined;
  setFlag(questionId: string, flagged: boolean): void;
  setUnsure(sessionId: string, questionId: string, unsure: boolean): void;
  changeSettings(change: Partial<Settings>): void;
  saveEntitlement(entitlement: Entitlement): Promise<boolean>;
}

export function createActions(
  { store, commit }: Storage,
  views: Views,
  { now, random }: Pick<Services, 'now' | 'random'>,
): Actions {
  const statOf = (id: string): QuestionStat => views.stats.get().get(id) ?? UNSEEN;

  function put<T>(table: Table<T>, id: string, record: T): void {
    store.setRow(table.name, id, table.toRow(record));
  }

  function putStat(questionId: string, stat: QuestionStat): void {
    const id = statRowId(questionId);
    // From the store, since a view would miss this transaction's other changes to the row.
    const row = store.hasRow(STATS.name, id)
      ? (STATS.fromRow(store.getRow(STATS.name, id), id) as StatRow)
      : {};
    if (stat.flagged || stat.attempts > 0) row[questionId] = stat;
    else delete row[questionId];
    put(STATS, id, row);
  }

  function set<T>(single: Single<T>, record: T): void {
    put(single, single.id, v.parse(single.schema, record));
  }

  function changeSession(id: string, change: (session: Session) => Session): void {
    const session = views.openSessions.get().get(id);
    if (!session) return;
    void commit(() => store.setPartialRow(OPEN_SESSIONS.name, id, progressCell(change(session))));
  }

  function countDayAsStudied(today: LocalDate): void {
    const days = views.studyDays.get();
    const streak = advanceStreak(views.streak.get(), today, days);
    if (streak !== views.streak.get()) set(STREAK, streak);
    if (!studiedOn(days, today)) put(STUDY_DAYS, monthOf(today), monthAfter(days, today, 0));
  }

  function logAttempts(session: Session, positions: Iterable<number>, time: Date): void {
    // Views change only when the transaction ends, so the days are tallied on a copy.
    const days = new Map(views.studyDays.get());
    for (const position of positions) {
      const attempt = attemptAt(session, position, time);
      if (!attempt) continue;
      const month = monthOf(attempt.localDate);
      days.set(month, monthAfter(days, attempt.localDate, 1));
      put(STUDY_DAYS, month, days.get(month)!);
      putStat(attempt.questionId, withAttempt(statOf(attempt.questionId), attempt));
      put(ATTEMPTS, attempt.id, attempt);
    }
  }

  function archive(session: Session, time: Date): void {
    if (session.exam) logAttempts(session, session.answers.keys(), time);
    store.delRow(OPEN_SESSIONS.name, session.id);
    put(ENDED_SESSIONS, session.id, session);
    set(MOCKS, withMock(views.mocks.get(), session));
  }

  return {
    startSession(request, source) {
      const time = now();
      const displaced = displacedBy(request.mode, views.openSessions.get().values());
      const session = createSession(request, time, random);
      void commit(() => {
        if (displaced) archive(ended(displaced, 'abandoned', source, time), time);
        put(OPEN_SESSIONS, session.id, session);
      });
      return session;
    },
    answer(sessionId, position, choice, spentMs) {
      changeSession(sessionId, (session) => {
        if (!session.exam && session.answers[position] !== null) return session;
        const time = now();
        const answered = withAnswer(withTime(session, spentMs), position, choice, localDate(time));
        countDayAsStudied(localDate(time));
        if (!session.exam) logAttempts(answered, [position], time);
        return answered;
      });
    },
    addTime(sessionId, spentMs) {
      changeSession(sessionId, (session) => withTime(session, spentMs));
    },
    markForLater(sessionId, questionId, marked) {
      changeSession(sessionId, (session) => withMark(session, questionId, marked));
    },
    endSession(sessionId, state, source) {
      const open = views.openSessions.get().get(sessionId);
      if (!open) return undefined;
      const time = now();
      const session = ended(open, state, source, time);
      void commit(() => archive(session, time));
      return session;
    },
    setFlag(questionId, flagged) {
      void commit(() => putStat(questionId, { ...statOf(questionId), flagged }));
    },
    setUnsure(sessionId, questionId, unsure) {
      if (!canBeUnsure(statOf(questionId), sessionId)) return;
      void commit(() => {
        putStat(questionId, withUnsure(statOf(questionId), unsure));
        store.setCell(ATTEMPTS.name, attemptId(sessionId, questionId), 'unsure', Number(unsure));
      });
    },
    changeSettings(change) {
      void commit(() => set(SETTINGS, { ...views.settings.get(), ...change }));
    },
    saveEntitlement: (entitlement) => commit(() => set(ENTITLEMENT, entitlement)),
  };
}
