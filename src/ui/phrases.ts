const WORD_JOINER = '\u2060';

const JAPANESE = /[ぁ-ヿ一-鿿々]/;
const HIRAGANA = /[ぁ-ゖ]/;
const PARTICLE = /[のとをはがにでへやもてらるたな]/;
const PAUSE = /[、。・）」\s]/;
const OPENING = /[（「\s]/;

function startsPhrase(before: string, next: string): boolean {
  if (PAUSE.test(before) || OPENING.test(next)) return true;
  return PARTICLE.test(before) && !HIRAGANA.test(next);
}

/**
 * Joins the characters of each Japanese phrase, so that a line can break only between phrases.
 * Phones break between any two characters, and React Native has no setting against that.
 */
export function joinPhrases(text: string): string {
  return [...text]
    .map((next, at, all) => {
      const before = all[at - 1];
      const joined = before && JAPANESE.test(before + next) && !startsPhrase(before, next);
      return joined ? WORD_JOINER + next : next;
    })
    .join('');
}
