import { AppState, I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';

import {
  LOCALE_STORAGE_KEY,
  type Locale,
  type LocaleService,
  parseLocale,
} from '../services/device/locale';
import type { KeyValueStorage } from '../services/device/storage';

async function applyLayoutDirection(locale: Locale): Promise<void> {
  const isRtl = locale === 'ar';
  // Without `allowRTL(false)`, an Arabic device mirrors the English layout.
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);

  // A restart from a background task would bring the app to the foreground.
  if (I18nManager.isRTL === isRtl || AppState.currentState === 'background') {
    return;
  }
  // The reason survives the restart, so one that had no effect is not repeated.
  const restartReason = `locale:${locale}`;
  if ((await RNRestart.getReason()) !== restartReason) {
    RNRestart.restart(restartReason);
  }
}

export function createNativeLocale(storage: KeyValueStorage): LocaleService {
  return {
    async loadLocale() {
      const savedLocale = await storage.getItem(LOCALE_STORAGE_KEY);
      const locale = parseLocale(
        savedLocale ?? Intl.DateTimeFormat().resolvedOptions().locale,
      );
      await applyLayoutDirection(locale);
      return locale;
    },
    async applyLocale(locale) {
      await storage.setItem(LOCALE_STORAGE_KEY, locale);
      await applyLayoutDirection(locale);
    },
  };
}
