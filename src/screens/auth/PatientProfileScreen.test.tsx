import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  failWithTimeout,
  setUpRequestInterceptor,
} from '../../../dev/testing/interceptRequests';
import { renderApp } from '../../../dev/testing/renderApp';
import { setUpTestServer } from '../../../dev/testing/testServer';
import {
  fillField,
  openTab,
  pressButton,
} from '../../../dev/testing/screenActions';
import {
  createDoctor,
  createPatient,
  createUser,
  type TestUser,
} from '../../../dev/testing/users';

const server = setUpTestServer();
const interceptor = setUpRequestInterceptor();

async function openSetup(): Promise<TestUser> {
  const user = await createUser(server, 'patient');
  await renderApp(server, { user });
  await openTab('Settings');
  await pressButton(/Complete your profile/);
  return user;
}

async function fillProfile({
  birthDate = '1990-04-02',
  phone = '01012345678',
} = {}): Promise<void> {
  await fillField('Full name', ' Hoda Samir ');
  await pressButton('Date of birth');
  await fireEvent.changeText(
    screen.getByTestId('date-time-picker-input'),
    birthDate,
  );
  await userEvent.press(screen.getByTestId('date-time-picker-confirm'));
  await userEvent.press(screen.getByRole('radio', { name: 'Female' }));
  await fillField('Mobile number', phone);
}

async function giveConsent(): Promise<void> {
  await userEvent.press(screen.getByRole('checkbox', { name: /I agree/ }));
}

test('saves a profile that was typed with Arabic digits and stray spaces', async () => {
  const user = await openSetup();
  await fillProfile({ phone: '٠١٠ ١٢٣٤ ٥٦٧٨' });
  await giveConsent();

  await pressButton('Save');

  await screen.findByText('Your profile is saved');
  expect(await user.api.get('/me/patient-profile')).toMatchObject({
    full_name: 'Hoda Samir',
    birth_date: '1990-04-02',
    sex: 'female',
    phone: '+201012345678',
  });
});

test('consent starts unticked and is required', async () => {
  await openSetup();
  await fillProfile();

  await pressButton('Save');

  expect(
    await screen.findByText('We need your consent to continue.'),
  ).toBeOnTheScreen();
});

test('refuses an invalid number at its field', async () => {
  await openSetup();
  await fillProfile({ phone: '01312345678' });

  await pressButton('Save');

  expect(
    await screen.findByText(/Enter a valid mobile number/),
  ).toBeOnTheScreen();
});

test('refuses someone who turns 18 tomorrow', async () => {
  await openSetup();
  await fillProfile({ birthDate: '2009-03-08' });

  await pressButton('Save');

  expect(
    await screen.findByText('You must be 18 or older to use Tammeni.'),
  ).toBeOnTheScreen();
});

test('keeps what was typed when saving times out', async () => {
  await openSetup();
  await fillProfile();
  await giveConsent();
  interceptor.setHandler(failWithTimeout);

  await pressButton('Save');

  await screen.findByText('The connection is too slow. Try again.');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(' Hoda Samir ');
});

test('asks before discarding what was typed', async () => {
  await openSetup();
  await fillField('Full name', 'Hoda');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('setup returns to the chosen slot', async () => {
  await createDoctor(server);
  await renderApp(server, { user: await createUser(server, 'patient') });
  await pressButton(/2:30\sPM/);
  await fillProfile();
  await giveConsent();

  await pressButton('Save and continue');

  await screen.findByRole('button', { name: 'Confirm and hold this time' });
  expect(screen.getByText('Confirm booking')).toBeOnTheScreen();
  expect(screen.getByText(/2:30\sPM/)).toBeOnTheScreen();
});

test('a saved profile stays editable', async () => {
  await renderApp(server, { user: await createPatient(server) });
  await openTab('Settings');
  await pressButton(/Edit profile/);

  await fillField('Full name', 'Omar Fathy Ali');
  await pressButton('Save');

  expect(await screen.findByText('Omar Fathy Ali')).toBeOnTheScreen();
});
