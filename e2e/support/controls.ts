import type { Locator, Page } from '@playwright/test';

/** The first visible control with this role whose accessible name contains `name`. */
export function findControl(
  page: Page,
  role: 'button' | 'radio' | 'tab',
  name: string | RegExp,
): Locator {
  return page.getByRole(role, { name }).filter({ visible: true }).first();
}

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await findControl(page, 'button', name).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await findControl(page, 'tab', name).click();
}

/** The last visible element with `text`. Screens lower in the stack stay in the document, hidden. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).last();
}

export async function waitForText(
  page: Page,
  text: string | RegExp,
): Promise<void> {
  await findText(page, text).waitFor();
}

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(
    value => window.preview.connectivity.setOnline(value),
    isOnline,
  );
}
