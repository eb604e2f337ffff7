import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import type { i18n } from 'i18next';

import type { DevServer, DevServerOptions } from '../../dev/testing/devServer';
import { createI18n } from '../../src/i18n/createI18n';
import type { Locale } from '../../src/services/device/locale';
import { setColorScheme } from './colorScheme';
import { expect, PHONE_VIEWPORT, test, type OpenApp } from './fixtures';

export const SCREENSHOT_DIRECTORY = path.resolve('screenshots');

const LOCALES: Locale[] = ['en', 'ar'];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [{ width: 320, height: 640 }, PHONE_VIEWPORT];
// A change of size or theme takes one frame to be reported and more to be rendered.
const SETTLE_FRAME_COUNT = 5;

export interface ScenarioContext {
  server: DevServer;
  locale: Locale;
  /** Opens the app in the scenario's locale. */
  openApp: OpenApp;
  /** The app's translations in the scenario's locale, to find controls by their text. */
  i18n: i18n;
  /**
   * Saves the current state in both themes and widths, and checks its accessibility.
   * `scrollTarget` is scrolled into view at each width, since the layout changes with it.
   */
  capture: (
    page: Page,
    stateName: string,
    scrollTarget?: Locator,
  ) => Promise<void>;
}

/** Runs `runScenario` once per locale. The file's name is the area of its screenshots. */
export function defineScenario(
  title: string,
  runScenario: (context: ScenarioContext) => Promise<void>,
  serverOptions: DevServerOptions = {},
): void {
  test.describe(title, () => {
    test.use({ serverOptions });

    for (const locale of LOCALES) {
      test(locale, async ({ server, openApp }, { titlePath }) => {
        const area = path.basename(titlePath[0] ?? '', '.screenshots.ts');
        await runScenario({
          server,
          locale,
          openApp: options => openApp({ locale, ...options }),
          i18n: createI18n(locale),
          capture: (page, stateName, scrollTarget) =>
            captureState(page, { area, stateName, locale, scrollTarget }),
        });
      });
    }
  });
}

interface State {
  area: string;
  stateName: string;
  locale: Locale;
  scrollTarget?: Locator;
}

async function captureState(page: Page, state: State): Promise<void> {
  const { area, stateName, locale, scrollTarget } = state;

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      await waitForFrames(page, SETTLE_FRAME_COUNT);
      await scrollTarget?.scrollIntoViewIfNeeded();
      const variant = `${locale}-${colorScheme}-${viewport.width}`;
      await page.screenshot({
        animations: 'disabled',
        path: path.join(
          SCREENSHOT_DIRECTORY,
          area,
          variant,
          `${stateName}.png`,
        ),
      });
    }
  }
  expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
}

async function waitForFrames(page: Page, frameCount: number): Promise<void> {
  await page.evaluate(async count => {
    for (let index = 0; index < count; index += 1) {
      await new Promise(resolve => requestAnimationFrame(resolve));
      await new Promise(resolve => setTimeout(resolve, 10));
    }
  }, frameCount);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}
