import type { Bank } from '../../src/bank/bank';
import { PAIR_CHOICES, type Form, type Question } from '../../src/domain/question';
import { contentBigrams, likeness } from './likeness';

const POSITION =
  /上記|下記|前述|選択肢|[1-4一二三四](番目|つ目)の(記述|文)|いずれでもない|すべて正しい|[（(][ア-エA-D][）)]|(?<![\p{Script=Katakana}ー\w-])[ア-エA-D](は|が)(正|誤)|[③④]/u;

const STEMS: Record<Form, RegExp> = {
  term: /^[^\n]+。$/,
  blank: /^[^\n]*（　　）[^\n]*$/,
  'wrong-statement': /^[^\n]+最も不適切なものはどれか。$/,
  'right-statement': /^[^\n]+最も適切なものはどれか。$/,
  'true-false-pair': /^[^\n]+\n① [^\n]+\n② [^\n]+$/,
};

const NEAR_DUPLICATE = 0.6;

function lengthFaults(question: Question): string[] {
  const limits: [string, string[], number, number][] = [
    ['stem', [question.stem], 10, 170],
    ['choice', question.choices, 1, 62],
    ['point', [question.point], 10, 60],
    ['detail', [question.detail], 150, 300],
    ['reason', question.choiceReasons, 30, 90],
  ];
  return limits.flatMap(([part, texts, least, most]) =>
    texts
      .filter(({ length }) => length < least || length > most)
      .map(
        (text) =>
          `${part} 「${text.slice(0, 8)}…」 has ${text.length} characters, not ${least}-${most}`,
      ),
  );
}

function wordingFaults(question: Question): string[] {
  const { form, stem, choices, point, detail, choiceReasons } = question;
  const text = [stem, ...choices, point, detail, ...choiceReasons].join('\n');
  const isPair = form === 'true-false-pair';
  const position = POSITION.exec(text)?.[0] ?? (isPair ? undefined : /[①②]/.exec(text)?.[0]);
  return [
    !STEMS[form].test(stem) && `the stem does not have the shape of a ${form} question`,
    stem.split('（　　）').length > (form === 'blank' ? 2 : 1) && 'the stem has a blank too many',
    isPair && choices.join() !== PAIR_CHOICES.join() && 'a pair must have the standard choices',
    new Set(choices).size < 4 && 'two choices are the same',
    new Set(choiceReasons).size < 4 && 'two reasons are the same',
    stem.includes(choices[question.correctIndex]) && 'the stem holds the answer',
    detail.includes(point) && 'the detail repeats the Point',
    position !== undefined && `「${position}」 refers to a position`,
  ].filter((fault) => fault !== false);
}

function lawFaults({ relatedLaws, sources }: Question, bank: Bank): string[] {
  const address = / 第\d+条(の\d+)*(第\d+項)?(第\d+号(の\d+)?)?$/;
  return [...relatedLaws, ...sources.filter((source) => !/.[「『].+[」』]/.test(source))]
    .filter((entry) => !bank.laws.some(({ name }) => name === entry.replace(address, '')))
    .map((entry) => `「${entry}」 is not a name in laws.json, with or without an article`);
}

function nearDuplicates(questions: readonly Question[]): string[] {
  const prints = questions.map(({ id, stem, choices, correctIndex, point }) => ({
    id,
    asked: contentBigrams(`${stem} ${choices[correctIndex]}`),
    point: contentBigrams(point),
  }));
  return prints.flatMap((a, at) =>
    prints
      .slice(at + 1)
      .filter(
        (b) => Math.max(likeness(a.asked, b.asked), likeness(a.point, b.point)) > NEAR_DUPLICATE,
      )
      .map((b) => `${a.id}: asks nearly the same as ${b.id}`),
  );
}

/** Faults of single questions, each opening with the question's id. */
export function questionFaults(bank: Bank): string[] {
  const own = bank.questions.flatMap((question) =>
    [
      ...(bank.question(question.id) === question ? [] : ['the id is used twice']),
      ...(bank.topics.some(
        ({ id, fieldId }) => id === question.topic && fieldId === question.fieldId,
      )
        ? []
        : [`${question.topic} is not a topic of its field`]),
      ...lengthFaults(question),
      ...wordingFaults(question),
      ...lawFaults(question, bank),
    ].map((fault) => `${question.id}: ${fault}`),
  );
  return [...own, ...nearDuplicates(bank.questions)];
}
