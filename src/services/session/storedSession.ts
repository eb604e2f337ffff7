import type { Schemas } from '../api/types';
import type { SecureStorage } from '../device/storage';

const SESSION_KEY = 'session';

/** One entry of secure storage, so that its parts are written and deleted together. */
export interface StoredSession {
  token: string;
  /** The key of `UserStorage`. Deleting it makes any remaining entry unreadable. */
  encryptionKey: string;
  /** The last known user, which lets the app choose a navigator while offline. */
  user: Schemas['User'];
}

/** Resolves to null when signed out. Rejects while secure storage is unreadable. */
export async function readStoredSession(
  storage: SecureStorage,
): Promise<StoredSession | null> {
  const serialized = await storage.getItem(SESSION_KEY);
  return serialized === null ? null : (JSON.parse(serialized) as StoredSession);
}

export function writeStoredSession(
  storage: SecureStorage,
  session: StoredSession,
): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteStoredSession(storage: SecureStorage): Promise<void> {
  return storage.removeItem(SESSION_KEY);
}
