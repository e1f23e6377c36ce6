import syllabus from '../../content/syllabus.json';
import type { Bank } from '../../src/bank/bank';
import type { Card } from '../../src/domain/card';
import { CHOICE_INDICES, FORMS, type FieldId, type Form } from '../../src/domain/question';

const FORM_MIX: Record<Form, number> = {
  term: 30,
  blank: 20,
  'wrong-statement': 25,
  'right-statement': 15,
  'true-false-pair': 10,
};

type Count = [what: string, found: number, ...allowed: number[]];

function counts(bank: Bank, fieldId: FieldId): Count[] {
  const questions = bank.questions.filter((question) => question.fieldId === fieldId);
  const free = questions.filter((question) => question.free);
  const pairs = questions.filter(({ form }) => form === 'true-false-pair');
  const cards = bank.cards.filter((card) => card.fieldId === fieldId);
  return [
    ['questions', questions.length, 100],
    ['free questions', free.length, 10],
    ['topics with a free question', new Set(free.map(({ topic }) => topic)).size, 10],
    ['free cards', cards.filter((card) => card.free).length, 1],
    ...FORMS.map((form): Count => [
      form,
      questions.filter((q) => q.form === form).length,
      FORM_MIX[form],
    ]),
    ...CHOICE_INDICES.map((key): Count => [
      `pairs with key ${key}`,
      pairs.filter((q) => q.correctIndex === key).length,
      2,
      3,
    ]),
    ...syllabus.topics
      .filter(({ id }) => bank.topics.some((topic) => topic.id === id && topic.fieldId === fieldId))
      .map(({ id, quota }): Count => [
        id,
        questions.filter(({ topic }) => topic === id).length,
        quota,
      ]),
    ...syllabus.confusionSets
      .filter((set) => set.fieldId === fieldId)
      .map(({ id }): Count => [
        `cards for ${id}`,
        cards.filter((card) => card.id === id).length,
        1,
      ]),
  ];
}

function cardFaults(card: Card, bank: Bank): string[] {
  const cells = card.rows.flatMap((row) => row.cells);
  const text = [
    card.title,
    card.difference,
    ...card.aspects,
    ...card.rows.map((row) => row.term),
    ...cells,
  ].join('|');
  const hasFreeQuestion = card.questionIds.some((id) => bank.question(id)?.free);
  return [
    ...card.questionIds
      .filter((id) => bank.question(id)?.fieldId !== card.fieldId)
      .map((id) => `${id} is not a question of its field`),
    ...cells.filter(({ length }) => length > 32).map((cell) => `「${cell}」 is over 32 characters`),
    ...card.readings
      .filter(({ word, reading }) => !text.includes(word) || !/^[ぁ-ゖー]+$/.test(reading))
      .map(({ word }) => `「${word}」 must be on the card and read in hiragana`),
    ...(card.free && !hasFreeQuestion ? ['a free card needs a free question'] : []),
  ].map((fault) => `card ${card.id}: ${fault}`);
}

/** Where a field departs from the syllabus's counts, and the faults of its cards. */
export function fieldFaults(bank: Bank, fieldId: FieldId): string[] {
  return [
    ...counts(bank, fieldId)
      .filter(([, found, ...allowed]) => !allowed.includes(found))
      .map(
        ([what, found, ...allowed]) =>
          `field ${fieldId}: ${what}: ${found}, not ${allowed.join(' or ')}`,
      ),
    ...bank.cards
      .filter((card) => card.fieldId === fieldId)
      .flatMap((card) => cardFaults(card, bank)),
  ];
}
