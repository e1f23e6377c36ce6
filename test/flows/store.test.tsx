import { screen } from '@testing-library/react-native';

import { FAKE_BANNER } from '../ads/fakeAdLibrary';
import { transaction } from '../store/fakeNativeStore';
import {
  answerAndNext,
  createPhone,
  expectFigure,
  happen,
  questionOnScreen,
  setAppState,
  shows,
  tap,
  tapRole,
} from '../support/app';
import { bank, premium } from '../support/bank';

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('scenario 2: a reinstall is premium with no tap, and never loads the ad library', async () => {
    const phone = createPhone({ paid: true, platform });
    await phone.launch();
    await tap('tab-settings');
    expect(shows('Premium is active')).toBe(true);
    expect(phone.adLibrary.load).not.toHaveBeenCalled();
  });

  test('scenario 8: a pending purchase says so, and is found on return to the foreground', async () => {
    const phone = createPhone({ platform });
    phone.store.sheet = 'defer';
    await phone.launch();
    await tap('mode-90', 'buy');
    expect(shows('Awaiting approval')).toBe(true);
    phone.store.records = [phone.store.paid()];
    await setAppState('active');
    expect(['Awaiting approval', 'Premium is active'].map(shows)).toEqual([false, true]);
  });

  test('scenario 14: a store that hangs delays neither launch nor study, and starts no ad', async () => {
    const phone = createPhone({ platform });
    phone.store.native.getRecords.mockReturnValue(new Promise(() => {}));
    await phone.launch();
    await tap('start', 'choice-0');
    expect(phone.attempts()).toHaveLength(1);
    expect(phone.adLibrary.load).not.toHaveBeenCalled();
  });

  test('scenarios 21 and 22: with no price Buy is off, while Retry and Restore work', async () => {
    const phone = createPhone({ platform });
    phone.store.price = undefined;
    await phone.launch();
    await tap('mode-90');
    expect(screen.getByTestId('buy')).toBeDisabled();
    expect(shows('not on sale')).toBe(true);
    await tap('restore');
    expect(shows('nothing to restore')).toBe(true);
    phone.store.price = '¥1,200';
    await tapRole('button', 'Retry');
    phone.store.online = false;
    await tapRole('button', 'Buy · ¥1,200');
    expect(shows("Can't reach the store, try again")).toBe(true);
  });

  test('scenario 23: a reset keeps the whole entitlement', async () => {
    const phone = createPhone({ paid: true, platform });
    const stored = () =>
      phone.database.query("SELECT json FROM state WHERE _id = 'entitlement'")[0].json;
    await phone.launch();
    const before = stored();
    await tap('start', 'choice-0', 'home', 'tab-settings', 'reset', 'confirm');
    expect([phone.attempts().length, stored(), shows('Premium is active')]).toEqual([
      0,
      before,
      true,
    ]);
  });
});

test('scenario 16: a refund locks an open session at once, and keeps the records', async () => {
  const phone = createPhone({ paid: true });
  const locked = bank.questions.filter(({ free }) => !free).slice(0, 2);
  const open = bank.questions.find(({ free }) => free);
  const records = await phone.open();
  records.changeSettings({ lastMode: '600' });
  records.startSession({ mode: '10', questions: [...locked, open] }, premium);
  await records.flush();
  await phone.launch();
  await tap('resume');
  await answerAndNext([false]);

  await happen(() => phone.store.deliver(transaction({ revoked: true })));
  expect(await answerAndNext([false])).toEqual([open]);
  expect(locked.map(({ stem }) => shows(stem))).toEqual([false, false]);
  await tapRole('button', 'Review wrong (1)');
  expect(questionOnScreen()).toBe(open);
  await tap('close', 'confirm');
  expect(screen.getByTestId('mode-10')).toBeChecked();
  expect(screen.getByTestId(FAKE_BANNER)).toBeVisible();
  expectFigure('answered-today', 2);
});

test('scenario 24: a banner that crashes leaves its slot, and studying goes on', async () => {
  const phone = createPhone();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.adLibrary.BannerAd.mockImplementation(() => {
    throw new Error('No native view');
  });
  await phone.launch();
  logged.mockRestore();
  expect(screen.getByTestId('ad-banner')).toBeEmptyElement();
  await tap('start', 'choice-0');
  expect(phone.attempts()).toHaveLength(1);
});

test('a refund under a card leaves a way out, and a locked paper waits for premium', async () => {
  const phone = createPhone({ paid: true });
  const question = bank.questions.find(
    ({ id, free }) => !free && bank.cards.some((card) => card.questionIds.includes(id)),
  );
  const records = await phone.open();
  records.startSession(
    { mode: '90', questions: bank.questions.slice(0, 90), examConditions: true },
    premium,
  );
  phone.passDays(1);
  records.startSession({ mode: '10', questions: [question] }, premium);
  await records.flush();
  await phone.launch();
  await tap('resume', 'choice-0', 'card');
  await happen(() => phone.store.deliver(transaction({ revoked: true })));
  await tap('back', 'home', 'resume');
  expect(screen.getByTestId('buy')).toBeVisible();
  await tap('back');
  expect(shows('0 of 90 answered')).toBe(true);
});
