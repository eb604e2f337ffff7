import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { createFakePermissions } from '../../dev/testing/fakePermissions';
import { createNativeImages } from './images';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const images = createNativeImages(createFakePermissions());

beforeEach(() => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: 'file:///original.jpg' }] });
  jest.mocked(ImageResizer.createResizedImage).mockResolvedValue({
    uri: 'file:///resized.jpg',
    path: '/resized.jpg',
    name: 'resized.jpg',
    size: 1234,
    width: 1500,
    height: 2000,
  });
});

test('returns the compressed image, not the original', async () => {
  expect(await images.pickImage('library')).toEqual({
    status: 'picked',
    image: {
      uri: 'file:///resized.jpg',
      width: 1500,
      height: 2000,
      byteCount: 1234,
    },
  });
});

test('re-encodes as JPEG with no added rotation and no metadata', async () => {
  await images.pickImage('library');

  const [, , , format, , rotation, , keepMetadata] =
    jest.mocked(ImageResizer.createResizedImage).mock.lastCall ?? [];
  expect({ format, rotation, keepMetadata }).toEqual({
    format: 'JPEG',
    rotation: 0,
    keepMetadata: false,
  });
});

test('reports a cancelled picker', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await images.pickImage('library')).toEqual({ status: 'cancelled' });
});

test('reports a file that cannot be decoded', async () => {
  jest
    .mocked(ImageResizer.createResizedImage)
    .mockRejectedValue(new Error('Unable to load source image from path'));

  expect(await images.pickImage('library')).toEqual({
    status: 'failed',
    reason: 'invalid_image',
  });
});

test('reports a blocked camera permission', async () => {
  const permissions = createFakePermissions();
  permissions.setStatus('camera', 'blocked');

  expect(await createNativeImages(permissions).pickImage('camera')).toEqual({
    status: 'failed',
    reason: 'permission_denied',
  });
});

test('reports a device without a camera', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ errorCode: 'camera_unavailable' });

  expect(await images.pickImage('camera')).toEqual({
    status: 'failed',
    reason: 'camera_unavailable',
  });
});
