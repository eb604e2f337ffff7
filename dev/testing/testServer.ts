import { cleanup } from '@testing-library/react-native';

import {
  startDevServer,
  type DevServer,
  type DevServerOptions,
} from './devServer';

/** Gives each Jest test in the enclosing scope its own dev server. */
export function setUpTestServer(options?: DevServerOptions): DevServer {
  const server = {} as DevServer;

  beforeEach(async () => {
    Object.assign(server, await startDevServer(options));
  });
  afterEach(async () => {
    await cleanup();
    await server.stop();
  });

  return server;
}
