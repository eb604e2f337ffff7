import type { BackgroundFetchService } from '../../src/services/device/backgroundFetch';
import type { IdentityService } from '../../src/services/device/identity';
import type { ImageService } from '../../src/services/device/images';
import {
  LOCALE_STORAGE_KEY,
  type Locale,
  parseLocale,
} from '../../src/services/device/locale';
import type { KeyValueStorage } from '../../src/services/device/storage';
import type { Services } from '../../src/services/services';
import { ScriptedCallService } from '../call/scriptedCallService';
import {
  createFakeConnectivity,
  type FakeConnectivity,
} from '../standIns/fakeConnectivity';
import {
  createFakeLocalNotifications,
  type FakeLocalNotifications,
} from '../standIns/fakeLocalNotifications';
import { fetchTestCredential } from '../testLogins/testIdentity';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import { createFakeStorage } from './fakeStorage';
import { readSampleImage, SAMPLE_IMAGE } from './sampleImage';

/** The state that survives a restart. Two `FakeServices` that share it are one device. */
interface DeviceStorage {
  items: Map<string, string>;
  secureItems: Map<string, string>;
}

export interface FakeServicesOptions {
  apiUrl: string;
  /** The device's locale. The default is English. */
  locale?: Locale;
  deviceStorage?: DeviceStorage;
  isOnline?: boolean;
  /** The account that `identity.signIn` selects. Without it, the user cancels. */
  subject?: string;
}

interface FakeBackgroundFetch extends BackgroundFetchService {
  /** Runs the started task, if any, as the system would. */
  runTask(): Promise<void>;
}

export interface FakeServices extends Services {
  deviceStorage: DeviceStorage;
  identity: jest.Mocked<IdentityService>;
  secureStorage: jest.Mocked<KeyValueStorage>;
  storage: jest.Mocked<KeyValueStorage>;
  locale: jest.Mocked<Services['locale']>;
  permissions: FakePermissions;
  images: jest.Mocked<ImageService>;
  clipboard: jest.Mocked<Services['clipboard']>;
  sharing: jest.Mocked<Services['sharing']>;
  haptics: jest.Mocked<Services['haptics']>;
  crashReports: jest.Mocked<Services['crashReports']>;
  connectivity: FakeConnectivity;
  localNotifications: FakeLocalNotifications;
  backgroundFetch: FakeBackgroundFetch;
  call: ScriptedCallService;
}

function createDeviceStorage(): DeviceStorage {
  return { items: new Map(), secureItems: new Map() };
}

/** In-memory services. Their methods are Jest mocks, so tests can assert calls and set results. */
export function createFakeServices({
  apiUrl,
  locale = 'en',
  deviceStorage = createDeviceStorage(),
  isOnline = true,
  subject,
}: FakeServicesOptions): FakeServices {
  const { items, secureItems } = deviceStorage;

  return {
    deviceStorage,
    config: { apiUrl },
    deviceInfo: { appVersion: '1.0.0', buildNumber: '1' },
    splash: { hideSplash: jest.fn(async () => {}) },
    identity: {
      availableProviders: ['apple', 'google'],
      signIn: jest.fn(async _provider =>
        subject ? fetchTestCredential(apiUrl, subject) : null,
      ),
      signOut: jest.fn(async () => {}),
    },
    secureStorage: createFakeStorage(secureItems),
    storage: createFakeStorage(items),
    locale: {
      loadLocale: jest.fn(async () =>
        parseLocale(items.get(LOCALE_STORAGE_KEY) ?? locale),
      ),
      applyLocale: jest.fn(async nextLocale => {
        items.set(LOCALE_STORAGE_KEY, nextLocale);
      }),
    },
    permissions: createFakePermissions(),
    images: {
      pickImage: jest.fn(async _source => ({
        status: 'picked' as const,
        image: SAMPLE_IMAGE,
      })),
      readImage: jest.fn(async _uri => readSampleImage()),
    },
    clipboard: { copyText: jest.fn() },
    sharing: {
      shareText: jest.fn(async _text => {}),
      shareJsonFile: jest.fn(async _file => {}),
    },
    haptics: { triggerFeedback: jest.fn() },
    connectivity: createFakeConnectivity(isOnline),
    crashReports: { setUserId: jest.fn(), reportError: jest.fn() },
    localNotifications: createFakeLocalNotifications(),
    backgroundFetch: createFakeBackgroundFetch(),
    call: new ScriptedCallService(),
    DateTimePicker: FakeDateTimePicker,
  };
}

function createFakeBackgroundFetch(): FakeBackgroundFetch {
  let startedTask: (() => Promise<void>) | null = null;

  return {
    async startBackgroundFetch(task) {
      startedTask = task;
    },
    async stopBackgroundFetch() {
      startedTask = null;
    },
    runTask: async () => startedTask?.(),
  };
}
