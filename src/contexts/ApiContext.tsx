import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';

import type { ApiClient } from '../services/api/client';
import {
  createServerConnection,
  type ServerConnection,
} from '../services/api/connection';
import type { ServerClock } from '../services/api/serverClock';
import { useActiveSession } from './ActiveSessionContext';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useDeviceNow } from './useDeviceNow';
import { useObservable } from './useObservable';

const [ServerConnectionContext, useServerConnection] =
  createRequiredContext<ServerConnection>('ServerConnectionContext');

export { useServerConnection };

/** Follows reachability and the app's state, so queries refetch on recovery and on return. */
export function ServerConnectionProvider({
  children,
}: PropsWithChildren): ReactElement {
  const services = useServices();
  const [connection] = useState(() => createServerConnection(services));
  const isOnline = useObservable(connection.reachability.isOnline);

  useEffect(() => connection.reachability.start(), [connection]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ServerConnectionContext value={connection}>
      {children}
    </ServerConnectionContext>
  );
}

/** The signed-in user's API client. */
export function useApi(): ApiClient {
  return useActiveSession().api;
}

/** False without a network, and from a failed or timed-out request until the server answers. */
export function useIsOnline(): boolean {
  return useObservable(useServerConnection().reachability.isOnline);
}

export function useServerClock(): ServerClock {
  return useServerConnection().clock;
}

/** Server time in epoch milliseconds, refreshed every `intervalMs`. Compare deadlines with it. */
export function useServerNow(intervalMs?: number): number {
  const offsetMs = useObservable(useServerClock().offsetMs);
  return useDeviceNow(intervalMs) + offsetMs;
}
