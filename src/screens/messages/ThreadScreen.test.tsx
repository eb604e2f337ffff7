import {
  act,
  cleanup,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { addMinutes } from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  startSocketProxy,
  type SocketProxy,
} from '../../../dev/testing/socketProxy';
import { setUpTestServer } from '../../../dev/testing/testServer';
import {
  COMPOSER_LABEL,
  openThread,
  sendMessage,
  typeMessage,
} from '../../../dev/testing/threadActions';
import {
  createThread,
  listStoredMessages,
  readThread,
  sendMessages,
} from '../../../dev/testing/threads';
import { getThreadDisplayId } from '../../services/notifications/content';

const server = setUpTestServer();
let proxy: SocketProxy;

beforeEach(async () => {
  proxy = await startSocketProxy(server);
});
afterEach(() => proxy.close());

/** `Text` builds a new style array on each render, so an identical array shows that it did not render. */
function getRenderIdentity(text: string): unknown {
  return screen.getByText(text).props.style;
}

test('a sent message is stored trimmed and marked as sent', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await openThread(server, { user: patient });

  await sendMessage('  Before breakfast?\n');

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(await listStoredMessages(doctor, threadId)).toMatchObject([
    { body: 'Before breakfast?' },
  ]);
});

test('a message is marked as read when the doctor reads it', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await openThread(server, { user: patient });
  await sendMessage('Hello');
  await screen.findByLabelText('Sent');

  await act(() => readThread(server, doctor, threadId));

  expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
});

test('opening a thread reports its messages as read', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, ['Hello']);

  await openThread(server, { user: patient });

  await waitFor(async () =>
    expect(
      (await listStoredMessages(doctor, threadId))[0]?.read_at,
    ).toBeDefined(),
  );
});

test('a notification that is displayed while its thread is on screen is cleared with the read', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  const { localNotifications } = await openThread(server, { user: patient });
  await sendMessage('Hello');
  await screen.findByLabelText('Sent');
  await localNotifications.displayNotification({
    id: getThreadDisplayId(threadId),
    title: 'New message',
    body: 'Your doctor wrote to you.',
    channel: { id: 'messages', name: 'Messages' },
    data: {},
  });

  await act(() => sendMessages(server, doctor, threadId, ['Good evening']));

  await waitFor(() => expect(localNotifications.getDisplayed()).toEqual([]));
});

test('an Arabic message with a drug name is laid out right to left in the English interface', async () => {
  const body = 'خذ Panadol 500 mg مرتين يوميا.';
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, [body]);

  await openThread(server, { user: patient });

  expect(screen.getByText(body)).toHaveStyle({ writingDirection: 'rtl' });
});

test('a new message renders no other row again', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, ['First', 'Second']);
  await openThread(server, { user: patient });
  const identities = ['First', 'Second'].map(getRenderIdentity);

  await act(() => sendMessages(server, doctor, threadId, ['Third']));
  await screen.findByText('Third');

  expect(getRenderIdentity('First')).toBe(identities[0]);
  expect(getRenderIdentity('Second')).toBe(identities[1]);
});

test('a keystroke renders no row again', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, ['First']);
  await openThread(server, { user: patient });
  const identity = getRenderIdentity('First');

  await typeMessage('a');

  expect(getRenderIdentity('First')).toBe(identity);
});

test('a long thread loads its earlier messages on request', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(
    server,
    doctor,
    threadId,
    Array.from({ length: 45 }, (_item, index) => `Line ${index}`),
  );
  await openThread(server, { user: patient });

  await userEvent.press(screen.getByText('Load earlier messages'));

  await waitFor(() =>
    expect(screen.queryByText('Load earlier messages')).not.toBeOnTheScreen(),
  );
});

test('a message queued while the socket is down is sent after a restart', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  proxy.setSocketsBlocked(true);
  const { deviceStorage } = await openThread(proxy, { user: patient });
  await sendMessage('Are you there?');
  await screen.findByLabelText('Not sent yet');
  await cleanup();

  await renderApp(server, { deviceStorage });

  await waitFor(async () =>
    expect(await listStoredMessages(doctor, threadId)).toMatchObject([
      { body: 'Are you there?' },
    ]),
  );
});

test('a message that the server refuses stays on screen with the reason', async () => {
  const { patient, appointment } = await createThread(server);
  proxy.setSocketsBlocked(true);
  await openThread(proxy, { user: patient });
  await sendMessage('Are you there?');
  await patient.api.post('/appointments/{id}/cancel', {
    path: { id: appointment.id },
  });

  proxy.setSocketsBlocked(false);

  expect(
    await screen.findByText('Messaging opens once there is a booking.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Are you there?')).toBeOnTheScreen();
});

test('a closed thread stays readable and offers to book again', async () => {
  const { patient, doctor, threadId, appointment } = await createThread(
    server,
    { status: 'completed' },
  );
  await sendMessages(server, doctor, threadId, ['Get well soon']);
  await server.setClock(addMinutes(appointment.ends_at, 15 * 24 * 60));

  await openThread(server, { user: patient });

  expect(screen.getByText('Get well soon')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book again' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(COMPOSER_LABEL)).not.toBeOnTheScreen();
});

test('an open thread is removed when the other side deletes their account', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, ['Get well soon']);
  await openThread(server, { user: patient });

  await doctor.api.delete('/me');

  expect(
    await screen.findByText('This conversation was deleted'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Get well soon')).not.toBeOnTheScreen();
});
