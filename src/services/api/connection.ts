import type { Services } from '../services';
import { createApiClient } from './client';
import { createReachability, type Reachability } from './reachability';
import { createServerClock, type ServerClock } from './serverClock';

const PROBE_TIMEOUT_MS = 10_000;

/** What the app knows about the server, whoever is signed in. */
export interface ServerConnection {
  clock: ServerClock;
  reachability: Reachability;
}

export function createServerConnection(services: Services): ServerConnection {
  const clock = createServerClock();
  const api = createApiClient({
    baseUrl: services.config.apiUrl,
    onServerTime: clock.synchronize,
  });
  const reachability = createReachability(services.connectivity, () =>
    api.get('/healthz', { timeoutMs: PROBE_TIMEOUT_MS }),
  );
  return { clock, reachability };
}
