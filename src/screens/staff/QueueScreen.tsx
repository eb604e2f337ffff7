import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';

interface QueueScreenProps<Item> {
  title: string;
  /** Says how the queue is sorted. */
  subtitle: string;
  query: UseInfiniteQueryResult<Item[]>;
  getItemId: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

export function QueueScreen<Item>({
  title,
  subtitle,
  query,
  getItemId,
  renderItem,
  header,
  empty,
}: QueueScreenProps<Item>): ReactElement {
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      isScrollable={false}
      hasOfflineBanner={query.data !== undefined}
    >
      <PagedList
        query={query}
        keyExtractor={getItemId}
        renderItem={({ item }) => renderItem(item)}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
