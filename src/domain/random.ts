/** Gives a number in [0, 1). */
export type Random = () => number;

export function shuffled<T>(items: readonly T[], random: Random): T[] {
  const result = [...items];
  for (let last = result.length - 1; last > 0; last -= 1) {
    const other = Math.floor(random() * (last + 1));
    const held = result[last]!;
    result[last] = result[other]!;
    result[other] = held;
  }
  return result;
}
