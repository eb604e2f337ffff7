import {
  useQueryClient,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Schemas } from './types';

/**
 * Root query keys. Every query key starts with one, as in
 * `[...queryKeys.appointments, 'detail', id]`.
 */
export const queryKeys = {
  // The server names these in `resource:changed`.
  me: ['me'],
  credentials: ['credentials'],
  appointments: ['appointments'],
  outcomes: ['outcomes'],
  care_team: ['care_team'],
  threads: ['threads'],
  notifications: ['notifications'],
  staff: ['staff'],

  availability: ['availability'],
  doctors: ['doctors'],
  images: ['images'],
  payment_instructions: ['payment_instructions'],
  specialties: ['specialties'],
} as const satisfies Record<Schemas['Resource'], unknown> &
  Record<string, readonly [string]>;

type RootName = keyof typeof queryKeys;

/**
 * Refetches the mounted queries that match `filters`, and marks the others as stale.
 *
 * `invalidateQueries` alone joins a query's first load, whose response can predate the change.
 */
export async function refetchChangedQueries(
  queryClient: QueryClient,
  filters: QueryFilters = {},
): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(query => query.state.status === 'pending');

  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({
    predicate: query =>
      loadingQueries.includes(query) && query.state.status === 'success',
  });
}

export async function invalidateRoots(
  queryClient: QueryClient,
  names: RootName[],
): Promise<void> {
  await Promise.all(
    names.map(name => refetchChangedQueries(queryClient, { queryKey: [name] })),
  );
}

/** Binds `invalidateRoots` to the session's query client, for use after a mutation. */
export function useInvalidate(): (...names: RootName[]) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    (...names) => invalidateRoots(queryClient, names),
    [queryClient],
  );
}
