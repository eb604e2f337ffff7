import { screen } from '@testing-library/react-native';

import {
  addMinutes,
  createVisit,
  signOutcome,
  type TestVisit,
} from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { openTab, pressButton } from '../../../dev/testing/screenActions';
import { createDoctor } from '../../../dev/testing/users';

const server = setUpTestServer();

async function getStatus({ patient, appointment }: TestVisit): Promise<string> {
  return (
    await patient.api.get('/appointments/{id}', {
      path: { id: appointment.id },
    })
  ).status;
}

async function joinAsDoctorAlone(
  visit: TestVisit,
  minutesAfterStart: number,
): Promise<void> {
  await server.setClock(
    addMinutes(visit.appointment.starts_at, minutesAfterStart),
  );
  await visit.doctor.api.post('/appointments/{id}/join', {
    path: { id: visit.appointment.id },
  });
}

/** Books a second visit of a patient whose first has a signed outcome. */
async function createFollowUp(): Promise<TestVisit> {
  const firstVisit = await createVisit(server, { status: 'completed' });
  await signOutcome(firstVisit, { diagnosis: 'Earlier diagnosis' });
  return createVisit(server, {
    ...firstVisit,
    startsAt: '2027-03-10T17:00:00+02:00',
  });
}

test("a new booking appears with the patient's name and reason, without a refresh", async () => {
  const doctor = await createDoctor(server);
  await renderApp(server, { user: doctor });
  await screen.findByText('No upcoming visits');

  await createVisit(server, { doctor, reason: 'Palpitations at night' });

  expect(await screen.findByText('Palpitations at night')).toBeOnTheScreen();
  expect(screen.getByText('Omar Fathy')).toBeOnTheScreen();
});

test('Join says when it opens, by the clock of the server', async () => {
  const { doctor, appointment } = await createVisit(server);
  await server.setClock(addMinutes(appointment.starts_at, -20));

  await renderApp(server, { user: doctor });

  expect(
    await screen.findByRole('button', { name: /Join opens at 4:50\sPM/ }),
  ).toBeDisabled();
});

test('Join is enabled inside the join window', async () => {
  const { doctor, appointment } = await createVisit(server);
  await server.setClock(addMinutes(appointment.starts_at, -9));

  await renderApp(server, { user: doctor });

  expect(
    await screen.findByRole('button', { name: 'Join call' }),
  ).toBeEnabled();
});

test('a completed visit without an outcome is listed under To sign', async () => {
  const { doctor } = await createVisit(server, { status: 'completed' });
  await renderApp(server, { user: doctor });
  await screen.findByText('No upcoming visits');

  await openTab('To sign');

  expect(await screen.findByText('Omar Fathy')).toBeOnTheScreen();
});

test('Past marks a completed visit whose outcome is not signed', async () => {
  const { doctor } = await createVisit(server, { status: 'completed' });
  await renderApp(server, { user: doctor });

  await openTab('Past');

  expect(await screen.findByText('Not signed yet')).toBeOnTheScreen();
});

test("a visit shows the patient's sex, age and shared outcomes", async () => {
  await renderApp(server, { user: (await createFollowUp()).doctor });

  await pressButton(/Omar Fathy/);

  expect(await screen.findByText('Earlier diagnosis')).toBeOnTheScreen();
  expect(screen.getByText('Male, 52 years')).toBeOnTheScreen();
});

test('revoking access removes the record from an open visit', async () => {
  const { doctor, patient } = await createFollowUp();
  await renderApp(server, { user: doctor });
  await pressButton(/Omar Fathy/);
  await screen.findByText('Earlier diagnosis');

  await patient.api.delete('/care-team/{doctor_id}', {
    path: { doctor_id: doctor.id },
  });

  expect(await screen.findByText('Record not shared')).toBeOnTheScreen();
  expect(screen.queryByText('Earlier diagnosis')).toBeNull();
});

test('the doctor reports that they cannot attend', async () => {
  await renderApp(server, { user: (await createVisit(server)).doctor });
  await pressButton(/Omar Fathy/);

  await pressButton('I can’t attend');
  await pressButton('Yes, I can’t attend');

  expect(
    await screen.findByText(/You told us you can’t attend/),
  ).toBeOnTheScreen();
});

test('the doctor completes a visit that both joined', async () => {
  const visit = await createVisit(server, { status: 'in_progress' });
  await renderApp(server, { user: visit.doctor });
  await pressButton('Visit and record');

  await pressButton('Mark as completed');
  await pressButton('Yes, it’s completed');

  await screen.findByText('Visit completed');
  expect(await getStatus(visit)).toBe('completed');
});

test('a no-show is not offered in the first 15 minutes', async () => {
  const visit = await createVisit(server);
  await joinAsDoctorAlone(visit, 5);
  await renderApp(server, { user: visit.doctor });

  await pressButton('Visit and record');

  await screen.findByText(/in the call at 5:15\sPM or later/);
  expect(screen.queryByText('Mark as no-show')).toBeNull();
});

test('the doctor marks a no-show after waiting 15 minutes', async () => {
  const visit = await createVisit(server);
  await joinAsDoctorAlone(visit, 15);
  await renderApp(server, { user: visit.doctor });
  await pressButton('Visit and record');

  await pressButton('Mark as no-show');
  await pressButton('Yes, mark as no-show');

  await screen.findByText('The patient didn’t join this visit.');
  expect(await getStatus(visit)).toBe('no_show');
});

test('shows that a patient is waiting, without a refresh', async () => {
  const { patient, doctor, appointment } = await createVisit(server);
  await server.setClock(appointment.starts_at);
  await renderApp(server, { user: doctor });
  await screen.findByText('Omar Fathy');

  await patient.api.post('/appointments/{id}/join', {
    path: { id: appointment.id },
  });

  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
});
