import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createVisit } from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import { setUpTestServer } from '../../../dev/testing/testServer';
import {
  fillField,
  openTab,
  pressButton,
} from '../../../dev/testing/screenActions';
import {
  createPatient,
  createStaff,
  signIn,
  type TestUser,
} from '../../../dev/testing/users';

const LATIN_LETTER = /[a-z]/i;

const server = setUpTestServer();

async function chooseLanguage(
  rowName: RegExp,
  languageName: string,
): Promise<void> {
  await pressButton(rowName);
  await userEvent.press(
    await screen.findByRole('radio', { name: languageName }),
  );
}

async function openDeletion(user: TestUser): Promise<void> {
  await renderApp(server, { user });
  await openTab('Settings');
  await pressButton(/Delete account/);
}

async function confirmDeletion(): Promise<void> {
  await pressButton('Delete my account');
  await pressButton('Yes, delete it');
  await screen.findByText('Your account has been deleted.');
}

test('Arabic layout', async () => {
  const patient = await createPatient(server, { full_name: 'عمر فتحي' });
  const services = await renderApp(server, { user: patient, locale: 'en' });
  await openTab('Settings');

  await chooseLanguage(/Language/, 'العربية');

  await screen.findByRole('tab', { name: 'الإعدادات' });
  expect(screen.getByTestId('direction-root')).toHaveStyle({
    direction: 'rtl',
  });
  expect(services.locale.applyLocale).toHaveBeenCalledWith('ar');
  expect(screen.queryAllByText(LATIN_LETTER)).toEqual([]);
  expect(screen.queryAllByLabelText(LATIN_LETTER)).toEqual([]);
});

test("the app's language outlasts a cold start on a phone in the other language", async () => {
  const { deviceStorage } = await renderApp(server, {
    user: await createPatient(server),
    locale: 'ar',
  });
  await openTab('الإعدادات');
  await chooseLanguage(/اللغة/, 'English');
  await screen.unmount();

  await renderApp(server, { deviceStorage, locale: 'ar' });

  await screen.findByRole('tab', { name: 'Settings' });
  expect(screen.getByTestId('direction-root')).toHaveStyle({
    direction: 'ltr',
  });
});

test("the server learns the app's language", async () => {
  const patient = await createPatient(server);
  await patient.api.patch('/me', { body: { locale: 'ar' } });

  await renderApp(server, { user: patient, locale: 'en' });

  await waitFor(async () =>
    expect((await patient.api.get('/me')).locale).toBe('en'),
  );
});

test("shows the app's version", async () => {
  await renderApp(server, { user: await createPatient(server) });

  await openTab('Settings');

  expect(await screen.findByText(/1\.0\.0 \(1\)/)).toBeOnTheScreen();
});

test("copies the account's id", async () => {
  const patient = await createPatient(server);
  const { clipboard } = await renderApp(server, { user: patient });
  await openTab('Settings');

  await pressButton(/Account ID/);

  expect(clipboard.copyText).toHaveBeenCalledWith(patient.id);
});

test("exports the patient's data as one JSON file", async () => {
  const { sharing } = await renderApp(server, {
    user: await createPatient(server),
  });
  await openTab('Settings');

  await pressButton(/Export my data/);

  await waitFor(() => expect(sharing.shareJsonFile).toHaveBeenCalled());
  expect(
    JSON.parse(sharing.shareJsonFile.mock.lastCall?.[0].content ?? ''),
  ).toMatchObject({
    patient_profile: { full_name: 'Omar Fathy' },
  });
});

test('deletion first lists what it cancels, refunds and retains', async () => {
  await openDeletion((await createVisit(server)).patient);

  expect(
    await screen.findByText('Your upcoming appointment is cancelled.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/We refund EGP\s450/)).toBeOnTheScreen();
  expect(screen.getByText(/Signed outcomes .* are retained/)).toBeOnTheScreen();
});

test('the refund goes to the destination given before deletion', async () => {
  await openDeletion((await createVisit(server)).patient);
  await pressButton('Add your account or wallet');
  await fillField('Your InstaPay address or number', 'omar@instapay');
  await pressButton('Save');
  await screen.findByText('omar@instapay');

  await confirmDeletion();

  const { items } = await (await createStaff(server)).api.get('/staff/refunds');
  expect(items[0]?.refund.destination).toEqual({
    method: 'instapay',
    address: 'omar@instapay',
  });
});

test('a missing refund destination does not block deletion', async () => {
  const { patient } = await createVisit(server);
  await openDeletion(patient);

  await confirmDeletion();

  expect((await signIn(server, patient.subject)).id).not.toBe(patient.id);
});
