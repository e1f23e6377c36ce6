import { screen, within } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';

import { FIELD_IDS } from '../../src/domain/question';
import { FAKE_BANNER } from '../ads/fakeAdLibrary';
import {
  answer,
  answerAndNext,
  createPhone,
  expectFigure,
  selectOnly,
  shownPosition,
  shows,
  tap,
  tapRole,
} from '../support/app';
import { free } from '../support/bank';
import { study, wrongChoice } from '../support/records';

const selectedFields = () =>
  screen.getAllByRole('checkbox', { checked: true }).map(({ props }) => props.testID);

async function phoneWithStreak(days, daysAgo) {
  const phone = createPhone();
  const records = await phone.open();
  for (let day = 1; day <= days; day += 1) {
    await study(records, free.questions.slice(0, 1));
    phone.passDays(day < days ? 1 : daysAgo);
  }
  await phone.launch();
  return phone;
}

test('1. Fresh install', async () => {
  await createPhone().launch();
  expectFigure('streak', 0);
  expect(selectedFields()).toEqual(FIELD_IDS.map((id) => `field-${id}`));
  expect(screen.getByTestId('ad-banner')).toContainElement(screen.getByTestId(FAKE_BANNER));
  await tap('tab-analysis');
  expect(screen.getByRole('heading', { name: 'No answers yet' })).toBeVisible();
});

test('2. Free question limits', async () => {
  await createPhone().launch();
  await selectOnly(3);
  await tap('mode-20');
  await tapRole('button', 'Start · 10 questions');
  const asked = await answerAndNext(Array(10).fill(true));
  expect(new Set(asked).size).toBe(10);
  expect(asked).toMatchObject(Array(10).fill({ free: true, fieldId: 3 }));
  expect(screen.getByTestId('summary')).toHaveTextContent('10 / 10 100%');
});

test('3. Locked mode', async () => {
  const phone = createPhone();
  await phone.launch();
  await tapRole('radio', '90 Mock Premium');
  expect(screen.getByRole('heading', { name: 'Premium' })).toBeVisible();
  expect(phone.database.query('SELECT * FROM openSessions')).toHaveLength(0);
});

test('4. Grading with shuffled choices', async () => {
  const phone = createPhone();
  const records = await phone.open();
  const question = free.questions.find(({ correctIndex }) => correctIndex === 2);
  while (records.startSession({ mode: '10', questions: [question] }, free).order[0][2] === 2);
  await records.flush();
  await phone.launch();
  await tap('resume');
  expect(shownPosition(question.choices[2])).not.toBe(2);
  await tapRole('button', question.choices[2]);
  expect(screen.getByTestId('verdict')).toHaveTextContent('Correct');
  expect(phone.attempts()).toMatchObject([{ questionId: question.id, chosenIndex: 2, correct: 1 }]);
});

test('5. Wrong-first order', async () => {
  const phone = createPhone();
  const [b, a] = free.questions;
  await study(await phone.open(), [b, a], (question) =>
    question === a ? wrongChoice(a) : b.correctIndex,
  );
  phone.passDays(1);
  await phone.launch();
  await selectOnly(1);
  await tapRole('switch', 'Wrong-first');
  await tap('start');
  const asked = await answerAndNext(Array(10).fill(true));
  expect([asked[0].id, asked[9].id]).toEqual([a.id, b.id]);
});

test('6. Streak continues', async () => {
  await phoneWithStreak(3, 1);
  expectFigure('streak', 3);
  for (const way of ['start', 'resume']) {
    await tap(way, 'choice-0', 'home');
    expectFigure('streak', 4);
  }
});

test('7. Streak resets', async () => {
  await phoneWithStreak(3, 3);
  expectFigure('streak', 0);
  await tap('start', 'choice-0', 'home');
  expectFigure('streak', 1);
});

test('8. Explanation toggles', async () => {
  await createPhone({ paid: true }).launch();
  await tap('tab-settings');
  await tapRole('switch', 'Detailed explanation');
  await tap('tab-home', 'start');
  const { point, detail, choiceReasons, relatedLaws, sources } = await answer();
  expect(shows(detail)).toBe(false);
  expect(
    [point, ...choiceReasons, 'Related laws', ...relatedLaws, ...sources].filter(
      (text) => !shows(text),
    ),
  ).toEqual([]);
});

test('9. Home from explanation', async () => {
  const phone = createPhone();
  await phone.launch();
  await tap('start');
  await answerAndNext([true, false]);
  await answer();
  expect(screen.getByTestId('progress')).toHaveTextContent('3 / 10');
  await tapRole('button', 'Home');
  expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
  expectFigure('answered-today', 3);
  expect(phone.attempts()).toHaveLength(3);
});

test('10. Saved selection', async () => {
  const phone = createPhone();
  await phone.launch();
  await selectOnly(2, 4);
  await tap('start');
  await phone.launch();
  expect(selectedFields()).toEqual(['field-2', 'field-4']);
});

test.each(['ios', 'android'])('11. Purchase (%s)', async (platform) => {
  const phone = createPhone({ platform });
  async function expectPremium() {
    expect(screen.queryByTestId('ad-banner')).toBeNull();
    for (const mode of ['mode-90', 'mode-600', 'mode-weak']) {
      await tap(mode);
      expect(screen.getByTestId(mode)).toBeChecked();
    }
  }
  await phone.launch();
  await tap('mode-90');
  await tapRole('button', 'Buy · ¥980');
  expect(screen.queryByTestId(FAKE_BANNER, { includeHiddenElements: true })).toBeNull();
  await tapRole('button', 'Done');
  await expectPremium();

  phone.store.online = false;
  phone.store.native.getRecords.mockRejectedValue(new Error('offline'));
  await phone.launch();
  await expectPremium();
});

test('12. Text size', async () => {
  await createPhone().launch();
  const stemSize = () => StyleSheet.flatten(screen.getByTestId('stem').props.style).fontSize;
  await tap('start');
  const standard = stemSize();
  await tap('close', 'confirm', 'tab-settings');
  await tapRole('radio', 'Extra large');
  await tap('tab-home', 'resume');
  expect(stemSize()).toBeCloseTo(standard * 1.4);
  const page = screen
    .UNSAFE_getAllByType(ScrollView)
    .find((each) => within(each).queryByTestId('stem'));
  expect(within(page).getAllByTestId(/^choice-/)).toHaveLength(4);
});
