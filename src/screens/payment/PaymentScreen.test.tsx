import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  REJECT_REASON,
  rejectProof,
  reportAbsence,
} from '../../../dev/testing/appointmentChanges';
import {
  createVisit,
  submitProof,
  type TestVisit,
} from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';

const server = setUpTestServer();
const SENDER_LABEL = 'Your InstaPay address or number';

async function openPayment({ patient }: TestVisit, buttonName = 'Pay EGP 450') {
  const services = await renderApp(server, { user: patient });
  await pressControl('tab', 'Appointments');
  await pressButton(buttonName);
  await screen.findByText('Add the receipt');
  return services;
}

async function addReceipt() {
  await pressButton(/Choose a screenshot/);
  await pressButton('Choose from your photos');
  await screen.findByText('Change image');
}

function getAppointment({ patient, appointment }: TestVisit) {
  return patient.api.get('/appointments/{id}', {
    path: { id: appointment.id },
  });
}

function createHold(startsAt?: string) {
  return createVisit(server, { status: 'pending_payment', startsAt });
}

test('sends the receipt with the sender in Latin digits', async () => {
  const visit = await createHold();
  await openPayment(visit);

  await addReceipt();
  await userEvent.paste(
    screen.getByLabelText(SENDER_LABEL),
    ' omar٧٤@instapay ',
  );
  await pressButton('Send receipt');

  expect(await screen.findByText('We have your receipt')).toBeOnTheScreen();
  expect(await getAppointment(visit)).toMatchObject({
    status: 'payment_submitted',
    payment: { method: 'instapay', sender: 'omar74@instapay' },
  });
});

test('copies the reference', async () => {
  const visit = await createHold();
  const { clipboard } = await openPayment(visit);

  await pressButton(/Copy Reference/);

  expect(clipboard.copyText).toHaveBeenCalledWith(visit.appointment.reference);
});

test('says what is missing from an empty form', async () => {
  await openPayment(await createHold());

  await pressButton('Send receipt');

  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
});

test('refuses an invalid wallet number at its field', async () => {
  await openPayment(await createHold());
  await pressControl('radio', 'Wallet');
  await addReceipt();
  await userEvent.paste(
    screen.getByLabelText('Your wallet number'),
    '01312345678',
  );

  await pressButton('Send receipt');

  expect(
    await screen.findByText(/Enter a valid mobile number/),
  ).toBeOnTheScreen();
});

test('retries a failed upload with the same image', async () => {
  const { images } = await openPayment(await createHold());
  images.readImage.mockRejectedValueOnce(new Error('file is locked'));
  await pressButton(/Choose a screenshot/);
  await pressButton('Choose from your photos');

  await pressButton('Try again');

  expect(await screen.findByText('Change image')).toBeOnTheScreen();
  expect(images.pickImage).toHaveBeenCalledTimes(1);
});

test('links to the settings when the camera is denied', async () => {
  const { images, permissions } = await openPayment(await createHold());
  images.pickImage.mockResolvedValueOnce({
    status: 'failed',
    reason: 'permission_denied',
  });
  await pressButton(/Choose a screenshot/);
  await pressButton('Take a photo');

  await pressButton('Open settings');

  expect(permissions.openSettings).toHaveBeenCalled();
});

test('reopens with the receipt and sender after the app is killed', async () => {
  const { deviceStorage } = await openPayment(await createHold());
  await addReceipt();
  await userEvent.type(screen.getByLabelText(SENDER_LABEL), 'omar@instapay');

  await screen.unmount();
  await renderApp(server, { deviceStorage });

  expect(await screen.findByDisplayValue('omar@instapay')).toBeOnTheScreen();
  expect(screen.getByText('Image added')).toBeOnTheScreen();
});

test('does not reopen after the patient has left it', async () => {
  const { deviceStorage } = await openPayment(await createHold());
  await pressButton('Back');

  await screen.unmount();
  await renderApp(server, { deviceStorage });

  expect(await screen.findByText('Next available: Today')).toBeOnTheScreen();
});

