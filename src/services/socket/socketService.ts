import { io } from 'socket.io-client';

import { createObservable } from '../../utils/observable';
import { ApiError } from '../api/apiError';
import type { Schemas } from '../api/types';
import type {
  ConnectionType,
  ConnectivityService,
} from '../device/connectivity';
import type { ClientEvents, ServerEvents } from './events';

const DEFAULT_ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const MIN_RECONNECTION_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 10_000;

export interface SocketService {
  /** True from the server's `session:ready` until the connection is lost. */
  isReady: () => boolean;
  subscribeToStatus: (listener: (isReady: boolean) => void) => () => void;
  /** Handles `event` across reconnections, and returns the function that unsubscribes. */
  on: <Event extends keyof ServerEvents>(
    event: Event,
    handler: (payload: ServerEvents[Event]) => void,
  ) => () => void;
  /**
   * Resolves to the acknowledgement. Rejects with an `ApiError` that has the server's code,
   * `timeout`, or `network` when the socket is not ready or drops. It never buffers the event.
   */
  emit: <Event extends keyof ClientEvents>(
    event: Event,
    payload: ClientEvents[Event]['payload'],
    timeoutMs?: number,
  ) => Promise<ClientEvents[Event]['acknowledgement']>;
}

export interface ManagedSocketService extends SocketService {
  /** Connects, and stays connected until the returned function is called. */
  start: () => () => void;
  /** Skips the remaining backoff delay. It does nothing while connected or stopped. */
  retryNow: () => void;
}

interface SocketServiceOptions {
  url: string;
  token: string;
  connectivity: ConnectivityService;
  /** Called before each retry of a connection that the server refused or closed, as it does when the session ends. */
  onRefusal?: () => void;
}

export function createSocketService(
  options: SocketServiceOptions,
): ManagedSocketService {
  const socket = io(options.url, {
    transports: ['websocket'],
    auth: callback => callback({ token: options.token }),
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: MIN_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  const isReady = createObservable(false);
  /** Null while stopped. */
  let connectionType: ConnectionType | null = null;
  let refusalCount = 0;
  let refusalTimer: ReturnType<typeof setTimeout> | undefined;

  function disconnect(): void {
    clearTimeout(refusalTimer);
    socket.disconnect();
  }

  function reconnect(): void {
    disconnect();
    if (connectionType !== null && connectionType !== 'none') {
      socket.connect();
    }
  }

  /** socket.io-client retries a lost connection by itself, but never a refused one. */
  function handleRefusal(): void {
    const delayMs = MIN_RECONNECTION_DELAY_MS * 2 ** refusalCount;
    refusalCount += 1;
    clearTimeout(refusalTimer);
    refusalTimer = setTimeout(
      () => {
        options.onRefusal?.();
        reconnect();
      },
      Math.min(delayMs, MAX_RECONNECTION_DELAY_MS),
    );
  }

  socket.on('session:ready', () => {
    refusalCount = 0;
    isReady.setValue(true);
  });
  socket.on('connect_error', () => {
    if (!socket.active) {
      handleRefusal();
    }
  });
  socket.on('disconnect', reason => {
    socket.sendBuffer = [];
    isReady.setValue(false);
    if (reason === 'io server disconnect') {
      handleRefusal();
    }
  });

  async function requestAcknowledgement(
    event: string,
    payload: unknown,
    timeoutMs: number,
  ): Promise<Schemas['Acknowledgement']> {
    const connectionId = socket.id;
    try {
      return (await socket
        .timeout(timeoutMs)
        .emitWithAck(event, payload)) as Schemas['Acknowledgement'];
    } catch {
      if (socket.id !== connectionId) {
        throw new ApiError({
          code: 'network',
          message: `socket dropped during ${event}`,
        });
      }
      // The heartbeat would take up to 45 seconds to detect a dead link.
      reconnect();
      throw new ApiError({
        code: 'timeout',
        message: `${event} was not acknowledged within ${timeoutMs} ms`,
      });
    }
  }

  return {
    isReady: isReady.getValue,
    subscribeToStatus: isReady.subscribe,
    on(event, handler) {
      socket.on<string>(event, handler);
      return () => {
        socket.off<string>(event, handler);
      };
    },
    async emit(event, payload, timeoutMs = DEFAULT_ACKNOWLEDGEMENT_TIMEOUT_MS) {
      if (!isReady.getValue()) {
        throw new ApiError({
          code: 'network',
          message: `socket is not ready for ${event}`,
        });
      }
      const acknowledgement = await requestAcknowledgement(
        event,
        payload,
        timeoutMs,
      );
      if (acknowledgement.error) {
        throw new ApiError(acknowledgement.error);
      }
      return acknowledgement;
    },
    start() {
      const unsubscribe = options.connectivity.subscribe(state => {
        const nextType = state.isOnline ? state.connectionType : 'none';
        if (nextType !== connectionType) {
          connectionType = nextType;
          reconnect();
        }
      });
      return () => {
        unsubscribe();
        connectionType = null;
        disconnect();
      };
    },
    retryNow() {
      if (!socket.connected) {
        reconnect();
      }
    },
  };
}
