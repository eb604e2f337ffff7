import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from './queryClient';
import { invalidateRoots, queryKeys } from './queryKeys';

test("a change during a query's first load is fetched", async () => {
  const queryClient = createQueryClient();
  const queryKey = [...queryKeys.appointments, 'list'];
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('before the change')
    .mockResolvedValue('after the change');
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});

  await invalidateRoots(queryClient, ['appointments']);

  expect(queryClient.getQueryData(queryKey)).toBe('after the change');
});
