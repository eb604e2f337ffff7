import { createFormatters } from '../../i18n/formatters';
import { toLocale } from '../../i18n/locale';
import { DAY_MS, HOUR_MS, toEpochMs } from '../../utils/time';
import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import type {
  LocalNotification,
  LocalNotificationService,
} from '../device/localNotifications';
import { getChannel } from './content';
import { runDeviceTask, type DeviceContext } from './deviceContext';
import { encodePressData, type ReminderKind } from './pressData';

type Appointment = Schemas['Appointment'];

const ID_PREFIX = 'reminder:';
/** Android holds at most 50 triggers and iOS 64. */
const MAX_REMINDER_COUNT = 48;
const HOLD_REMINDER_LEAD_MS = HOUR_MS;
/** Android can fire an inexact alarm this late, so a sync keeps a trigger that is overdue by less. */
const MAX_TRIGGER_DELAY_MS = HOUR_MS;

interface Reminder {
  kind: ReminderKind;
  appointmentId: string;
  /** Server time in epoch milliseconds. */
  dueAt: number;
  /** The start or the deadline. The text gives it as a clock time, since a trigger can fire late. */
  eventAt: string;
}

export async function fetchUpcomingAppointments(
  api: ApiClient,
): Promise<Appointment[]> {
  return (
    await api.get('/appointments', {
      query: { scope: 'upcoming', limit: MAX_REMINDER_COUNT },
    })
  ).items;
}

/** Returns the nearest reminders after `now`, earliest first. */
export function deriveReminders(
  appointments: Appointment[],
  role: Schemas['User']['role'],
  now: number,
): Reminder[] {
  return appointments
    .flatMap(appointment =>
      listAppointmentReminders(appointment, role === 'doctor'),
    )
    .filter(reminder => reminder.dueAt > now)
    .sort((first, second) => first.dueAt - second.dueAt)
    .slice(0, MAX_REMINDER_COUNT);
}

function listAppointmentReminders(
  appointment: Appointment,
  isDoctor: boolean,
): Reminder[] {
  const {
    id: appointmentId,
    status,
    starts_at: startsAt,
    hold_expires_at: holdExpiresAt,
  } = appointment;
  if (appointment.is_doctor_absent) {
    return [];
  }
  if (status === 'pending_payment' && holdExpiresAt && !isDoctor) {
    const dueAt = toEpochMs(holdExpiresAt) - HOLD_REMINDER_LEAD_MS;
    return [
      { kind: 'hold_deadline', appointmentId, dueAt, eventAt: holdExpiresAt },
    ];
  }
  // A patient's closed app may not learn that the payment was confirmed, so a submitted one counts.
  if (status === 'confirmed' || (status === 'payment_submitted' && !isDoctor)) {
    const visit = { appointmentId, eventAt: startsAt };
    return [
      { ...visit, kind: 'day_before', dueAt: toEpochMs(startsAt) - DAY_MS },
      { ...visit, kind: 'hour_before', dueAt: toEpochMs(startsAt) - HOUR_MS },
      {
        ...visit,
        kind: 'join_opens',
        dueAt: toEpochMs(appointment.join_opens_at),
      },
    ];
  }
  return [];
}

/**
 * Makes the device's triggers equal to the reminders of `appointments`.
 *
 * @param clockOffsetMs Server time minus device time. Triggers fire on the device's clock.
 */
export function scheduleReminders(
  context: DeviceContext,
  appointments: Appointment[],
  clockOffsetMs: number,
): Promise<void> {
  const { localNotifications } = context.services;
  return runDeviceTask(context, async () => {
    const reminders = deriveReminders(
      appointments,
      context.role,
      Date.now() + clockOffsetMs - MAX_TRIGGER_DELAY_MS,
    );
    await cancelReminders(localNotifications, reminders.map(getReminderId));
    for (const reminder of reminders) {
      await localNotifications.scheduleNotification(
        createLocalNotification(context, reminder),
        reminder.dueAt - clockOffsetMs,
      );
    }
  });
}

/** Cancels every scheduled reminder that is not in `keptIds`. */
export async function cancelReminders(
  localNotifications: LocalNotificationService,
  keptIds: string[] = [],
): Promise<void> {
  const scheduledIds = await localNotifications.getScheduledIds();
  await Promise.all(
    scheduledIds
      .filter(id => id.startsWith(ID_PREFIX) && !keptIds.includes(id))
      .map(id => localNotifications.cancelNotification(id)),
  );
}

/** Includes `dueAt`, so the trigger of a visit's earlier time is cancelled even if none replaces it. */
function getReminderId({ appointmentId, kind, dueAt }: Reminder): string {
  return `${ID_PREFIX}${appointmentId}:${kind}:${dueAt}`;
}

function createLocalNotification(
  { i18n }: DeviceContext,
  reminder: Reminder,
): LocalNotification {
  const t = i18n.getFixedT(null, 'notifications');
  const { formatInlineDateTime } = createFormatters(
    toLocale(i18n.language),
    i18n.t,
  );
  return {
    id: getReminderId(reminder),
    title: t(`reminders.${reminder.kind}.title`),
    body: t(`reminders.${reminder.kind}.body`, {
      time: formatInlineDateTime(reminder.eventAt, reminder.dueAt),
    }),
    channel: getChannel(i18n, 'reminders'),
    data: encodePressData({
      kind: reminder.kind,
      appointment_id: reminder.appointmentId,
    }),
  };
}
