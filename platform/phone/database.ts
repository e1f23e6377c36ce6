import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseFiles } from '../database';

const marker = (name: string): File => new File(Paths.document, `${name}.superseded`);

/** On Android a shared connection is destroyed when any one of its users is garbage-collected. */
const OPTIONS = { useNewConnection: true };

export const database = createDatabaseFiles((name) => openDatabaseAsync(name, OPTIONS), {
  has: (name) => marker(name).exists,
  add: (name) => marker(name).create(),
});
