import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Illustration } from '../../components/illustrations/Illustration';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';
import { useServices } from '../../contexts/ServicesContext';
import { useLocale } from '../../i18n/locale';

const TOPICS = [
  { key: 'collected', icon: 'folder-open-outline' },
  { key: 'careTeam', icon: 'people-outline' },
  { key: 'staff', icon: 'eye-off-outline' },
  { key: 'encryption', icon: 'lock-closed-outline' },
  { key: 'rights', icon: 'hand-left-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { config, crashReports } = useServices();
  const locale = useLocale();

  function openPolicy(): void {
    Linking.openURL(`${config.apiUrl}/privacy?locale=${locale}`).catch(
      (error: unknown) => crashReports.reportError(error),
    );
  }

  return (
    <Screen title={t('privacy.title')} hasOfflineBanner={false}>
      <View style={styles.illustration}>
        <Illustration name="privacy" width={160} />
      </View>
      {TOPICS.map(({ key, icon }) => (
        <TitledCard key={key} icon={icon} title={t(`privacy.${key}.title`)}>
          <Text variant="bodySmall">{t(`privacy.${key}.body`)}</Text>
        </TitledCard>
      ))}
      <Button
        variant="outline"
        icon="open-outline"
        label={t('privacy.openPolicy')}
        onPress={openPolicy}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center' } });
