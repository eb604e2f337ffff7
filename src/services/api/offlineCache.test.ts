import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { generateEncryptionKey } from '../session/cipher';
import { createUserStorage } from '../session/userStorage';
import { createOfflineCacheOptions } from './offlineCache';
import { createQueryClient } from './queryClient';

function createClientWith(entries: Record<string, unknown>): QueryClient {
  const queryClient = createQueryClient();
  Object.entries(entries).forEach(([name, data], index) => {
    queryClient.setQueryDefaults([name], { meta: { persist: true } });
    queryClient.setQueryData([name], data, { updatedAt: index + 1 });
  });
  return queryClient;
}

/** Saves `queryClient` as version 1.0.0, and restores it into a new client. */
async function simulateRestart(
  queryClient: QueryClient,
  appVersion = '1.0.0',
): Promise<QueryClient> {
  const { storage } = createFakeServices({ apiUrl: '' });
  const userStorage = createUserStorage(storage, generateEncryptionKey());
  await persistQueryClientSave({
    queryClient,
    ...createOfflineCacheOptions(userStorage, '1.0.0'),
  });

  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createOfflineCacheOptions(userStorage, appVersion),
  });
  return restoredClient;
}

test('leaves out a query that is not marked to persist', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['image'], 'data');

  expect(
    (await simulateRestart(queryClient)).getQueryData(['image']),
  ).toBeUndefined();
});

test('keeps the data of a query whose refetch failed', async () => {
  const queryClient = createClientWith({ list: ['item'] });
  await queryClient.prefetchQuery({
    queryKey: ['list'],
    queryFn: () => Promise.reject(new Error('timeout')),
  });

  expect(
    (await simulateRestart(queryClient)).getQueryState(['list']),
  ).toMatchObject({
    status: 'success',
    data: ['item'],
  });
});

test('keeps the first three pages of a paged list', async () => {
  const queryClient = createClientWith({
    list: { pages: [1, 2, 3, 4], pageParams: ['a', 'b', 'c', 'd'] },
  });

  expect((await simulateRestart(queryClient)).getQueryData(['list'])).toEqual({
    pages: [1, 2, 3],
    pageParams: ['a', 'b', 'c'],
  });
});

test('drops the oldest query when the cache exceeds its size limit', async () => {
  const largeText = 'x'.repeat(300_000);
  const restoredClient = await simulateRestart(
    createClientWith({ older: largeText, newer: largeText }),
  );

  const queries = restoredClient.getQueryCache().getAll();
  expect(queries.map(query => query.queryKey)).toEqual([['newer']]);
});

test("discards another version's cache", async () => {
  const restoredClient = await simulateRestart(
    createClientWith({ list: ['item'] }),
    '1.1.0',
  );

  expect(restoredClient.getQueryData(['list'])).toBeUndefined();
});
