import { QueryCache, QueryClient } from '@tanstack/react-query';

import { isAccessError, isApiError } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query's data in the encrypted offline cache. */
      persist?: boolean;
      /** Drops the query's data when a refetch gets 403 or 404. By default a failure keeps it. */
      isRevocable?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (query.meta?.isRevocable && isAccessError(error)) {
          query.setState({ data: undefined });
        }
      },
    }),
    defaultOptions: {
      queries: {
        // Offline, a query without data fails and shows why, instead of loading forever.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount === 0 && isServerFault(error),
        // Garbage collection would also delete the query from the offline cache.
        gcTime: Infinity,
      },
      // A mutation fails at once when offline. It is never queued and sent later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Refetches what is on screen after a 409 showed it to be stale. Running and failed queries are
 * left out, so a query that itself gets a 409 cannot start a loop.
 */
export function refreshAfterConflict(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ state }) =>
      state.fetchStatus === 'idle' && state.status === 'success',
  });
}

function isServerFault(error: unknown): boolean {
  return isApiError(error) && (error.status ?? 0) >= 500;
}
