import { act, screen, userEvent } from '@testing-library/react-native';

import { createVisit, submitProof } from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createPatient, createStaff } from '../../../dev/testing/users';

const server = setUpTestServer();

async function createSubmittedVisit() {
  const visit = await createVisit(server, { status: 'pending_payment' });
  const payment = await submitProof(visit);
  const fetchAppointment = () =>
    visit.patient.api.get('/appointments/{id}', {
      path: { id: visit.appointment.id },
    });
  return { ...visit, payment, fetchAppointment };
}

async function openFirstPayment() {
  const services = await renderApp(server, { user: await createStaff(server) });
  await pressButton(/^Payments,/);
  await pressButton(/Omar Fathy/);
  await screen.findByText('Amount due');
  return services;
}

test('confirming a payment confirms its appointment', async () => {
  const { fetchAppointment } = await createSubmittedVisit();
  await openFirstPayment();

  await pressButton('Confirm payment');

  await screen.findByText('No receipts waiting');
  expect((await fetchAppointment()).status).toBe('confirmed');
});

test('a decision opens the next payment of the queue', async () => {
  const { doctor } = await createSubmittedVisit();
  await createVisit(server, {
    doctor,
    patient: await createPatient(server, { full_name: 'Hoda Samir' }),
    status: 'payment_submitted',
    startsAt: '2027-03-09T17:00:00+02:00',
  });
  await openFirstPayment();

  await pressButton('Confirm payment');

  expect(await screen.findByText('Payment 1 of 1')).toBeOnTheScreen();
  expect(await screen.findByText('Hoda Samir')).toBeOnTheScreen();
});

test('a ready-made reason reaches the patient in both languages', async () => {
  const { fetchAppointment } = await createSubmittedVisit();
  await openFirstPayment();

  await pressButton('Reject');
  await pressControl('radio', 'Wrong amount');
  await pressButton('Reject receipt');

  await screen.findByText('No receipts waiting');
  expect((await fetchAppointment()).payment?.reject_reason).toBe(
    'المبلغ المحوَّل لا يطابق سعر الكشف\nThe amount you sent doesn’t match the fee',
  );
});

test('choosing ready-made reasons keeps the typed text', async () => {
  await createSubmittedVisit();
  await openFirstPayment();
  await pressButton('Reject');
  await userEvent.paste(screen.getByLabelText('Reason'), 'EGP 50 short');

  await pressControl('radio', 'Unreadable');
  await pressControl('radio', 'Wrong amount');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
    'المبلغ المحوَّل لا يطابق سعر الكشف\nThe amount you sent doesn’t match the fee\nEGP 50 short',
  );
});

test('a rejection needs a reason', async () => {
  await createSubmittedVisit();
  await openFirstPayment();

  await pressButton('Reject');
  await pressButton('Reject receipt');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('the second reviewer is told that a colleague has decided', async () => {
  const { payment } = await createSubmittedVisit();
  const colleague = await createStaff(server);
  await openFirstPayment();
  await pressButton('Reject');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Blurred');

  await act(() =>
    colleague.api.post('/staff/payments/{id}/confirm', {
      path: { id: payment.id },
    }),
  );
  await pressButton('Reject receipt');

  expect(
    await screen.findByText('A colleague has already handled this.'),
  ).toBeOnTheScreen();
});

test('confirming the receipt of an expired hold opens a refund', async () => {
  await submitProof(await createVisit(server, { status: 'expired' }));
  await openFirstPayment();

  await pressButton('Confirm and refund');
  await pressButton('Back to the queues');

  expect(
    await screen.findByRole('button', { name: 'Refunds, 1 waiting' }),
  ).toBeOnTheScreen();
});

test('a payment cannot be confirmed offline', async () => {
  await createSubmittedVisit();
  const services = await openFirstPayment();

  await act(() => services.connectivity.setOnline(false));

  expect(
    screen.getByRole('button', { name: 'Confirm payment' }),
  ).toBeDisabled();
});
