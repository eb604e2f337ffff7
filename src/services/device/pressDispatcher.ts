import type {
  LocalNotificationService,
  NotificationData,
} from './localNotifications';

interface PressDispatcher {
  dispatchPress(data: NotificationData): void;
  subscribeToPresses: LocalNotificationService['subscribeToPresses'];
}

/** Delivers notification presses, and holds the latest one while there is no listener. */
export function createPressDispatcher(): PressDispatcher {
  const listeners = new Set<(data: NotificationData) => void>();
  let pendingPress: NotificationData | null = null;

  function dispatchPress(data: NotificationData): void {
    pendingPress = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  return {
    dispatchPress,
    subscribeToPresses(listener) {
      listeners.add(listener);
      if (pendingPress) {
        dispatchPress(pendingPress);
      }
      return () => listeners.delete(listener);
    },
  };
}
