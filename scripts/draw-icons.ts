// Draws assets/*.png. The mark is a leaf in a ring that is both a line's roundel and the ○ of a right answer.
import { chromium } from '@playwright/test';

import { BRAND_GREEN } from '../config/identity';
import { chromiumOptions } from './chromium';

const SIGNAL_YELLOW = '#FFD43B';

interface Drawing {
  size: number;
  scale: number;
  ground?: string;
  stop?: string;
}

const DRAWINGS: Record<string, Drawing> = {
  icon: { size: 1024, scale: 1, ground: BRAND_GREEN },
  favicon: { size: 96, scale: 1.2, ground: BRAND_GREEN },
  'splash-icon': { size: 1024, scale: 0.9 },
  'adaptive-icon': { size: 1024, scale: 0.68 },
  'monochrome-icon': { size: 1024, scale: 0.68, stop: 'white' },
  'notification-icon': { size: 96, scale: 1.25, stop: 'white' },
};

function svg({ size, scale, ground = 'none', stop = SIGNAL_YELLOW }: Drawing): string {
  return `<svg width="${size}" height="${size}" viewBox="-50 -50 100 100">
    <mask id="cuts" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <rect x="-50" y="-50" width="100" height="100" fill="white"/>
      <circle cx="22.6" cy="-22.6" r="10.4"/>
      <path d="M-10 10 Q-3.6 -0.4 8 -8 Q-0.6 2.6 -10 10Z"/>
    </mask>
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
    <g transform="scale(${scale})">
      <g mask="url(#cuts)">
        <circle r="32" fill="none" stroke="white" stroke-width="7.5"/>
        <path d="M-13 13 C-22 -5 -8 -17 14 -14 C17 8 5 22 -13 13Z" fill="white"/>
        <path d="M-23 23 L-11 11" stroke="white" stroke-width="3.6"/>
      </g>
      <circle cx="22.6" cy="-22.6" r="7.4" fill="${stop}"/>
    </g>
  </svg>`;
}

async function draw(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    await page.setContent(svg(drawing));
    await page
      .locator('svg')
      .screenshot({ path: `assets/${name}.png`, omitBackground: !drawing.ground });
  }
  await browser.close();
}

void draw();
