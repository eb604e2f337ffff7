import {
  test as base,
  type Browser,
  type BrowserContext,
  type Page,
} from '@playwright/test';

import {
  startDevServer,
  type DevServer,
  type DevServerOptions,
} from '../../dev/testing/devServer';
import type { TestUser } from '../../dev/testing/users';
import type { Locale } from '../../src/services/device/locale';
import { installColorSchemeRelay } from './colorScheme';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

interface OpenAppOptions {
  /** Starts the app signed in as this user. */
  user?: Pick<TestUser, 'subject'>;
  locale?: Locale;
  /** Further query parameters of the preview. */
  parameters?: Record<string, string>;
  /** Runs before the app loads, to install routes or scripts. */
  preparePage?: (page: Page) => Promise<unknown>;
}

export type OpenApp = (options?: OpenAppOptions) => Promise<Page>;

interface Fixtures {
  serverOptions: DevServerOptions;
  server: DevServer;
  /** Opens the preview as a separate phone. An uncaught error in it fails the test. */
  openApp: OpenApp;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startDevServer(serverOptions);
    await provide(server);
    await server.stop();
  },

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (options = {}) => {
      const page = await createPhonePage(browser);
      contexts.push(page.context());
      page.on('pageerror', error => pageErrors.push(error));
      await options.preparePage?.(page);
      await page.goto(getPreviewUrl(server, options));
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    base.expect(pageErrors).toEqual([]);
  },
});

export { expect } from '@playwright/test';

async function createPhonePage(browser: Browser): Promise<Page> {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
  });
  const page = await context.newPage();
  await installColorSchemeRelay(page);
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 47, bottom: 34 },
  });
  return page;
}

function getPreviewUrl(server: DevServer, options: OpenAppOptions): string {
  const query = new URLSearchParams({
    api: server.url,
    locale: options.locale ?? 'en',
    ...(options.user && { login: options.user.subject }),
    ...options.parameters,
  });
  return `${process.env.PREVIEW_URL}?${query.toString()}`;
}
