// Redraws docs/screenshots from the browser build, on a made-up study history.
import { chromium } from '@playwright/test';

import { localDate, shiftDate } from '../src/domain/calendar';
import { Candidate, PHONE } from '../test/browser/candidate';
import { bank } from '../test/support/bank';
import { historyAsking } from '../test/support/history';
import { chromiumOptions } from './chromium';
import { serve } from './serve';

async function main(): Promise<void> {
  const site = await serve('dev/dist');
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ ...PHONE, locale: 'ja-JP', deviceScaleFactor: 1.5 });
  const user = new Candidate(page);
  const shoot = async (name: string): Promise<void> => {
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  };
  await page.goto(site.url);
  await page.addStyleTag({ content: '[role=complementary] { display: none !important }' });
  await user.buyPremium();
  const questions = bank.questions.filter(({ free, form }) => free && form === 'term').slice(0, 10);
  await user.restore(historyAsking(questions, { examDate: shiftDate(localDate(new Date()), 38) }));

  await user.tap('resume', 'choice-0', 'next', 'choice-0', 'next', 'choice-0', 'next');
  await shoot('question');
  await user.answer(false);
  await shoot('explanation');
  await user.tap('home');
  await shoot('home');
  await page.emulateMedia({ colorScheme: 'dark' });
  await user.tap('tab-analysis');
  await shoot('analysis');
  await browser.close();
  site.close();
}

void main();
