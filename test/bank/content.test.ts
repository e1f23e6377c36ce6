import { COVERAGE_TARGET, keyTerms, untaught } from '../../scripts/bank/coverage';
import { fieldFaults } from '../../scripts/bank/fieldFaults';
import { ledgerFaults } from '../../scripts/bank/ledger';
import { questionFaults } from '../../scripts/bank/questionFaults';
import { trickFaults, trickScores } from '../../scripts/bank/tricks';
import { indexBank, loadBank } from '../../src/bank/bank';
import { FIELD_IDS } from '../../src/domain/question';
import { bank } from '../support/bank';

describe('the shipped bank', () => {
  test('has no faulty or repeated question', () => {
    expect(questionFaults(bank)).toEqual([]);
  });

  test.each(FIELD_IDS)(
    'field %i has its counts, and a card that tests each confusion set',
    (fieldId) => {
      expect(fieldFaults(bank, fieldId)).toEqual([]);
    },
  );

  test('has a source on record for every key', () => {
    expect(FIELD_IDS.flatMap((fieldId) => ledgerFaults(bank, fieldId))).toEqual([]);
  });

  test('cannot be passed by tricks', () => {
    expect(trickFaults(trickScores(bank.questions))).toEqual([]);
  });

  test("teaches the syllabus's key terms", () => {
    const terms = keyTerms(bank.topics.map(({ id }) => id));
    const allowed = Math.floor(terms.length * (1 - COVERAGE_TARGET));
    expect(untaught(terms, bank.questions).slice(allowed)).toEqual([]);
  });
});

describe('the checks name the question at fault', () => {
  const [sound, other] = bank.questions.filter(({ form }) => form === 'term');
  const withOnly = (...questions) => indexBank({ ...bank, questions });

  test.each([
    { choices: ['a', 'b', 'c'] },
    { choices: [...'abcde'] },
    { correctIndex: 4 },
    { fieldId: 7 },
    { fieldId: 6 },
    { sources: [] },
    { stem: '' },
    { choices: ['a', 'b', 'c', 4] },
  ])('loading refuses %j', (fault) => {
    expect(() => loadBank(withOnly({ ...sound, ...fault }))).toThrow(sound.id);
  });

  test.each([
    [{ point: '上記の記述がもっとも大切である。' }, 'refers to a position'],
    [{ relatedLaws: ['環境基本条約 第1条'] }, 'not a name in laws.json'],
    [{ detail: '短い。' }, 'characters'],
    [{ topic: 'csr' }, 'not a topic of its field'],
    [{ point: other.point }, `nearly the same as ${other.id}`],
  ])('%j', (fault, message) => {
    expect(questionFaults(withOnly({ ...sound, ...fault }, other))).toEqual([
      expect.stringMatching(`^${sound.id}: .*${message}`),
    ]);
  });

  test('an id used twice, a missing question and an untaught term', () => {
    expect(questionFaults(withOnly(sound, { ...other, id: sound.id }))).toEqual([
      `${sound.id}: the id is used twice`,
    ]);
    expect(fieldFaults(withOnly(...bank.questions.slice(1)), 1)).toContain(
      'field 1: questions: 99, not 100',
    );
    expect(untaught(['この語は載っていない'], bank.questions)).toHaveLength(1);
  });

  test('keys that are always the longest choice', () => {
    const padded = bank.questions.map((question) => ({
      ...question,
      choices: question.choices.map((choice, at) =>
        at === question.correctIndex ? choice.padEnd(70, 'あ') : choice,
      ),
    }));
    expect(trickFaults(trickScores(padded))[0]).toMatch(new RegExp(`^all: "length.*${sound.id}`));
  });
});
