import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createVisit,
  signOutcome,
  type TestVisit,
} from '../../../dev/testing/appointments';
import type { FakeServices } from '../../../dev/testing/createFakeServices';
import { renderApp, type RenderOptions } from '../../../dev/testing/renderApp';
import { waitUntilStored } from '../../../dev/testing/storedData';
import { setUpTestServer } from '../../../dev/testing/testServer';
import {
  fillField,
  openTab,
  pressButton,
} from '../../../dev/testing/screenActions';
import type { Schemas } from '../../services/api/types';

const server = setUpTestServer();
let visit: TestVisit;

beforeEach(async () => {
  visit = await createVisit(server, { status: 'completed' });
});

async function openVisit(
  options: RenderOptions = { user: visit.doctor },
): Promise<FakeServices> {
  const services = await renderApp(server, options);
  await openTab('Past');
  await pressButton(/Omar Fathy/);
  return services;
}

async function openEditor(options?: RenderOptions): Promise<FakeServices> {
  const services = await openVisit(options);
  await pressButton('Write the outcome');
  await screen.findByLabelText('Diagnosis');
  return services;
}

async function previewAndSign(): Promise<void> {
  await pressButton('Preview');
  await pressButton('Sign');
  await pressButton('Sign and publish');
  await screen.findByText('Outcome signed');
}

async function listOutcomes(): Promise<Schemas['Outcome'][]> {
  const path = { id: visit.appointment.id };
  return (await visit.doctor.api.get('/appointments/{id}/outcomes', { path }))
    .items;
}

function saveDraftOnAnotherDevice(diagnosis: string): Promise<unknown> {
  return visit.doctor.api.post('/appointments/{id}/outcomes', {
    path: { id: visit.appointment.id },
    body: { diagnosis, prescriptions: [], advice: '', follow_up: '' },
  });
}

function revokeAccess(): Promise<unknown> {
  return visit.patient.api.delete('/care-team/{doctor_id}', {
    path: { doctor_id: visit.doctor.id },
  });
}

async function waitForDraft(diagnosis: string): Promise<void> {
  await waitFor(async () =>
    expect(await listOutcomes()).toMatchObject([
      { status: 'draft', diagnosis },
    ]),
  );
}

test('Signed outcome locked', async () => {
  await openEditor();
  await fillField('Diagnosis', 'Tension headache');
  await previewAndSign();

  await screen.findByRole('button', { name: 'Write a correction' });
  expect(screen.queryByLabelText('Diagnosis')).toBeNull();
  await expect(
    signOutcome(visit, { diagnosis: 'Edited' }),
  ).rejects.toMatchObject({ code: 'outcome_signed' });

  await screen.unmount();
  await renderApp(server, { user: visit.patient });
  await openTab('Record');
  expect(await screen.findByText('Tension headache')).toBeOnTheScreen();
});

test('an open editor locks when the outcome is signed on another device', async () => {
  await openEditor();

  await signOutcome(visit);

  expect(await screen.findByText('This outcome is signed')).toBeOnTheScreen();
});

test('a draft that changed after its preview is shown again and not signed', async () => {
  await openEditor();
  await fillField('Diagnosis', 'Tension headache');
  await pressButton('Preview');
  await pressButton('Sign');
  await saveDraftOnAnotherDevice('Migraine');

  await pressButton('Sign and publish');

  await screen.findByText(/changed on another device/);
  expect(screen.getByText('Migraine')).toBeOnTheScreen();
  expect(await listOutcomes()).toMatchObject([{ status: 'draft' }]);
});

test("the editor opens with the server's draft, not an older cached one", async () => {
  await saveDraftOnAnotherDevice('Tension');
  await openVisit();
  await screen.findByRole('button', { name: 'Continue the draft' });
  await saveDraftOnAnotherDevice('Tension headache');

  await pressButton('Continue the draft');

  expect(await screen.findByLabelText('Diagnosis')).toHaveDisplayValue(
    'Tension headache',
  );
});

test('saves the draft while the doctor types', async () => {
  await openEditor();

  await fillField('Diagnosis', 'Tension');

  await screen.findByText('Draft saved');
  await waitForDraft('Tension');
});

test('saves the last change when the doctor leaves at once', async () => {
  await openEditor();
  await fillField('Diagnosis', 'Tension');

  await pressButton('Back');

  await waitForDraft('Tension');
});

test('text typed offline survives a restart and then reaches the server', async () => {
  const services = await openEditor();
  await act(() => services.connectivity.setOnline(false));
  await fillField('Diagnosis', 'Typed offline');
  await waitUntilStored(
    services,
    `outcomeDraft.${visit.appointment.id}`,
    'Typed offline',
  );
  await screen.unmount();

  await openEditor({ deviceStorage: services.deviceStorage });

  expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue(
    'Typed offline',
  );
  await waitForDraft('Typed offline');
});

test('the preview needs a diagnosis', async () => {
  await openEditor();

  await pressButton('Preview');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('a dose needs the name of its medicine', async () => {
  await openEditor();
  await fillField('Diagnosis', 'Tension headache');
  await pressButton('Add a medicine');
  await fillField('Dose', '500 mg');

  await pressButton('Preview');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('signs the prescriptions that were filled in, and leaves out a blank one', async () => {
  await openEditor();
  await fillField('Diagnosis', 'Tension headache');
  await pressButton('Add a medicine');
  await fillField('Medicine name', 'Paracetamol');
  await fillField('Dose', '500 mg');
  await pressButton('Add a medicine');

  await previewAndSign();

  expect((await listOutcomes())[0]?.prescriptions).toEqual([
    { drug: 'Paracetamol', dose: '500 mg', duration: '' },
  ]);
});

test('a correction starts from the signed outcome and links it', async () => {
  const original = await signOutcome(visit);
  await openVisit();
  await pressButton('Write a correction');
  await fillField('Diagnosis', 'High blood pressure, stage 2');

  await previewAndSign();

  expect((await listOutcomes())[0]).toMatchObject({
    diagnosis: 'High blood pressure, stage 2',
    advice: original.advice,
    corrects_outcome_id: original.id,
  });
});

test('a doctor without access to the record signs, and the visit says so', async () => {
  await revokeAccess();
  await openEditor();
  await fillField('Diagnosis', 'Tension headache');

  await previewAndSign();

  expect(await screen.findByText(/You signed this outcome/)).toBeOnTheScreen();
});

test('a correction without access to the record asks for the whole outcome', async () => {
  await signOutcome(visit);
  await revokeAccess();
  await openVisit();

  await pressButton('Write a correction');

  expect(
    await screen.findByText(/Write the whole outcome again/),
  ).toBeOnTheScreen();
});

test('a discarded draft is gone from the server and the editor', async () => {
  await openEditor();
  await fillField('Diagnosis', 'Tension');
  await pressButton('Discard the draft');

  await pressButton('Yes, discard it');
  await pressButton('Write the outcome');

  expect(await screen.findByLabelText('Diagnosis')).toHaveDisplayValue('');
  expect(await listOutcomes()).toEqual([]);
});
