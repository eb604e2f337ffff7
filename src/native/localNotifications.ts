import notifee, {
  AlarmType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  LocalNotificationService,
  NotificationData,
} from '../services/device/localNotifications';
import { createPressDispatcher } from '../services/device/pressDispatcher';
import { lightColors } from '../styles/colors';

/** Creates or renames the Android channel, and returns Notifee's form of `notification`. */
async function prepareNotification({
  channel,
  ...content
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    ...content,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

function getNotificationData({ data = {} }: Notification): NotificationData {
  return Object.fromEntries(
    Object.entries(data).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    ),
  );
}

/** Call it once, outside React: Notifee needs its background handler when the bundle loads. */
export function createNativeLocalNotifications(): LocalNotificationService {
  const { dispatchPress, subscribeToPresses } = createPressDispatcher();

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) {
      dispatchPress(getNotificationData(detail.notification));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => {
      if (initial) {
        dispatchPress(getNotificationData(initial.notification));
      }
    });
  }

  return {
    async displayNotification(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },
    async scheduleNotification(notification, timestamp) {
      const preparedNotification = await prepareNotification(notification);
      // Notifee throws on a timestamp that is not in the future.
      if (timestamp > Date.now()) {
        await notifee.createTriggerNotification(preparedNotification, {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // An inexact alarm needs no permission, and this type fires in Doze mode.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      }
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses,
  };
}
