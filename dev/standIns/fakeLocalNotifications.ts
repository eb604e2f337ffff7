import type {
  LocalNotification,
  LocalNotificationService,
} from '../../src/services/device/localNotifications';
import { createPressDispatcher } from '../../src/services/device/pressDispatcher';

type ScheduledNotification = LocalNotification & { timestamp: number };

export interface FakeLocalNotifications extends LocalNotificationService {
  /** One entry per `displayNotification` call that has not been cancelled. */
  getDisplayed(): LocalNotification[];
  getScheduled(): ScheduledNotification[];
  pressNotification(notification: Pick<LocalNotification, 'data'>): void;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const { dispatchPress, subscribeToPresses } = createPressDispatcher();
  const scheduled = new Map<string, ScheduledNotification>();
  let displayed: LocalNotification[] = [];

  return {
    async displayNotification(notification) {
      displayed = [...displayed, notification];
    },
    async scheduleNotification(notification, timestamp) {
      if (timestamp > Date.now()) {
        scheduled.set(notification.id, { ...notification, timestamp });
      }
    },
    getScheduledIds: async () => [...scheduled.keys()],
    async cancelNotification(id) {
      scheduled.delete(id);
      displayed = displayed.filter(notification => notification.id !== id);
    },
    async cancelAllNotifications() {
      scheduled.clear();
      displayed = [];
    },
    subscribeToPresses,
    getDisplayed: () => displayed,
    getScheduled: () => [...scheduled.values()],
    pressNotification: ({ data }) => dispatchPress(data),
  };
}
