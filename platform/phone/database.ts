import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseFiles } from '../database';

const marker = (name: string): File => new File(Paths.document, `${name}.superseded`);

export const database = createDatabaseFiles(openDatabaseAsync, {
  has: (name) => marker(name).exists,
  add: (name) => marker(name).create(),
});
