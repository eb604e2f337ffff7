import { AppState, I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';

import { createFakeStorage } from '../../dev/testing/fakeStorage';
import type { LocaleService } from '../services/device/locale';
import { createNativeLocale } from './locale';

jest.mock('react-native-restart', () => ({
  restart: jest.fn(),
  getReason: jest.fn(),
}));

/** Simulates a device whose direction flags take effect at the next launch. */
function createDevice(languageTag: string): { launchApp(): LocaleService } {
  const storage = createFakeStorage();
  let isRtlAllowed = true;
  let isRtlForced = false;
  jest.spyOn(I18nManager, 'allowRTL').mockImplementation(value => {
    isRtlAllowed = value;
  });
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation(value => {
    isRtlForced = value;
  });
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({
    locale: languageTag,
  } as Intl.ResolvedDateTimeFormatOptions);

  return {
    launchApp() {
      const isRTL =
        isRtlForced || (isRtlAllowed && languageTag.startsWith('ar'));
      Object.assign(I18nManager, { isRTL });
      return createNativeLocale(storage);
    },
  };
}

beforeEach(() => {
  Object.assign(AppState, { currentState: 'active' });
  jest.mocked(RNRestart.restart).mockClear();
  jest.mocked(RNRestart.getReason).mockResolvedValue(null);
});

test.each([
  ['en-GB', 'en'],
  ['ar-EG', 'ar'],
  ['fr-FR', 'ar'],
])('starts a %s device in %s', async (languageTag, expectedLocale) => {
  const locale = await createDevice(languageTag).launchApp().loadLocale();

  expect(locale).toBe(expectedLocale);
});

test('restarts once per language change on an Arabic device', async () => {
  const device = createDevice('ar-EG');

  for (const locale of ['en', 'ar', 'en'] as const) {
    await device.launchApp().applyLocale(locale);

    expect(await device.launchApp().loadLocale()).toBe(locale);
    expect(I18nManager.isRTL).toBe(locale === 'ar');
  }
  expect(RNRestart.restart).toHaveBeenCalledTimes(3);
});

test('does not repeat a restart that left the direction unchanged', async () => {
  jest.mocked(RNRestart.getReason).mockResolvedValue('locale:ar');

  await createDevice('fr-FR').launchApp().loadLocale();

  expect(RNRestart.restart).not.toHaveBeenCalled();
});

test('does not restart from the background', async () => {
  Object.assign(AppState, { currentState: 'background' });

  await createDevice('fr-FR').launchApp().loadLocale();

  expect(RNRestart.restart).not.toHaveBeenCalled();
});
