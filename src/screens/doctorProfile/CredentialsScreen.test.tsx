import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createDoctor } from '../../../dev/testing/users';

const server = setUpTestServer();

async function openStepper() {
  const doctor = await createDoctor(server, { status: 'draft' });
  const services = await renderApp(server, { user: doctor });
  await pressButton('Add your credentials');
  const nameInput = await screen.findByLabelText('Name in English');
  const fetchSavedName = async () =>
    (await doctor.api.get('/me/credentials')).full_name_en;
  return { services, nameInput, fetchSavedName };
}

async function openDraftAtLicenseStep() {
  const doctor = await createDoctor(server, { status: 'draft' });
  await doctor.api.put('/me/credentials/draft', {
    body: { full_name_ar: 'منى', full_name_en: 'Mona', sex: 'female' },
  });
  await renderApp(server, { user: doctor });
  await pressControl('tab', /Profile/);
  await pressButton('Finish your credentials');
}

async function openRejectedProfile() {
  const doctor = await createDoctor(server, { status: 'rejected' });
  await renderApp(server, { user: doctor });
  await pressControl('tab', /Profile/);
}

async function openCorrection() {
  await openRejectedProfile();
  await pressButton('Review and resubmit');
  await pressButton('Fix and resubmit');
}

test('an incomplete step shows an error at each required field', async () => {
  await openStepper();

  await pressButton('Continue');

  expect(await screen.findAllByText('This is required.')).toHaveLength(3);
});

test('an incomplete step says so beside the button, where the fields may be out of view', async () => {
  await openStepper();

  await pressButton('Continue');

  expect(
    await screen.findByText('Check the fields marked in red.'),
  ).toBeOnTheScreen();
});

test('typed text is saved as a draft', async () => {
  const { nameInput, fetchSavedName } = await openStepper();

  await userEvent.paste(nameInput, 'Mona Hassan');

  await screen.findByText('Draft saved');
  expect(await fetchSavedName()).toBe('Mona Hassan');
});

test('leaving the stepper saves the draft', async () => {
  const { nameInput, fetchSavedName } = await openStepper();

  await userEvent.paste(nameInput, 'Mona Hassan');
  await pressButton('Back');

  await waitFor(async () => expect(await fetchSavedName()).toBe('Mona Hassan'));
});

test('text typed offline is saved on reconnection', async () => {
  const { services, nameInput, fetchSavedName } = await openStepper();
  await act(() => services.connectivity.setOnline(false));
  await userEvent.paste(nameInput, 'Mona Hassan');
  await screen.findByText('Your draft isn’t saved yet');

  await act(() => services.connectivity.setOnline(true));

  await screen.findByText('Draft saved');
  expect(await fetchSavedName()).toBe('Mona Hassan');
});

test('text that is too long for the draft is not lost without a question', async () => {
  const { nameInput } = await openStepper();
  await userEvent.paste(nameInput, 'M'.repeat(101));

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a saved draft resumes at its first incomplete step', async () => {
  await openDraftAtLicenseStep();

  expect(await screen.findByText('Your license')).toBeOnTheScreen();
});

test('the back button goes to the previous step', async () => {
  await openDraftAtLicenseStep();
  await screen.findByText('Your license');

  await pressButton('Back');

  expect(await screen.findByDisplayValue('Mona')).toBeOnTheScreen();
});

test('"Finish later" leaves the stepper from a later step', async () => {
  await openDraftAtLicenseStep();

  await pressButton('Finish later');

  await waitFor(() => expect(screen.queryByText('Your license')).toBeNull());
  expect(screen.queryByText('Tell us who you are')).toBeNull();
});

test('a rejected doctor reads the reason', async () => {
  await openRejectedProfile();

  expect(
    await screen.findByText('The license photo is not readable.'),
  ).toBeOnTheScreen();
});

test('a step opened from the review returns to the review', async () => {
  await openCorrection();

  await pressButton('Edit: About you');
  await pressButton('Return to the review');

  expect(await screen.findByText('Check and send')).toBeOnTheScreen();
});

test('a resubmission returns a rejected doctor to review', async () => {
  await openCorrection();

  await pressButton('Resubmit');

  expect(
    await screen.findByText('We’re checking your license'),
  ).toBeOnTheScreen();
});
