import { joinPhrases } from '../../src/ui/phrases';

const phrasesOf = (text) =>
  joinPhrases(text)
    .match(/\w+|.(\u2060.)*/g)
    .map((phrase) => phrase.replaceAll('\u2060', ''));

test.each([
  ['環境の基礎と地球環境', ['環境の', '基礎と', '地球環境']],
  ['環境法・政策と国際的枠組み', ['環境法・', '政策と', '国際的枠組み']],
  ['バックアップを読み込む', ['バックアップを', '読み込む']],
  ['企業の環境経営とSDGs', ['企業の', '環境経営と', 'SDGs']],
])('%s can break only between its phrases', (text, phrases) => {
  expect(phrasesOf(text)).toEqual(phrases);
});
