export type Locale = 'ar' | 'en';

export interface LocaleService {
  /**
   * Resolves to the saved locale, or else to the device's. Call it once at
   * launch: it restarts the app if the native layout direction differs.
   */
  loadLocale(): Promise<Locale>;
  /**
   * Saves `locale` and restarts the app if the native layout direction
   * changes. Finish any request or write before calling it.
   */
  applyLocale(locale: Locale): Promise<void>;
}

export const LOCALE_STORAGE_KEY = 'locale';

/** Maps a language tag such as `en_US` or `ar-EG` to a locale. The default is Arabic. */
export function parseLocale(languageTag: string): Locale {
  return languageTag.toLowerCase().startsWith('en') ? 'en' : 'ar';
}
