import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useIsSocketReady, useSocket } from '../../contexts/SocketContext';
import {
  getCachedHistory,
  requestCatchUp,
} from '../../services/chat/historyCache';
import type { ThreadHistory } from '../../services/chat/threadHistory';
import { getThreadDisplayId } from '../../services/notifications/content';
import { SECOND_MS } from '../../utils/time';

/** Under half of the server's 45-second lease, so one lost renewal does not end it. */
const RENEWAL_INTERVAL_MS = 20 * SECOND_MS;

/** Each of these events is sent again at the next renewal, message or reconnection. */
function ignoreFailure(): void {}

/**
 * While the user can see the thread: keeps the server from notifying them about it, reports what
 * they have read, and clears its notification from the device.
 */
export function useThreadPresence(
  history: ThreadHistory,
  userId: string,
): void {
  const { localNotifications } = useServices();
  const socket = useSocket();
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isPresent = useIsSocketReady() && isScreenFocused && isAppFocused;
  const threadId = history.thread.id;

  useEffect(() => {
    if (!isPresent) {
      return;
    }
    async function joinThread(): Promise<void> {
      const { last_sequence_number: lastSequenceNumber = 0 } =
        await socket.emit('thread:join', { thread_id: threadId });
      if (
        lastSequenceNumber >
        (getCachedHistory(queryClient, threadId)?.syncedSequenceNumber ?? 0)
      ) {
        requestCatchUp(queryClient, threadId);
      }
    }

    joinThread().catch(ignoreFailure);
    const renewalTimer = setInterval(
      () => void joinThread().catch(ignoreFailure),
      RENEWAL_INTERVAL_MS,
    );
    return () => {
      clearInterval(renewalTimer);
      socket.emit('thread:leave', { thread_id: threadId }).catch(ignoreFailure);
    };
  }, [isPresent, queryClient, socket, threadId]);

  // A message after a gap does not count, since the ones before it have not been shown.
  const lastReceivedNumber = history.messages.find(
    message =>
      message.sender_id !== userId &&
      message.sequence_number <= history.syncedSequenceNumber,
  )?.sequence_number;

  useEffect(() => {
    if (isPresent && lastReceivedNumber !== undefined) {
      socket
        .emit('message:read', {
          thread_id: threadId,
          sequence_number: lastReceivedNumber,
        })
        // Until the server has the read position, the sync of a reconnection can still display it.
        .then(() =>
          localNotifications.cancelNotification(getThreadDisplayId(threadId)),
        )
        .catch(ignoreFailure);
    }
  }, [isPresent, lastReceivedNumber, localNotifications, socket, threadId]);
}
