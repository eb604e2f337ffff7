import { act, screen, userEvent } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/testing/createFakeServices';
import {
  failWithNetworkError,
  setUpRequestInterceptor,
} from '../../../dev/testing/interceptRequests';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import {
  createThread,
  sendMessages,
  type TestThread,
} from '../../../dev/testing/threads';
import { createPatient, type TestUser } from '../../../dev/testing/users';
import { encodePressData } from '../../services/notifications/pressData';

const server = setUpTestServer();
const requests = setUpRequestInterceptor();

async function openMessages(user: TestUser): Promise<FakeServices> {
  const services = await renderApp(server, { user });
  await userEvent.press(await screen.findByText('Messages'));
  return services;
}

test('a patient without a booking is told how to start', async () => {
  await openMessages(await createPatient(server));

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

test('a thread shows its last message and unread count', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, patient, threadId, ['Hello', 'One more thing']);

  await openMessages(doctor);

  expect(
    await screen.findByRole('button', {
      name: /^Omar Fathy, 2 unread messages, One more thing/,
    }),
  ).toBeOnTheScreen();
});

/** Opens a doctor's list of two threads, and returns the second one. */
async function openTwoThreads(): Promise<TestThread> {
  const older = await createThread(server);
  const newer = await createThread(server, {
    doctor: older.doctor,
    patient: await createPatient(server, { full_name: 'Nour Adel' }),
    startsAt: '2027-03-08T18:00:00+02:00',
  });
  await openMessages(newer.doctor);
  await screen.findByRole('button', { name: /^Nour Adel, Start/ });
  return older;
}

test('a new message moves its thread first', async () => {
  const { patient, threadId } = await openTwoThreads();

  await act(() => sendMessages(server, patient, threadId, ['Hello']));
  await screen.findByText('Hello');

  expect(
    screen.getAllByRole('button', { name: /^(Omar Fathy|Nour Adel), / })[0],
  ).toHaveAccessibleName(/^Omar Fathy/);
});

test('a new message renders no other thread again', async () => {
  const { patient, threadId } = await openTwoThreads();
  const getRenderIdentity = (): unknown =>
    screen.getByRole('button', { name: /^Nour Adel, Start/ }).props.style;
  const identity = getRenderIdentity();

  await act(() => sendMessages(server, patient, threadId, ['Hello']));
  await screen.findByText('Hello');

  expect(getRenderIdentity()).toBe(identity);
});

test('a thread that is deleted while it is not on screen leaves the cache', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, ['Get well soon', 'Goodbye']);
  const { localNotifications } = await openMessages(patient);
  await userEvent.press(await screen.findByText('Goodbye'));
  await screen.findByText('Get well soon');
  await pressButton('Back');
  await doctor.api.delete('/me');
  await screen.findByText('No conversations yet');
  requests.setHandler(failWithNetworkError);

  await act(() =>
    localNotifications.pressNotification({
      data: encodePressData({ kind: 'message_received', thread_id: threadId }),
    }),
  );

  await screen.findByRole('button', { name: 'Back' });
  expect(screen.queryByText('Get well soon')).not.toBeOnTheScreen();
});

test('the tab counts a message that arrives on another tab', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await renderApp(server, { user: doctor });

  await act(() => sendMessages(server, patient, threadId, ['Hello']));

  expect(
    await screen.findByRole('tab', { name: 'Messages, 1 unread' }),
  ).toBeOnTheScreen();
});
