import { waitFor } from '@testing-library/react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { nativeBackgroundFetch, registerHeadlessTask } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

async function emitHeadlessEvent(timeout: boolean): Promise<void> {
  const [handleEvent] =
    jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall ?? [];
  await handleEvent?.({ taskId: 'fetch', timeout });
}

beforeEach(() => jest.clearAllMocks());

test('finishes a task that fails', async () => {
  await nativeBackgroundFetch.startBackgroundFetch(() =>
    Promise.reject(new Error('offline')),
  );

  const [, handleEvent] =
    jest.mocked(BackgroundFetch.configure).mock.lastCall ?? [];
  handleEvent?.('fetch');

  await waitFor(() =>
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch'),
  );
});

test('resolves when Background App Refresh is off', async () => {
  jest
    .mocked(BackgroundFetch.configure)
    .mockRejectedValueOnce({ code: 'configure', message: '1' });

  await expect(
    nativeBackgroundFetch.startBackgroundFetch(jest.fn()),
  ).resolves.toBeUndefined();
});

test('runs the headless task', async () => {
  const task = jest.fn(async () => {});
  registerHeadlessTask(task);

  await emitHeadlessEvent(false);

  expect(task).toHaveBeenCalledTimes(1);
});

test('finishes on a timeout without running the task again', async () => {
  const task = jest.fn(async () => {});
  registerHeadlessTask(task);

  await emitHeadlessEvent(true);

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
