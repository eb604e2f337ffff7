// Hermes has no Intl.PluralRules, and i18next needs it for Arabic's six plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { formatNumber } from '../utils/digits';
import { ar } from './ar';
import { en } from './en';
import { toLocale, type Locale } from './locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    // Arabic's keys are a superset of English's: they add plural forms and `_female` variants.
    resources: typeof ar;
  }
}

/** Returns an instance that is ready at once, since every resource is bundled. */
export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: false,
    resources: { ar, en },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // The built-in formatter gives Latin digits for `ar` on some platforms.
  i18n.services.formatter?.add('number', (value: number, language) =>
    formatNumber(value, toLocale(language)),
  );
  return i18n;
}
