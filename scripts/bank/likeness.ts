/** Pairs of neighbouring characters, which stand in for words in unspaced Japanese. */
export function bigrams(text: string): Set<string> {
  const letters = text.replace(/[^\p{L}\p{N}]/gu, '');
  return new Set(Array.from({ length: letters.length - 1 }, (_, at) => letters.slice(at, at + 2)));
}

/** Bigrams of the kanji, katakana and Latin runs alone, so that grammar does not count. */
export function contentBigrams(text: string): Set<string> {
  const words = text.split(/[\p{Script=Hiragana}\p{P}\s]+/u);
  return new Set(words.flatMap((word) => [...bigrams(word)]));
}

export function shared(a: Set<string>, b: Set<string>): number {
  let count = 0;
  for (const item of a) if (b.has(item)) count += 1;
  return count;
}

/** Dice's coefficient: 0 for nothing in common, 1 for the same set. */
export function likeness(a: Set<string>, b: Set<string>): number {
  return (2 * shared(a, b)) / (a.size + b.size || 1);
}
