import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';
import { TextInput } from './TextInput';

test.each([
  { locale: 'ar', value: '', expected: 'right' },
  { locale: 'ar', value: 'Panadol', expected: 'left' },
  { locale: 'en', value: 'صداع', expected: 'right' },
  { locale: 'ar', value: '0100', direction: 'ltr', expected: 'right' },
] as const)(
  'aligns "$value" to the $expected in locale $locale',
  async ({ locale, expected, ...inputProps }) => {
    await render(
      <I18nextProvider i18n={createI18n(locale)}>
        <TextInput aria-label="Input" {...inputProps} />
      </I18nextProvider>,
    );

    expect(screen.getByLabelText('Input')).toHaveStyle({ textAlign: expected });
  },
);
