import type { i18n as I18n } from 'i18next';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createI18n } from '../i18n/createI18n';
import { useDirection, type Locale } from '../i18n/locale';
import { useServices } from './ServicesContext';

const FALLBACK_LOCALE: Locale = 'ar';

/** Renders `children` in the saved language and its layout direction, once that is loaded. */
export function LocaleProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const [i18n, setI18n] = useState<I18n | null>(null);

  useEffect(() => {
    void services.locale
      .loadLocale()
      .catch(() => FALLBACK_LOCALE)
      .then(locale => setI18n(createI18n(locale)));
  }, [services]);

  if (i18n === null) {
    return null;
  }
  return (
    <I18nextProvider i18n={i18n}>
      <DirectionRoot>{children}</DirectionRoot>
    </I18nextProvider>
  );
}

function DirectionRoot({ children }: PropsWithChildren): ReactElement {
  const direction = useDirection();
  return (
    <View testID="direction-root" style={[styles.root, { direction }]}>
      {children}
    </View>
  );
}

/** Returns the function that saves a language and applies it. On a phone it restarts the app. */
export function useChangeLocale(): (locale: Locale) => Promise<void> {
  const services = useServices();
  const { i18n } = useTranslation();
  return async locale => {
    await services.locale.applyLocale(locale);
    await i18n.changeLanguage(locale);
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
