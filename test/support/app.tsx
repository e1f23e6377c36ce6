import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createAdMob } from '../../platform/ads/adMob';
import { owner } from '../../platform/owner';
import { createStorePurchases } from '../../platform/store/storePurchases';
import { content } from '../../src/bank/content';
import { createApp } from '../../src/shell/App';
import { createFakeAdLibrary } from '../ads/fakeAdLibrary';
import { createFakeNativeStore } from '../store/fakeNativeStore';
import { bank } from './bank';
import { createDevice, wrongChoice } from './records';

const appStateListeners = new Set();
AppState.addEventListener = (_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

beforeEach(() => jest.useFakeTimers());

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets something happen outside the app, and the app react to it. */
export async function happen(event) {
  await act(async () => void event());
  await wait();
}

export const setAppState = (state) =>
  happen(() => [...appStateListeners].forEach((listener) => listener(state)));

/** The real app, store adapter and ad adapter, over real SQLite and fakes of the native sides. */
export function createPhone({ paid = false, platform = 'ios' } = {}) {
  const device = createDevice();
  const store = createFakeNativeStore(platform);
  if (paid) store.records = [store.paid()];
  const adLibrary = createFakeAdLibrary();
  const services = {
    owner,
    loadContent: async () => content,
    database: device.database,
    now: device.now,
    random: device.random,
    files: { share: jest.fn(async () => {}), pick: jest.fn(async () => null) },
    mail: { compose: jest.fn(async () => {}) },
    reminders: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      schedule: jest.fn(async () => {}),
    },
  };
  let App;
  let running;
  return Object.assign(device, {
    store,
    adLibrary,
    services,
    /** Kills the app if it is running, and starts it. */
    launch() {
      device.database.kill();
      App = createApp({
        ...services,
        purchases: createStorePurchases(store),
        ads: createAdMob(adLibrary),
      });
      return this.remount();
    },
    async remount() {
      running?.unmount();
      running = render(<App />);
      await wait();
      await wait();
    },
  });
}

export const press = (element, event) => happen(() => fireEvent.press(element, event));

/** Taps test ids in turn. */
export async function tap(...testIDs) {
  for (const testID of testIDs) await press(screen.getAllByTestId(testID)[0]);
}

export const tapRole = (role, name) => press(screen.getAllByRole(role, { name })[0]);

export const shows = (text) => screen.queryAllByText(text, { exact: false }).length > 0;

export function questionOnScreen() {
  const stem = within(screen.getByTestId('stem'));
  return bank.questions.find(
    (question) => stem.queryByText(question.stem) && shows(question.choices[0]),
  );
}

export function shownPosition(choice) {
  return [0, 1, 2, 3].find((at) => within(screen.getByTestId(`choice-${at}`)).queryByText(choice));
}

/** Answers the question on screen, and returns it. */
export async function answer(rightly = true) {
  const question = questionOnScreen();
  await tap(
    `choice-${shownPosition(question.choices[rightly ? question.correctIndex : wrongChoice(question)])}`,
  );
  return question;
}

/** Answers and moves on, once for each verdict wanted. Returns the questions. */
export async function answerAndNext(verdicts) {
  const questions = [];
  for (const rightly of verdicts) {
    questions.push(await answer(Boolean(rightly)));
    await tap('next');
  }
  return questions;
}

export async function selectOnly(...fieldIds) {
  await tapRole('button', 'Clear all');
  await tap(...fieldIds.map((id) => `field-${id}`));
}

export function expectFigure(testID, figure) {
  expect(screen.getByTestId(testID)).toHaveTextContent(new RegExp(`^\\D*${figure}(\\D|$)`));
}
