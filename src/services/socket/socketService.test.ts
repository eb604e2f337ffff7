import { waitFor } from '@testing-library/react-native';

import { createFakeConnectivity } from '../../../dev/standIns/fakeConnectivity';
import { createVisit } from '../../../dev/testing/appointments';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createPatient, type TestUser } from '../../../dev/testing/users';
import { createSocketService } from './socketService';

const UNKNOWN_THREAD = { thread_id: '00000000-0000-4000-8000-000000000000' };

const server = setUpTestServer();
let stopSocket: () => void;

afterEach(() => stopSocket());

async function connectSocket({ token }: TestUser) {
  const connectivity = createFakeConnectivity(true);
  const onRefusal = jest.fn();
  const socket = createSocketService({
    url: server.url,
    token,
    connectivity,
    onRefusal,
  });
  stopSocket = socket.start();
  await waitFor(() => expect(socket.isReady()).toBe(true));

  const statuses: boolean[] = [];
  socket.subscribeToStatus(isReady => statuses.push(isReady));
  return { socket, connectivity, onRefusal, statuses };
}

test("delivers the server's events", async () => {
  const patient = await createPatient(server);
  const { socket } = await connectSocket(patient);
  const resources: string[] = [];
  socket.on('resource:changed', event => resources.push(...event.resources));

  await createVisit(server, { patient });

  await waitFor(() => expect(resources).toContain('appointments'));
});

test("rejects with the code of the server's acknowledgement", async () => {
  const { socket } = await connectSocket(await createPatient(server));

  await expect(
    socket.emit('thread:join', UNKNOWN_THREAD),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('rejects at once without a network', async () => {
  const { socket, connectivity } = await connectSocket(
    await createPatient(server),
  );

  connectivity.setOnline(false);

  await expect(
    socket.emit('thread:join', UNKNOWN_THREAD),
  ).rejects.toMatchObject({ code: 'network' });
});

test('reconnects when the device changes networks', async () => {
  const { connectivity, statuses } = await connectSocket(
    await createPatient(server),
  );

  connectivity.setState({
    isOnline: true,
    connectionType: 'cellular',
    cellularGeneration: '4g',
  });

  await waitFor(() => expect(statuses).toEqual([false, true]));
});

test('reconnects after a server restart', async () => {
  const { statuses } = await connectSocket(await createPatient(server));

  await server.restart();

  await waitFor(() => expect(statuses).toEqual([false, true]), {
    timeout: 60_000,
  });
});

test('reports each refusal of an ended session', async () => {
  const patient = await createPatient(server);
  const { onRefusal } = await connectSocket(patient);

  await patient.api.post('/auth/sign-out');

  await waitFor(() =>
    expect(onRefusal.mock.calls.length).toBeGreaterThanOrEqual(2),
  );
});
