import type { ReactElement } from 'react';
import { QueryFallback, type QueryStateProps } from './QueryState';
import { Screen } from './Screen';

/** For a stack screen whose header or footer depends on the data: `children` returns the loaded `Screen`. */
export function QueryScreen<Data>({
  title,
  query,
  skeleton,
  children,
}: QueryStateProps<Data> & { title: string }): ReactElement {
  if (query.data !== undefined) {
    return <>{children(query.data)}</>;
  }
  return (
    <Screen title={title} hasOfflineBanner={false}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
