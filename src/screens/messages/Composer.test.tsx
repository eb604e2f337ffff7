import {
  act,
  cleanup,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { SAMPLE_IMAGE } from '../../../dev/testing/sampleImage';
import { pressButton } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import {
  COMPOSER_LABEL,
  openThread,
  sendMessage,
  typeMessage,
} from '../../../dev/testing/threadActions';
import { createThread, listStoredMessages } from '../../../dev/testing/threads';
import { encodePressData } from '../../services/notifications/pressData';

const server = setUpTestServer();

async function attachImage(): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Attach a photo' }));
  await userEvent.press(await screen.findByText('Choose from your photos'));
}

test('2,000 emoji can be sent', async () => {
  const { patient } = await createThread(server);
  await openThread(server, { user: patient });

  await sendMessage('😀'.repeat(2000));

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

test('a message over the limit stays in the composer with the reason', async () => {
  const { patient } = await createThread(server);
  await openThread(server, { user: patient });

  await typeMessage('م'.repeat(2001));

  expect(
    screen.getByText('A message can have up to 2,000 characters.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('offline, the composer is disabled and keeps its draft', async () => {
  const { patient } = await createThread(server);
  const services = await openThread(server, { user: patient });
  await typeMessage('Half a question');

  await act(() => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(
    'Half a question',
  );
});

test('a draft survives a restart', async () => {
  const { patient } = await createThread(server);
  const { deviceStorage } = await openThread(server, { user: patient });
  await typeMessage('Half a question');
  await cleanup();

  await openThread(server, { deviceStorage });

  expect(await screen.findByDisplayValue('Half a question')).toBeOnTheScreen();
});

test('an image is uploaded and sent by its path', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await openThread(server, { user: patient });
  await attachImage();
  await screen.findByText('The photo is ready to send.');

  await sendMessage('My readings');

  await screen.findByLabelText('Sent');
  const [message] = await listStoredMessages(doctor, threadId);
  expect(message?.attachment_path).toBeDefined();
});

test('an image over 5 MB is refused and the text is kept', async () => {
  const { patient } = await createThread(server);
  const { images } = await openThread(server, { user: patient });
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

test('a draft that was sent from a second screen of its thread does not come back', async () => {
  const { patient, appointment } = await createThread(server, {
    status: 'confirmed',
  });
  const { localNotifications } = await openThread(server, { user: patient });
  await typeMessage('One question');
  await act(() =>
    localNotifications.pressNotification({
      data: encodePressData({
        kind: 'payment_confirmed',
        appointment_id: appointment.id,
      }),
    }),
  );
  await pressButton(/^Message the doctor/);
  await pressButton('Send');
  await screen.findByLabelText('Sent');

  await pressButton('Back');
  await pressButton('Back');

  await waitFor(() =>
    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(''),
  );
});
