import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { createI18n } from '../i18n/createI18n';
import { Text } from './Text';

afterEach(() => jest.restoreAllMocks());

test.each([
  { locale: 'ar', text: 'Sara في انتظارك', mark: '\u200F' },
  { locale: 'en', text: 'سارة is waiting', mark: '\u200E' },
  { locale: 'en', text: 'Sara is waiting', mark: '' },
] as const)(
  'gives "$text" the direction of locale $locale on Android',
  async ({ locale, text, mark }) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await render(
      <I18nextProvider i18n={createI18n(locale)}>
        <Text>{text}</Text>
      </I18nextProvider>,
    );

    expect(screen.getByText(mark + text)).toBeOnTheScreen();
  },
);
