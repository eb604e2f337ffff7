import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../contexts/ApiContext';
import { useMessageQueue } from '../../contexts/ChatContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useIsSocketReady } from '../../contexts/SocketContext';
import { useObservable } from '../../contexts/useObservable';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../routes/types';
import { isApiError } from '../../services/api/apiError';
import {
  useParticipantThreadId,
  useThreadHistory,
} from '../../services/api/threads';
import type { ThreadHistory } from '../../services/chat/threadHistory';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { ClosedThreadFooter } from './ClosedThreadFooter';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useParticipant } from './useParticipant';
import { useThreadPresence } from './useThreadPresence';

const AVATAR_SIZE = 40;
const SKELETON_WIDTHS = ['70%', '55%', '45%', '75%', '60%'] as const;

export function ThreadScreen({
  route: { params },
}: ScreenProps<'Thread'>): ReactElement {
  return 'threadId' in params ? (
    <ThreadById threadId={params.threadId} />
  ) : (
    <ThreadByParticipant participantId={params.participantId} />
  );
}

function ThreadByParticipant({
  participantId,
}: {
  participantId: string;
}): ReactElement {
  const { t } = useTranslation('messages');
  return (
    <QueryScreen
      title={t('title')}
      query={useParticipantThreadId(participantId)}
      skeleton={<ThreadSkeleton />}
    >
      {threadId => <ThreadById threadId={threadId} />}
    </QueryScreen>
  );
}

function ThreadById({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation('messages');
  const query = useThreadHistory(threadId);

  if (isApiError(query.error, 'not_found')) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          illustration="messages"
          title={t('deleted.title')}
          message={t('deleted.message')}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={t('title')} query={query} skeleton={<ThreadSkeleton />}>
      {/* A notification can point this screen at another thread, which must not inherit the draft. */}
      {history => <LoadedThread key={threadId} history={history} />}
    </QueryScreen>
  );
}

function LoadedThread({ history }: { history: ThreadHistory }): ReactElement {
  const { t } = useTranslation('messages');
  const { formatLongDay } = useFormatters();
  const { id: userId } = useCurrentUser();
  const { thread } = history;
  const participant = useParticipant(thread, userId);
  useThreadPresence(history, userId);

  const openSubtitle = thread.closes_at
    ? t('openUntil', { day: formatLongDay(thread.closes_at) })
    : participant.detail;

  return (
    <Screen
      title={participant.name}
      subtitle={thread.is_open ? openSubtitle : participant.detail}
      headerLeading={participant.renderAvatar(AVATAR_SIZE)}
      isScrollable={false}
      hasOfflineBanner={false}
      footer={
        thread.closed_reason ? (
          <ClosedThreadFooter
            reason={thread.closed_reason}
            doctor={thread.doctor}
            isDoctor={userId === thread.doctor.id}
          />
        ) : (
          <>
            <ConnectionNotice />
            <Composer threadId={thread.id} />
          </>
        )
      }
    >
      <EmergencyLine />
      <MessageList history={history} userId={userId} />
    </Screen>
  );
}

function EmergencyLine(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('messages');
  return (
    <View style={styles.emergency}>
      <Icon name="medkit-outline" size={14} />
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={1.4}
        style={styles.emergencyText}
      >
        {t('emergency')}
      </Text>
    </View>
  );
}

/** A short drop of the socket is not worth a notice until a message is waiting for it. */
function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation('messages');
  const isOnline = useIsOnline();
  const isSocketReady = useIsSocketReady();
  const hasPendingMessage = useObservable(useMessageQueue().messages).some(
    message => !message.refusalCode,
  );

  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={t('offline')}
      />
    );
  }
  if (!isSocketReady && hasPendingMessage) {
    return (
      <Notice tone="info" icon="sync-outline" message={t('reconnecting')} />
    );
  }
  return null;
}

function ThreadSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {SKELETON_WIDTHS.map((width, index) => (
        <View
          key={width}
          style={index % 2 === 0 ? styles.ownSkeleton : undefined}
        >
          <Skeleton width={width} height={60} borderRadius={radius.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emergency: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.primaryTint,
  },
  emergencyText: { flexShrink: 1 },
  ownSkeleton: { alignItems: 'flex-end' },
}));
