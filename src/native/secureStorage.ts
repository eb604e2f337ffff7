import EncryptedStorage from 'react-native-encrypted-storage';

import type {
  KeyValueStorage,
  SecureStorage,
} from '../services/device/storage';
import { hasErrorCode } from './nativeError';

const INSTALL_MARKER_KEY = 'secureStorage.installMarker';

/** The Keychain's `errSecItemNotFound`. */
const ITEM_NOT_FOUND_CODE = '-25300';

/** An uninstall deletes `storage` but not the Keychain, so a missing marker means a new install. */
async function clearPreviousInstall(storage: KeyValueStorage): Promise<void> {
  if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
    await EncryptedStorage.clear();
    await storage.setItem(INSTALL_MARKER_KEY, 'true');
  }
}

export function createNativeSecureStorage(
  storage: KeyValueStorage,
): SecureStorage {
  let initialization: Promise<void> | null = null;

  function ensureInitialized(): Promise<void> {
    initialization ??= clearPreviousInstall(storage).catch((error: unknown) => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  return {
    async getItem(key) {
      await ensureInitialized();
      // iOS resolves to undefined for an absent key.
      return (await EncryptedStorage.getItem(key)) ?? null;
    },
    async setItem(key, value) {
      await ensureInitialized();
      await EncryptedStorage.setItem(key, value);
    },
    async removeItem(key) {
      await ensureInitialized();
      try {
        await EncryptedStorage.removeItem(key);
      } catch (error) {
        if (!hasErrorCode(error, ITEM_NOT_FOUND_CODE)) {
          throw error;
        }
      }
    },
  };
}
