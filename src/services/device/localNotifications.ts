export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The Android channel. System settings show its `name`, so translate it. */
  channel: { id: string; name: string };
  /** Passed to the press listener. */
  data: NotificationData;
}

export interface LocalNotificationService {
  displayNotification(notification: LocalNotification): Promise<void>;
  /**
   * Schedules an inexact trigger at `timestamp`, in epoch milliseconds on the
   * device's clock. A past `timestamp` is ignored. Android holds at most 50 triggers.
   */
  scheduleNotification(
    notification: LocalNotification,
    timestamp: number,
  ): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Cancels the notification with this id, whether displayed or scheduled. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /**
   * Calls `listener` for each press. A press without a listener, such as the one
   * that launched the app, goes to the next listener. Returns the function that
   * unsubscribes.
   */
  subscribeToPresses(listener: (data: NotificationData) => void): () => void;
}
