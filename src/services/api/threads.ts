import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../contexts/ApiContext';
import {
  cachePage,
  fetchOlderMessages,
  getCachedThreads,
  getHistoryQueryOptions,
  MESSAGE_PAGE_SIZE,
  threadListKey,
  updateCachedHistory,
  type ThreadPages,
} from '../chat/historyCache';
import { keepNewestMessages, type ThreadHistory } from '../chat/threadHistory';
import { cursorPaging, flattenPages } from './paging';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

function useThreadPages<Selection>(
  select: (pages: ThreadPages) => Selection,
  { refetchOnMount = true } = {},
): UseInfiniteQueryResult<Selection> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: threadListKey,
    queryFn: ({ pageParam }) =>
      api.get('/threads', { query: { cursor: pageParam } }),
    select,
    refetchOnMount,
    meta: { persist: true },
  });
}

export function useThreads(): UseInfiniteQueryResult<Schemas['Thread'][]> {
  return useThreadPages(flattenPages);
}

/** The unread messages of all threads, for a badge. */
export function useUnreadMessageCount(options?: {
  refetchOnMount: boolean;
}): number {
  return useThreadPages(data => data.pages[0]?.unread_count, options).data ?? 0;
}

/** Resolves the other participant to the pair's thread id. A request also loads the newest messages. */
export function useParticipantThreadId(
  participantId: string,
): UseQueryResult<string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...queryKeys.threads, 'participant', participantId],
    queryFn: async () => {
      const page = await api.post('/threads', {
        body: { participant_id: participantId },
      });
      return cachePage(queryClient, page).thread.id;
    },
    initialData: () =>
      getCachedThreads(queryClient).find(
        thread =>
          thread.doctor.id === participantId ||
          thread.patient.id === participantId,
      )?.id,
    staleTime: query => (query.state.data === undefined ? 0 : 'static'),
    meta: { persist: true },
  });
}

/** On unmount it drops all but the newest page, which keeps the offline cache small. */
export function useThreadHistory(
  threadId: string,
): UseQueryResult<ThreadHistory> {
  const queryClient = useQueryClient();
  useEffect(
    () => () =>
      updateCachedHistory(queryClient, threadId, history =>
        keepNewestMessages(history, MESSAGE_PAGE_SIZE),
      ),
    [queryClient, threadId],
  );
  return useQuery(getHistoryQueryOptions(useApi(), threadId));
}

export function useLoadOlderMessages(): UseMutationResult<
  void,
  Error,
  ThreadHistory
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: history => fetchOlderMessages(api, queryClient, history),
  });
}
