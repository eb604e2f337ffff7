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
    // Replies and socket events arrive outside `act`, as they do on a phone.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    Object.assign(server, await startDevServer(options));
  });
  afterEach(async () => {
    await cleanup();
    await server.stop();
  });

  return server;
}
