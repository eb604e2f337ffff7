import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { ChipGroup } from '../../components/ChipGroup';
import { MenuRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { useChangeLocale } from '../../contexts/LocaleProvider';
import { useLocale, type Locale } from '../../i18n/locale';

const LOCALES: Locale[] = ['ar', 'en'];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const locale = useLocale();
  const changeLocale = useChangeLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLocale(selectedLocale: Locale): void {
    setIsSheetOpen(false);
    if (selectedLocale !== locale) {
      void changeLocale(selectedLocale);
    }
  }

  return (
    <>
      <MenuRow
        icon="language-outline"
        label={t('language')}
        value={t(`languageNames.${locale}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('language')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text color="textMuted">{t('languageRestart')}</Text>
        <ChipGroup
          label={t('language')}
          options={LOCALES.map(value => ({
            value,
            label: t(`languageNames.${value}`),
          }))}
          selectedValues={[locale]}
          onPress={selectLocale}
        />
      </BottomSheet>
    </>
  );
}
