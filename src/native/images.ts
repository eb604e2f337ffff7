import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  type ErrorCode,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import {
  type ImagePickFailure,
  type ImagePickResult,
  type ImageService,
  JPEG_QUALITY_PERCENT,
  MAX_IMAGE_DIMENSION,
} from '../services/device/images';
import type { PermissionService } from '../services/device/permissions';

const FAILURE_BY_ERROR_CODE: Record<ErrorCode, ImagePickFailure> = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission_denied',
  others: 'invalid_image',
};

/** Re-encodes small files too: a `.jpg` may be HEIC, and any photo may carry GPS tags. */
async function compressImage(sourceUri: string): Promise<ImagePickResult> {
  // The resizer applies the EXIF orientation itself and adds `rotation` to it.
  const rotation = 0;
  const outputPath = null;
  const keepMetadata = false;
  try {
    const { uri, width, height, size } = await ImageResizer.createResizedImage(
      sourceUri,
      MAX_IMAGE_DIMENSION,
      MAX_IMAGE_DIMENSION,
      'JPEG',
      JPEG_QUALITY_PERCENT,
      rotation,
      outputPath,
      keepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { status: 'picked', image: { uri, width, height, byteCount: size } };
  } catch {
    return { status: 'failed', reason: 'invalid_image' };
  }
}

export function createNativeImages(
  permissions: PermissionService,
): ImageService {
  return {
    async pickImage(source) {
      // The picker never requests this permission, and the library needs none.
      if (source === 'camera') {
        const status = await permissions.requestPermission('camera');
        if (status === 'unavailable') {
          return { status: 'failed', reason: 'camera_unavailable' };
        }
        if (status !== 'granted') {
          return { status: 'failed', reason: 'permission_denied' };
        }
      }

      const launchPicker =
        source === 'camera' ? launchCamera : launchImageLibrary;
      const response = await launchPicker({ mediaType: 'photo' });
      if (response.didCancel) {
        return { status: 'cancelled' };
      }
      const uri = response.assets?.[0]?.uri;
      if (!uri) {
        const reason = FAILURE_BY_ERROR_CODE[response.errorCode ?? 'others'];
        return { status: 'failed', reason };
      }
      return compressImage(uri);
    },
    readImage: async uri => (await fetch(uri)).arrayBuffer(),
  };
}
