import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { queryKeys, useInvalidate } from './queryKeys';
import type { Schemas } from './types';

type Credentials = Schemas['Credentials'];
type CredentialsMutation<Body> = UseMutationResult<Credentials, Error, Body>;

export function useCredentials(): UseQueryResult<Credentials> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.credentials,
    queryFn: () => api.get('/me/credentials'),
    meta: { persist: true },
  });
}

export function useSaveCredentialsDraft(): CredentialsMutation<
  Schemas['CredentialsDraft']
> {
  const api = useApi();
  return useCredentialsMutation(body =>
    api.put('/me/credentials/draft', { body }),
  );
}

export function useSubmitCredentials(): CredentialsMutation<
  Schemas['CredentialsRequest']
> {
  const api = useApi();
  return useCredentialsMutation(body => api.put('/me/credentials', { body }));
}

function useCredentialsMutation<Body>(
  mutationFn: (body: Body) => Promise<Credentials>,
): CredentialsMutation<Body> {
  const queryClient = useQueryClient();
  const invalidate = useInvalidate();
  return useMutation({
    // One scope runs the saves in order, so a draft cannot overtake the submission.
    scope: { id: 'credentials' },
    mutationFn,
    onSuccess: async credentials => {
      await queryClient.cancelQueries({ queryKey: queryKeys.credentials });
      queryClient.setQueryData(queryKeys.credentials, credentials);
      // The reply can predate a change that was already fetched, and the first save sets `has_profile`.
      void invalidate('credentials', 'me');
    },
  });
}
