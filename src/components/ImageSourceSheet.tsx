import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import type {
  ImagePickFailure,
  ImageSource,
  PickedImage,
} from '../services/device/images';
import { BottomSheet } from './BottomSheet';
import { MenuRow } from './MenuRow';
import { Notice } from './Notice';

interface ImageSourceSheetProps {
  isVisible: boolean;
  onPick: (image: PickedImage) => void;
  onClose: () => void;
}

/** Offers the camera and the library. It stays open under the picker, which iOS cannot present from a closing modal. */
export function ImageSourceSheet({
  isVisible,
  onPick,
  onClose,
}: ImageSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { images, permissions } = useServices();
  const [failure, setFailure] = useState<ImagePickFailure | null>(null);

  const closeSheet = (): void => {
    setFailure(null);
    onClose();
  };

  const pickImage = async (source: ImageSource): Promise<void> => {
    const result = await images.pickImage(source);
    if (result.status === 'failed') {
      setFailure(result.reason);
      return;
    }
    closeSheet();
    if (result.status === 'picked') {
      onPick(result.image);
    }
  };

  const settingsAction = {
    label: t('image.openSettings'),
    onPress: () => void permissions.openSettings(),
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('image.sourceTitle')}
      onClose={closeSheet}
    >
      <MenuRow
        icon="images-outline"
        label={t('image.library')}
        onPress={() => void pickImage('library')}
      />
      <MenuRow
        icon="camera-outline"
        label={t('image.camera')}
        onPress={() => void pickImage('camera')}
      />
      {failure && (
        <Notice
          tone="danger"
          message={t(`image.failure.${failure}`)}
          action={failure === 'permission_denied' ? settingsAction : undefined}
        />
      )}
    </BottomSheet>
  );
}
