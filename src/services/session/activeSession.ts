import type { QueryClient } from '@tanstack/react-query';

import { isConnectionError, type ApiError } from '../api/apiError';
import { ChangeRefetcher } from '../api/changeRefetcher';
import { createApiClient, type ApiClient } from '../api/client';
import type { ServerConnection } from '../api/connection';
import {
  createOfflineCacheOptions,
  type OfflineCacheOptions,
} from '../api/offlineCache';
import { createQueryClient, refreshAfterConflict } from '../api/queryClient';
import { invalidateRoots, refetchChangedQueries } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import type { Services } from '../services';
import {
  createSocketService,
  type ManagedSocketService,
} from '../socket/socketService';
import { writeStoredSession, type StoredSession } from './storedSession';
import { createUserStorage, type UserStorage } from './userStorage';

/** Everything that belongs to one sign-in. The next sign-in shares none of it. */
export interface ActiveSession {
  /** The user as last stored, before the first `GET /me` of this launch. */
  storedUser: Schemas['User'];
  api: ApiClient;
  storage: UserStorage;
  socket: ManagedSocketService;
  queryClient: QueryClient;
  changeRefetcher: ChangeRefetcher;
  offlineCacheOptions: OfflineCacheOptions;
  storeUser: (user: Schemas['User']) => void;
  /** Ends the session on the server. */
  revoke: () => Promise<void>;
  /** Aborts all requests, so late replies are dropped, and waits for running writes. */
  close: () => Promise<void>;
}

interface ActiveSessionOptions {
  services: Services;
  connection: ServerConnection;
  storedSession: StoredSession;
  onUnauthorized: () => void;
}

export function createActiveSession(
  options: ActiveSessionOptions,
): ActiveSession {
  const { services, connection, storedSession, onUnauthorized } = options;
  const { token } = storedSession;
  const baseUrl = services.config.apiUrl;
  const abortController = new AbortController();
  const queryClient = createQueryClient();
  const changeRefetcher = new ChangeRefetcher(queryClient);
  const storage = createUserStorage(
    services.storage,
    storedSession.encryptionKey,
  );
  let lastUserWrite = Promise.resolve();

  function handleError(error: ApiError): void {
    if (isConnectionError(error)) {
      connection.reachability.reportUnreachable();
    } else if (error.status === 401) {
      onUnauthorized();
    } else if (error.status === 409) {
      void refreshAfterConflict(queryClient);
    }
  }

  const api = createApiClient({
    baseUrl,
    token,
    signal: abortController.signal,
    onServerTime: connection.clock.synchronize,
    onError: handleError,
  });

  const socket = createSocketService({
    url: baseUrl,
    token,
    connectivity: services.connectivity,
    // `GET /me` answers 401 if the cause is that the session has ended.
    onRefusal: () => void invalidateRoots(queryClient, ['me']),
  });
  socket.on('resource:changed', event =>
    changeRefetcher.handleChange(event.resources),
  );
  socket.subscribeToStatus(isReady => {
    // Events sent while the socket was down are lost.
    if (isReady) {
      void refetchChangedQueries(queryClient);
    }
  });

  return {
    storedUser: storedSession.user,
    api,
    storage,
    socket,
    queryClient,
    changeRefetcher,
    offlineCacheOptions: createOfflineCacheOptions(
      storage,
      services.deviceInfo.appVersion,
    ),
    storeUser(user) {
      if (!abortController.signal.aborted) {
        lastUserWrite = lastUserWrite
          .then(() =>
            writeStoredSession(services.secureStorage, {
              ...storedSession,
              user,
            }),
          )
          .catch((error: unknown) => services.crashReports.reportError(error));
      }
    },
    revoke: () => createApiClient({ baseUrl, token }).post('/auth/sign-out'),
    async close() {
      abortController.abort();
      await Promise.all([storage.close(), lastUserWrite]);
      queryClient.clear();
    },
  };
}
