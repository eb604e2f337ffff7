import {
  act,
  cleanup,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { addMinutes } from '../../../dev/testing/appointments';
import type { FakeServices } from '../../../dev/testing/createFakeServices';
import type { DevServer } from '../../../dev/testing/devServer';
import { renderApp, type RenderOptions } from '../../../dev/testing/renderApp';
import { SAMPLE_IMAGE } from '../../../dev/testing/sampleImage';
import {
  startSocketProxy,
  type SocketProxy,
} from '../../../dev/testing/socketProxy';
import { setUpTestServer } from '../../../dev/testing/testServer';
import {
  createThread,
  listStoredMessages,
  readThread,
  sendMessages,
} from '../../../dev/testing/threads';

const COMPOSER_LABEL = 'Write a message';

const server = setUpTestServer();
let proxy: SocketProxy;

beforeEach(async () => {
  proxy = await startSocketProxy(server);
});
afterEach(() => proxy.close());

/** Starts the app as a patient and opens their only thread. */
async function openThread(
  options: RenderOptions,
  target: DevServer = server,
): Promise<FakeServices> {
  const services = await renderApp(target, options);
  await userEvent.press(await screen.findByText('Messages'));
  await userEvent.press(
    await screen.findByRole('button', { name: /^Dr\. Mona Hassan, / }),
  );
  await screen.findByText(/In an emergency, call 123/);
  return services;
}

async function typeMessage(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), text);
}

async function sendMessage(text: string): Promise<void> {
  await typeMessage(text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function attachImage(): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Attach a photo' }));
  await userEvent.press(await screen.findByText('Choose from your photos'));
}

/** `Text` builds a new style array on each render, so an identical array shows that it did not render. */
function getRenderIdentity(text: string): unknown {
  return screen.getByText(text).props.style;
}

test('a sent message is stored trimmed and marked as sent', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await openThread({ user: patient });

  await sendMessage('  Before breakfast?\n');

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(await listStoredMessages(doctor, threadId)).toMatchObject([
    { body: 'Before breakfast?' },
  ]);
});

test('a message is marked as read when the doctor reads it', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await openThread({ user: patient });
  await sendMessage('Hello');
  await screen.findByLabelText('Sent');

  await act(() => readThread(server, doctor, threadId));

  expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
});

test('opening a thread reports its messages as read', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, ['Hello']);

  await openThread({ user: patient });

  await waitFor(async () =>
    expect(
      (await listStoredMessages(doctor, threadId))[0]?.read_at,
    ).toBeDefined(),
  );
});

test('an Arabic message with a drug name is laid out right to left in the English interface', async () => {
  const body = 'خذ Panadol 500 mg مرتين يوميا.';
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, [body]);

  await openThread({ user: patient });

  expect(screen.getByText(body)).toHaveStyle({ writingDirection: 'rtl' });
});

test('a new message renders no other row again', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, ['First', 'Second']);
  await openThread({ user: patient });
  const identities = ['First', 'Second'].map(getRenderIdentity);

  await act(() => sendMessages(server, doctor, threadId, ['Third']));
  await screen.findByText('Third');

  expect(getRenderIdentity('First')).toBe(identities[0]);
  expect(getRenderIdentity('Second')).toBe(identities[1]);
});

test('a keystroke renders no row again', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, ['First']);
  await openThread({ user: patient });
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
  await openThread({ user: patient });

  await userEvent.press(screen.getByText('Load earlier messages'));

  await waitFor(() =>
    expect(screen.queryByText('Load earlier messages')).not.toBeOnTheScreen(),
  );
});

test('2,000 emoji can be sent', async () => {
  const { patient } = await createThread(server);
  await openThread({ user: patient });

  await sendMessage('😀'.repeat(2000));

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

test('a message over the limit stays in the composer with the reason', async () => {
  const { patient } = await createThread(server);
  await openThread({ user: patient });

  await typeMessage('م'.repeat(2001));

  expect(
    screen.getByText('A message can have up to 2,000 characters.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('offline, the composer is disabled and keeps its draft', async () => {
  const { patient } = await createThread(server);
  const services = await openThread({ user: patient });
  await typeMessage('Half a question');

  await act(() => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(
    'Half a question',
  );
});

test('a draft survives a restart', async () => {
  const { patient } = await createThread(server);
  const { deviceStorage } = await openThread({ user: patient });
  await typeMessage('Half a question');
  await cleanup();

  await openThread({ deviceStorage });

  expect(await screen.findByDisplayValue('Half a question')).toBeOnTheScreen();
});

test('a message queued while the socket is down is sent after a restart', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  proxy.setSocketsBlocked(true);
  const { deviceStorage } = await openThread({ user: patient }, proxy);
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
  await openThread({ user: patient }, proxy);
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

test('an image is uploaded and sent by its path', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await openThread({ user: patient });
  await attachImage();
  await screen.findByText('The photo is ready to send.');

  await sendMessage('My readings');

  await screen.findByLabelText('Sent');
  const [message] = await listStoredMessages(doctor, threadId);
  expect(message?.attachment_path).toBeDefined();
});

test('an image over 5 MB is refused and the text is kept', async () => {
  const { patient } = await createThread(server);
  const { images } = await openThread({ user: patient });
  images.pickImage.mockResolvedValueOnce({
    status: 'picked',
    image: { ...SAMPLE_IMAGE, byteCount: 6_000_000 },
  });
  await typeMessage('My readings');

  await attachImage();

  expect(await screen.findByText(/under 5 MB/)).toBeOnTheScreen();
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(
    'My readings',
  );
});

test('a closed thread stays readable and offers to book again', async () => {
  const { patient, doctor, threadId, appointment } = await createThread(
    server,
    { status: 'completed' },
  );
  await sendMessages(server, doctor, threadId, ['Get well soon']);
  await server.setClock(addMinutes(appointment.ends_at, 15 * 24 * 60));

  await openThread({ user: patient });

  expect(screen.getByText('Get well soon')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book again' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(COMPOSER_LABEL)).not.toBeOnTheScreen();
});

test('an open thread is removed when the other side deletes their account', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, ['Get well soon']);
  await openThread({ user: patient });

  await doctor.api.delete('/me');

  expect(
    await screen.findByText('This is no longer available.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Get well soon')).not.toBeOnTheScreen();
});
