import type { ApiErrorCode } from '../../services/api/apiError';
import type { Schemas } from '../../services/api/types';
import type { QueuedMessage } from '../../services/chat/messageQueue';
import type { ThreadHistory } from '../../services/chat/threadHistory';
import { getCairoDate } from '../../utils/time';

export type MessageStatus =
  'received' | 'sending' | 'unsent' | 'refused' | 'sent' | 'read';

/** Holds primitives only, so a memoized bubble renders again only when its own message changes. */
export interface MessageRow {
  /** Stays the same when a queued message becomes a stored one. */
  clientMessageId: string;
  status: MessageStatus;
  body: string;
  sentAt?: string;
  /** Set on the first message of each Cairo day. */
  startsDay?: boolean;
  attachmentRoute?: string;
  imageUri?: string;
  refusalCode?: ApiErrorCode;
}

interface RowSources {
  history: ThreadHistory;
  queuedMessages: QueuedMessage[];
  userId: string;
  isSocketReady: boolean;
}

/** Returns the rows newest first: the thread's queued messages, then the stored ones in the server's order. */
export function buildMessageRows({
  history,
  queuedMessages,
  userId,
  isSocketReady,
}: RowSources): MessageRow[] {
  const { thread, messages } = history;
  const storedIds = new Set(
    messages
      .filter(message => message.sender_id === userId)
      .map(message => message.client_message_id),
  );
  const queuedRows = queuedMessages
    .filter(
      queued =>
        queued.threadId === thread.id && !storedIds.has(queued.clientMessageId),
    )
    .map(queued => buildQueuedRow(queued, isSocketReady))
    .reverse();

  const storedRows = messages.map((message, index): MessageRow => {
    const previous = messages[index + 1];
    return {
      clientMessageId: message.client_message_id,
      status: getStoredStatus(message, thread, userId),
      body: message.body,
      sentAt: message.sent_at,
      startsDay:
        !previous ||
        getCairoDate(previous.sent_at) !== getCairoDate(message.sent_at),
      attachmentRoute:
        message.attachment_path && `/messages/${message.id}/attachment`,
    };
  });
  return [...queuedRows, ...storedRows];
}

/** The two senders choose their ids independently, so the key includes the side. */
export function getRowKey(row: MessageRow): string {
  return `${row.status === 'received' ? 'other' : 'own'}:${row.clientMessageId}`;
}

function buildQueuedRow(
  queued: QueuedMessage,
  isSocketReady: boolean,
): MessageRow {
  const { clientMessageId, body, imageUri, refusalCode } = queued;
  const pendingStatus = isSocketReady ? 'sending' : 'unsent';
  return {
    clientMessageId,
    body,
    imageUri,
    refusalCode,
    status: refusalCode ? 'refused' : pendingStatus,
  };
}

function getStoredStatus(
  message: Schemas['Message'],
  thread: Schemas['Thread'],
  userId: string,
): MessageStatus {
  if (message.sender_id !== userId) {
    return 'received';
  }
  return message.sequence_number <= thread.other_read_sequence_number
    ? 'read'
    : 'sent';
}
