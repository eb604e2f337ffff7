import {
  useMutation,
  useQuery,
  useQueryClient,
  type DefinedUseQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useActiveSession } from '../../contexts/ActiveSessionContext';
import { useApi } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { getCairoDate } from '../../utils/time';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

type User = Schemas['User'];

const EXPORT_TIMEOUT_MS = 60_000;

const userKey = [...queryKeys.me, 'user'];
const patientProfileKey = [...queryKeys.me, 'patient-profile'];

export function useCurrentUserQuery(options: {
  refetchOnMount: boolean;
}): DefinedUseQueryResult<User> {
  const { api, storedUser } = useActiveSession();
  return useQuery({
    ...options,
    queryKey: userKey,
    queryFn: () => api.get('/me'),
    initialData: storedUser,
  });
}

export function useUpdateUser(): UseMutationResult<
  User,
  Error,
  Schemas['UserUpdate']
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // One scope runs the updates in order, so an earlier reply cannot replace a later one.
    scope: { id: 'user' },
    mutationFn: body => api.patch('/me', { body }),
    onSuccess: async user => {
      await queryClient.cancelQueries({ queryKey: userKey });
      queryClient.setQueryData(userKey, user);
    },
  });
}

/** The server answers 404 until a profile is saved, so enable this only for a patient with one. */
export function usePatientProfile(
  isEnabled: boolean,
): UseQueryResult<Schemas['PatientProfile']> {
  const api = useApi();
  return useQuery({
    queryKey: patientProfileKey,
    queryFn: () => api.get('/me/patient-profile'),
    enabled: isEnabled,
    meta: { persist: true },
  });
}

export function useSavePatientProfile(): UseMutationResult<
  Schemas['PatientProfile'],
  Error,
  Schemas['PatientProfileRequest']
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.put('/me/patient-profile', { body }),
    onSuccess: async profile => {
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      queryClient.setQueryData(patientProfileKey, profile);
      queryClient.setQueryData<User>(
        userKey,
        user => user && { ...user, has_profile: true },
      );
    },
  });
}

export function useDeletionPreview(): UseQueryResult<
  Schemas['DeletionPreview']
> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.appointments, 'deletion-preview'],
    queryFn: () => api.get('/me/deletion-preview'),
    gcTime: 0,
  });
}

/** Downloads the patient's data and offers it to the share sheet as one JSON file. */
export function useExportAccount(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () => {
      const accountExport = await api.get('/me/export', {
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      await sharing.shareJsonFile({
        baseName: `tammeni-${getCairoDate(accountExport.exported_at)}`,
        content: JSON.stringify(accountExport, null, 2),
      });
    },
  });
}
