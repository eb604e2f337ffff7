export type ImageSource = 'camera' | 'library';

/** An upright JPEG without metadata, at most `MAX_IMAGE_DIMENSION` pixels a side. */
export interface PickedImage {
  /** A local URI for `<Image>` and `readImage`. The system may evict the file. */
  uri: string;
  width: number;
  height: number;
  byteCount: number;
}

export type ImagePickFailure =
  'permission_denied' | 'camera_unavailable' | 'invalid_image';

export type ImagePickResult =
  | { status: 'picked'; image: PickedImage }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: ImagePickFailure };

export interface ImageService {
  /** Opens the camera or the photo library and compresses the result. */
  pickImage(source: ImageSource): Promise<ImagePickResult>;
  /** Reads a picked image. axios sends the result as a raw request body. */
  readImage(uri: string): Promise<ArrayBuffer>;
}

export const IMAGE_CONTENT_TYPE = 'image/jpeg';
export const MAX_IMAGE_DIMENSION = 2000;
export const JPEG_QUALITY_PERCENT = 80;
