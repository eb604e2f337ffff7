import { screen, waitFor } from '@testing-library/react-native';
import type { AxiosResponse } from 'axios';

import { createVisit, signOutcome } from '../../../dev/testing/appointments';
import {
  createFakeServices,
  type FakeServices,
} from '../../../dev/testing/createFakeServices';
import { setUpRequestInterceptor } from '../../../dev/testing/interceptRequests';
import { renderApp } from '../../../dev/testing/renderApp';
import { startSocketProxy } from '../../../dev/testing/socketProxy';
import { waitUntilStored } from '../../../dev/testing/storedData';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createThread, listStoredMessages } from '../../../dev/testing/threads';
import {
  fillField,
  openTab,
  pressButton,
} from '../../../dev/testing/screenActions';
import { createPatient, type TestUser } from '../../../dev/testing/users';
import { fetchTestCredential } from '../../../dev/testLogins/testIdentity';
import { createApiClient, type ApiClient } from '../api/client';
import { OFFLINE_CACHE_KEY } from '../api/offlineCache';
import { runBackgroundSync } from '../notifications/backgroundSync';
import { establishSession } from './establishSession';
import { readStoredSession } from './storedSession';

const DIAGNOSIS = 'High blood pressure, stage 1';

const server = setUpTestServer();
const interceptor = setUpRequestInterceptor();
let closeProxy: (() => void) | undefined;

afterEach(() => closeProxy?.());

async function createPatientWithOutcome(): Promise<TestUser> {
  const visit = await createVisit(server, { status: 'completed' });
  await signOutcome(visit, { diagnosis: DIAGNOSIS });
  return visit.patient;
}

/** Returns a client with the same session token as the app. */
async function createClientOfApp(services: FakeServices): Promise<ApiClient> {
  const session = await readStoredSession(services.secureStorage);
  return createApiClient({ baseUrl: server.url, token: session?.token });
}

async function signOutThroughSettings(): Promise<void> {
  await openTab('Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('Continue with Google');
}

function lockSecureStorage(services: FakeServices): void {
  services.secureStorage.getItem.mockRejectedValueOnce(
    new Error('the keychain is locked'),
  );
}

test('a restart keeps the user signed in', async () => {
  const { deviceStorage } = await renderApp(server, {
    user: await createPatient(server),
  });
  await screen.unmount();

  await renderApp(server, { deviceStorage });

  expect(await screen.findByRole('tab', { name: 'Doctors' })).toBeOnTheScreen();
});

test('crash reports get the user id, and lose it at sign-out', async () => {
  const patient = await createPatient(server);
  const services = await renderApp(server, { user: patient });

  await signOutThroughSettings();

  expect(services.crashReports.setUserId.mock.calls).toEqual([
    [patient.id],
    [null],
  ]);
});

test('sign-out ends the session on the server', async () => {
  const services = await renderApp(server, {
    user: await createPatient(server),
  });
  const api = await createClientOfApp(services);

  await signOutThroughSettings();

  await waitFor(() =>
    expect(api.get('/me')).rejects.toMatchObject({ status: 401 }),
  );
});

test('sign-out leaves nothing on the device', async () => {
  const services = await renderApp(server, {
    user: await createPatientWithOutcome(),
  });
  await openTab('Record');
  await waitUntilStored(services, OFFLINE_CACHE_KEY, DIAGNOSIS);

  await signOutThroughSettings();

  expect(services.deviceStorage).toEqual({
    items: new Map(),
    secureItems: new Map(),
  });
});

test('a 401 signs the user out and says why', async () => {
  const services = await renderApp(server, {
    user: await createPatient(server),
  });
  await screen.findByRole('tab', { name: 'Doctors' });

  await (await createClientOfApp(services)).post('/auth/sign-out');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(services.deviceStorage.secureItems.size).toBe(0);
});

test('a reply that arrives after sign-out is not shown to the next user', async () => {
  const firstPatient = await createPatientWithOutcome();
  const secondPatient = await createPatient(server, {
    full_name: 'Hoda Samir',
  });
  await renderApp(server, {
    user: firstPatient,
    subject: secondPatient.subject,
  });
  const deliverReplies: (() => void)[] = [];
  interceptor.setHandler(async ({ url }, sendRequest) => {
    const response = await sendRequest();
    return url === '/outcomes'
      ? new Promise<AxiosResponse>(resolve =>
          deliverReplies.push(() => resolve(response)),
        )
      : response;
  });
  await openTab('Record');
  await waitFor(() => expect(deliverReplies).not.toHaveLength(0));
  await signOutThroughSettings();
  interceptor.setHandler(null);
  await pressButton('Continue with Google');
  await screen.findByRole('tab', { name: 'Record' });

  deliverReplies.forEach(deliverReply => deliverReply());
  await openTab('Record');

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  expect(screen.queryByText(DIAGNOSIS)).toBeNull();
});

test('a message queued before sign-out is never sent or shown to the next user', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  const secondPatient = await createPatient(server);
  const proxy = await startSocketProxy(server);
  closeProxy = proxy.close;
  proxy.setSocketsBlocked(true);
  const { deviceStorage } = await renderApp(proxy, { user: patient });
  await openTab('Messages');
  await pressButton(/Mona Hassan/);
  await fillField('Write a message', 'Are you there?');
  await pressButton('Send');
  await screen.findByLabelText('Not sent yet');
  await pressButton('Back');
  await signOutThroughSettings();
  await screen.unmount();

  const storedItemCount = deviceStorage.items.size;

  await renderApp(server, { deviceStorage, subject: secondPatient.subject });
  await pressButton('Continue with Google');
  await openTab('Messages');

  await screen.findByText('No conversations yet');
  expect(storedItemCount).toBe(0);
  expect(await listStoredMessages(doctor, threadId)).toEqual([]);
});

test('a failed read of secure storage is not a sign-out', async () => {
  await renderApp(server, {
    user: await createPatient(server),
    configureServices: lockSecureStorage,
  });
  await screen.findByText('We couldn’t open your account');

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Doctors' })).toBeOnTheScreen();
});

test('the user can give up a session that cannot be read', async () => {
  await renderApp(server, {
    user: await createPatient(server),
    configureServices: lockSecureStorage,
  });

  await pressButton('Sign in again');

  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
});

test('a background fetch on a locked phone sends no request and keeps the session', async () => {
  const patient = await createPatient(server);
  const services = createFakeServices({ apiUrl: server.url });
  await establishSession(
    services,
    await fetchTestCredential(server.url, patient.subject),
  );
  lockSecureStorage(services);
  interceptor.paths.length = 0;

  await runBackgroundSync(services);

  expect(interceptor.paths).toEqual([]);
  expect(await readStoredSession(services.secureStorage)).not.toBeNull();
});
