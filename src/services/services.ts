import type { CallService } from './call/types';
import type { BackgroundFetchService } from './device/backgroundFetch';
import type { ConnectivityService } from './device/connectivity';
import type { CrashReportService } from './device/crashReports';
import type { DateTimePickerComponent } from './device/dateTimePicker';
import type { HapticsService } from './device/haptics';
import type { IdentityService } from './device/identity';
import type { ImageService } from './device/images';
import type { LocaleService } from './device/locale';
import type { LocalNotificationService } from './device/localNotifications';
import type { PermissionService } from './device/permissions';
import type { ClipboardService, SharingService } from './device/sharing';
import type { KeyValueStorage, SecureStorage } from './device/storage';

/** Everything that the app needs from the device. Each entry point passes one to `App`. */
export interface Services {
  config: {
    /** The server's origin, without a trailing slash. */
    apiUrl: string;
  };
  deviceInfo: { appVersion: string; buildNumber: string };
  splash: { hideSplash(): Promise<void> };
  identity: IdentityService;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  locale: LocaleService;
  permissions: PermissionService;
  images: ImageService;
  clipboard: ClipboardService;
  sharing: SharingService;
  haptics: HapticsService;
  connectivity: ConnectivityService;
  crashReports: CrashReportService;
  localNotifications: LocalNotificationService;
  backgroundFetch: BackgroundFetchService;
  call: CallService;
  DateTimePicker: DateTimePickerComponent;
}
