import type { KeyValueStorage } from '../device/storage';
import { decryptText, encryptText } from './cipher';

const KEY_PREFIX = 'user.';

/** Encrypted JSON storage of the signed-in user. Sign-out deletes all of it. */
export interface UserStorage {
  /** Resolves to null if `key` is absent or cannot be decrypted. */
  read: <Value>(key: string) => Promise<Value | null>;
  write: (key: string, value: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface ClosableUserStorage extends UserStorage {
  /** Makes every later operation a no-op, and resolves when the running one has finished. */
  close: () => Promise<void>;
}

export function createUserStorage(
  storage: KeyValueStorage,
  encryptionKey: string,
): ClosableUserStorage {
  let isClosed = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs operations one at a time, so the last write of a key is the one that stays. */
  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result | null> {
    const result = lastOperation.then(() => (isClosed ? null : operation()));
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function decryptValue<Value>(ciphertext: string): Value | null {
    try {
      return JSON.parse(decryptText(encryptionKey, ciphertext)) as Value;
    } catch {
      return null;
    }
  }

  return {
    async read<Value>(key: string) {
      const ciphertext = await enqueueOperation(() =>
        storage.getItem(KEY_PREFIX + key),
      );
      return ciphertext === null ? null : decryptValue<Value>(ciphertext);
    },
    async write(key, value) {
      const ciphertext = encryptText(encryptionKey, JSON.stringify(value));
      await enqueueOperation(() =>
        storage.setItem(KEY_PREFIX + key, ciphertext),
      );
    },
    async remove(key) {
      await enqueueOperation(() => storage.removeItem(KEY_PREFIX + key));
    },
    async close() {
      isClosed = true;
      await lastOperation;
    },
  };
}

/** Deletes every entry that any `UserStorage` wrote to `storage`. */
export async function wipeUserStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => storage.removeItem(key)),
  );
}
