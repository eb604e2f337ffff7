import { QueryObserver } from '@tanstack/react-query';

import { BATCH_DELAY_MS, ChangeRefetcher } from './changeRefetcher';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const queryFn = jest.fn();
let refetcher: ChangeRefetcher;

beforeEach(() => {
  jest.useFakeTimers();
  queryFn.mockReset().mockResolvedValue('changed');
  const queryClient = createQueryClient();
  new QueryObserver(queryClient, {
    queryKey: queryKeys.appointments,
    queryFn,
    initialData: 'cached',
    refetchOnMount: false,
  }).subscribe(() => {});
  refetcher = new ChangeRefetcher(queryClient);
});

afterEach(() => jest.useRealTimers());

test('refetches a changed resource at once', () => {
  refetcher.handleChange(['appointments']);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('refetches once for all the changes of a batch', async () => {
  refetcher.startBatching();

  refetcher.handleChange(['appointments']);
  await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS - 1);
  refetcher.handleChange(['appointments']);
  expect(queryFn).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('refetches the pending changes when batching stops', () => {
  const stopBatching = refetcher.startBatching();
  refetcher.handleChange(['appointments']);

  stopBatching();

  expect(queryFn).toHaveBeenCalledTimes(1);
});
