import type { Row, Tables } from 'tinybase/store';
import * as v from 'valibot';

import { withLostAttempts } from '../domain/attempt';
import type { Entitlement } from '../domain/entitlement';
import { advanceStreak, NO_STREAK } from '../domain/streak';
import type { Database } from '../services/database';
import { unqueued, type Sql } from './connection';
import { faultOf } from './faults';
import { beyondAttempts, type History } from './history';
import { readVersion } from './migrations';
import { PAGE_SIZE, readRows } from './rows';
import { fromStatRows } from './statRows';
import * as tables from './tables';

/** Several times the rows that fit on one page of the file: past this, the rest is unreadable. */
const UNREADABLE_ROWS_TO_SKIP = 500;

/** Any other error is thrown on: a file that is newer, or out of reach for now, is still whole. */
function passOverDamage(error: unknown): null {
  if (faultOf(error) !== 'damaged') throw error;
  return null;
}

/** Every row that SQLite can still read, closing in on damage and then stepping over it. */
async function readableRows(sql: Sql, table: string): Promise<Map<string, Row>> {
  const rows = new Map<string, Row>();
  let after = 0;
  let limit = PAGE_SIZE;
  for (let skipped = 0; skipped < UNREADABLE_ROWS_TO_SKIP;) {
    const page = await readRows(sql, table, after + skipped, limit).catch(passOverDamage);
    if (page?.length === 0) break;
    if (page) {
      page.forEach(({ id, row }) => rows.set(id, row));
      after = Math.max(after + skipped + 1, page.at(-1)!.sequence);
      skipped = 0;
      limit = Math.min(limit * 2, PAGE_SIZE);
    } else if (limit > 1) limit = 1;
    else skipped += 1;
  }
  return rows;
}

/**
 * All the records that can still be had from a file that is damaged or cannot be written. A running
 * app passes its store's rows, which are newer than the file's.
 */
export async function salvage(
  database: Database,
  inMemory?: Tables,
): Promise<{ history: History; entitlement: Entitlement }> {
  const sql = unqueued(database);
  // Without this SQLite reads nothing at all from a file whose end is cut off. It writes nothing.
  await sql('PRAGMA writable_schema = ON').catch(passOverDamage);
  await readVersion(sql).catch(passOverDamage);

  async function intact<T>({ name, schema, fromRow }: tables.Table<T>): Promise<Map<string, T>> {
    const isAllInMemory = inMemory && tables.LOADED_TABLES.includes(name);
    const rows = isAllInMemory ? new Map<string, Row>() : await readableRows(sql, name);
    for (const [id, row] of Object.entries(inMemory?.[name] ?? {}))
      rows.set(id, { ...rows.get(id), ...row });
    const records = new Map<string, T>();
    for (const [id, row] of rows) {
      try {
        records.set(id, v.parse(schema, fromRow(row, id)));
      } catch {
        // A garbled row stays behind in the old file.
      }
    }
    return records;
  }
  const intactOne = async <T>(single: tables.Single<T>): Promise<T | undefined> =>
    (await intact(single)).get(single.id);

  const sessions = [
    ...new Map([
      ...(await intact(tables.OPEN_SESSIONS)),
      ...(await intact(tables.ENDED_SESSIONS)),
    ]).values(),
  ];
  const attempts = withLostAttempts(await intact(tables.ATTEMPTS), sessions);
  const streak =
    (await intactOne(tables.STREAK)) ??
    [...new Set(attempts.map(({ localDate }) => localDate))]
      .sort()
      .reduce((run, date) => advanceStreak(run, date, new Map()), NO_STREAK);
  return {
    entitlement: (await intactOne(tables.ENTITLEMENT)) ?? tables.ENTITLEMENT.initial,
    history: {
      settings: (await intactOne(tables.SETTINGS)) ?? tables.SETTINGS.initial,
      streak,
      ...beyondAttempts(fromStatRows(await intact(tables.STATS)), await intact(tables.STUDY_DAYS)),
      sessions,
      attempts,
    },
  };
}
