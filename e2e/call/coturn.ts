import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base, expect } from '../support/fixtures';

const LOOPBACK_ADDRESS = '127.0.0.1';

interface TurnServer {
  url: string;
  secret: string;
}

/** Tests whose dev server issues credentials for their own coturn, which runs on loopback. */
export const test = base.extend<{ turnServer: TurnServer }>({
  // Playwright reads a fixture's dependencies from this pattern.
  // eslint-disable-next-line no-empty-pattern
  turnServer: async ({}, provide) => {
    const port = await findFreePort();
    const secret = randomBytes(16).toString('hex');
    const directory = await mkdtemp(path.join(tmpdir(), 'tammeni-coturn-'));
    const child = spawn(
      'turnserver',
      [
        ...['-c', 'deploy/turnserver.conf'],
        `--static-auth-secret=${secret}`,
        '--realm=tammeni.test',
        `--listening-ip=${LOOPBACK_ADDRESS}`,
        `--listening-port=${port}`,
        `--relay-ip=${LOOPBACK_ADDRESS}`,
        `--allowed-peer-ip=${LOOPBACK_ADDRESS}`,
        '--allow-loopback-peers',
        '--no-tls',
        `--pidfile=${path.join(directory, 'pid')}`,
        `--db=${path.join(directory, 'database')}`,
      ],
      { stdio: 'ignore' },
    );
    try {
      await once(child, 'spawn');
      await expect(() => openConnection(port)).toPass({ timeout: 20_000 });
      await provide({
        url: `turn:${LOOPBACK_ADDRESS}:${port}?transport=udp`,
        secret,
      });
    } finally {
      child.kill('SIGKILL');
      await rm(directory, { recursive: true, force: true });
    }
  },

  // coturn checks a credential's expiry on the real clock, so the server's clock starts there.
  serverOptions: async ({ turnServer }, provide) => {
    await provide({
      initialTime: new Date().toISOString(),
      environment: {
        TURN_URLS: turnServer.url,
        TURN_SECRET: turnServer.secret,
      },
    });
  },
});

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function openConnection(port: number): Promise<void> {
  const socket = connect(port, LOOPBACK_ADDRESS);
  await once(socket, 'connect');
  socket.destroy();
}
