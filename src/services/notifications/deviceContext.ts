import type { i18n as I18n } from 'i18next';

import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import type { Services } from '../services';
import type { UserStorage } from '../session/userStorage';
import { readNotificationSettings } from './preference';

/** What displaying and scheduling need. The running app and the background task each build one. */
export interface DeviceContext {
  services: Services;
  api: ApiClient;
  storage: UserStorage;
  role: Schemas['User']['role'];
  i18n: I18n;
}

let lastTask: Promise<unknown> = Promise.resolve();

/**
 * Runs `task` after all earlier ones, and only if notifications are still enabled by then. A socket
 * event, the launch sync and the background task can carry the same notification at the same time.
 */
export function runDeviceTask(
  context: DeviceContext,
  task: () => Promise<void>,
): Promise<void> {
  const result = lastTask.then(async () => {
    if (!(await areNotificationsEnabled(context))) {
      return;
    }
    await task();
    // A sign-out or an opt-out during the task cleared the device before the task had finished.
    if (!(await areNotificationsEnabled(context))) {
      await context.services.localNotifications.cancelAllNotifications();
    }
  });
  lastTask = result.catch(() => undefined);
  return result;
}

export async function areNotificationsEnabled({
  services,
  storage,
}: DeviceContext): Promise<boolean> {
  const { status } = await readNotificationSettings(services, storage);
  return status === 'enabled';
}
