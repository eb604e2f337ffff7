import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { queryKeys, useInvalidate } from './queryKeys';
import type { Schemas } from './types';

export type StaffMutation<Variables = void> = UseMutationResult<
  unknown,
  Error,
  Variables
>;

export function useStaffSummary(): UseQueryResult<Schemas['StaffSummary']> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.staff, 'summary'],
    queryFn: () => api.get('/staff/summary'),
    meta: { persist: true },
  });
}

/** A staff decision. It settles without waiting for the queues to refetch. */
export function useStaffMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): StaffMutation<Variables> {
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn,
    onSuccess: () => void invalidate('staff'),
  });
}
