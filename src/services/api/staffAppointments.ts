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

/** Few enough that the receipts below the candidates stay within reach. */
const CANDIDATE_PAGE_SIZE = 5;

/** Lists the upcoming appointments. With `reference`, finds that appointment in any status. */
export function useStaffAppointments(
  reference?: string,
): UseInfiniteQueryResult<Schemas['StaffAppointment'][]> {
  const api = useApi();
  const isCached = reference === undefined;
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...queryKeys.staff, 'appointments', { reference }],
    queryFn: ({ pageParam }) =>
      api.get('/staff/appointments', {
        query: { reference, cursor: pageParam },
      }),
    select: flattenPages,
    gcTime: isCached ? Infinity : 0,
    meta: { persist: isCached },
  });
}

export function useStaffAppointment(
  id: string,
): UseQueryResult<Schemas['StaffAppointmentDetail']> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.staff, 'appointment', id],
    queryFn: () => api.get('/staff/appointments/{id}', { path: { id } }),
  });
}

export function useReassignmentCandidates(
  id: string,
): UseInfiniteQueryResult<Schemas['DoctorSummary'][]> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...queryKeys.staff, 'candidates', id],
    queryFn: ({ pageParam }) =>
      api.get('/staff/appointments/{id}/candidates', {
        path: { id },
        query: { cursor: pageParam, limit: CANDIDATE_PAGE_SIZE },
      }),
    select: flattenPages,
  });
}

export function useProposeReassignment(): StaffMutation<
  Schemas['ReassignmentRequest']
> {
  const api = useApi();
  return useStaffMutation(body => api.post('/staff/reassignments', { body }));
}
