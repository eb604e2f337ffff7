import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';
import { ApiError } from '../services/api/apiError';
import { PagedList } from './PagedList';
import { Text } from './Text';

type Query = ComponentProps<typeof PagedList<string>>['query'];

const serverError = new ApiError(
  { code: 'internal_error', message: 'canned failure' },
  500,
);

async function renderList(query: Partial<Query>) {
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <PagedList
        query={{
          data: undefined,
          error: null,
          fetchStatus: 'idle',
          refetch: jest.fn(),
          ...query,
        }}
        keyExtractor={item => item}
        renderItem={({ item }) => <Text>{item}</Text>}
        empty={<Text>Empty</Text>}
      />
    </I18nextProvider>,
  );
}

test('shows a skeleton during the first request', async () => {
  await renderList({ fetchStatus: 'fetching' });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('retries a failed first request', async () => {
  const refetch = jest.fn();
  await renderList({ error: serverError, refetch });

  await userEvent.press(screen.getByText('Try again'));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps cached rows when a refetch fails', async () => {
  await renderList({ data: ['Row'], error: serverError });

  expect(screen.getByText('Row')).toBeOnTheScreen();
});

test('fetches the next page at the end of the list', async () => {
  const fetchNextPage = jest.fn();
  await renderList({ data: ['Row'], hasNextPage: true, fetchNextPage });

  await fireEvent(screen.getByText('Row'), 'endReached');

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('waits for a press before it fetches a failed page again', async () => {
  const fetchNextPage = jest.fn();
  await renderList({
    data: ['Row'],
    hasNextPage: true,
    isFetchNextPageError: true,
    fetchNextPage,
  });

  await fireEvent(screen.getByText('Row'), 'endReached');
  await userEvent.press(screen.getByText('Try again'));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
