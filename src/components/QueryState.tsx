import type { FetchStatus } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

/** The part of a TanStack Query result that decides what to show. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

export interface QueryFallbackProps {
  query: QueryResult<unknown>;
  skeleton?: ReactNode;
}

/** What a query without data shows: the skeleton, or the cause with a retry. */
export function QueryFallback({
  query,
  skeleton = <SkeletonCards />,
}: QueryFallbackProps): ReactElement {
  const hasFailed = query.fetchStatus === 'idle' && Boolean(query.error);
  return hasFailed ? (
    <ErrorState error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    <>{skeleton}</>
  );
}

export interface QueryStateProps<Data> extends QueryFallbackProps {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data. Cached data stays on screen when a refetch fails. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: QueryStateProps<Data>): ReactElement {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    <>{children(query.data)}</>
  );
}
