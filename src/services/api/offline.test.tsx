import { act, screen } from '@testing-library/react-native';

import { createVisit, signOutcome } from '../../../dev/testing/appointments';
import type { FakeServices } from '../../../dev/testing/createFakeServices';
import {
  failWithNetworkError,
  failWithTimeout,
  setUpRequestInterceptor,
  stallRequest,
} from '../../../dev/testing/interceptRequests';
import { renderApp } from '../../../dev/testing/renderApp';
import { waitUntilStored } from '../../../dev/testing/storedData';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { openTab, pressButton } from '../../../dev/testing/screenActions';
import { createPatient } from '../../../dev/testing/users';
import { OFFLINE_CACHE_KEY } from './offlineCache';

const DIAGNOSIS = 'Sentinel diagnosis';
const OFFLINE_BANNER = 'You’re offline. Showing what was saved.';

const server = setUpTestServer();
const interceptor = setUpRequestInterceptor();

/** Opens a patient's Record, and waits until the offline cache has it. */
async function openCachedRecord(): Promise<FakeServices> {
  const visit = await createVisit(server, {
    status: 'completed',
    reason: 'Sentinel reason',
  });
  await signOutcome(visit, { diagnosis: DIAGNOSIS });
  const services = await renderApp(server, { user: visit.patient });
  await openTab('Record');
  await waitUntilStored(services, OFFLINE_CACHE_KEY, DIAGNOSIS);
  return services;
}

async function restartOffline({ deviceStorage }: FakeServices): Promise<void> {
  await screen.unmount();
  interceptor.setHandler(failWithNetworkError);
  await renderApp(server, { deviceStorage, isOnline: false });
}

test('a cold start without a network shows the cached list with a banner', async () => {
  await restartOffline(await openCachedRecord());

  await openTab('Record');

  expect(await screen.findByText(DIAGNOSIS)).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('a listed outcome opens offline', async () => {
  await restartOffline(await openCachedRecord());
  await openTab('Record');

  await pressButton(new RegExp(DIAGNOSIS));

  expect(await screen.findByText('Amlodipine')).toBeOnTheScreen();
});

test('a launch shows the cached list before any response arrives', async () => {
  const { deviceStorage } = await openCachedRecord();
  await screen.unmount();
  interceptor.setHandler(stallRequest);

  await renderApp(server, { deviceStorage });
  await openTab('Record');

  expect(await screen.findByText(DIAGNOSIS)).toBeOnTheScreen();
});

test('a timeout counts as offline, and the app recovers by itself', async () => {
  await openCachedRecord();
  interceptor.setHandler(failWithTimeout);
  await pressButton(/Care team/);
  await screen.findByText(OFFLINE_BANNER);

  interceptor.setHandler(null);

  expect(
    await screen.findByRole('button', {
      name: 'Revoke access',
      disabled: false,
    }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('the cached list survives a timed-out refetch and an offline restart', async () => {
  const { deviceStorage } = await openCachedRecord();
  await screen.unmount();
  interceptor.setHandler(failWithTimeout);
  const services = await renderApp(server, { deviceStorage });
  await openTab('Record');
  await screen.findByText(OFFLINE_BANNER);
  await waitUntilStored(services, OFFLINE_CACHE_KEY, 'fetchFailureCount\\":1');

  await restartOffline(services);
  await openTab('Record');

  expect(await screen.findByText(DIAGNOSIS)).toBeOnTheScreen();
});

test('a list that was never loaded says so offline, and loads when the network returns', async () => {
  const services = await renderApp(server, {
    user: await createPatient(server),
    isOnline: false,
    configureServices: () => interceptor.setHandler(failWithNetworkError),
  });
  await openTab('Record');
  await screen.findByText('You’re offline');

  interceptor.setHandler(null);
  await act(() => services.connectivity.setOnline(true));

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test("the app's storage never holds health data as plaintext", async () => {
  const services = await openCachedRecord();
  await openTab('Appointments');
  await openTab('Past');
  await waitUntilStored(services, OFFLINE_CACHE_KEY, 'Sentinel reason');
  await openTab('Settings');
  await waitUntilStored(services, OFFLINE_CACHE_KEY, '+201012345678');

  const writtenValues = [
    ...services.storage.setItem.mock.calls,
    ...services.secureStorage.setItem.mock.calls,
  ].flatMap(([key, value]) => [
    key,
    value,
    Buffer.from(value, 'base64').toString(),
  ]);

  expect(writtenValues.join('\n')).not.toMatch(
    /Sentinel|Amlodipine|Omar Fathy|1012345678/,
  );
});
