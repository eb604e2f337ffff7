import type { Locator, Page } from '@playwright/test';

/** The first visible control with this role whose accessible name contains `name`. */
export function findControl(
  page: Page,
  role: 'button' | 'radio' | 'tab',
  name: string | RegExp,
): Locator {
  return page.getByRole(role, { name }).filter({ visible: true }).first();
}

export async function clickButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await findControl(page, 'button', name).click();
}

/** Waits until `text` is visible. Screens lower in the stack stay in the document, hidden. */
export async function waitForText(
  page: Page,
  text: string | RegExp,
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(
    value => window.preview.connectivity.setOnline(value),
    isOnline,
  );
}
