import type { Page } from '@playwright/test';

const CHANGE_EVENT = 'colorschemechange';

/**
 * Chromium drops a media query's `change` event if `matches` is read before the next
 * frame, as any render does. This repeats the event. Call it before the page loads.
 */
export async function installColorSchemeRelay(page: Page): Promise<void> {
  await page.addInitScript(eventName => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = query => {
      const list = matchMedia(query);
      addEventListener(eventName, () =>
        list.dispatchEvent(
          new MediaQueryListEvent('change', { matches: list.matches }),
        ),
      );
      return list;
    };
  }, CHANGE_EVENT);
}

export async function setColorScheme(
  page: Page,
  colorScheme: 'dark' | 'light',
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(name => dispatchEvent(new Event(name)), CHANGE_EVENT);
}
