import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuthenticatedImage } from '../../components/AuthenticatedImage';

interface LicenseImageProps {
  doctorId: string;
  /** The saved `license_image_path`. A new value fetches the image again. */
  uploadPath?: string;
}

export function LicenseImage({
  doctorId,
  uploadPath,
}: LicenseImageProps): ReactElement {
  const { t } = useTranslation('doctorProfile');
  return (
    <AuthenticatedImage
      path={`/doctors/${doctorId}/license`}
      version={uploadPath}
      label={t('fields.license')}
      resizeMode="contain"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { height: 200 },
});
