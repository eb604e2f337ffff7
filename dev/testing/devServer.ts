import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import axios from 'axios';

import { DEV_SERVER_PATH } from './buildDevServer';

/** A Sunday morning, inside the confirmation hours. The clock runs on from here. */
export const INITIAL_TIME = '2027-03-07T09:00:00+02:00';

const POSTGRES_URL =
  process.env.DATABASE_URL ??
  'postgres://localhost:5432/tammeni_dev?sslmode=disable';
const ADDRESS_PATTERN = /http:\/\/127\.0\.0\.1:\d+/;

export interface DevServerOptions {
  /** Loads the sample data. The default is an empty database. */
  isSeeded?: boolean;
  initialTime?: string;
  environment?: Record<string, string>;
}

export interface DevServer {
  url: string;
  /** Sets the server's clock and runs the periodic jobs. */
  setClock(instant: string | number): Promise<void>;
  /** Kills the process, calls `whileStopped`, and starts again on the same port and data. */
  restart(whileStopped?: () => Promise<void>): Promise<void>;
  /** Kills the process and deletes its data. */
  stop(): Promise<void>;
}

/** Starts the dev server on a free port, with its own database and blob directory. */
export async function startDevServer(
  options: DevServerOptions = {},
): Promise<DevServer> {
  const databaseName = `tammeni_test_${randomBytes(8).toString('hex')}`;
  const blobDirectory = await mkdtemp(path.join(tmpdir(), 'tammeni-blobs-'));
  const environment = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    BLOB_URL: `${pathToFileURL(blobDirectory).href}?no_tmp_dir=true`,
    // Parallel tests share PostgreSQL's default of 100 connections.
    DATABASE_POOL_SIZE: '5',
    DEV_SEED: String(options.isSeeded ?? false),
    DEV_NOW: options.initialTime ?? INITIAL_TIME,
    PORT: '0',
    ...options.environment,
  };

  let child = spawnServer(environment);
  const url = await waitForAddress(child);

  return {
    url,
    async setClock(instant) {
      await axios.put(`${url}/dev/clock`, {
        now: new Date(instant).toISOString(),
      });
    },
    async restart(whileStopped) {
      const { headers } = await axios.get(`${url}/healthz`);
      await killProcess(child);
      await whileStopped?.();
      child = spawnServer({
        ...environment,
        DEV_NOW: String(headers['x-server-time']),
        PORT: new URL(url).port,
      });
      await waitForAddress(child);
    },
    async stop() {
      await killProcess(child);
      await dropDatabase(databaseName);
      await rm(blobDirectory, { recursive: true, force: true });
    },
  };
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

function spawnServer(environment: Record<string, string>): ChildProcess {
  return spawn(DEV_SERVER_PATH, {
    cwd: 'server',
    env: { ...process.env, ...environment },
  });
}

function waitForAddress(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let errorOutput = '';
    child.stderr?.on('data', (chunk: Buffer) => {
      errorOutput += chunk.toString();
    });
    child.stdout?.on('data', (chunk: Buffer) => {
      const address = ADDRESS_PATTERN.exec(chunk.toString());
      if (address) {
        resolve(address[0]);
      }
    });
    child.once('error', reject);
    child.once('close', exitCode =>
      reject(new Error(`dev server exited with ${exitCode}: ${errorOutput}`)),
    );
  });
}

async function killProcess(child: ChildProcess): Promise<void> {
  if (child.kill('SIGKILL')) {
    await once(child, 'close');
  }
}

async function dropDatabase(databaseName: string): Promise<void> {
  await promisify(execFile)('dropdb', [
    '--force',
    `--maintenance-db=${getDatabaseUrl('postgres')}`,
    databaseName,
  ]);
}
