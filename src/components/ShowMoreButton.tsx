import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface ShowMoreButtonProps {
  label: string;
  query: UseInfiniteQueryResult<unknown>;
}

/** Loads the next page of `query`, or shows why that failed. It renders nothing after the last page. */
export function ShowMoreButton({
  label,
  query,
}: ShowMoreButtonProps): ReactElement | null {
  if (!query.hasNextPage) {
    return null;
  }
  const hasFailed = query.isFetchNextPageError && !query.isFetchingNextPage;
  return (
    <>
      {hasFailed && <ErrorNotice error={query.error} />}
      <Button
        variant="text"
        label={label}
        isLoading={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    </>
  );
}
