import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { measureConnection, rateConnection } from '../call/connectionCheck';
import type { QualityRating } from '../call/types';
import type { ApiClient } from './client';
import type { Schemas } from './types';

export function joinCall(
  api: ApiClient,
  appointmentId: string,
): Promise<Schemas['CallAccess']> {
  return api.post('/appointments/{id}/join', { path: { id: appointmentId } });
}

/** Measures the connection to the server once per mount and on `refetch`. */
export function useConnectionCheck(): UseQueryResult<QualityRating> {
  const api = useApi();
  const { connectivity } = useServices();
  return useQuery({
    queryKey: ['connection_check'],
    queryFn: async () =>
      rateConnection(
        await measureConnection(api),
        await connectivity.getState(),
      ),
    gcTime: 0,
    retry: false,
  });
}
