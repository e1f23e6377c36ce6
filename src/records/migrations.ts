import { inTransaction, type Sql } from './connection';
import { NewerDatabaseError } from './faults';

/** Entry n takes a database from version n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[][] = [
  [
    // No column is NOT NULL, because the persister upserts only the cells that changed.
    `CREATE TABLE attempts (_id TEXT PRIMARY KEY, questionId TEXT, sessionId TEXT,
      chosenIndex INTEGER, correct INTEGER, unsure INTEGER, answeredAt TEXT, localDate TEXT)`,
    'CREATE TABLE endedSessions (_id TEXT PRIMARY KEY, plan TEXT, progress TEXT)',
    'CREATE TABLE openSessions (_id TEXT PRIMARY KEY, plan TEXT, progress TEXT)',
    'CREATE TABLE stats (_id TEXT PRIMARY KEY, json TEXT)',
    'CREATE TABLE studyDays (_id TEXT PRIMARY KEY, json TEXT)',
    'CREATE TABLE state (_id TEXT PRIMARY KEY, json TEXT)',
  ],
];

/** The database's version. One from a newer version of the app is refused untouched. */
export async function readVersion(sql: Sql, newest = MIGRATIONS.length): Promise<number> {
  const [header] = await sql<{ user_version: number }>('PRAGMA user_version');
  const found = header!.user_version;
  if (found > newest) throw new NewerDatabaseError(`Records version ${found}`);
  return found;
}

export async function migrate(sql: Sql, migrations = MIGRATIONS): Promise<void> {
  const found = await readVersion(sql, migrations.length);
  // The file remembers its journal mode, but each connection must ask for `synchronous`.
  if (found === 0) await sql('PRAGMA journal_mode = WAL');
  await sql('PRAGMA synchronous = FULL');
  for (let version = found; version < migrations.length; version += 1) {
    await inTransaction(sql, async () => {
      for (const statement of migrations[version]!) await sql(statement);
      await sql(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
