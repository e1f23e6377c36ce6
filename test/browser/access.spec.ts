import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { FORMS } from '../../src/domain/question';
import { en } from '../../src/strings/en';
import { ja } from '../../src/strings/ja';
import { bank } from '../support/bank';
import { historyAsking } from '../support/history';
import { test } from './fixtures';
import { longest, tour } from './tour';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Text that runs out of any box around it. A list's two-line preview is shortened on purpose. */
function clippedTexts() {
  const holdsText = (element) => [...element.childNodes].some((node) => node instanceof Text);
  const texts = [...document.querySelectorAll('body *')].filter(
    (each) => holdsText(each) && each.checkVisibility({ visibilityProperty: true }),
  );
  return texts.flatMap((text) => {
    const own = text.getBoundingClientRect();
    if (text.scrollWidth > text.clientWidth + 1) return text.textContent;
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const { overflowY, position, display } = getComputedStyle(box);
      if (display === 'contents' || display === 'inline') continue;
      if (own.left < left - 1 || own.right > right + 1) return text.textContent;
      if (overflowY === 'auto') break;
      if (own.top < top - 1 || own.bottom > bottom + 1) return text.textContent;
      if (position === 'fixed') break;
    }
    return [];
  });
}

for (const [locale, strings] of Object.entries({ 'ja-JP': ja, 'en-GB': en })) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${locale}, ${colorScheme}, 320 pt, extra-large text`, () => {
      test.use({ locale, colorScheme, viewport: { width: 320, height: 568 } });

      test('no screen clips its text or breaks WCAG 2.2 AA', async ({ user }) => {
        await tour(user, strings, 'xlarge', async (screen, page) => {
          const { violations } = await new AxeBuilder({ page })
            .options({ resultTypes: ['violations'] })
            .withTags(WCAG_22_AA)
            .setLegacyMode()
            .analyze();
          expect
            .soft(
              violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
              screen,
            )
            .toEqual([]);
          expect.soft(await page.evaluate(clippedTexts), screen).toEqual([]);
        });
      });
    });
  }
}

test('the clipping check sees text that is cut off', async ({ user, page }) => {
  await user.tap('start');
  await user
    .find('choice-0')
    .evaluate(({ style }) => Object.assign(style, { minHeight: 0, height: '8px' }));
  expect(await page.evaluate(clippedTexts)).toEqual([await user.find('choice-0').textContent()]);
});

test('verdict, pick, correct choice, Point and Next are in view together, for the longest of each form', async ({
  user,
}) => {
  const gistOf = ({ choices, correctIndex, point }) =>
    point + choices[correctIndex] + longest(choices.toSpliced(correctIndex, 1), String);
  await user.buyPremium();
  await user.restore(
    historyAsking(
      FORMS.map((form) =>
        longest(
          bank.questions.filter((question) => question.form === form),
          gistOf,
        ),
      ),
    ),
  );
  await user.tap('resume');
  for (const form of FORMS) {
    await user.answer(false);
    for (const id of ['verdict', 'point', 'next'])
      await expect(user.find(id), form).toBeInViewport({ ratio: 1 });
    await user.tap('next');
  }
});

test('a whole session by keyboard, with the focus on each new question and verdict', async ({
  user,
  page,
}) => {
  async function press(testID, key = 'Enter') {
    const focused = () => page.evaluate(() => document.activeElement.dataset.testid);
    for (let tabs = 0; tabs < 40 && (await focused()) !== testID; tabs += 1)
      await page.keyboard.press('Tab');
    await expect(user.find(testID)).toBeFocused();
    await page.keyboard.press(key);
  }
  await expect(page.locator(':focus')).toHaveText(en.appName);
  await press('wrong-first', 'Space');
  await expect(user.find('wrong-first')).toBeChecked();
  await press('start');
  for (let at = 0; at < 10; at += 1) {
    await expect(page.locator(':focus').getByTestId('stem')).toBeVisible();
    await press('choice-1');
    await expect(user.find('verdict')).toBeFocused();
    await press('next');
  }
  await expect(page.locator(':focus')).toHaveText(en.summary.title);
  await press('home');
  await expect(user.find('answered-today')).toHaveText('Today10 answered');
  await press('library');
  await expect(page.locator(':focus')).toHaveText(en.library.title);
  await page.keyboard.press('Shift+Tab');
  await press('back');
  await expect(user.find('library')).toBeFocused();
});
