import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNativeLocalNotifications } from './localNotifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const HOUR_MS = 60 * 60 * 1000;
const notification = {
  id: 'reminder',
  title: 'Title',
  body: 'Body',
  channel: { id: 'reminders', name: 'Reminders' },
  data: { appointment_id: 'appointment-id' },
};

function emitEvent(
  handlerName: 'onForegroundEvent' | 'onBackgroundEvent',
  type: EventType,
): void {
  const [handleEvent] = jest.mocked(notifee[handlerName]).mock.lastCall ?? [];
  void handleEvent?.({ type, detail: { notification } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('displays on its channel, with an action that opens the app', async () => {
  await createNativeLocalNotifications().displayNotification(notification);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall).toMatchObject([
    { android: { channelId: 'reminders', pressAction: { id: 'default' } } },
  ]);
});

test('schedules an inexact alarm', async () => {
  const timestamp = Date.now() + HOUR_MS;

  await createNativeLocalNotifications().scheduleNotification(
    notification,
    timestamp,
  );

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'reminder' }),
    expect.objectContaining({
      timestamp,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    }),
  );
});

test('ignores a past timestamp', async () => {
  await createNativeLocalNotifications().scheduleNotification(
    notification,
    Date.now() - HOUR_MS,
  );

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'delivers a press from %s',
  handlerName => {
    const listener = jest.fn();
    createNativeLocalNotifications().subscribeToPresses(listener);

    emitEvent(handlerName, EventType.PRESS);

    expect(listener).toHaveBeenCalledWith(notification.data);
  },
);

test('does not report a dismissal as a press', () => {
  const listener = jest.fn();
  createNativeLocalNotifications().subscribeToPresses(listener);

  emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers an early press to the first listener, once', () => {
  const service = createNativeLocalNotifications();
  const listener = jest.fn();
  emitEvent('onForegroundEvent', EventType.PRESS);

  const unsubscribe = service.subscribeToPresses(listener);
  unsubscribe();
  service.subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers the press that launched the app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification, pressAction: { id: 'default' } });

  const data = await new Promise(resolve => {
    createNativeLocalNotifications().subscribeToPresses(resolve);
  });

  expect(data).toEqual(notification.data);
});
