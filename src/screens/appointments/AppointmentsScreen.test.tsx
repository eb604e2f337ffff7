import { screen } from '@testing-library/react-native';
import { createVisit, submitProof } from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createPatient, type TestUser } from '../../../dev/testing/users';

const server = setUpTestServer();

async function openAppointments(patient: TestUser) {
  await renderApp(server, { user: patient });
  await pressControl('tab', 'Appointments');
}

test('leads from the empty list to the doctors', async () => {
  await openAppointments(await createPatient(server));
  await screen.findByText('No appointments yet.');

  await pressButton('Find a doctor');

  expect(await screen.findByLabelText('Name or specialty')).toBeOnTheScreen();
});

test('lists a cancelled visit under Past', async () => {
  const { patient } = await createVisit(server, { status: 'cancelled' });
  await openAppointments(patient);
  await screen.findByText('Nothing coming up');

  await pressControl('tab', 'Past');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('updates a status without a refresh', async () => {
  const visit = await createVisit(server, { status: 'pending_payment' });
  await openAppointments(visit.patient);
  await screen.findByText('Payment due');

  await submitProof(visit);

  expect(await screen.findByText('In review')).toBeOnTheScreen();
});

test('points from Upcoming to a refund that needs an account', async () => {
  const { patient } = await createVisit(server, { status: 'cancelled' });
  await openAppointments(patient);
  await screen.findByText('We owe you EGP 450');

  await pressButton('Add an account');

  expect(await screen.findByText('Refund due')).toBeOnTheScreen();
});

test('says that the receipt of an expired hold is still in review', async () => {
  const visit = await createVisit(server, { status: 'expired' });
  await submitProof(visit);
  await openAppointments(visit.patient);

  await pressControl('tab', 'Past');

  expect(
    await screen.findByText(/still checking your receipt/),
  ).toBeOnTheScreen();
});
