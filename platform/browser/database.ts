import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../../src/services/database';
import { createDatabaseFiles } from '../database';

let workerFailed = false;

/** SQLite's worker never recovers from a failed start, as in a second tab, so Retry reloads. */
async function openFile(name: string): Promise<Database> {
  if (workerFailed) location.reload();
  try {
    return await openDatabaseAsync(name);
  } catch (error) {
    workerFailed = true;
    throw error;
  }
}

export const database = createDatabaseFiles(openFile, {
  has: (name) => localStorage.getItem(name) === 'superseded',
  add: (name) => localStorage.setItem(name, 'superseded'),
});
