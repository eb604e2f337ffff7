import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../contexts/ApiContext';
import { queryKeys, useInvalidate } from './queryKeys';
import type { Schemas } from './types';

/** The doctors who have access, then those whose access the patient revoked. */
export function useCareTeam(): UseQueryResult<Schemas['CareTeamMember'][]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.care_team, 'list'],
    queryFn: async () => (await api.get('/care-team')).items,
    meta: { persist: true },
  });
}

export function useGrantAccess(
  doctorId: string,
): UseMutationResult<undefined, Error, void> {
  const api = useApi();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: () =>
      api.put('/care-team/{doctor_id}', { path: { doctor_id: doctorId } }),
    onSuccess: () => invalidate('care_team'),
  });
}

export function useRevokeAccess(
  doctorId: string,
): UseMutationResult<undefined, Error, void> {
  const api = useApi();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: () =>
      api.delete('/care-team/{doctor_id}', { path: { doctor_id: doctorId } }),
    onSuccess: () => invalidate('care_team'),
  });
}
