import { screen } from '@testing-library/react-native';

import { createPhone, expectFigure, shows, tap, tapRole, wait } from '../support/app';

const failWith = (message) => () => Promise.reject(new Error(message));

async function afterOneAnswer() {
  const phone = createPhone();
  await phone.launch();
  await tap('start', 'choice-0');
  return phone;
}

test('a failed save shows the verdict, says so, holds Next, and is mended by Retry', async () => {
  const phone = await afterOneAnswer();
  await tap('next');
  phone.database.before = failWith('database or disk is full');
  await tap('choice-0', 'next');
  expect(screen.getByTestId('verdict')).toBeVisible();
  expect(["Couldn't save", 'out of space'].map(shows)).toEqual([true, true]);

  phone.database.before = () => {};
  await tapRole('button', 'Retry');
  expect([shows("Couldn't save"), phone.attempts().length]).toEqual([false, 2]);
  await tap('next');
  expectFigure('progress', 3);
});

test('a failed launch offers Retry', async () => {
  const phone = await afterOneAnswer();
  phone.database.before = failWith('disk I/O error');
  await phone.launch();
  expect(shows("Can't open your records")).toBe(true);
  phone.database.before = () => {};
  await tapRole('button', 'Retry');
  expectFigure('answered-today', 1);
});

test('records from a newer version ask for an update, and offer no repair', async () => {
  const phone = await afterOneAnswer();
  phone.database.query('PRAGMA user_version = 99');
  await phone.launch();
  expect(['Update the app', 'Repair records'].map(shows)).toEqual([true, false]);
});

test('damaged records are not written to, and are repaired from the launch screen', async () => {
  const phone = await afterOneAnswer();
  await tap('home');
  phone.database.query("UPDATE stats SET json = '{'");
  phone.passDays(0.1);
  phone.database.before = jest.fn();
  await phone.launch();
  expect(phone.database.before).not.toHaveBeenCalledWith('BEGIN');
  await tapRole('button', 'Repair records');
  await tap('confirm');
  expect(shows('1 answer recovered')).toBe(true);
  await tap('confirm');
  expectFigure('answered-today', 1);
  expect(screen.getByTestId('resume')).toBeVisible();
});

test('a render error shows a recovery screen that leads back to Home', async () => {
  const phone = await afterOneAnswer();
  phone.services.owner = undefined;
  await phone.launch();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await tap('tab-settings');
  await tapRole('button', 'Seller information');
  logged.mockRestore();
  expect(shows('Something went wrong')).toBe(true);
  await tapRole('button', 'Back to Home');
  expectFigure('answered-today', 1);
});

test('a file that stops taking writes is repaired in place, with the unsaved answer', async () => {
  const phone = await afterOneAnswer();
  await tap('next');
  phone.database.query('PRAGMA query_only = ON');
  await tap('choice-0');
  await tapRole('button', 'Repair records');
  await tap('confirm', 'confirm');
  expectFigure('answered-today', 2);
});

test('an app that is remounted in mid-save loses nothing', async () => {
  const phone = await afterOneAnswer();
  await tap('next');
  phone.database.before = (sql) =>
    sql.startsWith('INSERT') && new Promise((slowly) => setTimeout(slowly, 500));
  await tap('choice-0');
  await phone.remount();
  await wait(10_000);
  expectFigure('answered-today', 2);
  expect(phone.attempts()).toHaveLength(2);
});

test('an app that is remounted in mid-repair goes on in the new file', async () => {
  const phone = await afterOneAnswer();
  await tap('next');
  phone.database.before = failWith('disk I/O error');
  await tap('choice-0');
  phone.database.before = () => {};
  await tapRole('button', 'Repair records');
  await tap('confirm');
  await phone.remount();
  await tap('resume', 'choice-0');
  await phone.launch();
  expectFigure('answered-today', 3);
});
