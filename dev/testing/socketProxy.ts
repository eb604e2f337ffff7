import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import type { DevServer } from './devServer';

/** Forwards to a dev server, and injects faults into its WebSocket connections. HTTP is unaffected. */
export interface SocketProxy extends DevServer {
  /** Closes the open WebSocket connections without a closing handshake. */
  cutSockets(): void;
  /** While true, the open WebSocket connections are cut and new ones are refused. */
  setSocketsBlocked(isBlocked: boolean): void;
  /** Discards what the server sends on the open WebSocket connections. The app's events still arrive. */
  discardServerEvents(): void;
  close(): void;
}

interface Link {
  client: Socket;
  upstream: Socket;
  isWebSocket: boolean;
}

export async function startSocketProxy(
  server: DevServer,
): Promise<SocketProxy> {
  const { hostname, port } = new URL(server.url);
  const links = new Set<Link>();
  let areSocketsBlocked = false;

  function closeLink(link: Link): void {
    links.delete(link);
    link.client.destroy();
    link.upstream.destroy();
  }

  function listWebSocketLinks(): Link[] {
    return [...links].filter(link => link.isWebSocket);
  }

  const listener = createServer({ noDelay: true }, client => {
    const upstream = connect({
      host: hostname,
      port: Number(port),
      noDelay: true,
    });
    const link = { client, upstream, isWebSocket: false };
    links.add(link);
    client.once('data', chunk => {
      link.isWebSocket = chunk.toString().startsWith('GET /socket.io');
      if (link.isWebSocket && areSocketsBlocked) {
        closeLink(link);
      }
    });
    client.on('error', () => closeLink(link)).pipe(upstream);
    upstream.on('error', () => closeLink(link)).pipe(client);
    client.on('close', () => closeLink(link));
  });
  await once(listener.listen(0, hostname), 'listening');

  return {
    ...server,
    url: `http://${hostname}:${(listener.address() as AddressInfo).port}`,
    cutSockets: () => listWebSocketLinks().forEach(closeLink),
    setSocketsBlocked(isBlocked) {
      areSocketsBlocked = isBlocked;
      if (isBlocked) {
        listWebSocketLinks().forEach(closeLink);
      }
    },
    discardServerEvents: () =>
      listWebSocketLinks().forEach(({ client, upstream }) =>
        upstream.unpipe(client).resume(),
      ),
    close() {
      listener.close();
      links.forEach(closeLink);
    },
  };
}
