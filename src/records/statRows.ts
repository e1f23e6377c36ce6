import type { QuestionStat, Stats } from '../domain/stat';

/** Ten questions share a row, because launch pays far more for each row than for each byte. */
export type StatRow = Record<string, QuestionStat>;

export const statRowId = (questionId: string): string => questionId.slice(0, -1);

export function fromStatRows(rows: ReadonlyMap<string, StatRow>): Stats {
  return {
    get: (id) => rows.get(statRowId(id))?.[id],
    [Symbol.iterator]: () => [...rows.values()].flatMap((row) => Object.entries(row)).values(),
  };
}

export function toStatRows(stats: Stats): Map<string, StatRow> {
  const rows = new Map<string, StatRow>();
  for (const [id, stat] of stats)
    rows.set(statRowId(id), { ...rows.get(statRowId(id)), [id]: stat });
  return rows;
}
