import Libsql from 'libsql';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDatabaseFiles } from '../../platform/database';
import type { DatabaseFiles, SqlValue } from '../../src/services/database';

export interface TestDatabase extends DatabaseFiles {
  directory: string;
  /** Called before each of the app's statements. It may throw, wait, or just watch. */
  before: (sql: string) => unknown;
  /** Runs SQL on the app's latest connection, unseen by `before`. */
  query(sql: string, params?: SqlValue[]): any[];
  /** Ends the app's connections as a kill would: what is not committed is gone. */
  kill(): void;
  remove(): void;
}

function run(connection: Libsql.Database, sql: string, params: SqlValue[] = []): any[] {
  if (!connection.open) throw new Error('The connection is closed');
  const statement = connection.prepare(sql);
  if (statement.reader) return statement.all(params);
  statement.run(params);
  return [];
}

/** Real SQLite files in a scratch folder, behind the app's own choice of file. */
export function createTestDatabase(directory = mkdtempSync(join(tmpdir(), 'quiz-'))): TestDatabase {
  const connections: Libsql.Database[] = [];
  const database: TestDatabase = {
    ...createDatabaseFiles(async (name) => {
      const connection = new Libsql(join(directory, name));
      connections.push(connection);
      return {
        async getAllAsync(sql, params) {
          await database.before(sql);
          return run(connection, sql, params);
        },
        closeAsync: async () => void connection.close(),
      };
    }, new Set<string>()),
    directory,
    before: () => {},
    query: (sql, params) => run(connections.at(-1)!, sql, params),
    kill() {
      for (const connection of connections.filter(({ open }) => open)) {
        if (connection.inTransaction) connection.exec('ROLLBACK');
        connection.close();
      }
    },
    remove() {
      database.kill();
      rmSync(directory, { recursive: true, force: true });
    },
  };
  return database;
}
