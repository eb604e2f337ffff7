import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import type { LocalNotification } from '../device/localNotifications';
import type { UserStorage } from '../session/userStorage';
import { getChannel, getNotificationText, getThreadDisplayId } from './content';
import { runDeviceTask, type DeviceContext } from './deviceContext';
import { encodePressData } from './pressData';

type Notification = Schemas['Notification'];

const DISPLAYED_IDS_KEY = 'displayedNotificationIds';
/** A sync displays at most this many. Older ones are in the inbox only. */
const SYNC_PAGE_SIZE = 20;
const MAX_DISPLAYED_ID_COUNT = 200;

/** Displays each of `notifications` that is unread and that this device has not displayed before. */
export function displayNotifications(
  context: DeviceContext,
  notifications: Notification[],
): Promise<void> {
  const { services, storage } = context;
  return runDeviceTask(context, async () => {
    const displayedIds = await readDisplayedIds(storage);
    for (const notification of notifications) {
      if (!notification.read_at && !displayedIds.includes(notification.id)) {
        await services.localNotifications.displayNotification(
          createLocalNotification(context, notification),
        );
        await recordDisplayedIds(storage, [notification.id]);
      }
    }
  });
}

/** Displays what arrived while the device was offline, oldest first. */
export async function displayMissedNotifications(
  context: DeviceContext,
): Promise<void> {
  const newestFirst = await fetchNewestNotifications(context.api);
  await displayNotifications(context, newestFirst.reverse());
}

/** Counts the current inbox as displayed, so that opting in does not replay it. */
export async function skipUnreadNotifications(
  api: ApiClient,
  storage: UserStorage,
): Promise<void> {
  const notifications = await fetchNewestNotifications(api);
  await recordDisplayedIds(
    storage,
    notifications.map(notification => notification.id),
  );
}

async function fetchNewestNotifications(
  api: ApiClient,
): Promise<Notification[]> {
  return (await api.get('/notifications', { query: { limit: SYNC_PAGE_SIZE } }))
    .items;
}

async function readDisplayedIds(storage: UserStorage): Promise<string[]> {
  return (await storage.read<string[]>(DISPLAYED_IDS_KEY)) ?? [];
}

async function recordDisplayedIds(
  storage: UserStorage,
  ids: string[],
): Promise<void> {
  const allIds = new Set([...ids, ...(await readDisplayedIds(storage))]);
  await storage.write(
    DISPLAYED_IDS_KEY,
    [...allIds].slice(0, MAX_DISPLAYED_ID_COUNT),
  );
}

function createLocalNotification(
  { i18n, role }: DeviceContext,
  notification: Notification,
): LocalNotification {
  const { thread_id: threadId } = notification;
  return {
    ...getNotificationText(i18n, notification.kind, role),
    id: threadId ? getThreadDisplayId(threadId) : notification.id,
    channel: getChannel(i18n, threadId ? 'messages' : 'updates'),
    data: encodePressData(notification),
  };
}
