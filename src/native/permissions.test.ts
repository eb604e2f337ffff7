import { Platform } from 'react-native';
import { check, request, requestNotifications } from 'react-native-permissions';

import { nativePermissions } from './permissions';

jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: { RECORD_AUDIO: 'android.permission.RECORD_AUDIO' },
    IOS: { MICROPHONE: 'ios.permission.MICROPHONE' },
  },
  check: jest.fn(),
  request: jest.fn(),
  requestNotifications: jest.fn(),
}));

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
] as const)('reports %s as %s', async (libraryStatus, expectedStatus) => {
  jest.mocked(check).mockResolvedValue(libraryStatus);

  expect(await nativePermissions.checkPermission('microphone')).toBe(
    expectedStatus,
  );
});

test.each([
  ['android', 'android.permission.RECORD_AUDIO'],
  ['ios', 'ios.permission.MICROPHONE'],
] as const)('requests the microphone on %s', async (platform, expectedName) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativePermissions.requestPermission('microphone');

  expect(request).toHaveBeenLastCalledWith(expectedName);
});

test('requests notifications through their own API', async () => {
  jest
    .mocked(requestNotifications)
    .mockResolvedValue({ status: 'blocked', settings: {} });

  expect(await nativePermissions.requestPermission('notifications')).toBe(
    'blocked',
  );
});
