import { CHOICE_INDICES, FIELD_IDS, FORMS, type Question } from '../../src/domain/question';
import { sum } from '../../src/domain/sum';
import { CUE_NAMES, cueScores } from './cues';
import { learnWording } from './wording';

const CHANCE = 0.25;
const BANK_LIMIT = 0.3;
const STATEMENT_LIMIT = 0.33;

interface Trick {
  name: string;
  weights: number[];
  /** Whether the trick turns round where the stem asks for the false statement. */
  readsStem: boolean;
}

/** Every cue and every combination of cues, both ways round, reading the stem or not. */
const CUE_TRICKS: Trick[] = Array.from({ length: 2 ** CUE_NAMES.length - 1 }, (_, index) =>
  CUE_NAMES.map((_name, bit) => ((index + 1) >> bit) & 1),
).flatMap((weights) => {
  const name = CUE_NAMES.filter((_, cue) => weights[cue]).join('+');
  const natural = { name, weights, readsStem: true };
  if (sum(weights) > 1) return [natural];
  const opposite = {
    name: `opposite of ${name}`,
    weights: weights.map((w) => -w),
    readsStem: true,
  };
  return [natural, opposite].flatMap((trick) => [
    trick,
    { ...trick, name: `${trick.name}, never reversed`, readsStem: false },
  ]);
});

const TRICKS: Trick[] = [
  ...CUE_TRICKS,
  { name: 'learned wording', weights: [...CUE_NAMES.map(() => 0), 1], readsStem: true },
];

export interface TrickScore {
  trick: string;
  score: number;
  /** The questions that the trick answers outright. */
  solved: string[];
}

export interface GroupScore {
  group: string;
  size: number;
  limit: number;
  /** Best first. */
  tricks: TrickScore[];
}

/** The chance that a trick picks the key, ties being broken at random. */
function credit(question: Question, cues: number[][], { weights, readsStem }: Trick): number {
  const sign = readsStem && question.form === 'wrong-statement' ? -1 : 1;
  const totals = CHOICE_INDICES.map(
    (choice) => sign * sum(weights.map((weight, cue) => weight * cues[cue]![choice]!)),
  );
  const picks = CHOICE_INDICES.filter((choice) => totals[choice]! > Math.max(...totals) - 1e-9);
  return picks.includes(question.correctIndex) ? 1 / picks.length : 0;
}

/** A small group may lie two standard errors above chance, which luck alone often reaches. */
function limitFor(size: number): number {
  return Math.max(STATEMENT_LIMIT, CHANCE + 2 * Math.sqrt((CHANCE * (1 - CHANCE)) / size));
}

export function trickScores(questions: readonly Question[], bank = questions): GroupScore[] {
  const wording = learnWording(bank);
  const rows = questions.map((question) => {
    const cues = cueScores(question, (text) => wording(text, question));
    return { question, credits: TRICKS.map((trick) => credit(question, cues, trick)) };
  });
  const score = (group: string, has: (q: Question) => boolean, limit?: number): GroupScore => {
    const members = rows.filter(({ question }) => has(question));
    const tricks = TRICKS.map(({ name }, at) => ({
      trick: name,
      score: sum(members.map(({ credits }) => credits[at]!)) / members.length,
      solved: members.filter(({ credits }) => credits[at] === 1).map(({ question }) => question.id),
    })).sort((a, b) => b.score - a.score);
    return { group, size: members.length, limit: limit ?? limitFor(members.length), tricks };
  };
  return [
    score('all', () => true, BANK_LIMIT),
    score('statements', ({ form }) => form.endsWith('-statement'), STATEMENT_LIMIT),
    ...FORMS.map((form) => score(form, (question) => question.form === form)),
    ...FIELD_IDS.map((id) => score(`field ${id}`, ({ fieldId }) => fieldId === id)),
    score('free', ({ free }) => free),
  ].filter(({ size }) => size > 0);
}

export const asPercent = (share: number): string => `${(share * 100).toFixed(1)}%`;

export function trickFaults(groups: GroupScore[]): string[] {
  return groups.flatMap(({ group, limit, tricks }) =>
    tricks
      .slice(0, 3)
      .filter(({ score }) => score > limit + 1e-9)
      .map(
        ({ trick, score, solved }) =>
          `${group}: "${trick}" scores ${asPercent(score)}, over ${asPercent(limit)}, on ${solved.join(' ')}`,
      ),
  );
}
