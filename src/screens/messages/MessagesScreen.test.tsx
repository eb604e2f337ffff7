import { act, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createThread, sendMessages } from '../../../dev/testing/threads';
import { createPatient, type TestUser } from '../../../dev/testing/users';

const server = setUpTestServer();

async function openMessages(user: TestUser): Promise<void> {
  await renderApp(server, { user });
  await userEvent.press(await screen.findByText('Messages'));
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

test('a new message moves its thread first and renders no other row again', async () => {
  const older = await createThread(server);
  const newer = await createThread(server, {
    doctor: older.doctor,
    patient: await createPatient(server, { full_name: 'Nour Adel' }),
    startsAt: '2027-03-08T18:00:00+02:00',
  });
  await openMessages(newer.doctor);
  const getRenderIdentity = (): unknown =>
    screen.getByRole('button', { name: /^Nour Adel, Start/ }).props.style;
  await screen.findByRole('button', { name: /^Nour Adel, Start/ });
  const identity = getRenderIdentity();

  await act(() =>
    sendMessages(server, older.patient, older.threadId, ['Hello']),
  );
  await screen.findByText('Hello');

  expect(
    screen.getAllByRole('button', { name: /^(Omar Fathy|Nour Adel), / })[0],
  ).toHaveAccessibleName(/^Omar Fathy/);
  expect(getRenderIdentity()).toBe(identity);
});
