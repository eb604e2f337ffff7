import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryClient,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { cursorPaging, flattenPages } from './paging';
import { invalidateRoots, queryKeys } from './queryKeys';
import type { Schemas } from './types';

type Appointment = Schemas['Appointment'];
export type AppointmentMutation<Variables = void> = UseMutationResult<
  Appointment,
  Error,
  Variables
>;

const listKey = [...queryKeys.appointments, 'list'];

function getDetailKey(appointmentId: string): string[] {
  return [...queryKeys.appointments, 'detail', appointmentId];
}

function findListedAppointment(
  queryClient: QueryClient,
  appointmentId: string,
): Appointment | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Schemas['AppointmentList']>>({
      queryKey: listKey,
    })
    .flatMap(([, data]) => flattenPages(data))
    .find(appointment => appointment.id === appointmentId);
}

export function useAppointments(
  scope: Schemas['AppointmentScope'],
): UseInfiniteQueryResult<Appointment[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...listKey, scope],
    queryFn: ({ pageParam }) =>
      api.get('/appointments', { query: { scope, cursor: pageParam } }),
    select: flattenPages<Appointment>,
    meta: { persist: true },
  });
}

/** Starts from a cached list's copy, so the appointment opens at once, also offline. */
export function useAppointment(
  appointmentId: string,
  { refetchOnMount = true } = {},
): UseQueryResult<Appointment> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(appointmentId),
    queryFn: () =>
      api.get('/appointments/{id}', { path: { id: appointmentId } }),
    initialData: () => findListedAppointment(queryClient, appointmentId),
    initialDataUpdatedAt: 0,
    refetchOnMount,
  });
}

/** A mutation that answers with the changed appointment, which open screens then show. */
export function useAppointmentMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Appointment>,
): AppointmentMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: appointment => {
      queryClient.setQueryData(getDetailKey(appointment.id), appointment);
      void invalidateRoots(queryClient, [
        'appointments',
        'doctors',
        'care_team',
        'threads',
      ]);
    },
  });
}

/** A retry with the same `idempotencyKey` returns the first attempt's appointment. */
export function useBookAppointment(
  idempotencyKey: string,
): AppointmentMutation<Schemas['AppointmentRequest']> {
  const api = useApi();
  return useAppointmentMutation(body =>
    api.post('/appointments', {
      body,
      headers: { 'Idempotency-Key': idempotencyKey },
    }),
  );
}

export function useRescheduleAppointment(
  appointmentId: string,
): AppointmentMutation<Schemas['RescheduleRequest']> {
  const api = useApi();
  return useAppointmentMutation(body =>
    api.post('/appointments/{id}/reschedule', {
      path: { id: appointmentId },
      body,
    }),
  );
}

export function useCancelAppointment(
  appointmentId: string,
): AppointmentMutation {
  const api = useApi();
  return useAppointmentMutation(() =>
    api.post('/appointments/{id}/cancel', { path: { id: appointmentId } }),
  );
}

export interface ReassignmentAnswer {
  reassignmentId: string;
  answer: 'accept' | 'decline';
}

export function useAnswerReassignment(): AppointmentMutation<ReassignmentAnswer> {
  const api = useApi();
  return useAppointmentMutation(({ reassignmentId, answer }) =>
    api.post(`/reassignments/{id}/${answer}`, { path: { id: reassignmentId } }),
  );
}
