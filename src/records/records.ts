import type { Services } from '../services/services';
import { createActions, type Actions } from './actions';
import { emptyHistory, readHistory, writeHistory, type History, type OnProgress } from './history';
import { moveToNewFile } from './repair';
import { salvage } from './salvage';
import { openStorage, type Storage } from './storage';
import { createViews, type Views } from './views';

export interface Records
  extends Views, Actions, Pick<Storage, 'saveFault' | 'flush' | 'isSaved' | 'close'> {
  /** Throws if the questions' totals are damaged. They are large, so Home is drawn before this. */
  validateStats(): void;
  exportHistory(onProgress: OnProgress): Promise<History>;
  /** Applies all of it, or rejects and changes nothing. */
  importHistory(history: History, onProgress?: OnProgress): Promise<void>;
  /** Clears everything but the settings and the entitlement. */
  reset(): Promise<void>;
  /** Moves the records, saved or not, out of a damaged file. They must then be opened again. */
  repair(): Promise<number>;
}

/** Rejects, leaving the file as it is, unless the records can be read whole. See also `validateStats`. */
export async function openRecords(
  services: Pick<Services, 'database' | 'now' | 'random'>,
): Promise<Records> {
  const database = await services.database.open();
  try {
    const storage = await openStorage(database);
    const { store, saveFault, flush, isSaved, close, read, rewrite, betweenSaves } = storage;
    const views = createViews(store);
    return {
      ...views,
      ...createActions(storage, views, services),
      validateStats: views.stats.get,
      saveFault,
      flush,
      isSaved,
      close,
      exportHistory: (onProgress) =>
        read((sql) => readHistory(sql, views, onProgress)).catch(async (error: unknown) => {
          if (isSaved()) throw error;
          // A file that cannot be written must not trap the records.
          return (await betweenSaves(() => salvage(database, store.getTables()))).history;
        }),
      importHistory: (history, onProgress) =>
        rewrite((sql) => writeHistory(sql, history, onProgress)),
      reset: () => rewrite((sql) => writeHistory(sql, emptyHistory(views.settings.get()))),
      repair: () =>
        betweenSaves(() => moveToNewFile(database, services.database, store.getTables())),
    };
  } catch (error) {
    await database.closeAsync().catch(() => {});
    throw error;
  }
}
