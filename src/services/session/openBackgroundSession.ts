import { createApiClient, type ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { LOCALE_STORAGE_KEY, parseLocale, type Locale } from '../device/locale';
import type { Services } from '../services';
import { readStoredSession } from './storedSession';
import { createUserStorage, type UserStorage } from './userStorage';

interface BackgroundSession {
  api: ApiClient;
  user: Schemas['User'];
  storage: UserStorage;
  locale: Locale;
}

/**
 * Opens the stored session for a task that runs without React. Resolves to null when signed out
 * or while secure storage is unreadable, as on a locked iPhone. It never signs the user out.
 */
export async function openBackgroundSession(
  services: Services,
): Promise<BackgroundSession | null> {
  const session = await readStoredSession(services.secureStorage).catch(
    () => null,
  );
  if (session === null) {
    return null;
  }
  const savedLocale = await services.storage.getItem(LOCALE_STORAGE_KEY);
  return {
    api: createApiClient({
      baseUrl: services.config.apiUrl,
      token: session.token,
    }),
    user: session.user,
    storage: createUserStorage(services.storage, session.encryptionKey),
    locale:
      savedLocale === null ? session.user.locale : parseLocale(savedLocale),
  };
}
