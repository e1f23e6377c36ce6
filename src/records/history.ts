import type { Row, Tables } from 'tinybase/store';
import * as v from 'valibot';

import { AttemptSchema } from '../domain/attempt';
import { LocalDateSchema, type LocalDate } from '../domain/calendar';
import { QuestionIdSchema } from '../domain/question';
import { withMock } from '../domain/score';
import { SessionSchema } from '../domain/session';
import { SettingsSchema, type Settings } from '../domain/settings';
import { flaggedIn, UNSEEN, withAttempt, type Stats } from '../domain/stat';
import { NO_STREAK, StreakSchema } from '../domain/streak';
import { monthAfter, monthOf, type StudyDays, type StudyMonth } from '../domain/studyDays';
import type { Sql } from './connection';
import { insertRows, PAGE_SIZE, pagesOf, readRows } from './rows';
import { toStatRows } from './statRows';
import {
  ATTEMPTS,
  ENDED_SESSIONS,
  ENTITLEMENT,
  LOG_TABLES,
  MOCKS,
  OPEN_SESSIONS,
  SETTINGS,
  STATS,
  STREAK,
  STUDY_DAYS,
  type Table,
} from './tables';
import type { Views } from './views';

/** All that the user has made. Every total is rebuilt from it, and premium is no part of it. */
export const HistorySchema = v.object({
  settings: SettingsSchema,
  streak: StreakSchema,
  studyDays: v.array(LocalDateSchema),
  flagged: v.array(QuestionIdSchema),
  sessions: v.array(SessionSchema),
  attempts: v.array(AttemptSchema),
});
export type History = v.InferOutput<typeof HistorySchema>;

/** Takes the share of the work that is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

export function emptyHistory(settings: Settings): History {
  return { settings, streak: NO_STREAK, studyDays: [], flagged: [], sessions: [], attempts: [] };
}

/** What the totals hold that the attempts cannot give back: flags, and days of drafts alone. */
export function beyondAttempts(
  stats: Stats,
  days: StudyDays,
): Pick<History, 'flagged' | 'studyDays'> {
  return {
    studyDays: [...days.values()].flatMap(Object.keys).sort(),
    flagged: flaggedIn(stats),
  };
}

async function readLog<T>(sql: Sql, table: Table<T>, onProgress?: OnProgress): Promise<T[]> {
  const [end] = await sql<{ last: number | null }>(`SELECT max(rowid) AS last FROM ${table.name}`);
  const last = end?.last ?? 0;
  const records: T[] = [];
  for (let after = 0; after < last;) {
    for (const { sequence, id, row } of await readRows(sql, table.name, after, PAGE_SIZE)) {
      records.push(v.parse(table.schema, table.fromRow(row, id)));
      after = sequence;
    }
    onProgress?.(after / last);
  }
  return records;
}

export async function readHistory(
  sql: Sql,
  views: Views,
  onProgress: OnProgress,
): Promise<History> {
  const open = [...views.openSessions.get().values()];
  return {
    settings: views.settings.get(),
    streak: views.streak.get(),
    ...beyondAttempts(views.stats.get(), views.studyDays.get()),
    sessions: [...(await readLog(sql, ENDED_SESSIONS)), ...open],
    attempts: await readLog(sql, ATTEMPTS, onProgress),
  };
}

const rowsOf = <T extends { id: string }>(table: Table<T>, records: T[]): [string, Row][] =>
  records.map((record) => [record.id, table.toRow(record)]);

const tableOf = <T>(table: Table<T>, records: ReadonlyMap<string, T>): Record<string, Row> =>
  Object.fromEntries([...records].map(([id, record]) => [id, table.toRow(record)]));

/** Replaces all but the entitlement, within the caller's transaction. Returns the loaded tables. */
export async function writeHistory(
  sql: Sql,
  history: History,
  onProgress?: OnProgress,
): Promise<Tables> {
  const stats = new Map(history.flagged.map((id) => [id, { ...UNSEEN, flagged: true }]));
  const days = new Map<string, StudyMonth>();
  const countDay = (date: LocalDate, attempts: number): void => {
    days.set(monthOf(date), monthAfter(days, date, attempts));
  };
  history.studyDays.forEach((date) => countDay(date, 0));

  for (const name of LOG_TABLES) await sql(`DELETE FROM ${name}`);
  const open = history.sessions.filter(({ state }) => state === 'active');
  const over = history.sessions.filter(({ state }) => state !== 'active');
  for (const page of pagesOf(over)) {
    await insertRows(sql, ENDED_SESSIONS.name, rowsOf(ENDED_SESSIONS, page));
  }
  const pages = pagesOf(history.attempts);
  for (const [done, page] of pages.entries()) {
    for (const attempt of page) {
      stats.set(attempt.questionId, withAttempt(stats.get(attempt.questionId) ?? UNSEEN, attempt));
      countDay(attempt.localDate, 1);
    }
    await insertRows(sql, ATTEMPTS.name, rowsOf(ATTEMPTS, page));
    onProgress?.((done + 1) / pages.length);
  }

  const tables: Tables = {
    [OPEN_SESSIONS.name]: Object.fromEntries(rowsOf(OPEN_SESSIONS, open)),
    [STATS.name]: tableOf(STATS, toStatRows(stats)),
    [STUDY_DAYS.name]: tableOf(STUDY_DAYS, days),
    [SETTINGS.name]: {
      [SETTINGS.id]: SETTINGS.toRow(history.settings),
      [STREAK.id]: STREAK.toRow(history.streak),
      [MOCKS.id]: MOCKS.toRow(over.reduce(withMock, [])),
    },
  };
  for (const [name, rows] of Object.entries(tables)) {
    await sql(`DELETE FROM ${name} WHERE _id <> ?`, [ENTITLEMENT.id]);
    await insertRows(sql, name, Object.entries(rows));
  }
  return tables;
}
