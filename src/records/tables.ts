import type { Row } from 'tinybase/store';
import * as v from 'valibot';

import { AttemptSchema, type Attempt } from '../domain/attempt';
import { EntitlementSchema, NO_ENTITLEMENT } from '../domain/entitlement';
import { QuestionIdSchema } from '../domain/question';
import { MockResultSchema } from '../domain/score';
import { SessionSchema, type Session } from '../domain/session';
import { DEFAULT_SETTINGS, SettingsSchema } from '../domain/settings';
import { QuestionStatSchema } from '../domain/stat';
import { NO_STREAK, StreakSchema } from '../domain/streak';
import { StudyMonthSchema } from '../domain/studyDays';

/** How one kind of record becomes a row, whose cells can hold only text and numbers. */
export interface Table<T> {
  name: string;
  schema: v.GenericSchema<unknown, T>;
  toRow(record: T): Row;
  fromRow(row: Row, id: string): unknown;
}

/** A record of which there is one. */
export interface Single<T> extends Table<T> {
  id: string;
  initial: T;
}

function jsonTable<T>(name: string, schema: Table<T>['schema']): Table<T> {
  return {
    name,
    schema,
    toRow: (record) => ({ json: JSON.stringify(record) }),
    fromRow: ({ json }) => JSON.parse(String(json)),
  };
}

function single<T>(id: string, schema: Table<T>['schema'], initial: NoInfer<T>): Single<T> {
  return { ...jsonTable('state', schema), id, initial };
}

/** Two cells, so that an answer does not rewrite the list of 600 questions and their shuffles. */
function sessionTable(name: string): Table<Session> {
  let last = { text: '', plan: {} };
  return {
    name,
    schema: SessionSchema,
    toRow(session) {
      const { answers, index, elapsedMs, exam, ...plan } = session;
      return { plan: JSON.stringify(plan), ...progressCell(session) };
    },
    fromRow({ plan: text, progress }) {
      if (text !== last.text) last = { text: String(text), plan: JSON.parse(String(text)) };
      return { ...last.plan, ...JSON.parse(String(progress)) };
    },
  };
}

/** All that changes while a session is open. */
export function progressCell({ answers, index, elapsedMs, exam }: Session): Row {
  return { progress: JSON.stringify({ answers, index, elapsedMs, exam }) };
}

export const ATTEMPTS: Table<Attempt> = {
  name: 'attempts',
  schema: AttemptSchema,
  toRow: ({ id, correct, unsure, ...rest }) => ({
    ...rest,
    correct: Number(correct),
    unsure: Number(unsure),
  }),
  fromRow: (row, id) => ({ id, ...row, correct: row.correct === 1, unsure: row.unsure === 1 }),
};
export const ENDED_SESSIONS = sessionTable('endedSessions');
export const OPEN_SESSIONS = sessionTable('openSessions');
export const STATS = jsonTable('stats', v.record(QuestionIdSchema, QuestionStatSchema));
export const STUDY_DAYS = jsonTable('studyDays', StudyMonthSchema);
export const SETTINGS = single('settings', SettingsSchema, DEFAULT_SETTINGS);
export const STREAK = single('streak', StreakSchema, NO_STREAK);
export const MOCKS = single('mocks', v.array(MockResultSchema), []);
export const ENTITLEMENT = single('entitlement', EntitlementSchema, NO_ENTITLEMENT);

/** Small however long the user studies: read at launch and held in memory. */
export const LOADED_TABLES = [OPEN_SESSIONS.name, STATS.name, STUDY_DAYS.name, SETTINGS.name];

/** These grow without end, so they are only appended to, and read for a backup or a repair. */
export const LOG_TABLES = [ATTEMPTS.name, ENDED_SESSIONS.name];
