import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { openTab, pressButton } from '../../../dev/testing/screenActions';
import {
  createPatient,
  createStaff,
  createUser,
} from '../../../dev/testing/users';

const server = setUpTestServer();

async function chooseRole(name: RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
  await pressButton('Continue');
}

test('a new user signs in, chooses patient and reaches Doctors', async () => {
  await renderApp(server, { subject: 'new-user' });

  await pressButton('Continue with Google');
  await chooseRole(/I want to see a doctor/);

  expect(
    await screen.findByRole('tab', { name: 'Doctors', selected: true }),
  ).toBeOnTheScreen();
});

test('staff reach their own stack without choosing a role', async () => {
  await renderApp(server, { subject: (await createStaff(server)).subject });

  await pressButton('Continue with Google');

  expect(
    await screen.findByRole('button', { name: 'Settings' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('cancelling the account chooser shows no error', async () => {
  await renderApp(server);

  await pressButton('Continue with Apple');

  expect(
    await screen.findByRole('button', {
      name: 'Continue with Apple',
      disabled: false,
    }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Try again/)).toBeNull();
});

test('a refused identity token is explained', async () => {
  const services = await renderApp(server);
  services.identity.signIn.mockResolvedValue({
    provider: 'google',
    idToken: 'malformed',
  });

  await pressButton('Continue with Google');

  expect(
    await screen.findByText(/We couldn’t confirm your account/),
  ).toBeOnTheScreen();
});

test('sign-in is disabled offline, with a notice', async () => {
  await renderApp(server, { isOnline: false });

  expect(
    await screen.findByText('Connect to the internet to sign in.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Continue with Google' }),
  ).toBeDisabled();
});

test('the language toggle switches to Arabic', async () => {
  await renderApp(server);

  await pressButton('العربية');

  expect(await screen.findByText('المتابعة باستخدام Google')).toBeOnTheScreen();
});

test('the role can change until a profile is saved', async () => {
  await renderApp(server, { user: await createUser(server, 'patient') });
  await openTab('Settings');

  await pressButton(/Change account type/);
  await chooseRole(/I am a doctor/);

  expect(
    await screen.findByRole('tab', { name: 'Profile', selected: true }),
  ).toBeOnTheScreen();
});

test('a saved profile locks the role', async () => {
  await renderApp(server, { user: await createPatient(server) });

  await openTab('Settings');

  await screen.findByText('Omar Fathy');
  expect(screen.queryByText('Change account type')).toBeNull();
});
