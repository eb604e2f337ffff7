import { render } from '@testing-library/react-native';

import { App } from '../../src/App';
import { establishSession } from '../../src/services/session/establishSession';
import { fetchTestCredential } from '../testLogins/testIdentity';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from './createFakeServices';
import type { DevServer } from './devServer';
import type { TestUser } from './users';

export interface RenderOptions extends Omit<FakeServicesOptions, 'apiUrl'> {
  /** Starts the app signed in as this user. */
  user?: TestUser;
  /** Adjusts the fake services before the app starts. */
  configureServices?: (services: FakeServices) => void;
}

/** Renders the whole app against `server`. Pass an earlier `deviceStorage` for a restart. */
export async function renderApp(
  server: DevServer,
  { user, configureServices, ...options }: RenderOptions = {},
): Promise<FakeServices> {
  const services = createFakeServices({ apiUrl: server.url, ...options });
  if (user) {
    const credential = await fetchTestCredential(server.url, user.subject);
    await establishSession(services, credential);
  }
  configureServices?.(services);
  await render(<App services={services} />);
  return services;
}
