import type { Tables } from 'tinybase/store';

import type { Database, DatabaseFiles } from '../services/database';
import { connect, inTransaction } from './connection';
import { writeHistory } from './history';
import { migrate } from './migrations';
import { insertRows } from './rows';
import { salvage } from './salvage';
import { ENTITLEMENT } from './tables';

/** Copies what can be salvaged to a new file, and keeps the old. Gives the number of attempts. */
export async function moveToNewFile(
  damaged: Database,
  files: DatabaseFiles,
  inMemory?: Tables,
): Promise<number> {
  const { history, entitlement } = await salvage(damaged, inMemory);
  await files.supersede(async (next) => {
    const sql = connect(next);
    await migrate(sql);
    await inTransaction(sql, async () => {
      // An earlier repair may have been cut off after filling this file.
      await sql(`DELETE FROM ${ENTITLEMENT.name}`);
      await insertRows(sql, ENTITLEMENT.name, [[ENTITLEMENT.id, ENTITLEMENT.toRow(entitlement)]]);
      await writeHistory(sql, history);
    });
  });
  return history.attempts.length;
}

/** Repairs records that could not be opened at all. */
export async function repairRecords(files: DatabaseFiles): Promise<number> {
  const damaged = await files.open();
  return moveToNewFile(damaged, files).finally(() => damaged.closeAsync());
}
