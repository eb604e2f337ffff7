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

export function useStaffDoctors(
  status: Schemas['DoctorStatus'],
  query = '',
): UseInfiniteQueryResult<Schemas['StaffDoctor'][]> {
  const api = useApi();
  // Searches are unbounded, so only the plain lists are kept.
  const isCached = query === '';
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...queryKeys.staff, 'doctors', status, query],
    queryFn: ({ pageParam }) =>
      api.get('/staff/doctors', {
        query: { status, query: query || undefined, cursor: pageParam },
      }),
    select: flattenPages,
    gcTime: isCached ? Infinity : 0,
    meta: { persist: isCached },
  });
}

export function useStaffDoctor(
  id: string,
): UseQueryResult<Schemas['StaffDoctor']> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.staff, 'doctor', id],
    queryFn: () => api.get('/staff/doctors/{id}', { path: { id } }),
  });
}

export function useApproveDoctor(
  id: string,
): StaffMutation<Schemas['ApprovalRequest']> {
  const api = useApi();
  return useStaffMutation(body =>
    api.post('/staff/doctors/{id}/approve', { path: { id }, body }),
  );
}

/** `reject` refuses pending credentials, and `revoke` withdraws a verification. */
export function useRefuseDoctor(
  id: string,
  action: 'reject' | 'revoke',
): StaffMutation<Schemas['ReasonRequest']> {
  const api = useApi();
  return useStaffMutation(body =>
    api.post(`/staff/doctors/{id}/${action}`, { path: { id }, body }),
  );
}
