import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pairStatements } from '../../src/domain/question';
import {
  answer,
  answerAndNext,
  createPhone,
  expectFigure,
  happen,
  press,
  questionOnScreen,
  selectOnly,
  setAppState,
  shownPosition,
  shows,
  tap,
  tapRole,
  wait,
} from '../support/app';
import { bank, free } from '../support/bank';

async function launchedOn(questions) {
  const phone = createPhone();
  const records = await phone.open();
  records.startSession({ mode: '10', questions }, free);
  await records.flush();
  await phone.launch();
  return phone;
}

test('Resume after a kill opens the first unanswered question, with its choices as they were', async () => {
  const phone = createPhone();
  await phone.launch();
  await tap('start');
  await answerAndNext([true, true]);
  const question = questionOnScreen();
  const order = question.choices.map(shownPosition);
  await phone.launch();
  await tap('resume');
  expectFigure('progress', 3);
  expect(question.choices.map(shownPosition)).toEqual(order);
});

test('after the last answer Resume opens the summary, and its mistakes can be read and reviewed', async () => {
  await launchedOn(free.questions.slice(0, 3));
  await tap('resume');
  const [, missed] = await answerAndNext([true, false]);
  await answer();
  await tap('home', 'resume');
  expect(screen.getByTestId('summary')).toHaveTextContent('2 / 3 66%');
  await press(screen.getAllByTestId('summary-question')[1]);
  expect(shows(missed.point)).toBe(true);
  await tap('back', 'review-wrong');
  expect(await answerAndNext([true])).toEqual([missed]);
  expect(screen.queryByTestId('review-wrong')).toBeNull();
  await tap('home');
  expectFigure('answered-today', 4);
  expect(screen.queryByTestId('resume')).toBeNull();
});

test('Close asks first, and Discard keeps the attempts', async () => {
  const phone = createPhone();
  await phone.launch();
  await tap('start', 'choice-0', 'next', 'close', 'cancel');
  expectFigure('progress', 2);
  await tap('close', 'confirm', 'discard', 'confirm');
  expect(screen.queryByTestId('resume')).toBeNull();
  expect(phone.attempts()).toHaveLength(1);
  expect(phone.database.query('SELECT plan FROM endedSessions')[0].plan).toContain('"abandoned"');
});

test('a long session waits beside a short one, and replacing one asks first', async () => {
  await createPhone({ paid: true }).launch();
  await tap('mode-600', 'start', 'choice-0', 'home', 'mode-10', 'start', 'choice-0', 'home');
  await tap('mode-20', 'start', 'cancel');
  expect(['1 of 600', '1 of 10 '].map(shows)).toEqual([true, true]);
  await tap('start', 'confirm', 'choice-0', 'home');
  expect(['1 of 600', '1 of 10 ', '1 of 20'].map(shows)).toEqual([true, false, true]);
});

test('a double tap answers nothing and skips nothing, but a quick tap elsewhere counts', async () => {
  const phone = createPhone();
  const touch = (testID, timeStamp, pageY) =>
    press(screen.getByTestId(testID), { timeStamp, nativeEvent: { pageX: 200, pageY } });
  await phone.launch();
  await touch('start', 1000, 740);
  await touch('choice-3', 1200, 745);
  expect(phone.attempts()).toHaveLength(0);
  await touch('choice-3', 2000, 770);
  await touch('next', 2150, 780);
  expectFigure('progress', 1);
  await touch('next', 3000, 780);
  await touch('choice-0', 3100, 500);
  expect(phone.attempts()).toHaveLength(2);
});

test('time taken counts only the foreground', async () => {
  const phone = await launchedOn(free.questions.slice(0, 2));
  await tap('resume');
  await wait(20_000);
  await setAppState('background');
  await wait(600_000);
  await setAppState('active');
  await wait(10_000);
  await tap('choice-0', 'home');
  await wait(600_000);
  await phone.launch();
  await tap('resume');
  await wait(35_000);
  await tap('choice-0', 'next');
  expect(shows('Time taken 1:05')).toBe(true);
});

test('Home rolls over at midnight and on return to the foreground', async () => {
  const phone = createPhone();
  await phone.launch();
  await tap('start', 'choice-0', 'home');
  phone.passDays(1);
  await wait(60_000);
  expectFigure('answered-today', 0);
  expectFigure('streak', 1);
  phone.passDays(1);
  await setAppState('active');
  expectFigure('streak', 0);
});

test('no field disables Start, and is not saved', async () => {
  const phone = createPhone();
  await phone.launch();
  await selectOnly(5, 5);
  expect(screen.getByTestId('start')).toBeDisabled();
  await phone.launch();
  expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([
    screen.getByTestId('field-5'),
  ]);
});

test('Weak mode says when nothing is flagged, and then asks what is', async () => {
  await createPhone({ paid: true }).launch();
  await tap('mode-weak', 'start');
  expect(shows('No questions are flagged')).toBe(true);
  await tap('confirm', 'mode-90', 'start');
  const flagged = await answer();
  await tap('flag', 'home', 'mode-weak');
  await tapRole('button', 'Start · 1 question');
  expect(questionOnScreen()).toBe(flagged);
});

test('an unfinished session skips what an update removed or corrected', async () => {
  const [removed, corrected, kept] = free.questions.map(({ id }) => bank.question(id));
  const phone = await launchedOn([removed, corrected, kept]);
  phone.services.loadContent = async () => ({
    ...bank,
    questions: [{ ...corrected, revision: 99 }, kept],
  });
  await phone.launch();
  await tap('resume');
  expect(await answerAndNext([true])).toEqual([kept]);
  expect(screen.getByTestId('summary')).toHaveTextContent('1 / 1 100%');
});

test('a false sentence is labelled as false, and a free user sees no locked text', async () => {
  const ofForm = (form) => free.questions.find((question) => question.form === form);
  await launchedOn([ofForm('wrong-statement'), ofForm('true-false-pair')]);
  await tap('resume');
  const { detail, choiceReasons, sources } = await answer(false);
  expect(
    ['Correct answer (false statement)', 'Your answer (true statement)', 'Facts as of'].map(shows),
  ).not.toContain(false);
  expect([detail, ...choiceReasons, ...sources].filter(shows)).toEqual([]);
  await tap('next');
  for (const { text, isTrue } of pairStatements(await answer())) {
    expect(screen.getByTestId('gist')).toHaveTextContent(
      `${isTrue ? 'True' : 'False'} statement${text}`,
      { exact: false },
    );
  }
  await tapRole('button', 'Detailed explanation');
  expect(screen.getByTestId('buy')).toBeVisible();
});

test('Start pressed twice by a screen reader starts one session', async () => {
  await createPhone().launch();
  const start = screen.getByTestId('start');
  await happen(() => [fireEvent.press(start), fireEvent.press(start)]);
  expect(screen.getByTestId('stem')).toBeVisible();
});

test("Android's back button is Close on a question, Cancel on a dialog, Home on an explanation", async () => {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  const back = () => happen(() => handlers.some((handler) => handler()));
  await createPhone().launch();
  await tap('start');
  await back();
  expect(shows('Leave this session?')).toBe(true);
  await back();
  await tap('choice-0');
  await back();
  expect(screen.getByTestId('resume')).toBeVisible();
});
