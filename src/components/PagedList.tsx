import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { spacing } from '../styles/tokens';
import { Button } from './Button';
import { QueryFallback, type QueryResult } from './QueryState';
import { SkeletonCards } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

/** An infinite query whose `select` flattens the pages, or a plain query of an array. */
interface PagedQueryResult<Item> extends QueryResult<readonly Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQueryResult<Item>;
  renderItem: ListRenderItem<Item>;
  keyExtractor: (item: Item) => string;
  empty: ReactElement;
  header?: ReactElement;
  skeleton?: ReactNode;
  /** Replaces the query's refetch on a pull. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list with its skeleton, error, empty, pull-to-refresh and next-page states. */
export function PagedList<Item>({
  query,
  renderItem,
  keyExtractor,
  empty,
  header,
  skeleton,
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const fetchNextPage = (): void => void query.fetchNextPage?.();
  const canFetchNextPage =
    query.hasNextPage &&
    query.fetchStatus === 'idle' &&
    !query.isFetchNextPageError;

  let footer: ReactElement | undefined;
  if (query.isFetchingNextPage) {
    footer = <SkeletonCards cardCount={1} lineCount={0} />;
  } else if (query.isFetchNextPageError) {
    footer = (
      <Button
        variant="text"
        icon="refresh"
        label={t('actions.retry')}
        onPress={fetchNextPage}
      />
    );
  }

  return (
    <FlatList
      data={query.data ?? []}
      renderItem={renderItem}
      keyExtractor={keyExtractor}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={footer}
      onEndReached={canFetchNextPage ? fetchNextPage : undefined}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
});
