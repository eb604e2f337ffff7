import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { useServerNow } from '../../contexts/ApiContext';
import { useMessageQueue } from '../../contexts/ChatContext';
import { useIsSocketReady } from '../../contexts/SocketContext';
import { useObservable } from '../../contexts/useObservable';
import { useFormatters } from '../../i18n/useFormatters';
import { useLoadOlderMessages } from '../../services/api/threads';
import {
  countOlderMessages,
  type ThreadHistory,
} from '../../services/chat/threadHistory';
import { createThemedStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { MINUTE_MS } from '../../utils/time';
import { MessageBubble } from './MessageBubble';
import { buildMessageRows, getRowKey, type MessageRow } from './messageRows';

interface MessageListProps {
  history: ThreadHistory;
  userId: string;
}

/** Within this distance of the newest message, in points, the list follows new ones. */
const FOLLOW_DISTANCE = 120;
const SCROLL_ANCHOR = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: FOLLOW_DISTANCE,
};

/** An inverted list: offset 0 is the newest message, and its end is the oldest loaded one. */
export function MessageList({
  history,
  userId,
}: MessageListProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('messages');
  const { formatDay } = useFormatters();
  const now = useServerNow(MINUTE_MS);
  const isSocketReady = useIsSocketReady();
  const queuedMessages = useObservable(useMessageQueue().messages);
  const olderPage = useLoadOlderMessages();
  const listRef = useRef<FlatList<MessageRow>>(null);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const rows = useMemo(
    () => buildMessageRows({ history, queuedMessages, userId, isSocketReady }),
    [history, queuedMessages, userId, isSocketReady],
  );
  const hasOlderMessages = countOlderMessages(history) > 0;

  const lastQueuedId = queuedMessages
    .filter(message => message.threadId === history.thread.id)
    .at(-1)?.clientMessageId;
  useEffect(() => {
    if (lastQueuedId !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [lastQueuedId]);

  if (rows.length === 0) {
    const context = userId === history.thread.doctor.id ? 'doctor' : undefined;
    return (
      <ScrollView
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.empty}
      >
        {history.thread.is_open && (
          <EmptyState
            illustration="messages"
            title={t('start.title')}
            message={t('start.message', { context })}
          />
        )}
      </ScrollView>
    );
  }

  const loadOlderMessages = (): void => olderPage.mutate(history);

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({ item: { startsDay, ...row } }) => (
          <MessageBubble
            {...row}
            dayLabel={
              startsDay && row.sentAt ? formatDay(row.sentAt, now) : undefined
            }
          />
        )}
        ListFooterComponent={
          hasOlderMessages ? (
            <View>
              <ErrorNotice error={olderPage.error} />
              <Button
                size="compact"
                variant="text"
                label={t('loadOlder')}
                isLoading={olderPage.isPending}
                onPress={loadOlderMessages}
              />
            </View>
          ) : undefined
        }
        onEndReached={
          hasOlderMessages && !olderPage.isPending && !olderPage.isError
            ? loadOlderMessages
            : undefined
        }
        onScroll={event =>
          setIsScrolledAway(event.nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        initialNumToRender={15}
        // Android's default of true breaks text selection in the rows.
        removeClippedSubviews={false}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledAway && (
        <IconButton
          icon="chevron-down"
          backgroundColor="surface"
          label={t('scrollToNewest')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  empty: { flexGrow: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  scrollButton: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
