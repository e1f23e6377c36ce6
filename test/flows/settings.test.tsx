import { screen } from '@testing-library/react-native';

import {
  answer,
  createPhone,
  expectFigure,
  setAppState,
  shows,
  tap,
  tapRole,
} from '../support/app';

async function afterOneAnswer() {
  const phone = createPhone({ paid: true });
  await phone.launch();
  await tap('start', 'choice-0', 'flag', 'home', 'tab-settings', 'text-size-large');
  return phone;
}

function offer(phone, text) {
  phone.services.files.pick.mockResolvedValue({ size: text.length, text: async () => text });
}

test('reset asks, then clears records, flags and the streak, and keeps settings', async () => {
  const phone = await afterOneAnswer();
  await tap('reset', 'cancel');
  expect(phone.attempts()).toHaveLength(1);
  await tap('reset', 'confirm');
  await phone.launch();
  expectFigure('streak', 0);
  for (const table of ['attempts', 'stats', 'openSessions', 'endedSessions', 'studyDays']) {
    expect(phone.database.query(`SELECT * FROM ${table}`)).toHaveLength(0);
  }
  await tap('tab-settings');
  expect(screen.getByTestId('text-size-large')).toBeChecked();
});

test('the other three toggles hide their sections, sources with the laws', async () => {
  await afterOneAnswer();
  for (const name of ['Point', 'Per-choice explanations', 'Related laws'])
    await tapRole('switch', name);
  await tap('tab-home', 'resume');
  const { point, detail, choiceReasons } = await answer();
  expect([point, ...choiceReasons, 'Related laws', 'Sources', detail].filter(shows)).toEqual([
    detail,
  ]);
});

test('the language can be overridden', async () => {
  await createPhone().launch();
  await tap('tab-settings');
  await tapRole('radio', '日本語');
  expect(shows('東京商工会議所が提供・公認するものではありません')).toBe(true);
});

test('a backup carries records and settings to a new phone, after asking, but not premium', async () => {
  const old = await afterOneAnswer();
  await tap('backup-export');
  const [[name, parts]] = old.services.files.share.mock.calls;
  expect(name).toBe('environment-exam-quiz-2027-01-10.json');
  const attempts = old.attempts();
  screen.unmount();

  const phone = createPhone();
  offer(phone, parts.join(''));
  await phone.launch();
  await tap('tab-settings', 'backup-import');
  expect(['holds 1 answer and 1 flag', 'replace the 0 answers'].map(shows)).toEqual([true, true]);
  await tap('cancel');
  expect(phone.attempts()).toHaveLength(0);
  await tap('backup-import', 'confirm');
  expect(screen.getByTestId('text-size-large')).toBeChecked();
  expect(['The backup is restored', 'Free plan'].map(shows)).toEqual([true, true]);
  expect(phone.attempts()).toEqual(attempts);

  offer(phone, parts.join('').slice(0, -20));
  await tap('backup-import');
  expect(shows('cut off')).toBe(true);
  expect(phone.attempts()).toHaveLength(1);
});

describe('the reminder', () => {
  test('asks only when switched on, and skips a day already studied', async () => {
    const phone = createPhone();
    const { requestPermission, schedule } = phone.services.reminders;
    const next = () => schedule.mock.lastCall[0][0];
    await phone.launch();
    await tap('tab-settings');
    expect(requestPermission).not.toHaveBeenCalled();
    expect(next()).toBeUndefined();

    await tapRole('switch', 'Daily reminder');
    await tapRole('button', 'Reminder time');
    await tapRole('radio', '21');
    await tapRole('radio', ':30');
    expect(next()).toEqual(new Date('2027-01-10T21:30:00+09:00'));
    await tap('confirm', 'tab-home', 'start', 'choice-0');
    expect(next()).toEqual(new Date('2027-01-11T21:30:00+09:00'));
    await tap('home', 'tab-settings');
    await tapRole('switch', 'Daily reminder');
    expect(next()).toBeUndefined();
  });

  test.each([
    ['denied', 'Notifications are not allowed'],
    ['unsupported', 'A browser cannot show them'],
  ])('stays off, and says why, when it is %s', async (permission, message) => {
    const phone = await afterOneAnswer();
    phone.services.reminders.requestPermission.mockResolvedValue(permission);
    await tapRole('switch', 'Daily reminder');
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
    expect(shows(message)).toBe(true);
  });

  test('goes off when permission is withdrawn in the system settings', async () => {
    const phone = await afterOneAnswer();
    await tapRole('switch', 'Daily reminder');
    phone.services.reminders.getPermission.mockResolvedValue('denied');
    await setAppState('active');
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });
});
