import * as v from 'valibot';

export type StorageFault = 'newer' | 'in-use' | 'full' | 'damaged' | 'unknown';

export class NewerDatabaseError extends Error {}

/** expo-sqlite passes on SQLite's messages but not its codes, so the cause is read from the text. */
const MESSAGES: [StorageFault, RegExp][] = [
  ['in-use', /createSyncAccessHandle|database is locked/i],
  ['full', /disk is full|quota|no space|enough space/i],
  ['damaged', /malformed|not a database|unsupported file format|no such table/i],
];

export function faultOf(error: unknown): StorageFault {
  if (error instanceof NewerDatabaseError) return 'newer';
  if (v.isValiError(error) || error instanceof SyntaxError) return 'damaged';
  return MESSAGES.find(([, message]) => message.test(String(error)))?.[0] ?? 'unknown';
}

/** Whether a new file could help. The other faults pass, or need an update of the app. */
export function isRepairable(fault: StorageFault): boolean {
  return fault === 'damaged' || fault === 'unknown';
}
