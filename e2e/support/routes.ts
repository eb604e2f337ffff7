import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/services/api/types';

/** Leaves matching requests unanswered, which keeps a screen loading or submitting. */
export async function stallRequests(page: Page, url: RegExp): Promise<void> {
  await page.route(url, () => {});
}

/** Answers matching requests with an API error. */
export async function failRequests(
  page: Page,
  url: RegExp,
  { status = 500, code = 'internal_error' }: Failure = {},
): Promise<void> {
  await page.route(url, route =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code, message: 'canned failure' },
    }),
  );
}

interface Failure {
  status?: number;
  code?: Schemas['ErrorCode'];
}
