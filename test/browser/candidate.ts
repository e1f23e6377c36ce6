import type { Locator, Page } from '@playwright/test';

import type { Question } from '../../src/domain/question';
import { writeBackup } from '../../src/records/backup';
import type { History } from '../../src/records/history';
import { isDoubleTap, type Tap } from '../../src/ui/doubleTap';
import { bank } from '../support/bank';

export const PHONE = { viewport: { width: 390, height: 844 }, timezoneId: 'Asia/Tokyo' };

// Histories are made up in this process, and their days must be the browser's.
process.env.TZ = PHONE.timezoneId;

/** Someone using the app in a browser. Tests, benchmarks and screenshots all go through it. */
export class Candidate {
  private readonly taps: Tap[] = [];

  constructor(readonly page: Page) {}

  /** Screens beneath the top one stay in the page, hidden. */
  find(testID: string): Locator {
    return this.page.getByTestId(testID).filter({ visible: true }).first();
  }

  named(role: Parameters<Page['getByRole']>[0], name: string): Locator {
    return this.page.getByRole(role, { name }).first();
  }

  /** Taps each in turn, pausing only where the app would rightly take it for a double tap. */
  async tap(...targets: (string | Locator)[]): Promise<void> {
    for (const target of targets) {
      const control = typeof target === 'string' ? this.find(target) : target;
      await control.scrollIntoViewIfNeeded();
      const box = (await control.boundingBox())!;
      const tap = (): Tap => ({
        x: box.x + box.width / 2,
        y: box.y + box.height / 2,
        time: Date.now(),
      });
      while (this.taps.some((earlier) => isDoubleTap(earlier, tap())))
        await this.page.waitForTimeout(50);
      await control.click();
      this.taps.push(tap());
    }
  }

  async question(): Promise<Question> {
    const stem = await this.find('stem').textContent();
    const choice = (await this.find('choice-0').textContent())!;
    return bank.questions.find(
      (question) => question.stem === stem && question.choices.includes(choice),
    )!;
  }

  /** A wrong answer is the longest wrong choice, which is the hardest to fit on the screen. */
  async answer(rightly = true): Promise<Question> {
    const question = await this.question();
    const [choice] = question.choices
      .filter((_, at) => (at === question.correctIndex) === rightly)
      .sort((a, b) => b.length - a.length);
    await this.tap(this.page.getByTestId(/^choice-/).getByText(choice!, { exact: true }));
    return question;
  }

  async buyPremium(): Promise<void> {
    await this.tap('mode-90', 'buy');
    await this.find('buy').waitFor({ state: 'hidden' });
    await this.tap('back');
  }

  async pickBackup(name: string, text: string): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('tab-settings', 'backup-import');
    await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
  }

  async restore(history: History): Promise<void> {
    await this.pickBackup('backup.json', writeBackup(history, new Date()).join(''));
    await this.tap('confirm');
    await this.page.getByRole('alert').waitFor();
    await this.tap('tab-home');
  }
}
