import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthenticatedImage } from '../../components/AuthenticatedImage';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useMessageQueue } from '../../contexts/ChatContext';
import { useObservable } from '../../contexts/useObservable';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useFormatters } from '../../i18n/useFormatters';
import { ApiError, type ApiErrorCode } from '../../services/api/apiError';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import type { MessageRow, MessageStatus } from './messageRows';
import { isolatePhoneNumbers } from './phoneNumbers';

interface MessageBubbleProps extends Omit<MessageRow, 'startsDay'> {
  /** The separator above the first message of a day. */
  dayLabel?: string;
}

interface BubbleColors {
  background: ColorName;
  text: ColorName;
  detail: ColorName;
}

const storedColors: BubbleColors = {
  background: 'primary',
  text: 'onPrimary',
  detail: 'onPrimary',
};

const statusColors: Record<MessageStatus, BubbleColors> = {
  received: { background: 'surface', text: 'text', detail: 'textMuted' },
  sending: storedColors,
  unsent: { background: 'warningTint', text: 'text', detail: 'warning' },
  refused: { background: 'dangerTint', text: 'text', detail: 'danger' },
  sent: storedColors,
  read: storedColors,
};

const statusIcons: Record<Exclude<MessageStatus, 'received'>, IconName> = {
  sending: 'time-outline',
  unsent: 'time-outline',
  refused: 'alert-circle-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
};

export const MessageBubble = memo(function MessageBubble(
  props: MessageBubbleProps,
): ReactElement {
  const {
    clientMessageId,
    status,
    body,
    sentAt,
    dayLabel,
    attachmentRoute,
    refusalCode,
  } = props;
  const { colors } = useTheme();
  const { t } = useTranslation('messages');
  const { formatTime } = useFormatters();
  // Kept after the message is stored, so the sender does not download their own image.
  const [imageUri] = useState(props.imageUri);
  const { background, text, detail } = statusColors[status];
  const hasImage = imageUri !== undefined || attachmentRoute !== undefined;

  return (
    <View style={styles.row}>
      {dayLabel !== undefined && (
        <Text
          role="heading"
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.day}
        >
          {dayLabel}
        </Text>
      )}
      <View
        style={[
          styles.bubble,
          status === 'received' ? styles.received : styles.own,
          hasImage && styles.withImage,
          { backgroundColor: colors[background] },
        ]}
      >
        {hasImage && (
          <AuthenticatedImage
            path={attachmentRoute ?? null}
            localUri={imageUri}
            label={t('image')}
            style={styles.image}
          />
        )}
        {body !== '' && (
          <Text selectable direction="content" color={text}>
            {isolatePhoneNumbers(body)}
          </Text>
        )}
        <View style={styles.details}>
          {sentAt !== undefined && (
            <Text variant="caption" color={detail}>
              {formatTime(sentAt)}
            </Text>
          )}
          {status !== 'received' && (
            <View
              accessible
              role="img"
              aria-label={t(`status.${status}`)}
              style={styles.details}
            >
              {sentAt === undefined && (
                <Text variant="caption" color={detail}>
                  {t(`status.${status}`)}
                </Text>
              )}
              <Icon name={statusIcons[status]} size={15} color={detail} />
            </View>
          )}
        </View>
      </View>
      {hasImage && status === 'sending' && (
        <UploadProgress clientMessageId={clientMessageId} />
      )}
      {refusalCode && (
        <RefusalActions clientMessageId={clientMessageId} code={refusalCode} />
      )}
    </View>
  );
});

function UploadProgress({
  clientMessageId,
}: {
  clientMessageId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const progress = useObservable(useMessageQueue().uploadProgress);
  if (progress?.clientMessageId !== clientMessageId) {
    return null;
  }
  return (
    <View style={styles.progress}>
      <ProgressBar
        progress={progress.fraction}
        label={t('image.uploading', {
          percent: Math.round(progress.fraction * 100),
        })}
      />
    </View>
  );
}

function RefusalActions({
  clientMessageId,
  code,
}: {
  clientMessageId: string;
  code: ApiErrorCode;
}): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const getErrorMessage = useErrorMessage();
  const queue = useMessageQueue();
  return (
    <View style={styles.refusal}>
      <Text role="alert" variant="caption" color="danger" align="end">
        {getErrorMessage(
          new ApiError({ code, message: 'message was refused' }),
        )}
      </Text>
      <View style={styles.details}>
        <Button
          size="compact"
          variant="dangerText"
          label={t('deleteMessage')}
          onPress={() => queue.remove(clientMessageId)}
        />
        <Button
          size="compact"
          variant="text"
          label={t('common:actions.retry')}
          onPress={() => queue.retry(clientMessageId)}
        />
      </View>
    </View>
  );
}

const BUBBLE_RADIUS = 16;
const TAIL_RADIUS = 4;
const IMAGE_BUBBLE_WIDTH = 232;

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.xs },
  day: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: BUBBLE_RADIUS,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: TAIL_RADIUS },
  received: { alignSelf: 'flex-start', borderBottomStartRadius: TAIL_RADIUS },
  withImage: {
    width: IMAGE_BUBBLE_WIDTH,
    gap: spacing.xs,
    paddingTop: spacing.md,
  },
  image: { aspectRatio: 4 / 3, borderRadius: radius.button },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  progress: { alignSelf: 'flex-end', width: IMAGE_BUBBLE_WIDTH },
  refusal: { alignSelf: 'flex-end', maxWidth: '82%' },
});
