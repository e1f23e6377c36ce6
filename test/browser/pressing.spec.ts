import { expect } from '@playwright/test';

import { bank } from '../support/bank';
import { historyAsking } from '../support/history';
import { test } from './fixtures';
import { longest } from './tour';

test.use({ hasTouch: true });

async function centreOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Each stroke lands on its first point, moves through the others, and lifts. No pause comes between. */
async function touch(page, ...strokes) {
  const screen = await page.context().newCDPSession(page);
  const events = strokes.flatMap((points) => [
    ...points.map((point, at) => ({ type: at ? 'touchMove' : 'touchStart', touchPoints: [point] })),
    { type: 'touchEnd', touchPoints: [] },
  ]);
  const start = Date.now() / 1000;
  await Promise.all(
    events.map((event, at) =>
      screen.send('Input.dispatchTouchEvent', { ...event, timestamp: start + at / 60 }),
    ),
  );
}

test('a finger, a mouse, a key and a screen reader each flip a switch once', async ({ user }) => {
  const control = user.find('wrong-first');
  const ways = [
    () => control.click(),
    () => control.tap(),
    () => control.click(),
    () => control.press('Enter'),
    () => control.dispatchEvent('click'),
  ];
  for (const [at, press] of ways.entries()) {
    await press();
    await user.page.waitForTimeout(100);
    await expect(control, String(press)).toBeChecked({ checked: at % 2 === 0 });
  }
});

test('a double tap on Start, a choice or Next acts once', async ({ user, page }) => {
  for (const [control, result] of [
    ['start', 'stem'],
    ['choice-0', 'verdict'],
    ['next', 'stem'],
  ]) {
    const { x, y } = await centreOf(user.find(control));
    await page.touchscreen.tap(x, y);
    await page.touchscreen.tap(x, y);
    await expect(user.find(result)).toBeVisible();
  }
  await expect(user.find('progress')).toHaveText('2 / 10');
});

test('sliding off a choice, dragging the page or stopping its scroll answers nothing', async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await user.buyPremium();
  const question = longest(bank.questions, ({ choices }) => choices.join(''));
  await user.restore(historyAsking([question], { textSize: 'xlarge' }));
  await user.tap('resume');

  await user.find('choice-0').hover();
  await page.mouse.down();
  await page.mouse.move(2, 300);
  await page.mouse.up();
  const { x, y } = await centreOf(user.find('choice-0'));
  await touch(
    page,
    [0, -60].map((step) => ({ x: x + step, y })),
  );
  const fling = [0, 30, 60, 90, 120].map((step) => ({ x, y: y - step }));
  await touch(page, fling, fling.slice(-1));
  await page.waitForTimeout(100);
  await expect(user.find('stem')).toBeAttached();
});

test('a page that is only prepared is hidden from the eye, the keyboard and a screen reader', async ({
  user,
  page,
}) => {
  await user.tap('start');
  const { point } = await user.question();
  await expect(page.getByText(point)).toHaveCount(4);
  expect(await page.locator('body').innerText()).not.toContain(point);
  expect(await page.locator('body').ariaSnapshot()).not.toContain(point);
  await expect(page.getByTestId(/^(verdict|next|home|progress|flag)$/)).toHaveCount(2);
  await user.find('flag').press('Tab');
  await expect(page.getByRole('main').locator(':focus')).toHaveCount(0);
});
