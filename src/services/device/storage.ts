/** Plaintext storage. Encrypt health data before storing it here. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Keychain or Keystore storage for small secrets. It is empty after a reinstall. */
export interface SecureStorage {
  /**
   * Resolves to null only if `key` is absent. Rejects while the store is
   * unreadable, as on a locked iPhone, which is not a reason to sign out.
   */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
