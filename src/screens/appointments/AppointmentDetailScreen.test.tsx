import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  proposeDoctor,
  reportAbsence,
} from '../../../dev/testing/appointmentChanges';
import {
  addMinutes,
  createVisit,
  DEFAULT_START,
  type TestVisit,
} from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';

const server = setUpTestServer();
const TEN_HOURS_BEFORE_START = addMinutes(DEFAULT_START, -600);

async function openDetail(
  { patient }: TestVisit,
  scope: 'Upcoming' | 'Past' = 'Upcoming',
) {
  const services = await renderApp(server, { user: patient });
  await pressControl('tab', 'Appointments');
  await pressControl('tab', scope);
  await pressButton('Details');
  await screen.findByText('Reference');
  return services;
}

function getAppointment({ patient, appointment }: TestVisit) {
  return patient.api.get('/appointments/{id}', {
    path: { id: appointment.id },
  });
}

test('Late cancel blocked', async () => {
  const visit = await createVisit(server);
  await server.setClock(TEN_HOURS_BEFORE_START);
  await openDetail(visit);

  await pressButton('Cancel appointment');

  expect(
    await screen.findByText(/up to 12 hours before the start/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Yes, cancel it')).toBeNull();
  expect(await getAppointment(visit)).toMatchObject({ status: 'confirmed' });
});

test('Join window', async () => {
  const visit = await createVisit(server);
  await server.setClock(addMinutes(DEFAULT_START, -20));
  await openDetail(visit);
  expect(
    screen.getByRole('button', { name: /Join opens at 4:50.PM/ }),
  ).toBeDisabled();

  await screen.unmount();
  await server.setClock(addMinutes(DEFAULT_START, -9));
  await openDetail(visit);

  expect(screen.getByRole('button', { name: 'Join call' })).toBeEnabled();
});

test('Reassignment accepted', async () => {
  const visit = await createVisit(server);
  const { localNotifications } = await openDetail(visit);
  await pressButton('Turn on');
  await waitFor(() => expect(screen.queryByText('Turn on')).toBeNull());
  const newDoctor = await proposeDoctor(server, visit);
  await waitFor(() =>
    expect(localNotifications.getDisplayed()).toMatchObject([
      { title: 'We suggest another doctor' },
    ]),
  );

  await pressButton('Accept');

  await screen.findByText('Your visit is now with Dr. Karim Adel');
  expect(screen.getByText('Dr. Karim Adel')).toBeOnTheScreen();
  expect(screen.queryByText('Dr. Mona Hassan')).toBeNull();
  expect(await getAppointment(visit)).toMatchObject({
    doctor_id: newDoctor.id,
  });
});

test('keeps the doctor when the proposal is declined', async () => {
  const visit = await createVisit(server);
  await proposeDoctor(server, visit);
  await openDetail(visit);

  await pressButton('Decline');

  await screen.findByText('Your appointment stays as it was');
  expect(await getAppointment(visit)).toMatchObject({
    doctor_id: visit.doctor.id,
  });
});

test('explains an Accept that fails because the proposed doctor was booked', async () => {
  const visit = await createVisit(server);
  const newDoctor = await proposeDoctor(server, visit);
  await openDetail(visit);
  await createVisit(server, { doctor: newDoctor, status: 'pending_payment' });

  await pressButton('Accept');

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
});

test.each([
  ['pending_payment', 'Upcoming', 'Your time is held'],
  ['payment_submitted', 'Upcoming', 'We’re checking your transfer'],
  ['confirmed', 'Upcoming', 'Your visit is confirmed'],
  ['in_progress', 'Upcoming', /Your visit is in progress|is waiting for you/],
  ['completed', 'Past', 'Your visit is complete'],
  ['cancelled', 'Past', 'This appointment is cancelled'],
  ['no_show', 'Past', 'You missed this visit'],
  ['expired', 'Past', 'This hold has ended'],
] as const)('explains the status %s', async (status, scope, heading) => {
  await openDetail(await createVisit(server, { status }), scope);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('shows the refund that is due after cancelling a paid visit', async () => {
  await openDetail(await createVisit(server));

  await pressButton('Cancel appointment');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Refund due')).toBeOnTheScreen();
});

test('saves where to send a refund', async () => {
  const visit = await createVisit(server, { status: 'cancelled' });
  await openDetail(visit, 'Past');

  await pressButton('Add an account');
  await userEvent.paste(
    screen.getByLabelText('Your InstaPay address or number'),
    'omar@instapay',
  );
  await pressButton('Save');

  await screen.findByText('Account saved');
  expect(await getAppointment(visit)).toMatchObject({
    refund: { destination: { address: 'omar@instapay' } },
  });
});

test('releases an unpaid hold within 12 hours', async () => {
  const visit = await createVisit(server, { status: 'pending_payment' });
  await server.setClock(TEN_HOURS_BEFORE_START);
  await openDetail(visit);

  await pressButton('Cancel appointment');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('This hold has ended')).toBeOnTheScreen();
});

test('cancels within 12 hours when the doctor cannot attend', async () => {
  const visit = await createVisit(server);
  await server.setClock(TEN_HOURS_BEFORE_START);
  await reportAbsence(visit);
  await openDetail(visit);

  await pressButton('Cancel appointment');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Refund due')).toBeOnTheScreen();
});

test('reschedules a paid visit', async () => {
  const visit = await createVisit(server);
  await openDetail(visit);

  await pressButton(/Reschedule/);
  await pressControl('tab', /Tuesday 9 March/);
  await pressControl('radio', /3:00.PM/);
  await pressButton(/Move to/);

  expect(await screen.findByText('Tue 9 Mar, 3:00 PM')).toBeOnTheScreen();
  expect(await getAppointment(visit)).toMatchObject({
    status: 'confirmed',
    starts_at: '2027-03-09T15:00:00+02:00',
  });
});

test('keeps the old time when the new one was just taken', async () => {
  const visit = await createVisit(server);
  await openDetail(visit);
  await pressButton(/Reschedule/);
  await pressControl('radio', /3:00.PM/);
  await createVisit(server, {
    doctor: visit.doctor,
    startsAt: '2027-03-07T15:00:00+02:00',
    status: 'pending_payment',
  });

  await pressButton(/Move to/);

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  expect(await getAppointment(visit)).toMatchObject({
    starts_at: DEFAULT_START,
  });
});

test('reschedules to a time within 12 hours', async () => {
  await openDetail(await createVisit(server));
  await pressButton(/Reschedule/);
  await pressControl('radio', /3:00.PM/);

  await pressButton(/Move to today/);

  expect(await screen.findByText('Appointment moved')).toBeOnTheScreen();
});

test('closes the slot picker when the appointment is cancelled elsewhere', async () => {
  const visit = await createVisit(server);
  await openDetail(visit);
  await pressButton(/Reschedule/);

  await visit.patient.api.post('/appointments/{id}/cancel', {
    path: { id: visit.appointment.id },
  });

  expect(await screen.findByText(/can no longer be moved/)).toBeOnTheScreen();
});

test('gives the confirmation hours while the transfer is in review', async () => {
  await openDetail(await createVisit(server, { status: 'payment_submitted' }));

  expect(await screen.findByText(/Sun–Thu, 9:00.AM/)).toBeOnTheScreen();
});

test('says that a confirmed visit is paid', async () => {
  await openDetail(await createVisit(server));

  expect(screen.getByText('Paid')).toBeOnTheScreen();
});

test('takes the receipt of a hold whose doctor cannot attend', async () => {
  const visit = await createVisit(server, { status: 'pending_payment' });
  await reportAbsence(visit);
  await openDetail(visit);

  await pressButton(/Already transferred/);

  expect(await screen.findByText('Add the receipt')).toBeOnTheScreen();
});

test('promises no refund when an unpaid hold expires under the cancel sheet', async () => {
  await openDetail(await createVisit(server, { status: 'pending_payment' }));
  await pressButton('Cancel appointment');

  await server.setClock(addMinutes(DEFAULT_START, -60));

  await screen.findByText(/Already transferred\?/, {
    includeHiddenElements: true,
  });
  expect(screen.queryByText(/refund EGP 450/)).toBeNull();
});
