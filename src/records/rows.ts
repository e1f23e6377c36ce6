import type { Row } from 'tinybase/store';

import type { Sql } from './connection';

/** Rows to a statement: few enough that the screen is drawn between two of them. */
export const PAGE_SIZE = 2000;
const NO_LIMIT = -1;

export interface StoredRow {
  /** Rises in the order in which the rows were written. */
  sequence: number;
  id: string;
  row: Row;
}

export async function readRows(
  sql: Sql,
  table: string,
  after = 0,
  limit = NO_LIMIT,
): Promise<StoredRow[]> {
  const rows = await sql<Row & { sequence: number; _id: string }>(
    `SELECT rowid AS sequence, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
    [after, limit],
  );
  return rows.map(({ sequence, _id, ...row }) => ({ sequence, id: _id, row }));
}

/** The rows travel as one JSON parameter, so SQLite's limit on variables is never reached. */
export async function insertRows(
  sql: Sql,
  table: string,
  rows: [id: string, row: Row][],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0][1]);
  const values = rows.map(([id, row]) => [id, ...columns.map((column) => row[column])]);
  const cells = ['_id', ...columns].map((_, at) => `json_extract(value, '$[${at}]')`);
  await sql(
    `INSERT INTO ${table} (_id, ${columns.join()}) SELECT ${cells.join()} FROM json_each(?) ORDER BY key`,
    [JSON.stringify(values)],
  );
}

export function pagesOf<T>(items: readonly T[], size = PAGE_SIZE): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, page) =>
    items.slice(page * size, (page + 1) * size),
  );
}
