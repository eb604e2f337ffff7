// Defines `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getBuildNumber, getVersion } from 'react-native-device-info';

import type { Services } from '../services/services';
import { nativeBackgroundFetch } from './backgroundFetch';
import { createNativeCallService } from './call/createNativeCallService';
import { readNativeConfig } from './config';
import { createNativeConnectivity } from './connectivity';
import { startCrashReports } from './crashReports';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { nativeHaptics } from './haptics';
import { createNativeIdentity } from './identity';
import { createNativeImages } from './images';
import { createNativeLocale } from './locale';
import { createNativeLocalNotifications } from './localNotifications';
import { nativePermissions } from './permissions';
import { createNativeSecureStorage } from './secureStorage';
import { nativeSharing } from './sharing';

/** Builds the phone's services. It registers global handlers, so call it once. */
export function createNativeServices(): Services {
  const config = readNativeConfig();
  const crashReports = startCrashReports(config.sentryDsn);

  return {
    crashReports,
    config: { apiUrl: config.apiUrl },
    deviceInfo: { appVersion: getVersion(), buildNumber: getBuildNumber() },
    splash: { hideSplash: () => BootSplash.hide({ fade: true }) },
    identity: createNativeIdentity(config),
    secureStorage: createNativeSecureStorage(AsyncStorage),
    storage: AsyncStorage,
    locale: createNativeLocale(AsyncStorage),
    permissions: nativePermissions,
    images: createNativeImages(nativePermissions),
    clipboard: { copyText: text => Clipboard.setString(text) },
    sharing: nativeSharing,
    haptics: nativeHaptics,
    connectivity: createNativeConnectivity(),
    localNotifications: createNativeLocalNotifications(),
    backgroundFetch: nativeBackgroundFetch,
    call: createNativeCallService(crashReports.reportError),
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
