import type { Services } from '../services';
import type { UserStorage } from '../session/userStorage';

const STORAGE_KEY = 'notificationPreference';

/** The user's answer on this device. It is absent until they give one, and after sign-out. */
type NotificationPreference =
  { isEnabled: true; pushToken: string } | { isEnabled: false };

/** `blocked`: the user opted in, but the system's permission is off. */
export type NotificationSettings =
  | { status: 'enabled'; pushToken: string }
  | { status: 'undecided' | 'disabled' | 'blocked' };

export async function readNotificationSettings(
  services: Services,
  storage: UserStorage,
): Promise<NotificationSettings> {
  const preference = await storage.read<NotificationPreference>(STORAGE_KEY);
  if (preference === null) {
    return { status: 'undecided' };
  }
  if (!preference.isEnabled) {
    return { status: 'disabled' };
  }
  const permission =
    await services.permissions.checkPermission('notifications');
  return permission === 'granted'
    ? { status: 'enabled', pushToken: preference.pushToken }
    : { status: 'blocked' };
}

export function writeNotificationPreference(
  storage: UserStorage,
  preference: NotificationPreference,
): Promise<void> {
  return storage.write(STORAGE_KEY, preference);
}
