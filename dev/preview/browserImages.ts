import {
  IMAGE_CONTENT_TYPE,
  type ImageService,
  type ImageSource,
  JPEG_QUALITY_PERCENT,
  MAX_IMAGE_DIMENSION,
  type PickedImage,
} from '../../src/services/device/images';

function chooseFile(source: ImageSource): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (source === 'camera') {
    input.capture = 'environment';
  }
  document.body.append(input);

  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

/** Decoding applies the EXIF orientation, and the canvas drops the metadata. */
async function compressImage(file: File): Promise<PickedImage> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_IMAGE_DIMENSION / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: IMAGE_CONTENT_TYPE,
    quality: JPEG_QUALITY_PERCENT / 100,
  });
  return { uri: await readDataUri(blob), width, height, byteCount: blob.size };
}

/** A data URI survives a reload, as a file URI survives a restart. */
function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('FileReader failed to read blob'));
    reader.readAsDataURL(blob);
  });
}

export const browserImages: ImageService = {
  async pickImage(source) {
    const file = await chooseFile(source);
    if (!file) {
      return { status: 'cancelled' };
    }
    try {
      return { status: 'picked', image: await compressImage(file) };
    } catch {
      return { status: 'failed', reason: 'invalid_image' };
    }
  },
  readImage: async uri => (await fetch(uri)).arrayBuffer(),
};
