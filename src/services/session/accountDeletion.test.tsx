import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/testing/createFakeServices';
import {
  failWithNetworkError,
  setUpRequestInterceptor,
} from '../../../dev/testing/interceptRequests';
import { renderApp } from '../../../dev/testing/renderApp';
import { openTab, pressButton } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createPatient } from '../../../dev/testing/users';
import { createApiClient } from '../api/client';
import { readStoredSession } from './storedSession';

const server = setUpTestServer();
const interceptor = setUpRequestInterceptor();

/** More than 30 days after the server's initial time, when an unused session has expired. */
const AFTER_SESSION_EXPIRY = '2027-04-10T09:00:00+02:00';

async function openDeletionConfirmation(): Promise<FakeServices> {
  const services = await renderApp(server, {
    user: await createPatient(server),
  });
  await openTab('Settings');
  await pressButton(/Delete account/);
  await pressButton('Delete my account');
  return services;
}

test("a deletion is reported as one when another request's 401 precedes its reply", async () => {
  await openDeletionConfirmation();
  let reportUnauthorized = (): void => undefined;
  const firstUnauthorized = new Promise<void>(resolve => {
    reportUnauthorized = resolve;
  });
  interceptor.setHandler(async ({ method }, sendRequest) => {
    if (method !== 'delete') {
      return sendRequest().catch((error: unknown) => {
        setImmediate(reportUnauthorized);
        throw error;
      });
    }
    const response = await sendRequest();
    await firstUnauthorized;
    return response;
  });

  await pressButton('Yes, delete it');

  expect(
    await screen.findByText('Your account has been deleted.'),
  ).toBeOnTheScreen();
});

test('a deletion that gets a 401 is reported as an ended session', async () => {
  const { secureStorage } = await openDeletionConfirmation();
  const session = await readStoredSession(secureStorage);
  const api = createApiClient({ baseUrl: server.url, token: session?.token });
  interceptor.setHandler(async ({ method }, sendRequest) => {
    if (method === 'delete') {
      await api.post('/auth/sign-out');
    }
    return sendRequest();
  });

  await pressButton('Yes, delete it');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('a deletion whose reply is lost is reported as a deletion', async () => {
  await openDeletionConfirmation();
  interceptor.setHandler(async (config, sendRequest) => {
    const response = await sendRequest();
    return config.method === 'delete'
      ? failWithNetworkError(config, sendRequest)
      : response;
  });

  await pressButton('Yes, delete it');

  expect(
    await screen.findByText('Your account has been deleted.'),
  ).toBeOnTheScreen();
});

test('a session that expires after a deletion that never arrived is reported as ended', async () => {
  await openDeletionConfirmation();
  interceptor.setHandler(failWithNetworkError);
  await pressButton('Yes, delete it');
  await screen.findByText(/We can’t reach Tammeni/);
  interceptor.setHandler(null);

  await server.setClock(AFTER_SESSION_EXPIRY);

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
