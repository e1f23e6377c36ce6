import { screen } from '@testing-library/react-native';

import {
  answer,
  answerAndNext,
  createPhone,
  expectFigure,
  questionOnScreen,
  shows,
  tap,
  tapRole,
  wait,
} from '../support/app';
import { free, premium } from '../support/bank';
import { madeUpHistory } from '../support/history';

async function launchedAfterStudy(access) {
  const phone = createPhone({ paid: access.premium });
  await (await phone.open()).importHistory(madeUpHistory(400, phone.time, access));
  await phone.launch();
  await tap('tab-analysis');
  return phone;
}

test("today's plan counts down to the exam, and still works after it", async () => {
  const phone = createPhone();
  await phone.launch();
  expect(screen.getByTestId('plan-start')).toHaveTextContent(/20 questions to go/);
  await tap('plan-edit');
  await tapRole('button', 'Fewer questions');
  await tapRole('button', 'Next month');
  await tapRole('radio', '14 February 2027');
  await tapRole('button', 'Done');
  expect(screen.getByTestId('plan-edit')).toHaveTextContent(/35 days/);

  phone.passDays(40);
  await phone.launch();
  expect(screen.getByTestId('plan-edit')).toHaveTextContent('Set date');
  await tap('plan-start');
  expect(screen.getByTestId('progress')).toHaveTextContent('1 / 15');
  expect(questionOnScreen().free).toBe(true);
  await tap('choice-0', 'home', 'plan-start');
  expect(screen.getByTestId('progress')).toHaveTextContent('2 / 15');
});

test('"I was unsure" is offered on a right answer only, and leaves accuracy alone', async () => {
  const phone = createPhone();
  await phone.launch();
  await tap('start');
  await answer(false);
  expect(screen.queryByTestId('unsure')).toBeNull();
  await tap('next');
  await answer();
  await tapRole('checkbox', 'I was unsure');
  expect(phone.attempts()).toMatchObject([
    { correct: 0, unsure: 0 },
    { correct: 1, unsure: 1 },
  ]);
  await tap('home', 'tab-analysis');
  expect(shows('Too little to go on')).toBe(true);
});

test('a paying user gets a forecast, topics to gain from, and a field of 12 topics', async () => {
  await launchedAfterStudy(premium);
  expect(screen.getByTestId('forecast')).toHaveTextContent(/Likely range \d+–\d+/);
  expect(screen.getByRole('img', { name: /^Last 30 days\. .*9 Jan: \d+ questions/ })).toBeVisible();
  await tap('gain');
  const [first, second] = await answerAndNext([true, true]);
  expect(second.topic).toBe(first.topic);
  await tap('close', 'confirm', 'discard', 'confirm', 'tab-analysis', 'accuracy-2');
  expect(screen.getAllByTestId('topic')).toHaveLength(12);
  await tap('topic');
  expect(questionOnScreen().topic).toBe('greenhouse-effect');
  await tap('choice-0', 'home');
  expect(shows('1 of 9 answered')).toBe(true);
});

test('a free user is pointed to a field, and a topic session is locked', async () => {
  await launchedAfterStudy(free);
  await tap('accuracy-1', 'topic');
  expect(screen.getByTestId('buy')).toBeVisible();
  await tap('back', 'back', 'gain');
  expect(screen.getByTestId('progress')).toHaveTextContent('1 / 10');
});

test('a badge starts ten in its field, wrong-first, and leaves the saved selection alone', async () => {
  await createPhone().launch();
  await tap('start');
  const missed = await answer(false);
  await tap('home', 'tab-analysis');
  expect(screen.getAllByText('—')).toHaveLength(5);
  await tap(`review-${missed.fieldId}`, 'confirm');
  expect(await answer()).toBe(missed);
  await tap('home');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(6);
});

describe('exam conditions', () => {
  /** Right (after a change of mind), blank and marked, wrong; then a kill. */
  async function killedMidPaper() {
    const phone = createPhone({ paid: true });
    await phone.launch();
    await tap('mode-90');
    expect(screen.getByTestId('exam-conditions')).not.toBeChecked();
    await tap('exam-conditions', 'start');
    await answerAndNext([false]);
    await tapRole('checkbox', 'Mark for later');
    await tapRole('button', 'Previous question');
    await answerAndNext([true]);
    await tap('next');
    await answer(false);
    expect(screen.queryByTestId('verdict')).toBeNull();
    await phone.launch();
    return phone;
  }

  test('drafts survive a kill, keep the streak, give nothing away, and count at hand-in', async () => {
    const phone = await killedMidPaper();
    expectFigure('streak', 1);
    await tap('tab-analysis');
    expect(shows('No answers yet')).toBe(true);
    expect(phone.attempts()).toHaveLength(0);

    await tap('tab-home', 'resume');
    expectFigure('progress', 2);
    await tap('grid');
    await tapRole('button', '2, Blank, Marked for later');
    await tap('grid', 'hand-in');
    expect(shows('88 questions left blank')).toBe(true);
    await tap('confirm');
    expect(screen.getByTestId('summary')).toHaveTextContent('1 / 90 1%');
    expect(shows('62 more correct answers would reach the 70% pass line')).toBe(true);
    expect(screen.getAllByTestId('summary-question')).toHaveLength(90);
    await tapRole('switch', 'Only those I missed');
    expect(screen.getAllByTestId('summary-question')).toHaveLength(89);
    expect(phone.attempts()).toMatchObject([{ correct: 1 }, { correct: 0 }]);
    await tap('home', 'tab-analysis');
    expect(screen.getByRole('img', { name: 'Mock exams. 10 Jan: 1%' })).toBeVisible();
  });

  test('Discard turns drafts into attempts, but is no mock and no day of study', async () => {
    const phone = await killedMidPaper();
    phone.passDays(3);
    await tap('discard', 'confirm');
    expect(phone.attempts()).toMatchObject(Array(2).fill({ localDate: '2027-01-10' }));
    expectFigure('streak', 0);
    await tap('tab-analysis');
    expect(shows('Mock exams')).toBe(false);
  });

  test('the clock runs past 90 minutes without ending the mock', async () => {
    const phone = await killedMidPaper();
    const records = await phone.open();
    records.addTime([...records.openSessions.get().keys()][0], 89 * 60_000 + 58_000);
    await records.flush();
    await phone.launch();
    await tap('resume');
    await wait(5000);
    expect(screen.getByRole('timer')).toHaveTextContent(/^90:0\d \/ 90:00$/);
    expect(screen.getByTestId('stem')).toBeVisible();
  });
});
