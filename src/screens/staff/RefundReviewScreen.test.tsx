import { screen } from '@testing-library/react-native';

import { createVisit } from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createStaff } from '../../../dev/testing/users';

const server = setUpTestServer();

async function openRefund() {
  await renderApp(server, { user: await createStaff(server) });
  await pressButton('Refunds, 1 waiting');
  await pressButton(/Omar Fathy/);
}

test('a refund without a destination cannot be marked as sent', async () => {
  await createVisit(server, { status: 'cancelled' });

  await openRefund();

  expect(
    await screen.findByRole('button', { name: 'Waiting for the patient' }),
  ).toBeDisabled();
});

test('a refund marked as sent shows as sent to the patient', async () => {
  const { patient, appointment } = await createVisit(server, {
    status: 'cancelled',
  });
  await patient.api.put('/me/refund-destination', {
    body: { method: 'wallet', address: '01012345678' },
  });
  await openRefund();

  await pressButton('Mark as sent');
  await pressButton('Yes, I sent it');

  await screen.findByText('No refunds due');
  const { refund } = await patient.api.get('/appointments/{id}', {
    path: { id: appointment.id },
  });
  expect(refund?.status).toBe('sent');
});
