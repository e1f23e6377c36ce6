import { chromium, expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { chromiumOptions } from '../../scripts/chromium';
import { Candidate, PHONE } from './candidate';
import { test } from './fixtures';

test('a first session, from Home to the review of its mistakes and Analysis', async ({ user }) => {
  for (const id of ['ad-banner', 'field-6', 'wrong-first', 'start'])
    await expect(user.find(id)).toBeInViewport({ ratio: 1 });
  await user.tap('start');
  for (let at = 0; at < 10; at += 1) {
    await user.answer(at >= 3);
    await expect(user.find('verdict')).toHaveText(at >= 3 ? 'Correct' : 'Wrong');
    await user.tap('next');
  }
  await expect(user.find('summary')).toHaveText('7 / 10 70%');
  await user.tap('review-wrong');
  await expect(user.find('progress')).toHaveText('1 / 3');
  await user.tap('close', 'confirm');
  await expect(user.find('streak')).toHaveText('Streak1 day');
  await user.tap('tab-analysis');
  await expect(user.named('img', ': 10 questions')).toBeVisible();
});

test('answers, the shuffle and premium survive a restart of the browser', async ({ url }, info) => {
  async function launch() {
    const browser = await chromium.launchPersistentContext(info.outputPath('profile'), {
      ...chromiumOptions(),
      ...PHONE,
    });
    const page = await browser.newPage();
    await page.goto(url);
    return new Candidate(page);
  }
  const before = await launch();
  await before.buyPremium();
  await before.tap(
    'test-store',
    'test-store-offline',
    'mode-600',
    'start',
    'choice-0',
    'next',
    'choice-1',
    'next',
  );
  await expect(before.find('progress')).toHaveText('3 / 600');
  const choices = await before.page.getByTestId(/^choice-/).allTextContents();
  await before.page.context().close();

  const after = await launch();
  await expect(after.find('answered-today')).toHaveText('Today2 answered');
  await expect(after.find('ad-banner')).toBeHidden();
  await after.tap('resume');
  await expect(after.page.getByTestId(/^choice-/)).toHaveText(choices);
  await after.page.context().close();
});

test('a double click on Start, a choice or Next acts once', async ({ user }) => {
  await user.find('start').dblclick({ delay: 20 });
  await expect(user.find('stem')).toBeVisible();
  await user.find('choice-0').dblclick({ delay: 20 });
  await expect(user.find('verdict')).toBeVisible();
  await user.find('next').dblclick({ delay: 20 });
  await expect(user.find('progress')).toHaveText('2 / 10');
  await expect(user.find('stem')).toBeVisible();
});

test('the test store plays every outcome', async ({ user, page }) => {
  const choose = (behaviour) => user.tap('test-store', `test-store-${behaviour}`);
  await user.tap('mode-weak');
  for (const [behaviour, messages] of [
    ['error', ['Something went wrong at the store. Please try again.']],
    ['cancelled', []],
    ['offline', ["Can't reach the store, try again"]],
    ['pending', ['Awaiting approval']],
  ]) {
    await choose(behaviour);
    await user.tap('buy');
    await expect(page.getByRole('alert')).toHaveText(messages);
  }
  await choose('success');
  await user.tap('back', 'mode-600');
  await expect(user.find('ad-banner')).toBeHidden();
  await choose('refunded');
  await expect(user.find('ad-banner')).toBeVisible();
  await expect(user.find('mode-10')).toBeChecked();
});

test('a downloaded backup restores the records after a reset, even once an editor has had it', async ({
  user,
  page,
}) => {
  const download = page.waitForEvent('download');
  await user.tap('start', 'choice-0', 'home', 'tab-settings', 'backup-export');
  const json = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  await user.tap('reset', 'confirm', 'tab-home');
  await expect(user.find('answered-today')).toHaveText('Today0 answered');

  await user.pickBackup(
    '記録 (1).txt',
    `\uFEFF${JSON.stringify(json, null, 4).replaceAll('\n', '\r\n')}`,
  );
  await user.tap('confirm');
  await expect(page.getByRole('alert')).toHaveText('The backup is restored.');
  await page.reload();
  await expect(user.find('answered-today')).toHaveText('Today1 answered');
});

test('a second tab says that the app is open, and works once the first is closed', async ({
  user,
  page,
  url,
}) => {
  await user.tap('start', 'choice-0', 'next');
  await expect(user.find('progress')).toHaveText('2 / 10');
  const second = new Candidate(await page.context().newPage());
  await second.page.goto(url);
  await expect(second.page.getByText('already open in another tab')).toBeVisible();
  await page.close();
  await expect(async () => {
    await second
      .named('button', 'Retry')
      .click({ timeout: 1000 })
      .catch(() => {});
    await expect(second.find('answered-today')).toHaveText('Today1 answered', { timeout: 4000 });
  }).toPass({ timeout: 30_000 });
});

test('search keeps the keyboard while its results follow each keystroke', async ({
  user,
  page,
}) => {
  await user.buyPremium();
  await user.tap('library', 'search');
  await page.keyboard.type('bod cod', { delay: 30 });
  await expect(user.find('search')).toHaveValue('bod cod');
  await expect(user.find('search-result')).toContainText('BOD');
});
