import { seededRandom } from '../../bench/simulation/seededRandom';
import { accessTo } from '../../src/bank/access';
import { indexBank } from '../../src/bank/bank';
import { attemptAt } from '../../src/domain/attempt';
import {
  createSession,
  displacedBy,
  ended,
  shownItems,
  withAnswer,
} from '../../src/domain/session';
import { bank, free } from '../support/bank';

const now = new Date('2027-01-10T08:00:00+09:00');
const start = (request) => createSession(request, now, seededRandom(1));

test('all 24 orders of the choices occur, about equally often', () => {
  const counts = {};
  for (const order of start({ mode: '600', questions: Array(4800).fill(bank.questions[0]) })
    .order) {
    expect([...order].sort()).toEqual([0, 1, 2, 3]);
    counts[order] = (counts[order] ?? 0) + 1;
  }
  expect(Object.values(counts).filter((count) => count > 150 && count < 250)).toHaveLength(24);
});

test('a long session displaces only a long one, and a short one only a short one', () => {
  const open = [{ mode: '600' }, { mode: 'plan' }];
  expect(['90', '600', '10', 'weak', 'review'].map((mode) => displacedBy(mode, open).mode)).toEqual(
    ['600', '600', 'plan', 'plan', 'plan'],
  );
  expect(displacedBy('10', [{ mode: '90' }])).toBeUndefined();
});

describe('after an update has changed the first question and removed the second', () => {
  const questions = bank.questions.slice(0, 4);
  const ids = questions.map(({ id }) => id);
  const updated = accessTo(
    indexBank({ ...bank, questions: [{ ...questions[0], revision: 99 }, ...questions.slice(2)] }),
    true,
  );
  const answerFirst = (examConditions) =>
    withAnswer(start({ mode: '90', questions, examConditions }), 0, 1, '2027-01-09');

  test('a session skips both', () => {
    expect(shownItems(answerFirst(false), updated).map(({ position }) => position)).toEqual([2, 3]);
  });

  test('an attempt on the changed question stays, but a draft is not graded by the old key', () => {
    expect(ended(answerFirst(false), 'finished', updated, now).questionIds).toEqual([
      ids[0],
      ids[2],
      ids[3],
    ]);
    expect(ended(answerFirst(true), 'finished', updated, now).questionIds).toEqual(ids.slice(2));
  });
});

test('a draft on a question that a refund has locked still becomes an attempt, on its own day', () => {
  const questions = bank.questions.filter((question) => !question.free).slice(0, 2);
  const paper = withAnswer(
    start({ mode: '90', questions, examConditions: true }),
    1,
    3,
    '2027-01-07',
  );
  const handedIn = ended(paper, 'abandoned', free, now);
  expect(handedIn.answers).toEqual([3]);
  expect(attemptAt(handedIn, 0, now)).toMatchObject({
    questionId: questions[1].id,
    localDate: '2027-01-07',
  });
});
