import { screen } from '@testing-library/react-native';

import { createVisit, type TestVisit } from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createStaff } from '../../../dev/testing/users';
import type { Schemas } from '../../services/api/types';

const server = setUpTestServer();

const WALLET = { method: 'wallet', address: '+201012345678' } as const;
const INSTAPAY = { method: 'instapay', address: 'omar@instapay' } as const;

async function openRefund() {
  await renderApp(server, { user: await createStaff(server) });
  await pressButton('Refunds, 1 waiting');
  await pressButton(/Omar Fathy/);
}

async function saveDestination(
  { patient }: TestVisit,
  body: Schemas['RefundDestination'],
) {
  await patient.api.put('/me/refund-destination', { body });
}

async function openRefundToWallet() {
  const visit = await createVisit(server, { status: 'cancelled' });
  await saveDestination(visit, WALLET);
  await openRefund();
  await screen.findByRole('button', { name: /Wallet number: 01012345678/ });
  return visit;
}

async function replaceDestination(visit: TestVisit) {
  await saveDestination(visit, INSTAPAY);
  await screen.findByRole('button', { name: /InstaPay: omar@instapay/ });
}

/** Confirms the open sheet, and returns the refund as the patient then sees it. */
async function confirmTransfer({ patient, appointment }: TestVisit) {
  await pressButton('Yes, I sent it');
  await screen.findByText('No refunds due');
  const { refund } = await patient.api.get('/appointments/{id}', {
    path: { id: appointment.id },
  });
  return refund;
}

test('a refund without a destination cannot be marked as sent', async () => {
  await createVisit(server, { status: 'cancelled' });

  await openRefund();

  expect(
    await screen.findByRole('button', { name: 'Waiting for the patient' }),
  ).toBeDisabled();
});

test('a refund marked as sent shows as sent to the patient', async () => {
  const visit = await openRefundToWallet();

  await pressButton('Mark as sent');

  expect(await confirmTransfer(visit)).toMatchObject({
    status: 'sent',
    destination: WALLET,
  });
});

test('staff are warned when the patient replaces the destination', async () => {
  await replaceDestination(await openRefundToWallet());

  expect(screen.getByText('The patient changed the account')).toBeOnTheScreen();
});

test('a refund whose destination was replaced needs a selected destination', async () => {
  await replaceDestination(await openRefundToWallet());

  await pressButton('Mark as sent');

  expect(
    await screen.findByRole('button', { name: 'Yes, I sent it' }),
  ).toBeDisabled();
});

test('the sheet labels the replaced destination as the earlier account', async () => {
  await replaceDestination(await openRefundToWallet());

  await pressButton('Mark as sent');

  expect(
    await screen.findByRole('radio', { name: /01012345678/ }),
  ).toHaveTextContent(/Earlier account/);
});

test('a cancelled sheet does not keep its selected destination', async () => {
  const visit = await openRefundToWallet();
  await pressButton('Mark as sent');
  await pressControl('radio', /01012345678/);
  await pressButton('Cancel');
  await replaceDestination(visit);

  await pressButton('Mark as sent');

  expect(
    await screen.findByRole('radio', { name: /01012345678/ }),
  ).not.toBeChecked();
});

test('a refund sent to the replaced destination records that destination', async () => {
  const visit = await openRefundToWallet();
  await replaceDestination(visit);

  await pressButton('Mark as sent');
  await pressControl('radio', /01012345678/);

  expect((await confirmTransfer(visit))?.destination).toEqual(WALLET);
});

test('a refund sent to an unlisted destination records none', async () => {
  const visit = await openRefundToWallet();

  await pressButton('Mark as sent');
  await pressControl('radio', 'An account not listed here');

  expect(await confirmTransfer(visit)).not.toHaveProperty('destination');
});
