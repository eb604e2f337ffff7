import { ApiError } from './apiError';
import { createQueryClient } from './queryClient';

const QUERY_KEY = ['outcomes'];

async function getDataAfterFailedRefetch(error: ApiError): Promise<unknown> {
  const queryClient = createQueryClient();
  queryClient.setQueryData(QUERY_KEY, 'record');
  await queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    queryFn: () => Promise.reject(error),
    meta: { isRevocable: true },
  });
  return queryClient.getQueryData(QUERY_KEY);
}

test('a revocable query loses its data when access is refused', async () => {
  const error = new ApiError({ code: 'record_not_shared', message: '' }, 403);

  expect(await getDataAfterFailedRefetch(error)).toBeUndefined();
});

test('a revocable query keeps its data after a timeout', async () => {
  const error = new ApiError({ code: 'timeout', message: '' });

  expect(await getDataAfterFailedRefetch(error)).toBe('record');
});
