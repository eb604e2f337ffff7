import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { HOUR_MS } from '../../utils/time';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export function useSpecialties(): UseQueryResult<Schemas['Specialty'][]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.specialties,
    queryFn: async () => (await api.get('/specialties')).items,
    staleTime: HOUR_MS,
    meta: { persist: true },
  });
}
