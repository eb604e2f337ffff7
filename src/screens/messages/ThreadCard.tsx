import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { useParticipant } from './useParticipant';

interface ThreadCardProps {
  thread: Schemas['Thread'];
  userId: string;
  timeLabel: string;
  /** The thread has a message that the server has not stored. */
  hasUnsentMessage: boolean;
}

/** Compares by value, because a refetch that reorders the list copies every thread. */
function arePropsEqual(
  previous: ThreadCardProps,
  next: ThreadCardProps,
): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

export const ThreadCard = memo(function ThreadCard({
  thread,
  userId,
  timeLabel,
  hasUnsentMessage,
}: ThreadCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('messages');
  const { formatList, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const participant = useParticipant(thread, userId);
  const { last_message: lastMessage, unread_count: unreadCount } = thread;
  const isUnread = unreadCount > 0;

  function getPreview(): string {
    if (hasUnsentMessage) {
      return t('preview.unsent');
    }
    if (!lastMessage) {
      return t('preview.none');
    }
    return lastMessage.body.replace(/\s+/g, ' ') || t('preview.image');
  }

  const preview = getPreview();
  const labelParts = [
    participant.name,
    isUnread ? t('unreadCount', { count: unreadCount }) : '',
    thread.is_open ? '' : t('closedLabel'),
    preview,
    timeLabel,
  ];

  return (
    <Card
      accessibilityLabel={formatList(labelParts.filter(Boolean))}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={styles.card}
    >
      {participant.renderAvatar()}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="heading" numberOfLines={1} style={styles.text}>
            {participant.name}
          </Text>
          <Text
            variant={isUnread ? 'captionBold' : 'caption'}
            color={isUnread ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={1.2}
          >
            {timeLabel}
          </Text>
        </View>
        <View style={styles.line}>
          {hasUnsentMessage && (
            <Icon name="time-outline" size={16} color="warning" />
          )}
          {!hasUnsentMessage && lastMessage && (
            <PreviewIcons
              thread={thread}
              message={lastMessage}
              userId={userId}
            />
          )}
          <View style={styles.preview}>
            <Text
              direction="content"
              variant={isUnread ? 'label' : 'bodySmall'}
              color={isUnread ? 'text' : 'textMuted'}
              numberOfLines={1}
              style={styles.previewText}
            >
              {preview}
            </Text>
          </View>
          {!thread.is_open && <Badge tone="neutral" label={t('closedLabel')} />}
          {isUnread && (
            <View style={styles.unreadCount}>
              <Text variant="captionBold" color="onPrimary" align="center">
                {formatNumber(unreadCount)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}, arePropsEqual);

interface PreviewIconsProps {
  thread: Schemas['Thread'];
  message: Schemas['Message'];
  userId: string;
}

function PreviewIcons({
  thread,
  message,
  userId,
}: PreviewIconsProps): ReactElement {
  const isRead = message.sequence_number <= thread.other_read_sequence_number;
  return (
    <>
      {message.sender_id === userId && (
        <Icon
          name={isRead ? 'checkmark-done' : 'checkmark'}
          size={16}
          color={isRead ? 'primary' : 'textMuted'}
        />
      )}
      {message.attachment_path !== undefined && (
        <Icon name="image-outline" size={16} color="textMuted" />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  // Keeps a short preview under the name when its script runs the other way.
  preview: { flex: 1, flexDirection: 'row' },
  previewText: { flexShrink: 1 },
  unreadCount: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
