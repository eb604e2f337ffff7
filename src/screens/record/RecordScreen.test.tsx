import { screen } from '@testing-library/react-native';

import {
  createVisit,
  signOutcome,
  type TestVisit,
} from '../../../dev/testing/appointments';
import type { FakeServices } from '../../../dev/testing/createFakeServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { openTab, pressButton } from '../../../dev/testing/screenActions';
import { createDoctor } from '../../../dev/testing/users';

const server = setUpTestServer();
let visit: TestVisit;

beforeEach(async () => {
  const doctor = await createDoctor(server, {
    credentials: { syndicate_no: '184302' },
  });
  visit = await createVisit(server, { status: 'completed', doctor });
});

async function openRecord(): Promise<FakeServices> {
  const services = await renderApp(server, { user: visit.patient });
  await openTab('Record');
  return services;
}

async function signCorrectedOutcome(): Promise<void> {
  const original = await signOutcome(visit, { diagnosis: 'First diagnosis' });
  await signOutcome(visit, {
    diagnosis: 'Second diagnosis',
    corrects_outcome_id: original.id,
  });
}

function readRecordAsDoctor(): Promise<unknown> {
  return visit.doctor.api.get('/outcomes', {
    query: { patient_id: visit.patient.id },
  });
}

test('an open Record shows a newly signed outcome without a refresh', async () => {
  await openRecord();
  await screen.findByText('Nothing here yet');

  await signOutcome(visit, { diagnosis: 'Migraine' });

  expect(await screen.findByText('Migraine')).toBeOnTheScreen();
});

test("shares an outcome as text, with the doctor's name and syndicate number", async () => {
  await signOutcome(visit, { follow_up: '' });
  const { sharing } = await openRecord();
  await pressButton(/High blood pressure/);

  await pressButton('Share as text');

  expect(sharing.shareText.mock.lastCall?.[0].split('\n')).toEqual([
    'Visit outcome from Tammeni',
    '',
    'Patient: Omar Fathy',
    'Date of birth: 12 May 1974',
    'Visit: 8 March 2027',
    '',
    'Diagnosis:',
    'High blood pressure, stage 1',
    '',
    'Prescriptions:',
    '- Amlodipine',
    '  Dose: 5 mg, once a day',
    '  Duration: 30 days',
    '',
    'Advice:',
    'Less salt, and a 30-minute walk on five days a week.',
    '',
    'Dr. Mona Hassan, Cardiology',
    'Syndicate no.: 184302',
    expect.stringMatching(/^Signed 8 March 2027, 5:3\d\sPM$/),
  ]);
});

test('a superseded outcome says so in its shared text', async () => {
  await signCorrectedOutcome();
  const { sharing } = await openRecord();
  await pressButton(/First diagnosis/);

  await pressButton('Share as text');

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('A signed correction has replaced this outcome.'),
  );
});

test('a superseded outcome leads to its correction', async () => {
  await signCorrectedOutcome();
  await openRecord();
  await pressButton(/First diagnosis/);

  await pressButton('Open the correction');

  await screen.findByText('This outcome corrects an earlier one.');
  expect(screen.getByText('Second diagnosis')).toBeOnTheScreen();
});

test("Book a follow-up opens the doctor's times", async () => {
  await signOutcome(visit);
  await openRecord();
  await pressButton(/High blood pressure/);

  await pressButton('Book a follow-up');

  expect(await screen.findByText('Choose a time')).toBeOnTheScreen();
});

test("revoking ends the doctor's access", async () => {
  await openRecord();
  await pressButton(/Care team/);

  await pressButton('Revoke access');
  await pressButton('Yes, revoke');

  await screen.findByText('No access');
  await expect(readRecordAsDoctor()).rejects.toMatchObject({
    code: 'record_not_shared',
  });
});

test('the patient can give access again', async () => {
  await visit.patient.api.delete('/care-team/{doctor_id}', {
    path: { doctor_id: visit.doctor.id },
  });
  await openRecord();
  await pressButton(/Care team/);

  await pressButton('Give access again');

  await screen.findByText('Has access');
  await expect(readRecordAsDoctor()).resolves.toBeDefined();
});

test('the care team shows when a doctor last opened the record', async () => {
  await readRecordAsDoctor();
  await openRecord();

  await pressButton(/Care team/);

  expect(await screen.findByText(/^Today, 5:3\d\sPM$/)).toBeOnTheScreen();
});
