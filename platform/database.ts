import type { Database, DatabaseFiles } from '../src/services/database';

/** Remembers which files a repair has superseded. Adding a name is the one step that switches. */
export interface SupersededFiles {
  has(name: string): boolean;
  add(name: string): void;
}

/** The records live in records-1.db, or after a repair in records-2.db, and so on. */
export function createDatabaseFiles(
  openFile: (name: string) => Promise<Database>,
  superseded: SupersededFiles,
): DatabaseFiles {
  const nameOf = (generation: number): string => `records-${generation}.db`;
  const current = (from = 1): number => (superseded.has(nameOf(from)) ? current(from + 1) : from);
  return {
    open: async () => openFile(nameOf(current())),
    async supersede(fill) {
      const generation = current();
      const next = await openFile(nameOf(generation + 1));
      await fill(next).finally(() => next.closeAsync());
      superseded.add(nameOf(generation));
    },
  };
}