test('shows why a receipt was rejected', async () => {
  const visit = await createHold();
  await rejectProof(server, visit);

  await openPayment(visit, 'Send a new receipt');

  expect(screen.getByText(`Reason: ${REJECT_REASON}`)).toBeOnTheScreen();
});

test('takes a new receipt after a rejection', async () => {
  const visit = await createHold();
  await rejectProof(server, visit);
  await openPayment(visit, 'Send a new receipt');

  await addReceipt();
  await pressButton('Send receipt');

  expect(await screen.findByText('We have your receipt')).toBeOnTheScreen();
});

test('takes a receipt for a refund after the hold has expired', async () => {
  const { patient } = await createVisit(server, { status: 'expired' });
  await renderApp(server, { user: patient });
  await pressControl('tab', 'Appointments');
  await pressControl('tab', 'Past');
  await pressButton('Details');
  await pressButton(/Already transferred/);

  await addReceipt();
  await userEvent.paste(screen.getByLabelText(SENDER_LABEL), 'omar@instapay');
  await pressButton('Send receipt');

  expect(
    await screen.findByText(/no longer booked. Once we confirm the transfer/),
  ).toBeOnTheScreen();
});

test('moves a hold that cannot be confirmed in time', async () => {
  await server.setClock('2027-03-11T22:00:00+02:00');
  const visit = await createHold('2027-03-12T17:00:00+02:00');
  await openPayment(visit);

  await pressButton(/Switch to Sun 14 Mar/);
  await pressButton('Switch time');

  await waitFor(() =>
    expect(screen.queryByText(/can’t confirm a transfer/)).toBeNull(),
  );
  expect(await getAppointment(visit)).toMatchObject({
    starts_at: '2027-03-14T14:00:00+02:00',
  });
});

test('books anew when such a hold is too close to move', async () => {
  await server.setClock('2027-03-12T10:00:00+02:00');
  const visit = await createHold('2027-03-12T17:00:00+02:00');
  await openPayment(visit);

  await pressButton(/Switch to Sun 14 Mar/);
  await pressButton('Switch time');

  expect(
    await screen.findByText('Confirm and hold this time'),
  ).toBeOnTheScreen();
  expect(await getAppointment(visit)).toMatchObject({ status: 'expired' });
});

test('disables sending while offline', async () => {
  const { connectivity } = await openPayment(await createHold());

  await act(() => connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Send receipt' })).toBeDisabled();
});

test('shows a wallet number typed in Arabic digits in its order', async () => {
  await openPayment(await createHold());
  await pressControl('radio', 'Wallet');

  await userEvent.paste(
    screen.getByLabelText('Your wallet number'),
    '٠١٠ ١٢٣٤ ٥٦٧٨',
  );

  expect(screen.getByDisplayValue('010 1234 5678')).toBeOnTheScreen();
});

test('checks the wallet number while the receipt is still missing', async () => {
  await openPayment(await createHold());
  await pressControl('radio', 'Wallet');
  await userEvent.paste(screen.getByLabelText('Your wallet number'), '0101234');

  await pressButton('Send receipt');

  expect(
    await screen.findByText(/Enter a valid mobile number/),
  ).toBeOnTheScreen();
});

test('shows the sending wallet in its national form', async () => {
  const visit = await createHold();
  await openPayment(visit);

  await submitProof(visit);

  expect(await screen.findByText('01012345678')).toBeOnTheScreen();
});

test('hides the account to pay once the doctor cannot attend', async () => {
  const visit = await createHold();
  await openPayment(visit);

  await reportAbsence(visit);

  await screen.findByText(/Don’t transfer until you have chosen/);
  expect(screen.queryByRole('button', { name: /Copy InstaPay/ })).toBeNull();
});
