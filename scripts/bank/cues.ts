import { pairStatements, type Question } from '../../src/domain/question';
import { sum } from '../../src/domain/sum';
import { bigrams, contentBigrams, likeness, shared } from './likeness';

const ABSOLUTES =
  /必ず|すべて|全て|のみ|だけ|一切|常に|完全|絶対|全く|まったく|あらゆる|一律|に限|唯一|いかなる|問わず|かかわらず|全面/g;
const HEDGES =
  /原則|場合があ|ことがあ|こともあ|一般に|主に|主として|など|おそれ|可能性|とされ|傾向|多い|多く|一部|ほぼ|程度|おおむね|できる|努め/g;
const NEGATIVES = /ない|なく|なかっ|ず[、に]|不要|対象外|除外|禁止/g;
const OPEN_ENDED =
  /(?<!最|ど|より)も(?!の|と|っ|つ|ち|たら|れ)|のほか|に加え|だけでなく|と並|がある。|できる。/g;
const DEFINING = /である。|をいう。|を指す。|同じ/g;

type Cue = (text: string, others: string[], stem: string) => number;

const count = (text: string, words: RegExp): number => text.match(words)?.length ?? 0;

/** What a candidate who knows nothing can see. The higher the value, the truer a text looks. */
const CUES = {
  length: (text) => text.length,
  absolutes: (text) => -count(text, ABSOLUTES),
  hedges: (text) => count(text, HEDGES),
  negatives: (text) => -count(text, NEGATIVES),
  openness: (text) => count(text, OPEN_ENDED) - count(text, DEFINING),
  echo: (text, _, stem) => shared(contentBigrams(text), contentBigrams(stem)),
  likeness: (text, others) => sum(others.map((other) => likeness(bigrams(text), bigrams(other)))),
} satisfies Record<string, Cue>;

export const CUE_NAMES = Object.keys(CUES);

/** For each cue, and last the learned one, a standard score for each of the four choices. */
export function cueScores(question: Question, learned: Cue): number[][] {
  return [...Object.values<Cue>(CUES), learned].map((cue) =>
    standardised(choiceValues(question, cue)),
  );
}

function choiceValues(question: Question, cue: Cue): number[] {
  const [lead = ''] = question.stem.split('\n');
  const valuesOf = (texts: string[]): number[] =>
    texts.map((text) =>
      cue(
        text,
        texts.filter((other) => other !== text),
        lead,
      ),
    );
  if (question.form !== 'true-false-pair') return valuesOf(question.choices);

  // A pair's choices never vary, so the cue is read off its statements instead.
  const values = valuesOf(pairStatements(question).map(({ text }) => text));
  const neutral = cue === CUES.length ? sum(values) / 2 : 0;
  const [first = 0, second = 0] = values.map((value) => value - neutral);
  return [first + second, first - second, second - first, -first - second];
}

function standardised(values: number[]): number[] {
  const mean = sum(values) / values.length;
  const spread = Math.sqrt(sum(values.map((value) => (value - mean) ** 2)) / values.length);
  return values.map((value) => (spread < 1e-9 ? 0 : (value - mean) / spread));
}
