import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { getNotificationText } from '../../services/notifications/content';
import type { Tone } from '../../styles/colors';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

interface NotificationCardProps {
  notification: Schemas['Notification'];
  userRole: Schemas['User']['role'];
  timeLabel: string;
  onPress: (notification: Schemas['Notification']) => void;
}

const kindIcons: Record<
  Schemas['NotificationKind'],
  { icon: IconName; tone: Tone }
> = {
  appointment_booked: { icon: 'calendar-outline', tone: 'primary' },
  appointment_rescheduled: { icon: 'time-outline', tone: 'info' },
  appointment_cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  appointment_completed: { icon: 'checkmark-circle-outline', tone: 'success' },
  appointment_missed: { icon: 'videocam-off-outline', tone: 'warning' },
  hold_expired: { icon: 'hourglass-outline', tone: 'warning' },
  payment_confirmed: { icon: 'wallet-outline', tone: 'success' },
  payment_rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  refund_due: { icon: 'cash-outline', tone: 'info' },
  refund_sent: { icon: 'cash-outline', tone: 'success' },
  doctor_absent: { icon: 'person-remove-outline', tone: 'warning' },
  reassignment_proposed: { icon: 'swap-horizontal-outline', tone: 'info' },
  reassigned_to_you: { icon: 'swap-horizontal-outline', tone: 'primary' },
  reassigned_from_you: { icon: 'swap-horizontal-outline', tone: 'info' },
  call_waiting: { icon: 'videocam-outline', tone: 'success' },
  message_received: { icon: 'chatbubble-outline', tone: 'primary' },
  outcome_signed: { icon: 'document-text-outline', tone: 'primary' },
  credentials_approved: { icon: 'shield-checkmark-outline', tone: 'success' },
  credentials_rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  verification_revoked: { icon: 'shield-outline', tone: 'danger' },
};

export const NotificationCard = memo(function NotificationCard({
  notification,
  userRole,
  timeLabel,
  onPress,
}: NotificationCardProps): ReactElement {
  const styles = useStyles();
  const { t, i18n } = useTranslation('notifications');
  const { formatList } = useFormatters();
  const { title, body } = getNotificationText(
    i18n,
    notification.kind,
    userRole,
  );
  const isUnread = notification.read_at === undefined;

  return (
    <Card
      accessibilityLabel={formatList([
        ...(isUnread ? [t('unread')] : []),
        title,
        body,
        timeLabel,
      ])}
      onPress={() => onPress(notification)}
      style={styles.card}
    >
      <IconCircle {...kindIcons[notification.kind]} />
      <View style={styles.lines}>
        <Text variant={isUnread ? 'heading' : 'body'}>{title}</Text>
        <Text variant="bodySmall" color="textMuted">
          {body}
        </Text>
        <Text
          variant={isUnread ? 'captionBold' : 'caption'}
          color={isUnread ? 'primary' : 'textMuted'}
          style={styles.time}
        >
          {timeLabel}
        </Text>
      </View>
      {isUnread && <View style={styles.unreadDot} />}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  lines: { flex: 1 },
  time: { marginTop: spacing.xs },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
