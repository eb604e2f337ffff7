import type { Schemas } from '../api/types';
import { uploadImage } from '../api/uploads';
import type { Services } from '../services';
import type { ActiveSession } from '../session/activeSession';
import {
  getCachedHistory,
  requestCatchUp,
  startHistoryEviction,
  threadListKey,
  updateCachedHistory,
} from './historyCache';
import { createMessageQueue, type MessageQueue } from './messageQueue';
import {
  addMessages,
  advanceOtherReadPosition,
  hasMissingMessages,
} from './threadHistory';

/** Events within this time share one refetch of the thread list. */
const LIST_REFRESH_DELAY_MS = 300;

interface ChatService {
  queue: MessageQueue;
  /** Sends the queue and applies socket events to the query cache, until the returned function is called. */
  start: () => () => void;
}

export function createChatService(
  services: Services,
  session: ActiveSession,
): ChatService {
  const { api, queryClient, socket, storage } = session;
  let listRefreshTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleListRefresh(): void {
    listRefreshTimer ??= setTimeout(() => {
      listRefreshTimer = undefined;
      void queryClient.invalidateQueries({ queryKey: threadListKey });
    }, LIST_REFRESH_DELAY_MS);
  }

  function applyMessage(message: Schemas['Message']): void {
    updateCachedHistory(queryClient, message.thread_id, history =>
      addMessages(history, [message]),
    );
    const history = getCachedHistory(queryClient, message.thread_id);
    if (history && hasMissingMessages(history)) {
      requestCatchUp(queryClient, message.thread_id);
    }
    scheduleListRefresh();
  }

  function applyRead(event: Schemas['MessageReadEvent']): void {
    if (event.reader_id !== session.storedUser.id) {
      updateCachedHistory(queryClient, event.thread_id, history =>
        advanceOtherReadPosition(history, event.sequence_number),
      );
    }
    scheduleListRefresh();
  }

  const queue = createMessageQueue({
    socket,
    storage,
    uploadImage: (uri, onProgress) =>
      uploadImage(api, services.images, {
        uri,
        purpose: 'message_attachment',
        onProgress,
      }),
    onSent: applyMessage,
    onRefused(message) {
      services.haptics.triggerFeedback('error');
      // The usual cause is that the thread has closed, which the refetch shows.
      requestCatchUp(queryClient, message.threadId);
    },
    onStorageError: error => services.crashReports.reportError(error),
  });

  return {
    queue,
    start() {
      const stopFunctions = [
        socket.on('message:new', applyMessage),
        socket.on('message:read', applyRead),
        startHistoryEviction(queryClient),
        queue.start(),
      ];
      return () => {
        stopFunctions.forEach(stop => stop());
        clearTimeout(listRefreshTimer);
        listRefreshTimer = undefined;
      };
    },
  };
}
