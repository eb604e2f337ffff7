import type { Page } from '@playwright/test';

import { findText } from './controls';
import { failRequests, stallRequests } from './routes';
import type { ScenarioContext } from './scenarios';

interface CaptureSteps {
  /** Scrolls `visibleText` into view once it shows, and captures the state. */
  captureText: (
    stateName: string,
    visibleText: string | RegExp,
  ) => Promise<void>;
  /** Captures `<prefix>-loading` and `<prefix>-error`, with `open` leading to the screen each time. */
  captureLoadingAndError: (
    prefix: string,
    route: RegExp,
    open: () => Promise<void>,
  ) => Promise<void>;
}

/** Binds the capture steps of a scenario to `page`. */
export function createCaptureSteps(
  { capture, i18n }: ScenarioContext,
  page: Page,
): CaptureSteps {
  async function captureText(
    stateName: string,
    visibleText: string | RegExp,
  ): Promise<void> {
    await findText(page, visibleText).scrollIntoViewIfNeeded();
    await capture(page, stateName);
  }

  /** Restarts without the offline cache, which would otherwise supply the data. */
  async function restartWithoutCache(): Promise<void> {
    await page.evaluate(() =>
      addEventListener('pagehide', () =>
        sessionStorage.removeItem('storage:user.queryCache'),
      ),
    );
    await page.reload();
  }

  return {
    captureText,
    async captureLoadingAndError(prefix, route, open) {
      await stallRequests(page, route);
      await restartWithoutCache();
      await open();
      await page.getByRole('progressbar').last().waitFor();
      await capture(page, `${prefix}-loading`);

      await failRequests(page, route);
      await restartWithoutCache();
      await open();
      await captureText(
        `${prefix}-error`,
        i18n.t('errors:codes.internal_error'),
      );

      await page.unroute(route);
      await restartWithoutCache();
    },
  };
}
