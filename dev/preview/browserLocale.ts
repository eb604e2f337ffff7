import {
  LOCALE_STORAGE_KEY,
  type Locale,
  type LocaleService,
  parseLocale,
} from '../../src/services/device/locale';
import { createObservable } from '../../src/utils/observable';
import { browserStorage } from './browserStorage';

export const layoutDirection = createObservable<'ltr' | 'rtl'>('ltr');

function updateDocument(locale: Locale): void {
  layoutDirection.setValue(locale === 'ar' ? 'rtl' : 'ltr');
  // Modals render outside the root view and inherit the document's direction.
  document.documentElement.dir = layoutDirection.getValue();
  document.documentElement.lang = locale;
}

export const browserLocale: LocaleService = {
  async loadLocale() {
    const savedLocale = await browserStorage.getItem(LOCALE_STORAGE_KEY);
    const locale = parseLocale(savedLocale ?? navigator.language);
    updateDocument(locale);
    return locale;
  },
  async applyLocale(locale) {
    await browserStorage.setItem(LOCALE_STORAGE_KEY, locale);
    updateDocument(locale);
  },
};
