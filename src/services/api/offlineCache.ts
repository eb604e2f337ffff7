import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { DAY_MS } from '../../utils/time';
import type { UserStorage } from '../session/userStorage';

export const OFFLINE_CACHE_KEY = 'queryCache';

const MAX_AGE_MS = 30 * DAY_MS;
const MAX_PAGE_COUNT = 3;
/** Keeps the entry, after UTF-8 and base64 encoding, under Android's limit of about 2 MB. */
const MAX_CHARACTER_COUNT = 500_000;

export type OfflineCacheOptions = Omit<
  PersistQueryClientOptions,
  'queryClient'
>;
type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Persists the queries marked `meta.persist`. Another `appVersion` discards the cache. */
export function createOfflineCacheOptions(
  storage: UserStorage,
  appVersion: string,
): OfflineCacheOptions {
  return {
    buster: appVersion,
    maxAge: MAX_AGE_MS,
    persister: createAsyncStoragePersister({
      key: OFFLINE_CACHE_KEY,
      storage: {
        getItem: key => storage.read<string>(key),
        setItem: storage.write,
        removeItem: storage.remove,
      },
      serialize: serializeCache,
    }),
    dehydrateOptions: {
      // The default keeps only successful queries, so one failed refetch would drop a list.
      shouldDehydrateQuery: query =>
        query.meta?.persist === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
      serializeData: keepFirstPages,
    },
  };
}

function serializeCache(client: PersistedClient): string {
  const queries = selectNewestQueries(
    client.clientState.queries.map(clearFailure),
  );
  return JSON.stringify({
    ...client,
    clientState: { ...client.clientState, queries },
  });
}

function clearFailure(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function selectNewestQueries(queries: PersistedQuery[]): PersistedQuery[] {
  let characterCount = 0;
  return [...queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .filter(query => {
      const nextCount = characterCount + JSON.stringify(query).length;
      if (nextCount > MAX_CHARACTER_COUNT) {
        return false;
      }
      characterCount = nextCount;
      return true;
    });
}

function keepFirstPages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return (
    typeof data === 'object' &&
    data !== null &&
    'pages' in data &&
    'pageParams' in data
  );
}
