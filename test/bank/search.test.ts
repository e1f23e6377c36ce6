import * as fc from 'fast-check';

import { browse } from '../../src/bank/browse';
import { search } from '../../src/bank/search';
import { bank, free, premium } from '../support/bank';

const found = (query, access = premium) =>
  search(access, query)
    .questions.map(({ id }) => id)
    .sort();
const anyQuestion = fc.constantFrom(...bank.questions);

test.each([
  ['オゾン', 'おぞん'],
  ['オゾン', 'ｵｿﾞﾝ'],
  ['オゾン', 'オゾン'.normalize('NFD')],
  ['オゾン', '　 オゾン\t'],
  ['SDGs', 'ｓｄｇＳ'],
  ['ISO14001', 'ｉｓｏ　14001'],
  ['J-クレジット', 'ｊ−くれじっと'],
  ['エコロジカル・フットプリント', 'エコロジカルフットプリント'],
  ['地球温暖化対策推進法', '温対法'],
  ['パリ協定', 'ぱりきょうてい'],
  ['食品ロス', 'フードロス'],
  ['条約 湿地', '湿地　条約'],
])('%s is found by typing %j', (clean, typed) => {
  expect(found(clean).length).toBeGreaterThan(0);
  expect(found(typed)).toEqual(found(clean));
});

test('several words narrow the list, and none lists everything', () => {
  expect(found('条約 湿地')).toEqual(found('条約').filter((id) => found('湿地').includes(id)));
  expect(found(' ')).toHaveLength(600);
});

test('symbols are just text', () => {
  for (const query of ['.*', '[a-z]', '\\', "' OR 1=1 --", '%_%', '__proto__'])
    expect(found(query)).toEqual([]);
  expect(found('PM2.5').length).toBeGreaterThan(0);
  expect(found('PM..5')).toEqual([]);
});

test('any piece of a stem finds its question', () => {
  fc.assert(
    fc.property(
      anyQuestion,
      fc.nat(20),
      fc.integer({ min: 1, max: 30 }),
      ({ id, stem }, from, length) => {
        expect(found(stem.slice(from, from + length))).toContain(id);
      },
    ),
  );
});

test("a free user's search cannot tell locked text from nonsense", () => {
  const list = (query) => browse(free, new Map(), query, 'all', {});
  expect(list('zzzz')).toEqual({ questions: [], cards: [], lockedQuestions: 540, lockedCards: 48 });
  fc.assert(
    fc.property(anyQuestion, (question) => {
      const locked = [
        question.detail,
        ...question.choiceReasons,
        ...(question.free ? [] : [question.point]),
      ];
      for (const text of locked) expect(list(text)).toEqual(list('zzzz'));
    }),
  );
});

test('a card is found by a term and by its reading', () => {
  const card = bank.cards.find(({ readings }) => readings.length > 0);
  expect(search(premium, card.rows[0].term).cards).toContain(card);
  expect(search(premium, card.readings[0].reading).cards).toContain(card);
});
