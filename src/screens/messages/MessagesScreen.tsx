import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { NotificationBell } from '../../components/NotificationBell';
import { NotificationInvitation } from '../../components/NotificationInvitation';
import { PagedList } from '../../components/PagedList';
import { SkeletonCards } from '../../components/Skeleton';
import { TabScreen } from '../../components/TabScreen';
import { useServerNow } from '../../contexts/ApiContext';
import { useMessageQueue } from '../../contexts/ChatContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useObservable } from '../../contexts/useObservable';
import { useFormatters } from '../../i18n/useFormatters';
import { useThreads } from '../../services/api/threads';
import type { Schemas } from '../../services/api/types';
import { useNotificationSettings } from '../../services/notifications/useNotificationSettings';
import { getDayDifference, MINUTE_MS } from '../../utils/time';
import { ThreadCard } from './ThreadCard';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation('messages');
  const { formatDay, formatTime } = useFormatters();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const now = useServerNow(MINUTE_MS);
  const query = useThreads();
  const queuedMessages = useObservable(useMessageQueue().messages);
  const isUndecided = useNotificationSettings()?.status === 'undecided';
  const isDoctor = user.role === 'doctor';
  const context = isDoctor ? 'doctor' : undefined;

  function getTimeLabel({ last_message: message }: Schemas['Thread']): string {
    if (!message) {
      return '';
    }
    return getDayDifference(message.sent_at, now) === 0
      ? formatTime(message.sent_at)
      : formatDay(message.sent_at, now);
  }

  const findDoctorAction = {
    label: t('empty.action'),
    onPress: () => navigation.navigate('PatientTabs', { screen: 'Doctors' }),
  };

  return (
    <TabScreen
      title={t('title')}
      subtitle={t('subtitle', { context })}
      headerAction={<NotificationBell />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        keyExtractor={thread => thread.id}
        renderItem={({ item }) => (
          <ThreadCard
            thread={item}
            userId={user.id}
            timeLabel={getTimeLabel(item)}
            hasUnsentMessage={queuedMessages.some(
              message => message.threadId === item.id,
            )}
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
            illustration="messages"
            title={t('empty.title')}
            message={t('empty.message', { context })}
            action={isDoctor ? undefined : findDoctorAction}
          />
        }
      />
    </TabScreen>
  );
}
