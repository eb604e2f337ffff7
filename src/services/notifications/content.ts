import type { i18n as I18n } from 'i18next';

import type { Schemas } from '../api/types';
import type { LocalNotification } from '../device/localNotifications';

type ChannelId = 'updates' | 'messages' | 'reminders';

interface NotificationText {
  title: string;
  body: string;
}

/** The text depends on the kind and the role alone, so a lock screen shows no name or health data. */
export function getNotificationText(
  i18n: I18n,
  kind: Schemas['NotificationKind'],
  role: Schemas['User']['role'],
): NotificationText {
  const t = i18n.getFixedT(null, 'notifications');
  const context = role === 'doctor' ? 'doctor' : undefined;
  return {
    title: t(`titles.${kind}`, { context }),
    body: t(`bodies.${kind}`, { context }),
  };
}

export function getChannel(
  i18n: I18n,
  id: ChannelId,
): LocalNotification['channel'] {
  return { id, name: i18n.t(`channels.${id}`, { ns: 'notifications' }) };
}

/** A thread's notifications share one id, so the newest replaces the others and opening it clears them. */
export function getThreadDisplayId(threadId: string): string {
  return `thread:${threadId}`;
}
