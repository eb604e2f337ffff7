import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createVisit } from '../../dev/testing/appointments';
import {
  setUpRequestInterceptor,
  stallRequest,
} from '../../dev/testing/interceptRequests';
import { renderApp } from '../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../dev/testing/screenActions';
import { waitUntilStored } from '../../dev/testing/storedData';
import { setUpTestServer } from '../../dev/testing/testServer';
import { createDoctor, createPatient } from '../../dev/testing/users';
import * as doctorSummaryModule from '../components/DoctorSummary';
import { OFFLINE_CACHE_KEY } from '../services/api/offlineCache';

const server = setUpTestServer();
const interceptor = setUpRequestInterceptor();
const DOCTOR_NAME = 'Dr. Mona Hassan';

afterEach(() => jest.restoreAllMocks());

async function openDoctors() {
  const services = await renderApp(server, {
    user: await createPatient(server),
  });
  await screen.findAllByText(DOCTOR_NAME);
  return services;
}

/** Answers only the requests that `openScreen` starts before any of them has a response. */
async function allowOneRoundTrip(openScreen: () => Promise<void>) {
  let releaseResponses = (): void => {};
  const released = new Promise<void>(resolve => {
    releaseResponses = resolve;
  });
  interceptor.setHandler((_config, sendRequest) => released.then(sendRequest));
  await openScreen();
  interceptor.setHandler(stallRequest);
  releaseResponses();
}

test('a launch shows the cached doctors before any response arrives', async () => {
  await createDoctor(server);
  const services = await openDoctors();
  await waitUntilStored(services, OFFLINE_CACHE_KEY, 'Mona Hassan');
  await screen.unmount();
  interceptor.setHandler(stallRequest);

  await renderApp(server, { deviceStorage: services.deviceStorage });

  expect(await screen.findByText(DOCTOR_NAME)).toBeOnTheScreen();
});

test('the next page of doctors re-renders no earlier row', async () => {
  await createDoctor(server);
  await createDoctor(server, {
    credentials: { full_name_en: 'Karim Adel' },
    availability: { slot_minutes: 30, windows: [] },
  });
  interceptor.setHandler((config, sendRequest) => {
    config.params = {
      ...config.params,
      ...(config.url === '/doctors' && { limit: 1 }),
    };
    return sendRequest();
  });
  const renderSummary = jest.spyOn(doctorSummaryModule, 'DoctorSummary');
  await openDoctors();
  renderSummary.mockClear();

  await waitFor(async () => {
    await fireEvent(screen.getByText(DOCTOR_NAME), 'endReached');
    expect(screen.getByText('Dr. Karim Adel')).toBeOnTheScreen();
  });

  expect(
    renderSummary.mock.calls.map(([{ doctor }]) => doctor.full_name_en),
  ).toEqual(['Karim Adel']);
});

describe('one round trip opens', () => {
  test('a doctor with their slots', async () => {
    await createDoctor(server);
    await openDoctors();

    await allowOneRoundTrip(() => pressButton(/Dr. Mona Hassan/));

    expect(await screen.findByText('Choose a time')).toBeOnTheScreen();
  });

  test('Confirm with the first slot that the team can confirm', async () => {
    await server.setClock('2027-03-11T22:00:00+02:00');
    await createDoctor(server);
    await openDoctors();

    await allowOneRoundTrip(() => pressButton(/2:00.PM/));

    expect(await screen.findByText(/Switch to Sun 14 Mar/)).toBeOnTheScreen();
  });

  test('Appointments', async () => {
    const { patient } = await createVisit(server);
    await renderApp(server, { user: patient });

    await allowOneRoundTrip(() => pressControl('tab', 'Appointments'));

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  test('an appointment with the confirmation hours', async () => {
    const { patient } = await createVisit(server, {
      status: 'payment_submitted',
    });
    await renderApp(server, { user: patient });
    await pressControl('tab', 'Appointments');
    await screen.findByText('Details');

    await allowOneRoundTrip(() => pressButton('Details'));

    expect(await screen.findByText('Open now')).toBeOnTheScreen();
  });

  test('Payment', async () => {
    const { patient } = await createVisit(server, {
      status: 'pending_payment',
    });
    await renderApp(server, { user: patient });
    await pressControl('tab', 'Appointments');
    await screen.findByText('Pay EGP 450');

    await allowOneRoundTrip(() => pressButton('Pay EGP 450'));

    expect(await screen.findByText('Send the transfer')).toBeOnTheScreen();
  });

  test('Reschedule', async () => {
    const { patient } = await createVisit(server);
    await renderApp(server, { user: patient });
    await pressControl('tab', 'Appointments');
    await pressButton('Details');

    await allowOneRoundTrip(() => pressButton(/Reschedule/));

    expect(await screen.findByText('Choose a time')).toBeOnTheScreen();
  });
});
