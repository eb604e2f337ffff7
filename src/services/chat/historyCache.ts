import {
  matchQuery,
  queryOptions,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { isAccessError } from '../api/apiError';
import type { ApiClient } from '../api/client';
import { flattenPages } from '../api/paging';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import {
  addPage,
  countOlderMessages,
  createHistory,
  type ThreadHistory,
} from './threadHistory';

export const MESSAGE_PAGE_SIZE = 40;
const CATCH_UP_PAGE_SIZE = 100;

export type ThreadPages = InfiniteData<Schemas['ThreadList'], unknown>;

export const threadListKey = [...queryKeys.threads, 'list'] as const;
const historyRootKey = [...queryKeys.threads, 'history'] as const;

function getHistoryKey(threadId: string): QueryKey {
  return [...historyRootKey, threadId];
}

/** Returns the threads on the loaded pages of the list. */
export function getCachedThreads(
  queryClient: QueryClient,
): Schemas['Thread'][] {
  return flattenPages(queryClient.getQueryData<ThreadPages>(threadListKey));
}

export function getCachedHistory(
  queryClient: QueryClient,
  threadId: string,
): ThreadHistory | undefined {
  return queryClient.getQueryData<ThreadHistory>(getHistoryKey(threadId));
}

/** Does nothing if the thread has never been loaded. */
export function updateCachedHistory(
  queryClient: QueryClient,
  threadId: string,
  update: (history: ThreadHistory) => ThreadHistory,
): void {
  queryClient.setQueryData<ThreadHistory>(
    getHistoryKey(threadId),
    history => history && update(history),
  );
}

/** Merges `page` into the cache as it is now, which keeps messages that arrived during the request. */
export function cachePage(
  queryClient: QueryClient,
  page: Schemas['MessageList'],
): ThreadHistory {
  const cached = getCachedHistory(queryClient, page.thread.id);
  const history = cached ? addPage(cached, page) : createHistory(page);
  queryClient.setQueryData(getHistoryKey(page.thread.id), history);
  return history;
}

/** The first fetch loads the newest page. Every later one loads only what was missed. */
export function getHistoryQueryOptions(
  api: ApiClient,
  threadId: string,
): UseQueryOptions<ThreadHistory> {
  return queryOptions({
    queryKey: getHistoryKey(threadId),
    queryFn: ({ client }) =>
      fetchHistory(api, client, threadId).catch((error: unknown) => {
        if (isAccessError(error)) {
          discardHistory(client, threadId);
        }
        throw error;
      }),
    // Structural sharing compares by index, so one new message would copy all the others.
    structuralSharing: false,
    meta: { persist: true },
  });
}

/** A failed refetch keeps its data, but a thread that is deleted or no longer readable must not stay. */
function discardHistory(queryClient: QueryClient, threadId: string): void {
  queryClient
    .getQueryCache()
    .find({ queryKey: getHistoryKey(threadId) })
    ?.setState({ data: undefined });
}

/**
 * After each fetch of the thread list, removes the histories that are neither in it nor in use. Only a
 * history on screen is refetched, so nothing else would reveal that its thread was deleted.
 *
 * @returns The function that stops it.
 */
export function startHistoryEviction(queryClient: QueryClient): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      matchQuery({ queryKey: threadListKey }, event.query)
    ) {
      const listedIds = new Set<unknown>(
        getCachedThreads(queryClient).map(thread => thread.id),
      );
      queryClient.removeQueries({
        queryKey: historyRootKey,
        type: 'inactive',
        fetchStatus: 'idle',
        predicate: query => !listedIds.has(query.queryKey.at(-1)),
      });
    }
  });
}

async function fetchHistory(
  api: ApiClient,
  queryClient: QueryClient,
  threadId: string,
): Promise<ThreadHistory> {
  let history = getCachedHistory(queryClient, threadId);
  let page: Schemas['MessageList'];
  do {
    page = await api.get('/threads/{id}/messages', {
      path: { id: threadId },
      query: history
        ? {
            after_sequence_number: history.syncedSequenceNumber,
            limit: CATCH_UP_PAGE_SIZE,
          }
        : { limit: MESSAGE_PAGE_SIZE },
    });
    history = cachePage(queryClient, page);
  } while (history.syncedSequenceNumber < page.thread.last_sequence_number);
  return history;
}

/** Loads the page before the oldest message of `history`. */
export async function fetchOlderMessages(
  api: ApiClient,
  queryClient: QueryClient,
  history: ThreadHistory,
): Promise<void> {
  const olderCount = countOlderMessages(history);
  const limit = Math.min(olderCount, MESSAGE_PAGE_SIZE);
  const page = await api.get('/threads/{id}/messages', {
    path: { id: history.thread.id },
    query: { after_sequence_number: olderCount - limit, limit },
  });
  // The history may have been trimmed during the request, and the page would then leave a gap.
  updateCachedHistory(queryClient, history.thread.id, current =>
    countOlderMessages(current) === olderCount
      ? addPage(current, page)
      : current,
  );
}

/** Fetches the missed messages if the thread is on screen, and otherwise when it is next opened. */
export function requestCatchUp(
  queryClient: QueryClient,
  threadId: string,
): void {
  void queryClient.invalidateQueries({ queryKey: getHistoryKey(threadId) });
}
