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

export function useStaffPayments(): UseInfiniteQueryResult<
  Schemas['StaffPayment'][]
> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...queryKeys.staff, 'payments'],
    queryFn: ({ pageParam }) =>
      api.get('/staff/payments', { query: { cursor: pageParam } }),
    select: flattenPages,
    meta: { persist: true },
  });
}

export function useStaffPayment(
  id: string,
): UseQueryResult<Schemas['StaffPayment']> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.staff, 'payment', id],
    queryFn: () => api.get('/staff/payments/{id}', { path: { id } }),
  });
}

export function useConfirmPayment(id: string): StaffMutation {
  const api = useApi();
  return useStaffMutation(() =>
    api.post('/staff/payments/{id}/confirm', { path: { id } }),
  );
}

export function useRejectPayment(
  id: string,
): StaffMutation<Schemas['ReasonRequest']> {
  const api = useApi();
  return useStaffMutation(body =>
    api.post('/staff/payments/{id}/reject', { path: { id }, body }),
  );
}
