import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createDoctor, createStaff } from '../../../dev/testing/users';

const server = setUpTestServer();

async function openVerificationQueue() {
  await renderApp(server, { user: await createStaff(server) });
  await pressButton(/^Verification,/);
}

test('approving verifies the doctor', async () => {
  const doctor = await createDoctor(server, { status: 'pending_review' });
  await openVerificationQueue();

  await pressButton(/Mona Hassan/);
  await pressButton('Approve');
  await pressButton('Approve doctor');

  await screen.findByText('No applications waiting');
  expect((await doctor.api.get('/me/credentials')).status).toBe('verified');
});

test('the announcement of a decision names the doctor', async () => {
  await createDoctor(server, { status: 'pending_review' });
  await openVerificationQueue();

  await pressButton(/Mona Hassan/);
  await pressButton('Approve');
  await pressButton('Approve doctor');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Doctor approved: Dr. Mona Hassan',
    ),
  );
});

test('a typed rejection reason reaches the doctor', async () => {
  const doctor = await createDoctor(server, { status: 'pending_review' });
  await openVerificationQueue();

  await pressButton(/Mona Hassan/);
  await pressButton('Reject');
  await userEvent.paste(screen.getByLabelText('Reason'), ' Cropped photo ');
  await pressButton('Reject application');

  await screen.findByText('No applications waiting');
  expect(await doctor.api.get('/me/credentials')).toMatchObject({
    status: 'rejected',
    reject_reason: 'Cropped photo',
  });
});

test('a syndicate number that a verified doctor has blocks the approval', async () => {
  await createDoctor(server, {
    credentials: { full_name_en: 'Karim Adel', syndicate_no: '184203' },
  });
  await createDoctor(server, {
    status: 'pending_review',
    credentials: { syndicate_no: '184203' },
  });
  await openVerificationQueue();

  await pressButton(/Mona Hassan/);

  await screen.findByText(
    'Dr. Karim Adel is already verified with this number.',
  );
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('a search without a match says so', async () => {
  await createDoctor(server, { status: 'pending_review' });
  await openVerificationQueue();

  await userEvent.paste(
    await screen.findByLabelText('Name or syndicate number'),
    'Karim',
  );

  expect(await screen.findByText('No doctor found')).toBeOnTheScreen();
});

test('a syndicate number in Arabic digits narrows the queue', async () => {
  await createDoctor(server, { status: 'pending_review' });
  await createDoctor(server, {
    status: 'pending_review',
    credentials: { full_name_en: 'Karim Adel', syndicate_no: '98765432' },
  });
  await openVerificationQueue();
  await screen.findByText('Dr. Mona Hassan');

  await userEvent.paste(
    screen.getByLabelText('Name or syndicate number'),
    '٩٨٧٦٥٤٣٢',
  );

  await waitFor(() => expect(screen.queryByText('Dr. Mona Hassan')).toBeNull());
  expect(await screen.findByText('Dr. Karim Adel')).toBeOnTheScreen();
});

test('revoking withdraws the verification', async () => {
  const doctor = await createDoctor(server);
  await openVerificationQueue();

  await pressControl('tab', 'Verified');
  await pressButton(/Mona Hassan/);
  await pressButton('Revoke verification');
  await pressControl('radio', 'Suspended');
  await pressButton('Revoke now');

  await screen.findByText('No verified doctors yet');
  expect((await doctor.api.get('/me/credentials')).is_revoked).toBe(true);
});
