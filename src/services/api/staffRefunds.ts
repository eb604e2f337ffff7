import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { cursorPaging, flattenPages } from './paging';
import { queryKeys } from './queryKeys';
import { useStaffMutation, type StaffMutation } from './staff';
import type { Schemas } from './types';

export function useStaffRefunds(): UseInfiniteQueryResult<
  Schemas['StaffRefund'][]
> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...queryKeys.staff, 'refunds'],
    queryFn: ({ pageParam }) =>
      api.get('/staff/refunds', { query: { cursor: pageParam } }),
    select: flattenPages,
    meta: { persist: true },
  });
}

export function useStaffRefund(
  id: string,
): UseQueryResult<Schemas['StaffRefund']> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.staff, 'refund', id],
    queryFn: () => api.get('/staff/refunds/{id}', { path: { id } }),
  });
}

export function useCreateRefund(): StaffMutation<Schemas['RefundRequest']> {
  const api = useApi();
  return useStaffMutation(body => api.post('/staff/refunds', { body }));
}

/** Takes the destination that the money went to, or `undefined` to record none. */
export function useMarkRefundSent(
  id: string,
): StaffMutation<Schemas['RefundDestination'] | undefined> {
  const api = useApi();
  return useStaffMutation(body =>
    api.post('/staff/refunds/{id}/mark-sent', { path: { id }, body }),
  );
}
