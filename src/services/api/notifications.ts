import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useApi } from '../../contexts/ApiContext';
import { cursorPaging, flattenPages } from './paging';
import { queryKeys, useInvalidate } from './queryKeys';
import type { Schemas } from './types';

type NotificationPages = InfiniteData<Schemas['NotificationList'], unknown>;

function useNotificationPages<Selection>(
  select: (pages: NotificationPages) => Selection,
): UseInfiniteQueryResult<Selection> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...queryKeys.notifications, 'list'],
    queryFn: ({ pageParam }) =>
      api.get('/notifications', { query: { cursor: pageParam } }),
    select,
    meta: { persist: true },
  });
}

export function useNotifications(): UseInfiniteQueryResult<
  Schemas['Notification'][]
> {
  return useNotificationPages(flattenPages);
}

export function useUnreadNotificationCount(): number {
  return useNotificationPages(data => data.pages[0]?.unread_count).data ?? 0;
}

/** Marks the notifications in `ids` as read, or all of them without `ids`. */
export function useMarkNotificationsRead(): UseMutationResult<
  void,
  Error,
  Schemas['NotificationReadRequest']
> {
  const api = useApi();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: body => api.post('/notifications/read', { body }),
    onSuccess: () => invalidate('notifications'),
  });
}
