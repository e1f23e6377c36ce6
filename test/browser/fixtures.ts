import { test as base, expect } from '@playwright/test';

import { seededRandom } from '../../bench/simulation/seededRandom';
import { serve } from '../../scripts/serve';
import { Candidate } from './candidate';

export const test = base.extend({
  url: [
    async ({ playwright: _ }, provide) => {
      const site = await serve('dev/dist');
      await provide(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],
  /** Every test also proves that the app logs no error and asks the network for nothing. */
  user: async ({ page, url }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => request.url().includes(url) || faults.push(request.url()));
    await page.addInitScript(`Math.random = (${seededRandom})(1)`);
    await page.goto(url);
    await provide(new Candidate(page));
    expect(faults).toEqual([]);
  },
});
