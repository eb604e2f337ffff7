import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '../services/api/notifications';
import { IconButton } from './IconButton';

/** The `headerAction` of a `TabScreen`: opens the inbox and shows its unread count. */
export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      color="onHeader"
      label={unreadCount > 0 ? t('bell', { count: unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
