import { screen, userEvent } from '@testing-library/react-native';
import { changeFee } from '../../../dev/testing/appointmentChanges';
import { createVisit } from '../../../dev/testing/appointments';
import {
  failWithTimeout,
  setUpRequestInterceptor,
} from '../../../dev/testing/interceptRequests';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import {
  createDoctor,
  createPatient,
  createUser,
  type TestUser,
} from '../../../dev/testing/users';

const server = setUpTestServer();
const interceptor = setUpRequestInterceptor();
const FIRST_SLOT = '2027-03-07T14:00:00+02:00';
const CONFIRM = 'Confirm and hold this time';

async function openFirstSlot(patient?: TestUser) {
  const doctor = await createDoctor(server);
  const user = patient ?? (await createPatient(server));
  await renderApp(server, { user });
  await pressButton(/2:00.PM/);
  return { doctor, patient: user };
}

async function listAppointments(patient: TestUser) {
  return (await patient.api.get('/appointments', { query: {} })).items;
}

test('Booking a slot', async () => {
  const { doctor, patient } = await openFirstSlot();

  await pressButton(CONFIRM);

  expect(await screen.findByText('Send the transfer')).toBeOnTheScreen();
  expect(await listAppointments(patient)).toMatchObject([
    { status: 'pending_payment', starts_at: FIRST_SLOT },
  ]);
  const otherPatient = await createPatient(server);
  const slots = await otherPatient.api.get('/doctors/{id}/slots', {
    path: { id: doctor.id },
  });
  expect(slots.items.map(slot => slot.starts_at)).not.toContain(FIRST_SLOT);
});

test('Double booking refused', async () => {
  const { doctor, patient } = await openFirstSlot();
  await screen.findByText(CONFIRM);
  const { appointment } = await createVisit(server, {
    doctor,
    startsAt: FIRST_SLOT,
    status: 'pending_payment',
  });

  await pressButton(CONFIRM);

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  expect(appointment.status).toBe('pending_payment');
  expect(await listAppointments(patient)).toEqual([]);
});

test('keeps the reason when another time replaces a taken one', async () => {
  const { doctor, patient } = await openFirstSlot();
  await userEvent.paste(
    await screen.findByLabelText('Reason for the visit'),
    ' Chest pain ',
  );
  await createVisit(server, {
    doctor,
    startsAt: FIRST_SLOT,
    status: 'pending_payment',
  });
  await pressButton(CONFIRM);

  await pressButton('Choose another time');
  await pressButton(/7 Mar, 6:00.PM/);
  await pressButton(CONFIRM);

  await screen.findByText('Send the transfer');
  expect(await listAppointments(patient)).toMatchObject([
    { reason: 'Chest pain', starts_at: '2027-03-07T18:00:00+02:00' },
  ]);
});

test('gives the patient their own hold when a timed-out booking is retried', async () => {
  const { patient } = await openFirstSlot();
  await screen.findByText(CONFIRM);
  interceptor.setHandler(async (config, sendRequest) => {
    const response = await sendRequest();
    return config.method === 'post'
      ? failWithTimeout(config, sendRequest)
      : response;
  });
  await pressButton(CONFIRM);
  await screen.findByText(/The connection is too slow/);
  interceptor.setHandler(null);

  await pressButton(CONFIRM);

  expect(await screen.findByText('Send the transfer')).toBeOnTheScreen();
  expect(await listAppointments(patient)).toHaveLength(1);
});

test('asks again when the fee has changed', async () => {
  const { doctor } = await openFirstSlot();
  await screen.findByText(CONFIRM);
  await changeFee(doctor, 500);

  await pressButton(CONFIRM);

  expect(
    await screen.findByRole('button', { name: 'Confirm for EGP 500' }),
  ).toBeOnTheScreen();
});

test('refuses a reason of more than 500 characters at its field', async () => {
  await openFirstSlot();

  await userEvent.paste(
    await screen.findByLabelText('Reason for the visit'),
    'ع'.repeat(501),
  );

  expect(
    await screen.findByText('This is too long. Shorten it.'),
  ).toBeOnTheScreen();
});

test('asks before a typed reason is lost', async () => {
  await openFirstSlot();
  await userEvent.paste(
    await screen.findByLabelText('Reason for the visit'),
    'Chest pain',
  );

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('warns that a slot within 12 hours cannot be changed', async () => {
  await openFirstSlot();

  expect(await screen.findByText(/less than 12 hours away/)).toBeOnTheScreen();
});

test('offers the first slot that can be confirmed when the team is away', async () => {
  await server.setClock('2027-03-11T22:00:00+02:00');
  await openFirstSlot();

  await pressButton(/Switch to Sun 14 Mar, 2:00.PM/);

  expect(await screen.findByText('Sun 14 Mar, 2:00 PM')).toBeOnTheScreen();
  expect(screen.queryByText(/can’t confirm a transfer/)).toBeNull();
});

test('asks for a profile before the first booking', async () => {
  await openFirstSlot(await createUser(server, 'patient'));

  expect(await screen.findByLabelText(/Full name/)).toBeOnTheScreen();
});

test('holds a slot in two taps from Doctors', async () => {
  await createDoctor(server);
  await renderApp(server, { user: await createPatient(server) });

  await pressButton(/2:00.PM/);
  await pressButton(CONFIRM);

  expect(await screen.findByText(/Your time is held until/)).toBeOnTheScreen();
});

test('names the deadline to pay before the slot is held', async () => {
  await openFirstSlot();

  expect(
    await screen.findByText(/We hold the time until today, 1:00.PM/),
  ).toBeOnTheScreen();
});

test('changes the time without leaving the screen', async () => {
  await openFirstSlot();

  await pressButton('Change time');
  await pressButton(/7 Mar, 6:00.PM/);

  expect(await screen.findByText('Today, 6:00 PM')).toBeOnTheScreen();
});

test('leads to the appointments when too many are unconfirmed', async () => {
  const { doctor, patient } = await openFirstSlot();
  for (const day of ['08', '09', '10']) {
    await createVisit(server, {
      doctor,
      patient,
      startsAt: `2027-03-${day}T17:00:00+02:00`,
      status: 'pending_payment',
    });
  }
  await pressButton(CONFIRM);

  await pressButton('View my appointments');

  expect(await screen.findAllByText('Payment due')).toHaveLength(3);
});

test('confirms a booking with a haptic', async () => {
  await createDoctor(server);
  const { haptics } = await renderApp(server, {
    user: await createPatient(server),
  });
  await pressButton(/2:00.PM/);

  await pressButton(CONFIRM);

  await screen.findByText('Send the transfer');
  expect(haptics.triggerFeedback).toHaveBeenCalledWith('success');
});
