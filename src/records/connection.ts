import { createQueue } from '../domain/queue';
import type { Database, SqlValue } from '../services/database';

export type Sql = <Row = Record<string, SqlValue>>(
  text: string,
  params?: SqlValue[],
) => Promise<Row[]>;

/**
 * Runs one statement at a time, and after an error none until the next BEGIN. When the disk fills,
 * SQLite rolls back by itself; the statements that the persister had already sent would then each
 * commit alone and leave half an answer behind.
 */
export function connect(database: Database): Sql {
  const enqueue = createQueue();
  let failure: { error: unknown } | null = null;

  return <Row>(text: string, params: SqlValue[] = []) =>
    enqueue(async () => {
      if (failure && text === 'BEGIN') {
        // The failed transaction is still open if its own ROLLBACK failed too.
        await database.getAllAsync('ROLLBACK', []).catch(() => {});
        failure = null;
      }
      if (failure && text !== 'ROLLBACK') throw failure.error;
      try {
        return await database.getAllAsync<Row>(text, params);
      } catch (error) {
        failure ??= { error };
        throw error;
      }
    });
}

/** For reads that need not wait for one another, nor stop at another's error. */
export function unqueued(database: Database): Sql {
  return (text, params = []) => database.getAllAsync(text, params);
}

export async function inTransaction<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await sql('BEGIN');
  try {
    const result = await work();
    await sql('COMMIT');
    return result;
  } catch (error) {
    await sql('ROLLBACK').catch(() => {});
    throw error;
  }
}
