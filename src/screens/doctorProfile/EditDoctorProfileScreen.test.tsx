import { screen, userEvent } from '@testing-library/react-native';

import { createVisit } from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createDoctor, type TestUser } from '../../../dev/testing/users';

const server = setUpTestServer();

async function openEditor(user: TestUser) {
  await renderApp(server, { user });
  await pressControl('tab', /Profile/);
  await pressButton(/Edit profile/);
}

async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

test('a new fee applies at once', async () => {
  const doctor = await createDoctor(server);
  await openEditor(doctor);

  await fillField('Fee per visit in EGP', '٥٠٠');
  await pressButton('Save');

  await screen.findByText(/Your profile is live/);
  expect(await doctor.api.get('/me/credentials')).toMatchObject({
    status: 'verified',
    fee_egp: 500,
  });
});

test('a new name returns the doctor to review after a warning', async () => {
  await openEditor(await createDoctor(server));

  await fillField('Name in English', 'Mona Hassan Ali');
  await pressButton('Save');
  await pressButton('Save and send for review');

  expect(await screen.findByText('In review')).toBeOnTheScreen();
});

test('the name is locked while an appointment is upcoming', async () => {
  const { doctor } = await createVisit(server);

  await openEditor(doctor);

  await screen.findByText(/only while you have no upcoming appointments/);
  expect(screen.queryByLabelText('Name in English')).toBeNull();
});

test('a bad fee gets an error at its field', async () => {
  await openEditor(await createDoctor(server));

  await fillField('Fee per visit in EGP', '0');
  await pressButton('Save');

  expect(
    await screen.findByText('This number is too small.'),
  ).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openEditor(await createDoctor(server));
  await fillField('Fee per visit in EGP', '500');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
