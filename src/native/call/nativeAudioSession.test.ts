import notifee from '@notifee/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { createNativeAudioSession } from './nativeAudioSession';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));

const NOTICE = {
  channelName: 'Calls',
  title: 'Call in progress',
  body: 'Tap to return',
};
const MICROPHONE_SERVICE_TYPE = 128;

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

beforeEach(() => jest.clearAllMocks());

test('starts in video mode, which uses the loudspeaker and keeps the screen awake', () => {
  createNativeAudioSession(jest.fn()).start(NOTICE);

  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
});

test.each([
  [true, null],
  [false, false],
])(
  'maps isSpeakerOn=%s to the forced route %s, so that a headset wins',
  (isSpeakerOn, expected) => {
    createNativeAudioSession(jest.fn()).setSpeakerOn(isSpeakerOn);

    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(expected);
  },
);

test('shows no notification on iOS', async () => {
  createNativeAudioSession(jest.fn()).start(NOTICE);
  await flushPromises();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

describe('on Android', () => {
  beforeAll(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue('31');
  });

  test('runs a microphone foreground service', async () => {
    createNativeAudioSession(jest.fn()).start(NOTICE);
    await flushPromises();

    expect(
      jest.mocked(notifee.displayNotification).mock.calls[0]?.[0].android,
    ).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [MICROPHONE_SERVICE_TYPE],
    });
  });

  test('stops the service after it has started, however quick the hang-up', async () => {
    const session = createNativeAudioSession(jest.fn());

    session.start(NOTICE);
    session.stop();
    await flushPromises();

    const [startOrder = Infinity] = jest.mocked(notifee.displayNotification)
      .mock.invocationCallOrder;
    const [stopOrder] = jest.mocked(notifee.stopForegroundService).mock
      .invocationCallOrder;
    expect(stopOrder).toBeGreaterThan(startOrder);
  });

  test('reports a service that fails to start', async () => {
    const reportError = jest.fn();
    const error = new Error('ForegroundServiceStartNotAllowedException');
    jest.mocked(notifee.displayNotification).mockRejectedValueOnce(error);

    createNativeAudioSession(reportError).start(NOTICE);
    await flushPromises();

    expect(reportError).toHaveBeenCalledWith(error);
  });

  test('asks for Bluetooth access', async () => {
    const request = jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('denied');

    await createNativeAudioSession(jest.fn()).requestHeadsetAccess();

    expect(request).toHaveBeenCalledWith(
      'android.permission.BLUETOOTH_CONNECT',
    );
  });
});
