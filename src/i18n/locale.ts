import { useTranslation } from 'react-i18next';
import type { Locale } from '../services/device/locale';
import type { Direction } from '../utils/text';

export type { Locale };

export function toLocale(language: string | undefined): Locale {
  return language === 'en' ? 'en' : 'ar';
}

function getLocaleDirection(locale: Locale): Direction {
  return locale === 'ar' ? 'rtl' : 'ltr';
}

export function useLocale(): Locale {
  return toLocale(useTranslation().i18n.language);
}

/** Follows the locale, because `I18nManager.isRTL` changes only after a restart. */
export function useDirection(): Direction {
  return getLocaleDirection(useLocale());
}
