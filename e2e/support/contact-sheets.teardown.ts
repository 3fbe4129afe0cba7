import { test } from '@playwright/test';
import { globSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { COLOR_SCHEMES } from './capture.ts';
import { SCREENSHOT_DIRECTORY } from './environment.ts';

const SHEET_DIRECTORY = join(SCREENSHOT_DIRECTORY, 'sheets');
const MAX_SCREENS_PER_SHEET = 8;

// Screenshots have two pixels to a point. A row holds four phones, and wider screens take more of it.
const SHEET_STYLE = `
  body { display: flex; flex-wrap: wrap; width: max-content; max-width: 1760px; margin: 0;
    padding: 12px; background: #d9d8d2; color: #14191f; font: 600 17px sans-serif; text-align: center }
  figure { margin: 12px }
  img { display: block; zoom: 0.5; max-height: 1688px; margin: 0 auto 20px; border: 6px solid;
    border-radius: 24px }`;

function createFigureHtml(fileName: string): string {
  const base64 = readFileSync(join(SCREENSHOT_DIRECTORY, fileName), 'base64');
  const label = fileName.replace(/\.\w+\.png$/, '');
  return `<figure><img src="data:image/png;base64,${base64}">${label}</figure>`;
}

test('build the contact sheets', async ({ page }) => {
  test.slow();
  mkdirSync(SHEET_DIRECTORY, { recursive: true });
  for (const colorScheme of COLOR_SCHEMES) {
    const fileNames = globSync(`*.${colorScheme}.png`, { cwd: SCREENSHOT_DIRECTORY }).sort();
    for (const [prefix, group] of Map.groupBy(fileNames, (name) => name.split(/[-.]/)[0])) {
      for (let index = 0; index * MAX_SCREENS_PER_SHEET < group.length; index++) {
        const start = index * MAX_SCREENS_PER_SHEET;
        const figures = group.slice(start, start + MAX_SCREENS_PER_SHEET).map(createFigureHtml);
        await page.setContent(`<style>${SHEET_STYLE}</style>${figures.join('')}`);
        const path = join(SHEET_DIRECTORY, `${prefix}-${index + 1}.${colorScheme}.jpg`);
        await page.locator('body').screenshot({ path, quality: 88 });
      }
    }
  }
});
