import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import type { ServerEvents } from '../services/socket/events';
import type { SocketService } from '../services/socket/socketService';
import { useActiveSession } from './ActiveSessionContext';

export function useSocket(): SocketService {
  return useActiveSession().socket;
}

export function useIsSocketReady(): boolean {
  const socket = useSocket();
  return useSyncExternalStore(socket.subscribeToStatus, socket.isReady);
}

/** Calls the latest `handler` for each `event` while the component is mounted. */
export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  handler: (payload: ServerEvents[Event]) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () => socket.on(event, payload => handleEvent(payload)),
    [socket, event],
  );
}
