import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { TaskQueue } from '../../services/call/taskQueue';
import type {
  AudioSession,
  OngoingCallNotice,
} from '../../services/call/types';

const CHANNEL_ID = 'ongoing-call';
const ANDROID_12_API_LEVEL = 31;

/**
 * Audio routing and the wake lock come from incall-manager. In the background, iOS keeps the call
 * alive through the `audio` background mode, and Android through a foreground service.
 * Call this once at launch, because it registers that service's task.
 */
export function createNativeAudioSession(
  reportError: (error: unknown) => void,
): AudioSession {
  const isAndroid = Platform.OS === 'android';
  // The queue keeps a quick hang-up from stopping the service before it has started.
  const serviceQueue = new TaskQueue(reportError);
  if (isAndroid) {
    // The service, and with it the JavaScript timers, runs until `stopForegroundService`.
    notifee.registerForegroundService(() => new Promise(() => {}));
  }

  return {
    async requestHeadsetAccess() {
      if (isAndroid && Number(Platform.Version) >= ANDROID_12_API_LEVEL) {
        await PermissionsAndroid.request(
          'android.permission.BLUETOOTH_CONNECT',
        ).catch(reportError);
      }
    },
    start(notice) {
      // The `video` mode defaults to the loudspeaker and keeps the screen awake.
      InCallManager.start({ media: 'video' });
      if (isAndroid) {
        serviceQueue.enqueue(() => startForegroundService(notice));
      }
    },
    setSpeakerOn(isSpeakerOn) {
      // Null selects the default route, which prefers a headset to the loudspeaker. `true` would
      // play a private consultation aloud with a headset on. The library's types omit null.
      InCallManager.setForceSpeakerphoneOn(
        (isSpeakerOn ? null : false) as boolean,
      );
    },
    stop() {
      InCallManager.stop();
      if (isAndroid) {
        serviceQueue.enqueue(() => notifee.stopForegroundService());
      }
    },
  };
}

async function startForegroundService({
  channelName,
  title,
  body,
}: OngoingCallNotice): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
      ongoing: true,
      pressAction: { id: 'default' },
    },
  });
}
