import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { queryKeys, useInvalidate } from './queryKeys';
import type { Schemas } from './types';

type AvailabilityRequest = Schemas['AvailabilityRequest'];

export function useAvailability(): UseQueryResult<Schemas['Availability']> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.availability,
    queryFn: () => api.get('/me/availability'),
    meta: { persist: true },
  });
}

/** The slots that `request` would offer. An invalid `request` fails with its field errors. */
export function useAvailabilityPreview(
  request: AvailabilityRequest,
): UseQueryResult<Schemas['AvailabilityPreview']> {
  const api = useApi();
  return useQuery({
    // A booking changes the preview, so it is refetched with the appointments.
    queryKey: [...queryKeys.appointments, 'availability-preview', request],
    queryFn: () => api.post('/me/availability/preview', { body: request }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Fetches the booked appointments that a request would leave outside the doctor's hours. */
export function useFindAffectedAppointments(): UseMutationResult<
  Schemas['Appointment'][],
  Error,
  AvailabilityRequest
> {
  const api = useApi();
  return useMutation({
    mutationFn: async body =>
      (await api.post('/me/availability/preview', { body }))
        .affected_appointments,
  });
}

export function useSaveAvailability(): UseMutationResult<
  Schemas['Availability'],
  Error,
  AvailabilityRequest
> {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: body => api.put('/me/availability', { body }),
    onSuccess: async availability => {
      await queryClient.cancelQueries({ queryKey: queryKeys.availability });
      queryClient.setQueryData(queryKeys.availability, availability);
      void invalidate('credentials');
    },
  });
}
