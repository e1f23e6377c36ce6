/**
 * tinybase's persister imports this from expo-sqlite, which plain Node cannot load. Only auto-load
 * calls it, and the app never auto-loads.
 */
export function addDatabaseChangeListener(): never {
  throw new Error('The records must not auto-load');
}
