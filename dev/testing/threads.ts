import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/services/api/types';
import {
  createSocketService,
  type SocketService,
} from '../../src/services/socket/socketService';
import { createFakeConnectivity } from '../standIns/fakeConnectivity';
import { createVisit, type TestVisit, type VisitOptions } from './appointments';
import type { DevServer } from './devServer';
import type { TestUser } from './users';

export interface TestThread extends TestVisit {
  threadId: string;
}

type MessageContent =
  string | Pick<Schemas['MessageSendRequest'], 'body' | 'attachment_path'>;

/** Books a visit, unpaid by default, and opens the thread of its two users. */
export async function createThread(
  server: DevServer,
  options: VisitOptions = {},
): Promise<TestThread> {
  const visit = await createVisit(server, {
    status: 'pending_payment',
    ...options,
  });
  const { thread } = await visit.patient.api.post('/threads', {
    body: { participant_id: visit.doctor.id },
  });
  return { ...visit, threadId: thread.id };
}

/** Sends `contents` in order, as from another phone of `sender`. */
export function sendMessages(
  server: DevServer,
  sender: TestUser,
  threadId: string,
  contents: MessageContent[],
): Promise<void> {
  return runWithSocket(server, sender, async socket => {
    for (const content of contents) {
      await socket.emit('message:send', {
        thread_id: threadId,
        client_message_id: randomUUID(),
        ...(typeof content === 'string' ? { body: content } : content),
      });
    }
  });
}

export function readThread(
  server: DevServer,
  reader: TestUser,
  threadId: string,
): Promise<void> {
  return runWithSocket(server, reader, async socket => {
    const { thread } = await reader.api.get('/threads/{id}/messages', {
      path: { id: threadId },
    });
    await socket.emit('message:read', {
      thread_id: threadId,
      sequence_number: thread.last_sequence_number,
    });
  });
}

/** Returns the newest page of the thread as the server has it, oldest first. */
export async function listStoredMessages(
  user: TestUser,
  threadId: string,
): Promise<Schemas['Message'][]> {
  const { items } = await user.api.get('/threads/{id}/messages', {
    path: { id: threadId },
  });
  return items.reverse();
}

async function runWithSocket(
  server: DevServer,
  user: TestUser,
  work: (socket: SocketService) => Promise<void>,
): Promise<void> {
  const socket = createSocketService({
    url: server.url,
    token: user.token,
    connectivity: createFakeConnectivity(true),
  });
  const readiness = new Promise(resolve => socket.subscribeToStatus(resolve));
  const stop = socket.start();
  try {
    await readiness;
    await work(socket);
  } finally {
    stop();
  }
}
