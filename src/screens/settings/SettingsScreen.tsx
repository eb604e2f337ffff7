import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { TabScreen } from '../../components/TabScreen';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useIsOnline } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { useCurrentUser, useSession } from '../../contexts/SessionContext';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import {
  useExportAccount,
  usePatientProfile,
} from '../../services/api/account';
import { spacing } from '../../styles/tokens';
import { isolateLeftToRight } from '../../utils/text';
import { NotificationSettingRow } from '../notifications/NotificationSettingRow';
import { LanguageRow } from './LanguageRow';
import { SettingsSection } from './SettingsSection';

/** Settings as the patient's tab. */
export function SettingsTabScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <TabScreen
      title={t('title')}
      subtitle={t('subtitle')}
      headerCard={<PatientProfileCard />}
    >
      <SettingsSections />
    </TabScreen>
  );
}

/** Settings as a stack screen, for doctors, staff and users without a role. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('title')}>
      <SettingsSections />
    </Screen>
  );
}

function PatientProfileCard(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const fullName = usePatientProfile(user.has_profile).data?.full_name;
  const openProfile = (): void => navigation.navigate('PatientProfile');

  return (
    <Card style={styles.profileCard}>
      {user.has_profile ? (
        <MenuRow
          icon="person-outline"
          label={fullName ?? t('editProfile')}
          description={fullName && t('editProfile')}
          onPress={openProfile}
        />
      ) : (
        <MenuRow
          icon="person-add-outline"
          tone="warning"
          label={t('completeProfile')}
          description={t('completeProfileHint')}
          onPress={openProfile}
        />
      )}
    </Card>
  );
}

function SettingsSections(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { deviceInfo } = useServices();
  const user = useCurrentUser();
  const role = user.is_staff ? null : user.role;
  const version = `${deviceInfo.appVersion} (${deviceInfo.buildNumber})`;

  return (
    <>
      <SettingsSection title={t('sections.preferences')}>
        <LanguageRow />
        <NotificationSettingRow />
        {role !== null && (
          <MenuRow
            icon="videocam-outline"
            label={t('connectionCheck')}
            onPress={() => navigation.navigate('PreCall', {})}
          />
        )}
      </SettingsSection>
      <SettingsSection title={t('sections.privacy')}>
        {role === 'patient' && (
          <MenuRow
            icon="people-outline"
            label={t('careTeam')}
            onPress={() => navigation.navigate('CareTeam')}
          />
        )}
        {role === 'patient' && <ExportRow />}
        <MenuRow
          icon="lock-closed-outline"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </SettingsSection>
      <SettingsSection title={t('sections.account')}>
        {role !== null && !user.has_profile && (
          <MenuRow
            icon="swap-horizontal-outline"
            label={t('changeRole')}
            value={t(`roles.${role}`)}
            onPress={() => navigation.navigate('RoleChoice')}
          />
        )}
        <AccountIdRow />
        <SignOutRow />
        <MenuRow
          icon="trash-outline"
          tone="danger"
          label={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsSection>
      <Text variant="caption" color="textMuted" align="center">
        {t('version', { version: isolateLeftToRight(version) })}
      </Text>
    </>
  );
}

function ExportRow(): ReactElement {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const exportAccount = useExportAccount();

  return (
    <MenuRow
      icon="download-outline"
      label={t('exportData')}
      description={exportAccount.isPending ? t('exporting') : undefined}
      isDisabled={!isOnline || exportAccount.isPending}
      onPress={() =>
        exportAccount.mutate(undefined, {
          onError: error => showToast(getErrorMessage(error), 'danger'),
        })
      }
    />
  );
}

function AccountIdRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { clipboard } = useServices();
  const showToast = useToast();
  const user = useCurrentUser();

  function copyAccountId(): void {
    clipboard.copyText(user.id);
    showToast(t('common:copied'));
  }

  return (
    <MenuRow
      icon="id-card-outline"
      label={t('accountId')}
      description={t('accountIdHint')}
      trailing={<Icon name="copy-outline" size={18} color="textMuted" />}
      onPress={copyAccountId}
    />
  );
}

function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MenuRow
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => void session.signOut()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  profileCard: { paddingVertical: spacing.md },
});
