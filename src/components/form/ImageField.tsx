import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../contexts/ApiContext';
import type { Schemas } from '../../services/api/types';
import { useUploadImage } from '../../services/api/uploads';
import type { PickedImage } from '../../services/device/images';
import { createThemedStyles } from '../../styles/theme';
import { opacity, radius, spacing } from '../../styles/tokens';
import { AuthenticatedImage } from '../AuthenticatedImage';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ErrorNotice } from '../ErrorNotice';
import { Icon } from '../Icon';
import { ImageSourceSheet } from '../ImageSourceSheet';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ImageFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  purpose: Schemas['UploadPurpose'];
  /** The text of the empty field. */
  prompt?: string;
  /** The API path that serves the field's initial value. */
  savedImagePath?: string;
  /** Hides the label where a heading already names the field. */
  isLabelHidden?: boolean;
  onUploadingChange?: (isUploading: boolean) => void;
}

/** Picks and uploads an image. The value is the upload's path, or '' without an image. */
export function ImageField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  purpose,
  prompt,
  savedImagePath,
  isLabelHidden,
  onUploadingChange,
}: ImageFieldProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { field, fieldState } = useController({ control, name });
  const { upload, progress, isUploading } = useUploadImage(purpose);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [uploadedUri, setUploadedUri] = useState<string>();
  const [failure, setFailure] = useState<{
    image: PickedImage;
    error: unknown;
  } | null>(null);

  const uploadImage = async (image: PickedImage): Promise<void> => {
    setFailure(null);
    onUploadingChange?.(true);
    try {
      field.onChange(await upload(image));
      setUploadedUri(image.uri);
    } catch (error) {
      setFailure({ image, error });
    } finally {
      onUploadingChange?.(false);
    }
  };

  const openSheet = (): void => setIsSheetOpen(true);
  const uploadingText = t('image.uploading', {
    percent: Math.round(progress * 100),
  });

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      isOptional={isOptional}
      error={isUploading || failure ? undefined : fieldState.error}
    >
      {isUploading && (
        <View style={styles.dropZone}>
          <Text variant="label" color="primary" align="center">
            {uploadingText}
          </Text>
          <ProgressBar progress={progress} label={uploadingText} />
        </View>
      )}
      {!isUploading && !field.value && (
        <Touchable
          aria-label={`${label}: ${prompt ?? t('image.choose')}`}
          disabled={!isOnline}
          onPress={openSheet}
          style={[
            styles.dropZone,
            styles.prompt,
            fieldState.invalid && styles.invalid,
            !isOnline && styles.disabled,
          ]}
        >
          <Icon name="image-outline" size={28} />
          <Text variant="label" color="primary" align="center">
            {prompt ?? t('image.choose')}
          </Text>
        </Touchable>
      )}
      {!isUploading && Boolean(field.value) && (
        <View style={styles.preview}>
          {(uploadedUri ?? savedImagePath) ? (
            <AuthenticatedImage
              path={savedImagePath ?? null}
              version={field.value}
              localUri={uploadedUri}
              label={label}
              resizeMode="contain"
              style={styles.image}
            />
          ) : (
            <Notice tone="success" message={t('image.uploaded')} />
          )}
          <ButtonRow>
            <Button
              variant="outline"
              size="compact"
              label={t('image.replace')}
              isDisabled={!isOnline}
              onPress={openSheet}
            />
            {isOptional && (
              <Button
                variant="dangerText"
                size="compact"
                label={t('actions.remove')}
                onPress={() => field.onChange('')}
              />
            )}
          </ButtonRow>
        </View>
      )}
      {failure && (
        <>
          <ErrorNotice error={failure.error} />
          <Button
            variant="text"
            size="compact"
            icon="refresh"
            label={t('actions.retry')}
            onPress={() => void uploadImage(failure.image)}
          />
        </>
      )}
      <ImageSourceSheet
        isVisible={isSheetOpen}
        onPick={image => void uploadImage(image)}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dropZone: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 96,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  prompt: { alignItems: 'center' },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: opacity.disabled },
  preview: { gap: spacing.sm },
  image: { height: 168 },
}));
