import { FIELD_IDS, type FieldId } from './question';
import { shuffled, type Random } from './random';
import type { PickerMode } from './session';
import type { Stats } from './stat';
import { sum } from './sum';

export interface Selection {
  mode: PickerMode;
  fieldIds: FieldId[];
  wrongFirst: boolean;
}

interface Item {
  id: string;
  fieldId: FieldId;
}

type LastAnswerOf = (id: string) => { correct: boolean; answeredAt: string } | null;

const MODE_COUNTS: Record<PickerMode, number> = {
  10: 10,
  20: 20,
  90: 90,
  600: Infinity,
  weak: Infinity,
};

/** Last answered wrong (oldest first), then unseen (at random), then last right (oldest first). */
export function wrongFirst<T extends { id: string }>(
  pool: readonly T[],
  lastAnswerOf: LastAnswerOf,
  random: Random,
): T[] {
  return shuffled(pool, random)
    .map((item) => {
      const last = lastAnswerOf(item.id);
      if (!last) return { item, rank: 1, time: 0 };
      return { item, rank: last.correct ? 2 : 0, time: Date.parse(last.answeredAt) };
    })
    .sort((a, b) => a.rank - b.rank || a.time - b.time)
    .map(({ item }) => item);
}

export function lastAnswerIn(stats: Stats): LastAnswerOf {
  return (id) => {
    const stat = stats.get(id);
    return stat?.lastAnsweredAt
      ? { correct: stat.lastCorrect, answeredAt: stat.lastAnsweredAt }
      : null;
  };
}

/** Shares `total` in proportion to `sizes` by largest remainder, so the shares sum exactly. */
export function apportion(sizes: readonly number[], total: number): number[] {
  const whole = sum(sizes);
  if (whole <= total) return [...sizes];
  const floors = sizes.map((size) => Math.floor((size * total) / whole));
  const favoured = sizes
    .map((size, at) => ({ at, remainder: (size * total) % whole }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, total - sum(floors))
    .map(({ at }) => at);
  return floors.map((floor, at) => floor + Number(favoured.includes(at)));
}

function poolOf<T extends Item>(visible: readonly T[], selection: Selection, stats: Stats): T[] {
  return visible.filter(
    ({ id, fieldId }) =>
      selection.fieldIds.includes(fieldId) && (selection.mode !== 'weak' || stats.get(id)?.flagged),
  );
}

export function sessionLength(
  visible: readonly Item[],
  selection: Selection,
  stats: Stats,
): number {
  return Math.min(MODE_COUNTS[selection.mode], poolOf(visible, selection, stats).length);
}

export function selectQuestions<T extends Item>(
  visible: readonly T[],
  selection: Selection,
  stats: Stats,
  random: Random,
): T[] {
  const ordered = (items: T[]): T[] =>
    selection.wrongFirst ? wrongFirst(items, lastAnswerIn(stats), random) : shuffled(items, random);
  const pool = poolOf(visible, selection, stats);
  const count = MODE_COUNTS[selection.mode];
  if (selection.mode !== '90') return ordered(pool).slice(0, count);

  // The fields are shuffled so that a tie in remainders does not always favour the same ones.
  const fields = shuffled(FIELD_IDS, random).map((id) =>
    pool.filter(({ fieldId }) => fieldId === id),
  );
  const quotas = apportion(
    fields.map(({ length }) => length),
    count,
  );
  return ordered(fields.flatMap((field, at) => ordered(field).slice(0, quotas[at])));
}
