import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { addMinutes } from '../../../dev/testing/appointments';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { INITIAL_TIME } from '../../../dev/testing/devServer';
import {
  startSocketProxy,
  type SocketProxy,
} from '../../../dev/testing/socketProxy';
import { setUpTestServer } from '../../../dev/testing/testServer';
import {
  createThread,
  listStoredMessages,
  sendMessages,
} from '../../../dev/testing/threads';
import type { TestUser } from '../../../dev/testing/users';
import { createServerConnection } from '../api/connection';
import { createActiveSession } from '../session/activeSession';
import { generateEncryptionKey } from '../session/cipher';
import { createChatService } from './chatService';
import { getCachedHistory, getHistoryQueryOptions } from './historyCache';
import type { MessageQueue } from './messageQueue';

const DELIVERY_TIMEOUT = { timeout: 100_000, interval: 10 };

const server = setUpTestServer();
let stopFunctions: (() => unknown)[] = [];

afterEach(async () => {
  await Promise.all(stopFunctions.map(stop => stop()));
  stopFunctions = [];
  jest.restoreAllMocks();
});

/** The app's own session, socket, queue and cache with one thread open, without any screen. */
interface Phone {
  proxy: SocketProxy;
  queue: MessageQueue;
  send: (bodies: string[]) => void;
  /** Oldest first. */
  listBodies: () => string[];
}

async function startPhone(user: TestUser, threadId: string): Promise<Phone> {
  const proxy = await startSocketProxy(server);
  const services = createFakeServices({ apiUrl: proxy.url });
  const session = createActiveSession({
    services,
    connection: createServerConnection(services),
    storedSession: {
      token: user.token,
      encryptionKey: generateEncryptionKey(),
      user: await user.api.get('/me'),
    },
    onUnauthorized: jest.fn(),
  });
  const { queryClient, socket } = session;
  const chat = createChatService(services, session);
  const observer = new QueryObserver(
    queryClient,
    getHistoryQueryOptions(session.api, threadId),
  );
  stopFunctions.push(
    observer.subscribe(jest.fn()),
    chat.start(),
    socket.start(),
    session.close,
    proxy.close,
  );
  await waitFor(() =>
    expect(
      socket.isReady() && getCachedHistory(queryClient, threadId),
    ).toBeTruthy(),
  );

  return {
    proxy,
    queue: chat.queue,
    send: bodies =>
      bodies.forEach(body => chat.queue.enqueue(threadId, { body })),
    listBodies: () =>
      (getCachedHistory(queryClient, threadId)?.messages ?? [])
        .map(message => message.body)
        .reverse(),
  };
}

function buildBodies(prefix: string, count: number): string[] {
  return Array.from(
    { length: count },
    (_item, index) => `${prefix} ${index + 1}`,
  );
}

test('1,000 messages in both directions arrive once and in one order, through cuts and a restart', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  const patientPhone = await startPhone(patient, threadId);
  const doctorPhone = await startPhone(doctor, threadId);
  const patientBodies = buildBodies('patient', 500);
  const doctorBodies = buildBodies('doctor', 500);
  const faults = [
    patientPhone.proxy.cutSockets,
    doctorPhone.proxy.cutSockets,
    () => server.restart(),
    patientPhone.proxy.cutSockets,
    doctorPhone.proxy.cutSockets,
  ];

  // Each fault strikes while a batch of 100 messages a side is being sent.
  for (const [index, injectFault] of faults.entries()) {
    patientPhone.send(patientBodies.slice(index * 100, (index + 1) * 100));
    doctorPhone.send(doctorBodies.slice(index * 100, (index + 1) * 100));
    await waitFor(
      () =>
        expect(patientPhone.listBodies().length).toBeGreaterThan(
          index * 200 + 20,
        ),
      DELIVERY_TIMEOUT,
    );
    await injectFault();
  }
  await waitFor(() => {
    expect([
      patientPhone.queue.messages.getValue().length,
      doctorPhone.queue.messages.getValue().length,
    ]).toEqual([0, 0]);
    expect([
      patientPhone.listBodies().length,
      doctorPhone.listBodies().length,
    ]).toEqual([1000, 1000]);
  }, DELIVERY_TIMEOUT);

  const bodies = patientPhone.listBodies();
  expect(doctorPhone.listBodies()).toEqual(bodies);
  expect(bodies.filter(body => body.startsWith('patient'))).toEqual(
    patientBodies,
  );
  expect(bodies.filter(body => body.startsWith('doctor'))).toEqual(
    doctorBodies,
  );
}, 300_000);

test('a message whose acknowledgement is lost is stored and shown once', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  const phone = await startPhone(patient, threadId);
  phone.proxy.discardServerEvents();
  phone.send(['A']);
  await waitFor(async () =>
    expect(await listStoredMessages(doctor, threadId)).toHaveLength(1),
  );

  phone.proxy.cutSockets();

  await waitFor(() => expect(phone.queue.messages.getValue()).toEqual([]));
  expect(await listStoredMessages(doctor, threadId)).toHaveLength(1);
  expect(phone.listBodies()).toEqual(['A']);
});

test('a phone that was away catches up on what arrived meanwhile and while it reconnects', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  await sendMessages(server, doctor, threadId, ['1', '2', '3', '4', '5']);
  const phone = await startPhone(patient, threadId);
  phone.proxy.setSocketsBlocked(true);
  await sendMessages(server, doctor, threadId, ['6', '7']);

  phone.proxy.setSocketsBlocked(false);
  await sendMessages(server, doctor, threadId, ['8']);

  await waitFor(() =>
    expect(phone.listBodies()).toEqual([
      '1',
      '2',
      '3',
      '4',
      '5',
      '6',
      '7',
      '8',
    ]),
  );
});

test('queued messages and their reply have one order on both phones when the device clock is 5 minutes fast', async () => {
  const { patient, doctor, threadId } = await createThread(server);
  const getRealNow = Date.now;
  const offsetMs = addMinutes(INITIAL_TIME, 5) - getRealNow();
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + offsetMs);
  const patientPhone = await startPhone(patient, threadId);
  const doctorPhone = await startPhone(doctor, threadId);
  patientPhone.proxy.setSocketsBlocked(true);
  patientPhone.send(['A', 'B', 'C']);
  patientPhone.proxy.setSocketsBlocked(false);
  await waitFor(() => expect(doctorPhone.listBodies()).toHaveLength(3));

  doctorPhone.send(['D']);

  await waitFor(() =>
    expect(patientPhone.listBodies()).toEqual(['A', 'B', 'C', 'D']),
  );
  await waitFor(() =>
    expect(doctorPhone.listBodies()).toEqual(['A', 'B', 'C', 'D']),
  );
});
