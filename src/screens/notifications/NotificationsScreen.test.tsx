import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createVisit } from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createThread, sendMessages } from '../../../dev/testing/threads';
import { createPatient, type TestUser } from '../../../dev/testing/users';

const server = setUpTestServer();

async function openInbox(user: TestUser): Promise<void> {
  await renderApp(server, { user });
  await userEvent.press(await screen.findByText('Messages'));
  await userEvent.press(
    await screen.findByRole('button', { name: /^Notifications/ }),
  );
}

test('an empty inbox says what will appear in it', async () => {
  await openInbox(await createPatient(server));

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('the bell counts a new notification without a refresh', async () => {
  const patient = await createPatient(server);
  await renderApp(server, { user: patient });
  await userEvent.press(await screen.findByText('Messages'));

  await act(() => createVisit(server, { patient, status: 'confirmed' }));

  expect(
    await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
  ).toBeOnTheScreen();
});

test('a tap on a message notification opens its thread', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, ['Hello']);
  await openInbox(patient);

  await userEvent.press(await screen.findByText('New message'));

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
});

test('a tap marks the notification as read', async () => {
  const { patient } = await createVisit(server, { status: 'confirmed' });
  await openInbox(patient);

  await userEvent.press(await screen.findByText('Payment confirmed'));

  await waitFor(async () =>
    expect((await patient.api.get('/notifications')).unread_count).toBe(0),
  );
});

test('"Mark all as read" clears the unread marks', async () => {
  const { patient } = await createVisit(server, { status: 'confirmed' });
  await openInbox(patient);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Mark all as read' }),
  );

  expect(
    await screen.findByRole('button', { name: /^Payment confirmed/ }),
  ).toBeOnTheScreen();
});
