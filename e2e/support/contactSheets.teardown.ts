import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { test, type Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './scenarios';

const COLUMN_COUNT = 5;
const STATES_PER_SHEET = 10;

const SHEET_STYLE = `
  body { margin: 0; }
  main { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto);
    gap: 12px; padding: 12px; background: #c9d6d4; font: 16px sans-serif; }
  figure { margin: 0; }
  img { display: block; margin-top: 4px; border-radius: 16px; }`;

test('lay out contact sheets', async ({ page }) => {
  test.setTimeout(600_000);
  const areas = await readdir(SCREENSHOT_DIRECTORY);
  for (const area of areas.filter(name => name !== 'sheets')) {
    for (const variant of await readdir(
      path.join(SCREENSHOT_DIRECTORY, area),
    )) {
      await writeSheets(page, area, variant);
    }
  }
});

async function writeSheets(
  page: Page,
  area: string,
  variant: string,
): Promise<void> {
  const directory = path.join(SCREENSHOT_DIRECTORY, area, variant);
  const fileNames = (await readdir(directory)).sort();

  for (let index = 0; index < fileNames.length; index += STATES_PER_SHEET) {
    const figures = await Promise.all(
      fileNames
        .slice(index, index + STATES_PER_SHEET)
        .map(fileName => renderFigure(path.join(directory, fileName))),
    );
    await page.setContent(
      `<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`,
    );
    const sheetName = `${area}-${variant}-${index / STATES_PER_SHEET + 1}.jpg`;
    await page.locator('main').screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, 'sheets', sheetName),
    });
  }
}

async function renderFigure(imagePath: string): Promise<string> {
  const image = await readFile(imagePath, 'base64');
  const caption = path.basename(imagePath, '.png');
  return `<figure>${caption}<img src="data:image/png;base64,${image}"></figure>`;
}
