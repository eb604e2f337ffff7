import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../contexts/ApiContext';
import {
  useAppointmentMutation,
  type AppointmentMutation,
} from './appointments';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export function useScheduleCounts(): UseQueryResult<Schemas['ScheduleCounts']> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.appointments, 'schedule-counts'],
    queryFn: () => api.get('/me/schedule-counts'),
    meta: { persist: true },
  });
}

export type VisitAction = 'complete' | 'no-show' | 'absence';

/** Closes a visit, or reports that the doctor cannot attend it. */
export function useVisitAction(
  appointmentId: string,
): AppointmentMutation<VisitAction> {
  const api = useApi();
  return useAppointmentMutation(action =>
    api.post(`/appointments/{id}/${action}`, { path: { id: appointmentId } }),
  );
}
