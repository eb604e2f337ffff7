import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { runBackgroundSync } from '../services/notifications/backgroundSync';
import type { Services } from '../services/services';
import { registerHeadlessTask } from './backgroundFetch';

/** Registers the root component and Android's headless task, both on `services`. */
export function registerApp(
  Root: ComponentType<{ services: Services }>,
  services: Services,
): void {
  registerHeadlessTask(() => runBackgroundSync(services));
  AppRegistry.registerComponent(appName, () => () => (
    <Root services={services} />
  ));
}
