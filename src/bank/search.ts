import type { Card } from '../domain/card';
import type { Question } from '../domain/question';
import type { Bank } from './bank';

const KATAKANA_TO_HIRAGANA = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

/** People put these between words or leave them out as they please: ISO 14001, カーボン・オフセット. */
const WORD_GAPS = /[^\S\n]+|・/g;

/** One spelling for all the ways to type a word: either kana, either width, either case. */
function fold(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(/[‐−–]/g, '-');
}

const searchable = (...texts: string[]): string => fold(texts.join('\n')).replace(WORD_GAPS, '');

interface Entry<T> {
  item: T;
  /** What the item is about. A match here ranks first. */
  head: string;
  body: string;
}

export interface Found {
  questions: readonly Question[];
  cards: readonly Card[];
}

function matching<T>(entries: Entry<T>[], words: string[][]): T[] {
  const has = (text: string, spellings: string[]): boolean =>
    spellings.some((spelling) => text.includes(spelling));
  const best: T[] = [];
  const rest: T[] = [];
  for (const { item, head, body } of entries) {
    const missing = words.filter((word) => !has(head, word));
    if (missing.length === 0) best.push(item);
    else if (missing.every((word) => has(body, word))) rest.push(item);
  }
  return [...best, ...rest];
}

function buildSearch(bank: Bank): (words: string[]) => Found {
  const questions = bank.questions.map((item) => ({
    item,
    head: searchable(item.stem, item.point, item.choices[item.correctIndex]),
    body: searchable(
      ...item.choices,
      item.detail,
      ...item.choiceReasons,
      ...item.relatedLaws,
      item.id,
    ),
  }));
  const cards = bank.cards.map((item) => ({
    item,
    head: searchable(item.title, ...item.rows.map(({ term }) => term)),
    body: searchable(
      item.difference,
      ...item.rows.flatMap(({ cells }) => cells),
      ...item.readings.map(({ reading }) => reading),
    ),
  }));
  const synonyms = [
    ...bank.synonyms,
    ...bank.laws.map(({ name, aliases }) => [name, ...aliases]),
    ...bank.cards.flatMap(({ readings }) => readings.map(({ word, reading }) => [word, reading])),
  ].map((names) => names.map((name) => searchable(name)));

  return (words) => {
    const spellings = words.map((word) => [
      word,
      ...synonyms.filter((names) => names.includes(word)).flat(),
    ]);
    return { questions: matching(questions, spellings), cards: matching(cards, spellings) };
  };
}

const searches = new WeakMap<Bank, (words: string[]) => Found>();

/** Builds the bank's index, once. Calling this early keeps the work out of the first keystroke. */
export function prepareSearch(bank: Bank): (words: string[]) => Found {
  if (!searches.has(bank)) searches.set(bank, buildSearch(bank));
  return searches.get(bank)!;
}

/** What holds every word of the query. A query with no words finds everything. */
export function search(bank: Bank, query: string): Found {
  const words = new Set(fold(query).replace(WORD_GAPS, '\n').split('\n'));
  words.delete('');
  return words.size === 0 ? bank : prepareSearch(bank)([...words]);
}
