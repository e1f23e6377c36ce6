import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { iconPath } from '../../src/ui/iconPath';

const paths = readFileSync('src/ui/Icon.tsx', 'utf8').match(/@lucide\/icons\/icons\/[\w-]+/g);

const element = ([shape, attributes]) =>
  `<${shape} ${Object.entries(attributes)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ')}/>`;

async function pixelsThatDiffer(drawings) {
  const [a, b] = await Promise.all(
    drawings.map(async (shapes) => {
      const image = new Image();
      image.src = `data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="black" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${shapes}</svg>`;
      await image.decode();
      const canvas = new OffscreenCanvas(96, 96).getContext('2d');
      canvas.drawImage(image, 0, 0, 96, 96);
      return canvas.getImageData(0, 0, 96, 96).data;
    }),
  );
  return a.filter((value, at) => Math.abs(value - b[at]) > 128).length;
}

test('each icon, joined into one path, looks as its separate shapes do', async ({ page }) => {
  for (const path of paths) {
    const { default: icon } = await import(path);
    const drawings = [icon.node.map(element).join(''), element(['path', { d: iconPath(icon) }])];
    expect(await page.evaluate(pixelsThatDiffer, drawings), path).toBe(0);
    expect(await page.evaluate(pixelsThatDiffer, [drawings[0], '']), path).toBeGreaterThan(0);
  }
});
