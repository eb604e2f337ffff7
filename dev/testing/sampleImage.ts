import type { PickedImage } from '../../src/services/device/images';

/** A gray 16 x 16 JPEG that the server accepts as an upload. */
const SAMPLE_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/wAALCAAQABABAREA/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/9oACAEBAAA/AJAP/9k=',
  'base64',
);

export const SAMPLE_IMAGE: PickedImage = {
  uri: 'file:///sample.jpg',
  width: 16,
  height: 16,
  byteCount: SAMPLE_JPEG.byteLength,
};

export function readSampleImage(): ArrayBuffer {
  return Uint8Array.from(SAMPLE_JPEG).buffer;
}
