import { version } from '../../package.json';
import { createPreviewCallService } from '../call/createPreviewCallService';
import { createFakeConnectivity } from '../standIns/fakeConnectivity';
import { createFakeLocalNotifications } from '../standIns/fakeLocalNotifications';
import type { DevelopmentServices } from '../testLogins/AppWithTestLogins';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserImages } from './browserImages';
import { browserLocale } from './browserLocale';
import { createBrowserPermissions } from './browserPermissions';
import { browserSharing } from './browserSharing';
import { browserSecureStorage, browserStorage } from './browserStorage';
import type { PreviewControls } from './previewControls';

export function createPreviewServices(
  apiUrl: string,
): DevelopmentServices & PreviewControls {
  const connectivity = createFakeConnectivity(navigator.onLine);
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));

  return {
    config: { apiUrl },
    deviceInfo: { appVersion: version, buildNumber: '1' },
    splash: { hideSplash: async () => {} },
    secureStorage: browserSecureStorage,
    storage: browserStorage,
    locale: browserLocale,
    permissions: createBrowserPermissions(),
    images: browserImages,
    clipboard: {
      copyText(text) {
        navigator.clipboard.writeText(text).catch(console.warn);
      },
    },
    sharing: browserSharing,
    haptics: { triggerFeedback: () => {} },
    connectivity,
    crashReports: { setUserId: () => {}, reportError: console.error },
    localNotifications: createFakeLocalNotifications(),
    backgroundFetch: {
      startBackgroundFetch: async () => {},
      stopBackgroundFetch: async () => {},
    },
    call: createPreviewCallService(),
    DateTimePicker: BrowserDateTimePicker,
  };
}
