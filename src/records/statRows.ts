import type { QuestionStat, Stats } from '../domain/stat';

/** Ten questions share a row, because launch pays far more for each row than for each byte. */
export type StatRow = Record<string, QuestionStat>;

export const statRowId = (questionId: string): string => questionId.slice(0, -1);

export function fromStatRows(rows: ReadonlyMap<string, StatRow>): Stats {
  const stats = new Map<string, QuestionStat>();
  for (const row of rows.values()) for (const id in row) stats.set(id, row[id]!);
  return stats;
}

export function toStatRows(stats: Stats): Map<string, StatRow> {
  const rows = new Map<string, StatRow>();
  stats.forEach((stat, id) => rows.set(statRowId(id), { ...rows.get(statRowId(id)), [id]: stat }));
  return rows;
}
