import type { ReactElement } from 'react';
import {
  QueryFallback,
  type QueryFallbackProps,
  type QueryStateProps,
} from './QueryState';
import { Screen, SharedHeader } from './Screen';

/** For a stack screen whose header or footer depends on the data: `children` returns the loaded `Screen`. */
export function QueryScreen<Data>({
  title,
  query,
  skeleton,
  children,
}: QueryStateProps<Data> & { title: string }): ReactElement {
  return (
    <SharedHeader initialTitle={title}>
      {query.data === undefined ? (
        <QueryFallbackScreen title={title} query={query} skeleton={skeleton} />
      ) : (
        children(query.data)
      )}
    </SharedHeader>
  );
}

/** The stack screen of a query without data. */
export function QueryFallbackScreen({
  title,
  ...fallbackProps
}: QueryFallbackProps & { title: string }): ReactElement {
  return (
    <Screen title={title} hasOfflineBanner={false}>
      <QueryFallback {...fallbackProps} />
    </Screen>
  );
}
