import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/ErrorNotice';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { Switch } from '../../components/Switch';
import { useServices } from '../../contexts/ServicesContext';
import {
  useNotificationSettings,
  useSetNotificationsEnabled,
} from '../../services/notifications/useNotificationSettings';

/** The opt-in switch of Settings, for use inside a `Card`. */
export function NotificationSettingRow(): ReactElement {
  const { t } = useTranslation('notifications');
  const { permissions } = useServices();
  const settings = useNotificationSettings();
  const {
    mutate: setEnabled,
    isPending,
    variables: requestedValue,
    error,
  } = useSetNotificationsEnabled();

  return (
    <>
      <MenuRow
        icon="notifications-outline"
        label={t('setting.label')}
        description={t('setting.description')}
        trailing={
          <Switch
            label={t('setting.label')}
            value={isPending ? requestedValue : settings?.status === 'enabled'}
            isDisabled={settings === undefined || isPending}
            onChange={setEnabled}
          />
        }
      />
      {settings?.status === 'blocked' && (
        <Notice
          tone="warning"
          message={t('setting.blocked')}
          action={{
            label: t('setting.openSettings'),
            onPress: () => void permissions.openSettings(),
          }}
        />
      )}
      <ErrorNotice error={error} />
    </>
  );
}
