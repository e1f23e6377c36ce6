import type { Row, Tables } from 'tinybase/store';
import * as v from 'valibot';

import { withLostAttempts } from '../domain/attempt';
import type { Database, DatabaseFiles } from '../services/database';
import { connect, inTransaction, type Sql } from './connection';
import { faultOf } from './faults';
import { beyondAttempts, writeHistory, type History } from './history';
import { migrate, readVersion } from './migrations';
import { insertRows, PAGE_SIZE, readRows } from './rows';
import {
  ATTEMPTS,
  ENDED_SESSIONS,
  ENTITLEMENT,
  LOADED_TABLES,
  LOG_TABLES,
  OPEN_SESSIONS,
  SETTINGS,
  STATS,
  STREAK,
  STUDY_DAYS,
  type Single,
  type Table,
} from './tables';

/** Several times the rows that fit on one page of the file: past this, the rest is unreadable. */
const UNREADABLE_ROWS_TO_SKIP = 500;

/** Any other error stops the repair: a file that is newer, or out of reach for now, is still whole. */
function passOverDamage(error: unknown): null {
  if (faultOf(error) !== 'damaged') throw error;
  return null;
}

/** Every row that SQLite can still read, closing in on damage and then stepping over it. */
async function salvageTable(sql: Sql, table: string): Promise<Map<string, Row>> {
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

async function salvage(
  database: Database,
  inMemory: Tables,
): Promise<Map<string, Map<string, Row>>> {
  const sql: Sql = (text, params = []) => database.getAllAsync(text, params);
  await readVersion(sql).catch(passOverDamage);
  const tables = new Map<string, Map<string, Row>>();
  for (const name of [...LOADED_TABLES, ...LOG_TABLES]) {
    const rows = await salvageTable(sql, name);
    for (const [id, row] of Object.entries(inMemory[name] ?? {}))
      rows.set(id, { ...rows.get(id), ...row });
    tables.set(name, rows);
  }
  return tables;
}

/**
 * Moves every record that can still be read into a new file, with the totals rebuilt, and keeps the
 * damaged file. `inMemory` holds the rows of a running app, which may be newer than the file's.
 */
export async function moveToNewFile(
  damaged: Database,
  files: DatabaseFiles,
  inMemory: Tables,
): Promise<void> {
  const tables = await salvage(damaged, inMemory);

  function intact<T>(table: Table<T>): Map<string, T> {
    const records = new Map<string, T>();
    for (const [id, row] of tables.get(table.name) ?? []) {
      try {
        records.set(id, v.parse(table.schema, table.fromRow(row, id)));
      } catch {
        // A garbled row stays behind in the old file.
      }
    }
    return records;
  }
  const intactOne = <T>(single: Single<T>): T => intact(single).get(single.id) ?? single.initial;

  const sessions = [...new Map([...intact(OPEN_SESSIONS), ...intact(ENDED_SESSIONS)]).values()];
  const history: History = {
    settings: intactOne(SETTINGS),
    streak: intactOne(STREAK),
    ...beyondAttempts(intact(STATS), intact(STUDY_DAYS)),
    sessions,
    attempts: withLostAttempts(intact(ATTEMPTS), sessions),
  };
  await files.supersede(async (next) => {
    const sql = connect(next);
    await migrate(sql);
    await inTransaction(sql, async () => {
      // An earlier repair may have been cut off after filling this file.
      await sql(`DELETE FROM ${ENTITLEMENT.name}`);
      await insertRows(sql, ENTITLEMENT.name, [
        [ENTITLEMENT.id, ENTITLEMENT.toRow(intactOne(ENTITLEMENT))],
      ]);
      await writeHistory(sql, history);
    });
  });
}

/** Repairs records that could not be opened at all. */
export async function repairRecords(files: DatabaseFiles): Promise<void> {
  const damaged = await files.open();
  await moveToNewFile(damaged, files, {}).finally(() => damaged.closeAsync());
}
