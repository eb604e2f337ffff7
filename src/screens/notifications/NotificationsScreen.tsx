import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NotificationInvitation } from '../../components/NotificationInvitation';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { useToast } from '../../components/Toast';
import { useIsOnline, useServerNow } from '../../contexts/ApiContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useFormatters } from '../../i18n/useFormatters';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../services/api/notifications';
import { useNotificationSettings } from '../../services/notifications/useNotificationSettings';
import { useOpenNotification } from '../../services/notifications/useOpenNotification';
import { MINUTE_MS } from '../../utils/time';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatDateTime } = useFormatters();
  const { role } = useCurrentUser();
  const now = useServerNow(MINUTE_MS);
  const query = useNotifications();
  const openNotification = useOpenNotification();
  const isUndecided = useNotificationSettings()?.status === 'undecided';

  return (
    <Screen
      title={t('title')}
      headerAction={<MarkAllReadButton />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        keyExtractor={notification => notification.id}
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            userRole={role}
            timeLabel={formatDateTime(item.created_at, now)}
            onPress={openNotification}
          />
        )}
        header={
          isUndecided && query.data?.length ? (
            <NotificationInvitation />
          ) : undefined
        }
        skeleton={<SkeletonCards cardCount={5} lineCount={0} />}
        empty={
          <EmptyState
            illustration="notifications"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}

function MarkAllReadButton(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const unreadCount = useUnreadNotificationCount();
  const { mutate: markRead, isPending } = useMarkNotificationsRead();

  if (unreadCount === 0) {
    return null;
  }
  return (
    <IconButton
      icon="checkmark-done"
      label={t('markAllRead')}
      isDisabled={isPending || !isOnline}
      onPress={() =>
        markRead(
          {},
          { onError: error => showToast(getErrorMessage(error), 'danger') },
        )
      }
    />
  );
}
