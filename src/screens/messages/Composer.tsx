import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthenticatedImage } from '../../components/AuthenticatedImage';
import { IconButton } from '../../components/IconButton';
import { ImageSourceSheet } from '../../components/ImageSourceSheet';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { useIsOnline } from '../../contexts/ApiContext';
import { useMessageQueue } from '../../contexts/ChatContext';
import type { PickedImage } from '../../services/device/images';
import { createThemedStyles } from '../../styles/theme';
import { radius, sizes, spacing } from '../../styles/tokens';
import { countCharacters, removeBidiMarks } from '../../utils/text';
import { EMPTY_DRAFT, useMessageDraft } from './useMessageDraft';

const MAX_BODY_LENGTH = 2000;
/** The counter shows from this length. */
const COUNTER_THRESHOLD = 1800;
const MAX_IMAGE_BYTE_COUNT = 5 * 1024 * 1024;

/** Owns the draft, so a keystroke renders nothing else on the screen. */
export function Composer({ threadId }: { threadId: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['messages', 'common', 'errors']);
  const queue = useMessageQueue();
  const isOnline = useIsOnline();
  const [draft, saveDraft] = useMessageDraft(threadId);
  const [isChoosingImage, setIsChoosingImage] = useState(false);
  const [isImageTooLarge, setIsImageTooLarge] = useState(false);

  const body = removeBidiMarks(draft.body).trim();
  const length = countCharacters(body);
  const isTooLong = length > MAX_BODY_LENGTH;
  const canSend =
    isOnline && !isTooLong && (length > 0 || draft.imageUri !== undefined);

  function attachImage(image: PickedImage): void {
    const isTooLarge = image.byteCount > MAX_IMAGE_BYTE_COUNT;
    setIsImageTooLarge(isTooLarge);
    if (!isTooLarge) {
      saveDraft({ ...draft, imageUri: image.uri });
    }
  }

  function sendDraft(): void {
    queue.enqueue(threadId, { ...draft, body });
    saveDraft(EMPTY_DRAFT);
    setIsImageTooLarge(false);
  }

  return (
    <>
      {isImageTooLarge && (
        <Notice tone="danger" message={t('errors:codes.image_too_large')} />
      )}
      {draft.imageUri !== undefined && (
        <View style={styles.attachment}>
          <AuthenticatedImage
            path={null}
            localUri={draft.imageUri}
            label={t('image')}
            style={styles.thumbnail}
          />
          <Text variant="bodySmall" color="textMuted" style={styles.flexible}>
            {t('composer.imageReady')}
          </Text>
          <IconButton
            icon="close"
            color="textMuted"
            label={t('composer.removeImage')}
            onPress={() => saveDraft({ body: draft.body })}
          />
        </View>
      )}
      {length >= COUNTER_THRESHOLD && (
        <View style={styles.counter}>
          <Text
            aria-live="polite"
            variant="caption"
            color="danger"
            style={styles.flexible}
          >
            {isTooLong ? t('errors:codes.message_too_long') : ''}
          </Text>
          <Text
            variant="captionBold"
            color={isTooLong ? 'danger' : 'textMuted'}
          >
            {t('common:characterCount', { length, limit: MAX_BODY_LENGTH })}
          </Text>
        </View>
      )}
      <View style={styles.controls}>
        <IconButton
          icon="image-outline"
          label={t('composer.attach')}
          isDisabled={!isOnline}
          onPress={() => setIsChoosingImage(true)}
        />
        <TextInput
          multiline
          aria-label={t('composer.placeholder')}
          aria-disabled={!isOnline}
          placeholder={t('composer.placeholder')}
          value={draft.body}
          readOnly={!isOnline}
          onChangeText={text => saveDraft({ ...draft, body: text })}
          style={[styles.input, !isOnline && styles.disabled]}
        />
        <IconButton
          icon="send"
          iconSize={20}
          color="onPrimary"
          backgroundColor="primary"
          label={t('composer.send')}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </View>
      <ImageSourceSheet
        isVisible={isChoosingImage}
        onPick={attachImage}
        onClose={() => setIsChoosingImage(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  flexible: { flex: 1 },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 72, height: 72 },
  counter: { flexDirection: 'row', gap: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginStart: -spacing.sm,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 134,
    paddingHorizontal: spacing.lg,
    paddingTop: 7,
    paddingBottom: 7,
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  disabled: { color: colors.textMuted },
}));
