import { createObservable, type Observable } from '../../utils/observable';
import { createRandomId } from '../../utils/randomId';
import { SECOND_MS } from '../../utils/time';
import { isApiError, type ApiErrorCode } from '../api/apiError';
import type { Schemas } from '../api/types';
import type { UserStorage } from '../session/userStorage';
import type { SocketService } from '../socket/socketService';

const STORAGE_KEY = 'messageQueue';
const FIRST_RETRY_DELAY_MS = SECOND_MS / 2;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

/** After these the same send can still succeed, so it keeps its position and is retried. */
const TRANSIENT_CODES: ReadonlySet<ApiErrorCode> = new Set([
  'network',
  'timeout',
  'rate_limited',
  'service_unavailable',
  'internal_error',
  'unauthenticated',
]);

export interface MessageDraft {
  body: string;
  /** The local file of a picked image. */
  imageUri?: string;
}

export interface QueuedMessage extends MessageDraft {
  /** The server stores one message for each id, however often it is sent. */
  clientMessageId: string;
  threadId: string;
  /** Set once the image is uploaded, so a retry does not upload it again. */
  attachmentPath?: string;
  /** Why the message was refused. It is skipped until the user retries or removes it. */
  refusalCode?: ApiErrorCode;
}

export interface UploadProgress {
  clientMessageId: string;
  fraction: number;
}

/** Sends messages one at a time, in the order written, and keeps each until it is acknowledged. */
export interface MessageQueue {
  /** Oldest first. */
  messages: Observable<QueuedMessage[]>;
  uploadProgress: Observable<UploadProgress | null>;
  enqueue: (threadId: string, draft: MessageDraft) => void;
  retry: (clientMessageId: string) => void;
  remove: (clientMessageId: string) => void;
  /** Sends whenever the socket is ready, until the returned function is called. */
  start: () => () => void;
}

interface MessageQueueOptions {
  socket: SocketService;
  storage: UserStorage;
  /** Resolves to the attachment path. */
  uploadImage: (
    uri: string,
    onProgress: (fraction: number) => void,
  ) => Promise<string>;
  /** Called before the message leaves the queue. */
  onSent: (message: Schemas['Message']) => void;
  onRefused: (message: QueuedMessage) => void;
  onStorageError: (error: unknown) => void;
}

/** An error with an HTTP status comes from the upload, which knows no thread. */
function isMissingThreadError(error: unknown): boolean {
  return isApiError(error, 'not_found') && error.status === undefined;
}

export function createMessageQueue(options: MessageQueueOptions): MessageQueue {
  const { socket, storage } = options;
  const messages = createObservable<QueuedMessage[]>([]);
  const uploadProgress = createObservable<UploadProgress | null>(null);
  let isStarted = false;
  let isSending = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Writes and sends wait for this, so messages of an earlier launch stay first and are not overwritten.
  const restoration = storage
    .read<QueuedMessage[]>(STORAGE_KEY)
    .then(stored =>
      messages.setValue([...(stored ?? []), ...messages.getValue()]),
    )
    .catch(options.onStorageError);

  function saveMessages(nextMessages: QueuedMessage[]): void {
    messages.setValue(nextMessages);
    restoration
      .then(() => storage.write(STORAGE_KEY, messages.getValue()))
      .catch(options.onStorageError);
  }

  function updateMessage(
    clientMessageId: string,
    changes: Partial<QueuedMessage>,
  ): void {
    saveMessages(
      messages
        .getValue()
        .map(message =>
          message.clientMessageId === clientMessageId
            ? { ...message, ...changes }
            : message,
        ),
    );
  }

  function removeMessage(clientMessageId: string): void {
    saveMessages(
      messages
        .getValue()
        .filter(message => message.clientMessageId !== clientMessageId),
    );
  }

  async function uploadAttachment(
    clientMessageId: string,
    imageUri: string,
  ): Promise<void> {
    const reportProgress = (fraction: number): void =>
      uploadProgress.setValue({ clientMessageId, fraction });
    reportProgress(0);
    try {
      updateMessage(clientMessageId, {
        attachmentPath: await options.uploadImage(imageUri, reportProgress),
      });
    } finally {
      uploadProgress.setValue(null);
    }
  }

  async function emitMessage(queued: QueuedMessage): Promise<void> {
    const { message } = await socket.emit('message:send', {
      thread_id: queued.threadId,
      client_message_id: queued.clientMessageId,
      body: queued.body,
      attachment_path: queued.attachmentPath,
    });
    if (message) {
      options.onSent(message);
    }
    removeMessage(queued.clientMessageId);
  }

  /** Uploads the image of `message`, or else emits it. Resolves to false after a transient failure. */
  async function advanceMessage(message: QueuedMessage): Promise<boolean> {
    try {
      if (
        message.imageUri !== undefined &&
        message.attachmentPath === undefined
      ) {
        await uploadAttachment(message.clientMessageId, message.imageUri);
      } else {
        await emitMessage(message);
      }
    } catch (error) {
      // Only reading the local image fails with another type: the system has evicted the file.
      const code = isApiError(error) ? error.code : 'invalid_image';
      if (TRANSIENT_CODES.has(code)) {
        return false;
      }
      if (isMissingThreadError(error)) {
        // No screen could show the message or offer to remove it.
        removeMessage(message.clientMessageId);
      } else {
        updateMessage(message.clientMessageId, { refusalCode: code });
      }
      options.onRefused(message);
    }
    return true;
  }

  function findNextMessage(): QueuedMessage | undefined {
    return isStarted && socket.isReady()
      ? messages.getValue().find(message => message.refusalCode === undefined)
      : undefined;
  }

  async function sendPendingMessages(): Promise<void> {
    if (isSending) {
      return;
    }
    isSending = true;
    clearTimeout(retryTimer);
    await restoration;
    for (
      let message = findNextMessage();
      message;
      message = findNextMessage()
    ) {
      if (!(await advanceMessage(message))) {
        scheduleRetry();
        break;
      }
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
    isSending = false;
  }

  function scheduleRetry(): void {
    if (isStarted) {
      retryTimer = setTimeout(() => void sendPendingMessages(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  return {
    messages,
    uploadProgress,
    enqueue(threadId, draft) {
      saveMessages([
        ...messages.getValue(),
        { ...draft, threadId, clientMessageId: createRandomId() },
      ]);
      void sendPendingMessages();
    },
    retry(clientMessageId) {
      // The server deletes an upload that no message has claimed, so the image is uploaded again.
      updateMessage(clientMessageId, {
        refusalCode: undefined,
        attachmentPath: undefined,
      });
      void sendPendingMessages();
    },
    remove: removeMessage,
    start() {
      isStarted = true;
      const unsubscribe = socket.subscribeToStatus(
        () => void sendPendingMessages(),
      );
      void sendPendingMessages();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribe();
      };
    },
  };
}
