import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import {
  createDoctor,
  createPatient,
  createStaff,
} from '../../../dev/testing/users';
import * as doctorSummaryModule from '../../components/DoctorSummary';

const server = setUpTestServer();
const KARIM = {
  full_name_ar: 'كريم عادل',
  full_name_en: 'Karim Adel',
  sex: 'male',
  fee_egp: 300,
} as const;

afterEach(() => jest.restoreAllMocks());

async function openDoctors() {
  return renderApp(server, { user: await createPatient(server) });
}

async function openTwoDoctors() {
  await createDoctor(server);
  await createDoctor(server, { credentials: KARIM });
  const services = await openDoctors();
  await screen.findByText('Dr. Mona Hassan');
  return services;
}

async function expectOnlyKarim() {
  await waitFor(() => {
    expect(screen.queryByText('Dr. Mona Hassan')).toBeNull();
    expect(screen.getByText('Dr. Karim Adel')).toBeOnTheScreen();
  });
}

test('Unverified doctor hidden', async () => {
  await createDoctor(server, { status: 'pending_review' });
  await openDoctors();

  await pressControl('radio', 'Cardiology');

  expect(
    await screen.findByText('No doctors in this specialty yet.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Dr. Mona Hassan')).toBeNull();
});

test('shows the experience, fee and next free slots on a card', async () => {
  await createDoctor(server);
  await openDoctors();

  expect(await screen.findByText('Cardiology · 14 years')).toBeOnTheScreen();
  expect(screen.getByText('EGP 450')).toBeOnTheScreen();
  expect(screen.getByText('Next available: Today')).toBeOnTheScreen();
  expect(screen.getByText('2:00 PM')).toBeOnTheScreen();
});

test('finds a doctor by name', async () => {
  await openTwoDoctors();

  await userEvent.type(screen.getByLabelText('Name or specialty'), ' كريم');

  await expectOnlyKarim();
});

test('filters by the highest fee', async () => {
  await openTwoDoctors();

  await pressButton('Filters');
  await pressControl('radio', 'EGP 300');
  await pressButton('Show doctors');

  await expectOnlyKarim();
});

test('clears a search without results', async () => {
  await openTwoDoctors();
  await userEvent.type(screen.getByLabelText('Name or specialty'), 'zzz');

  await pressButton('Show all doctors');

  expect(await screen.findByText('Dr. Mona Hassan')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name or specialty')).toHaveDisplayValue('');
});

test('re-renders no row on a keystroke', async () => {
  const renderSummary = jest.spyOn(doctorSummaryModule, 'DoctorSummary');
  await openTwoDoctors();
  expect(renderSummary).toHaveBeenCalled();
  renderSummary.mockClear();

  await fireEvent.changeText(screen.getByLabelText('Name or specialty'), 'K');

  expect(renderSummary).not.toHaveBeenCalled();
});

test('keeps the list and disables booking while offline', async () => {
  const services = await openTwoDoctors();

  await act(() => services.connectivity.setOnline(false));

  expect(await screen.findByText(/This is the saved list/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /2:00.PM/ })[0]).toBeDisabled();
});

test('explains that a listed doctor has since lost their verification', async () => {
  const doctor = await createDoctor(server);
  await openDoctors();
  await screen.findByText('Dr. Mona Hassan');
  const staff = await createStaff(server);
  await staff.api.post('/staff/doctors/{id}/revoke', {
    path: { id: doctor.id },
    body: { reason: 'License expired.' },
  });

  await pressButton(/Dr. Mona Hassan/);

  expect(
    await screen.findByText('This doctor isn’t taking bookings'),
  ).toBeOnTheScreen();
});
