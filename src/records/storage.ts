import type { SQLiteDatabase } from 'expo-sqlite';
import type { DpcTabular } from 'tinybase/persisters';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';
import { createStore, type Changes, type Store, type Tables } from 'tinybase/store';

import { variable, type Observable } from '../domain/observable';
import { createQueue, type Queue } from '../domain/queue';
import type { Database } from '../services/database';
import { connect, inTransaction, unqueued, type Sql } from './connection';
import { faultOf, type StorageFault } from './faults';
import { migrate } from './migrations';
import { readRows } from './rows';
import { ENTITLEMENT, LOADED_TABLES, LOG_TABLES } from './tables';

/** A tinybase store whose every change reaches SQLite whole and in order, or is reported. */
export interface Storage {
  store: Store;
  /** What is wrong with the file, or null while all is well. */
  saveFault: Observable<StorageFault | null>;
  /** One transaction. Memory changes at once; the result says whether the change is on disk. */
  commit(change: () => void): Promise<boolean>;
  /** Saves whatever is waiting, and says whether everything is now on disk. */
  flush(): Promise<boolean>;
  isSaved(): boolean;
  /** Reads the database in one transaction, with every earlier change in it. */
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Rewrites all but the entitlement in one transaction. `work` returns the new loaded tables. */
  rewrite(work: (sql: Sql) => Promise<Tables>): Promise<void>;
  betweenSaves: Queue;
  close(): Promise<void>;
}

const TABULAR: DpcTabular = {
  mode: 'tabular',
  tables: {
    save: Object.fromEntries([
      ...LOADED_TABLES.map((name) => [name, name]),
      // The persister deletes only rows that meet the condition, and this one is met by none.
      ...LOG_TABLES.map((name) => [name, { tableName: name, condition: '$tableName._id IS NULL' }]),
    ]),
  },
};

/** The persister resolves even when it has failed. This save rejects instead. */
function createSave(store: Store, sql: Sql): (changes: Changes) => Promise<void> {
  const errors: unknown[] = [];
  const database = { getAllAsync: sql } as unknown as SQLiteDatabase;
  const persister = createExpoSqlitePersister(store, database, TABULAR, undefined, (error) =>
    errors.push(error),
  );
  // Given changes, `save` writes only those. tinybase's public types leave that argument out.
  const saveChanges: (changes: Changes) => Promise<unknown> = persister.save;
  return async (changes) => {
    await saveChanges(changes);
    if (errors.length > 0) throw errors.splice(0)[0];
  };
}

/** All at once. The persister's own load waits on seven statements, and takes a lost table for empty. */
async function load(sql: Sql): Promise<Tables> {
  const tables = LOADED_TABLES.map(async (name) => {
    const rows = await readRows(sql, name);
    return [name, Object.fromEntries(rows.map(({ id, row }) => [id, row]))];
  });
  // A failure closes the file, which on a phone would free a statement that is still running.
  await Promise.allSettled(tables);
  return Object.fromEntries(await Promise.all(tables));
}

/** Rejects unless the load succeeds, so nothing can be saved over records that were not read. */
export async function openStorage(database: Database): Promise<Storage> {
  const sql = connect(database);
  await migrate(sql);
  const store = createStore().setTables(await load(unqueued(database)));
  const save = createSave(store, sql);

  const enqueue = createQueue();
  const saveFault = variable<StorageFault | null>(null);
  let unsaved: Changes[] = [];
  let logIsDamaged = false;

  async function saveAll(): Promise<void> {
    try {
      while (unsaved[0]) {
        await save(unsaved[0]);
        unsaved.shift();
      }
    } catch (error) {
      saveFault.set(faultOf(error));
      throw error;
    }
    LOG_TABLES.forEach((name) => store.delTable(name));
    saveFault.set(logIsDamaged ? 'damaged' : null);
  }

  /** Launch never reads the log, so this work may be the first to find damage in it. */
  async function overWholeLog<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    try {
      return await inTransaction(sql, () => work(sql));
    } catch (error) {
      logIsDamaged ||= faultOf(error) === 'damaged';
      if (logIsDamaged) saveFault.set('damaged');
      throw error;
    }
  }

  const flush = (): Promise<boolean> =>
    enqueue(saveAll).then(
      () => true,
      () => false,
    );

  return {
    store,
    saveFault,
    flush,
    isSaved: () => unsaved.length === 0,
    commit(change) {
      store.transaction(() => {
        change();
        const changes = store.getTransactionChanges();
        if (Object.keys(changes[0]).length > 0) unsaved.push(changes);
      });
      return flush();
    },
    read: (work) => enqueue(() => saveAll().then(() => overWholeLog(work))),
    betweenSaves: enqueue,
    async rewrite(work) {
      await enqueue(async () => {
        const tables = await overWholeLog(work);
        const { name, id } = ENTITLEMENT;
        const entitlement = store.getRow(name, id);
        unsaved = unsaved.filter(([changed]) => changed[name]?.[id]);
        store.transaction(() => store.setTables(tables).setRow(name, id, entitlement));
      });
      await flush();
    },
    close: () => flush().then(() => database.closeAsync()),
  };
}
