import type { Schemas } from '../api/types';
import type { NotificationData } from '../device/localNotifications';

export type ReminderKind =
  'hold_deadline' | 'day_before' | 'hour_before' | 'join_opens';

/** What a notification or a reminder is about. Only a notification has an `id` in the inbox. */
export interface NotificationSubject extends Partial<
  Pick<
    Schemas['Notification'],
    'id' | 'appointment_id' | 'outcome_id' | 'thread_id'
  >
> {
  kind: Schemas['NotificationKind'] | ReminderKind;
}

export function encodePressData(
  subject: NotificationSubject,
): NotificationData {
  return { subject: JSON.stringify(subject) };
}

/** Returns null for a notification of another feature, such as that of a running call. */
export function decodePressData(
  data: NotificationData,
): NotificationSubject | null {
  return data.subject
    ? (JSON.parse(data.subject) as NotificationSubject)
    : null;
}
