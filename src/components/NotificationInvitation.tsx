import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../contexts/SessionContext';
import {
  useNotificationSettings,
  useSetNotificationsEnabled,
} from '../services/notifications/useNotificationSettings';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { ErrorNotice } from './ErrorNotice';
import { MenuRow } from './MenuRow';

/**
 * Explains what notifications are for before the system asks, which iOS does only once. Render it
 * where the user has something to wait for. It renders nothing once they have answered.
 */
export function NotificationInvitation(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { role } = useCurrentUser();
  const settings = useNotificationSettings();
  const {
    mutate: setEnabled,
    isPending,
    variables: isEnabling,
    error,
  } = useSetNotificationsEnabled();

  if (settings?.status !== 'undecided') {
    return null;
  }
  return (
    <Card>
      <MenuRow
        icon="notifications-outline"
        label={t('invitation.title')}
        description={t('invitation.message', {
          context: role === 'doctor' ? 'doctor' : undefined,
        })}
      />
      <ErrorNotice error={error} />
      <ButtonRow>
        <Button
          size="compact"
          variant="outline"
          label={t('invitation.accept')}
          isLoading={isPending && isEnabling}
          onPress={() => setEnabled(true)}
        />
        <Button
          size="compact"
          variant="text"
          label={t('invitation.decline')}
          onPress={() => setEnabled(false)}
        />
      </ButtonRow>
    </Card>
  );
}
