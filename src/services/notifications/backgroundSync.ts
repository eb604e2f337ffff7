import { createI18n } from '../../i18n/createI18n';
import type { Services } from '../services';
import { openBackgroundSession } from '../session/openBackgroundSession';
import type { UserStorage } from '../session/userStorage';
import { areNotificationsEnabled, type DeviceContext } from './deviceContext';
import { displayMissedNotifications } from './display';
import { fetchUpcomingAppointments, scheduleReminders } from './reminders';

const CLOCK_OFFSET_KEY = 'clockOffsetMs';

/** Hands the running app's server clock offset to the background task, which has no server clock. */
export function writeClockOffset(
  storage: UserStorage,
  clockOffsetMs: number,
): Promise<void> {
  return storage.write(CLOCK_OFFSET_KEY, clockOffsetMs);
}

/**
 * The background fetch task: displays missed notifications and refreshes the reminders. It makes no
 * request while signed out, opted out, or unable to read the session, as on a locked iPhone.
 */
export async function runBackgroundSync(services: Services): Promise<void> {
  const session = await openBackgroundSession(services);
  if (session === null) {
    return;
  }
  const { api, storage, user, locale } = session;
  const context: DeviceContext = {
    services,
    api,
    storage,
    role: user.role,
    i18n: createI18n(locale),
  };
  if (!(await areNotificationsEnabled(context))) {
    return;
  }
  await displayMissedNotifications(context);

  if (user.role !== null) {
    const clockOffsetMs = (await storage.read<number>(CLOCK_OFFSET_KEY)) ?? 0;
    await scheduleReminders(
      context,
      await fetchUpcomingAppointments(api),
      clockOffsetMs,
    );
  }
}
