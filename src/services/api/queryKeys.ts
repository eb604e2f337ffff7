import { useQueryClient, type QueryClient } from '@tanstack/react-query';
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

/** Refetches the mounted queries under the named roots, and marks the others as stale. */
export async function invalidateRoots(
  queryClient: QueryClient,
  names: RootName[],
): Promise<void> {
  await Promise.all(
    names.map(name => queryClient.invalidateQueries({ queryKey: [name] })),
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
