import { createFakeStorage } from '../../../dev/testing/fakeStorage';
import { createObservable } from '../../utils/observable';
import { ApiError, type ApiErrorCode } from '../api/apiError';
import type { Schemas } from '../api/types';
import { generateEncryptionKey } from '../session/cipher';
import { createUserStorage } from '../session/userStorage';
import type { SocketService } from '../socket/socketService';
import { createMessageQueue, type MessageQueue } from './messageQueue';

const THREAD_ID = 'thread';
const encryptionKey = generateEncryptionKey();

interface Harness {
  queue: MessageQueue;
  emit: jest.Mock<Promise<object>, [string, Schemas['MessageSendRequest']]>;
  uploadImage: jest.Mock<Promise<string>>;
  setSocketReady: (isReady: boolean) => void;
  stop: () => void;
}

function startQueue({
  isSocketReady = true,
  items = new Map<string, string>(),
} = {}): Harness {
  const isReady = createObservable(isSocketReady);
  const emit: Harness['emit'] = jest.fn((_event, _payload) =>
    Promise.resolve({}),
  );
  const uploadImage = jest.fn(() => Promise.resolve('uploads/image'));
  const queue = createMessageQueue({
    socket: {
      isReady: isReady.getValue,
      subscribeToStatus: isReady.subscribe,
      on: jest.fn(),
      emit: emit as SocketService['emit'],
    },
    storage: createUserStorage(createFakeStorage(items), encryptionKey),
    uploadImage,
    onSent: jest.fn(),
    onRefused: jest.fn(),
    onStorageError: jest.fn(),
  });
  return {
    queue,
    emit,
    uploadImage,
    setSocketReady: isReady.setValue,
    stop: queue.start(),
  };
}

function buildError(code: ApiErrorCode): ApiError {
  return new ApiError({ code, message: code });
}

function listEmittedBodies({ emit }: Harness): (string | undefined)[] {
  return emit.mock.calls.map(([, payload]) => payload.body);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('holds messages while the socket is down, then sends them in order', async () => {
  const harness = startQueue({ isSocketReady: false });
  ['A', 'B', 'C'].forEach(body => harness.queue.enqueue(THREAD_ID, { body }));
  await jest.runAllTimersAsync();
  expect(harness.emit).not.toHaveBeenCalled();

  harness.setSocketReady(true);
  await jest.runAllTimersAsync();

  expect(listEmittedBodies(harness)).toEqual(['A', 'B', 'C']);
});

test('sends the messages of an earlier launch before new ones', async () => {
  const items = new Map<string, string>();
  const firstLaunch = startQueue({ isSocketReady: false, items });
  firstLaunch.queue.enqueue(THREAD_ID, { body: 'A' });
  await jest.runAllTimersAsync();
  firstLaunch.stop();

  const secondLaunch = startQueue({ items });
  secondLaunch.queue.enqueue(THREAD_ID, { body: 'B' });
  await jest.runAllTimersAsync();

  expect(listEmittedBodies(secondLaunch)).toEqual(['A', 'B']);
});

test('stores no message as plaintext', async () => {
  const items = new Map<string, string>();
  startQueue({ isSocketReady: false, items }).queue.enqueue(THREAD_ID, {
    body: 'chest pain',
  });
  await jest.runAllTimersAsync();

  expect([...items.values()]).toEqual([
    expect.not.stringContaining('chest pain'),
  ]);
});

test('sends the same client_message_id again after a lost acknowledgement', async () => {
  const { queue, emit } = startQueue();
  emit.mockRejectedValueOnce(buildError('timeout'));

  queue.enqueue(THREAD_ID, { body: 'A' });
  await jest.runAllTimersAsync();

  expect(emit).toHaveBeenCalledTimes(2);
  expect(emit.mock.calls[1]).toEqual(emit.mock.calls[0]);
});

test('a rate-limited message is not overtaken', async () => {
  const harness = startQueue();
  harness.emit.mockRejectedValueOnce(buildError('rate_limited'));

  ['A', 'B'].forEach(body => harness.queue.enqueue(THREAD_ID, { body }));
  await jest.runAllTimersAsync();

  expect(listEmittedBodies(harness)).toEqual(['A', 'A', 'B']);
});

test('keeps a refused message with its code and sends the next one', async () => {
  const { queue, emit } = startQueue();
  emit.mockRejectedValueOnce(buildError('thread_closed'));

  ['A', 'B'].forEach(body => queue.enqueue(THREAD_ID, { body }));
  await jest.runAllTimersAsync();

  expect(queue.messages.getValue()).toMatchObject([
    { body: 'A', refusalCode: 'thread_closed' },
  ]);
});

test('drops a message whose thread was deleted', async () => {
  const { queue, emit } = startQueue();
  emit.mockRejectedValueOnce(buildError('not_found'));

  queue.enqueue(THREAD_ID, { body: 'A' });
  await jest.runAllTimersAsync();

  expect(queue.messages.getValue()).toEqual([]);
});

test('uploads an image once when its send is retried', async () => {
  const { queue, emit, uploadImage } = startQueue();
  emit.mockRejectedValueOnce(buildError('network'));

  queue.enqueue(THREAD_ID, { body: '', imageUri: 'file:///image.jpg' });
  await jest.runAllTimersAsync();

  expect(uploadImage).toHaveBeenCalledTimes(1);
  expect(emit).toHaveBeenLastCalledWith(
    'message:send',
    expect.objectContaining({ attachment_path: 'uploads/image' }),
  );
});

test('refuses a message whose local image is gone', async () => {
  const { queue, uploadImage } = startQueue();
  uploadImage.mockRejectedValueOnce(new Error('file not found'));

  queue.enqueue(THREAD_ID, { body: 'A', imageUri: 'file:///image.jpg' });
  await jest.runAllTimersAsync();

  expect(queue.messages.getValue()).toMatchObject([
    { body: 'A', refusalCode: 'invalid_image' },
  ]);
});

test('sends nothing after it is stopped', async () => {
  const harness = startQueue({ isSocketReady: false });
  harness.queue.enqueue(THREAD_ID, { body: 'A' });

  harness.stop();
  harness.setSocketReady(true);
  await jest.runAllTimersAsync();

  expect(harness.emit).not.toHaveBeenCalled();
});
