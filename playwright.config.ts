import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/setUpPreview.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'integration', testDir: 'e2e/integration' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      teardown: 'contact-sheets',
    },
    {
      name: 'contact-sheets',
      testDir: 'e2e/support',
      testMatch: 'contactSheets.teardown.ts',
    },
    { name: 'bench', testDir: 'e2e/bench', testMatch: '*.bench.ts' },
  ],
});
