import type { CallService } from '../../src/services/call/types';
import type { FakeConnectivity } from '../standIns/fakeConnectivity';
import type { FakeLocalNotifications } from '../standIns/fakeLocalNotifications';
import type { BrowserPermissions } from './browserPermissions';

/** The stand-ins that a test or the console can drive through `window.preview`. */
export interface PreviewControls {
  call: CallService;
  connectivity: FakeConnectivity;
  localNotifications: FakeLocalNotifications;
  permissions: BrowserPermissions;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
