import { getEventListeners } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  createApiClient,
  type ApiClient,
  type ApiClientOptions,
} from './client';

let server: Server;

/** Returns a client of a loopback server that answers with `listener`. */
async function createClientOf(
  listener: RequestListener,
  options: Partial<ApiClientOptions> = {},
): Promise<ApiClient> {
  server = createServer(listener);
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  return createApiClient({ baseUrl: `http://127.0.0.1:${port}`, ...options });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('escapes path parameters', async () => {
  const api = await createClientOf((request, response) =>
    response.end(request.url),
  );

  expect(await api.get('/doctors/{id}', { path: { id: 'a/b c' } })).toBe(
    '/doctors/a%2Fb%20c',
  );
});

test("reports the server's time, also from a failure", async () => {
  const onServerTime = jest.fn();
  const api = await createClientOf(
    (_request, response) =>
      response
        .writeHead(500, { 'X-Server-Time': '2027-03-07T09:00:00+02:00' })
        .end(),
    { onServerTime },
  );

  await expect(api.get('/me')).rejects.toThrow();

  expect(onServerTime).toHaveBeenCalledWith('2027-03-07T09:00:00+02:00');
});

test("rejects with the server's code and field errors", async () => {
  const body = {
    code: 'invalid_request',
    message: 'bad phone',
    fields: { phone: 'invalid_phone' },
  };
  const api = await createClientOf((_request, response) =>
    response.writeHead(400).end(JSON.stringify(body)),
  );

  await expect(api.get('/me')).rejects.toMatchObject({ ...body, status: 400 });
});

test("maps a proxy's error page to service_unavailable", async () => {
  const api = await createClientOf((_request, response) =>
    response.writeHead(502).end('<html>'),
  );

  await expect(api.get('/me')).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});

test('rejects with timeout when no response arrives', async () => {
  const api = await createClientOf(() => {});

  await expect(api.get('/me', { timeoutMs: 50 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('rejects with network when the connection drops', async () => {
  const api = await createClientOf(request => request.destroy());

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network' });
});

test('drops a reply that arrives after the session ended', async () => {
  const abortController = new AbortController();
  const api = await createClientOf(
    (_request, response) => {
      abortController.abort();
      response.end('{}');
    },
    { signal: abortController.signal },
  );

  await expect(api.get('/me')).rejects.toMatchObject({
    code: 'unauthenticated',
    status: undefined,
  });
});

test.each<[string, RequestListener]>([
  ['a reply', (_request, response) => response.end('{}')],
  ['an error reply', (_request, response) => response.writeHead(500).end()],
  ['a lost connection', request => request.destroy()],
])(
  "leaves no listener on the session's signal after %s",
  async (_outcome, listener) => {
    const { signal } = new AbortController();
    const api = await createClientOf(listener, { signal });

    await Promise.allSettled([api.get('/me')]);

    expect(getEventListeners(signal, 'abort')).toEqual([]);
  },
);
