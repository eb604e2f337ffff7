import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { reportAbsence } from '../../../dev/testing/appointmentChanges';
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
  createStaff,
} from '../../../dev/testing/users';

const server = setUpTestServer();
const interceptor = setUpRequestInterceptor();

const CANDIDATE_PAGE_SIZE = 5;

async function findByReference(reference: string) {
  await renderApp(server, { user: await createStaff(server) });
  await userEvent.paste(
    await screen.findByLabelText('Find by reference'),
    reference,
  );
}

/** Opens an appointment whose second page of candidates holds Dr. Karim Adel. */
async function openPagedCandidates() {
  const { appointment } = await createVisit(server);
  await createDoctor(server, {
    credentials: { full_name_en: 'Karim Adel', years_experience: 1 },
  });
  await Promise.all(
    Array.from({ length: CANDIDATE_PAGE_SIZE }, () => createDoctor(server)),
  );
  await findByReference(appointment.reference);
  await pressButton(/Omar Fathy/);
  await screen.findByText('Show more doctors');
}

test('an unknown reference finds nothing', async () => {
  await findByReference('TM-AAAAAA');

  expect(await screen.findByText('No appointment found')).toBeOnTheScreen();
});

test('an appointment without a free colleague says so', async () => {
  const { appointment } = await createVisit(server);
  await findByReference(` ${appointment.reference.toLowerCase()} `);

  await pressButton(/Omar Fathy/);

  expect(await screen.findByText(/^No other doctor/)).toBeOnTheScreen();
});

test('staff dial the patient from the appointment', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const patient = await createPatient(server, { phone: '01112345678' });
  const { appointment } = await createVisit(server, { patient });
  await findByReference(appointment.reference);
  await pressButton(/Omar Fathy/);

  await pressButton('Call the patient');

  expect(openUrl).toHaveBeenCalledWith('tel:+201112345678');
});

test('staff propose another doctor for an absent one', async () => {
  await reportAbsence(await createVisit(server));
  await createDoctor(server, { credentials: { full_name_en: 'Karim Adel' } });
  await renderApp(server, { user: await createStaff(server) });

  await pressButton('Reassign, 1 waiting');
  await pressButton(/Doctor can’t attend/);
  await pressButton('Propose Dr. Karim Adel');
  await pressButton('Send proposal');

  expect(
    await screen.findByText('We proposed Dr. Karim Adel.'),
  ).toBeOnTheScreen();
});

test('staff reach the colleagues past the first page', async () => {
  await openPagedCandidates();

  await pressButton('Show more doctors');

  expect(
    await screen.findByRole('button', { name: 'Propose Dr. Karim Adel' }),
  ).toBeOnTheScreen();
});

test('a page of colleagues that fails to load shows the error', async () => {
  await openPagedCandidates();
  interceptor.setHandler(failWithTimeout);

  await pressButton('Show more doctors');

  expect(
    await screen.findByText('The connection is too slow. Try again.'),
  ).toBeOnTheScreen();
});

test('staff open a partial refund with an amount in Arabic digits', async () => {
  const { patient, appointment } = await createVisit(server);
  await findByReference(appointment.reference);
  await pressButton(/Omar Fathy/);

  await pressButton('Open a refund');
  await userEvent.paste(screen.getByLabelText('Amount in EGP'), '٥٠');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Sent EGP 500');
  await pressButton('Open refund');

  await screen.findByText('Refund due');
  const { refund } = await patient.api.get('/appointments/{id}', {
    path: { id: appointment.id },
  });
  expect(refund?.amount_egp).toBe(50);
});

test('the refund of a visit that is still booked cannot be sent yet', async () => {
  const { appointment } = await createVisit(server);
  await findByReference(appointment.reference);
  await pressButton(/Omar Fathy/);
  await pressButton('Open a refund');
  await userEvent.paste(screen.getByLabelText('Amount in EGP'), '50');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Sent EGP 500');
  await pressButton('Open refund');

  await pressButton(/Refund due/);

  expect(await screen.findByText('Don’t send it yet')).toBeOnTheScreen();
});
