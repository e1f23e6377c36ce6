import { realpathSync } from 'node:fs';
import path from 'node:path';

import { main } from '../package.json';

const locate = (file: string): string => realpathSync(path.resolve(__dirname, '..', file));

/**
 * Gradle and Xcode bundle whatever ENTRY_FILE names, and the dev entry gives premium away. Xcode
 * sets the variable itself, to the real entry's absolute path.
 */
export function assertRealEntry(entryFile: string | undefined): void {
  if (entryFile && locate(entryFile) !== locate(main)) {
    throw new Error(`ENTRY_FILE is ${entryFile}, but only the preview may replace ${main}.`);
  }
}
