import { waitFor } from '@testing-library/react-native';

import { readStoredSession } from '../../src/services/session/storedSession';
import { createUserStorage } from '../../src/services/session/userStorage';
import type { FakeServices } from './createFakeServices';

/** Waits until the decrypted user storage entry `key` contains `text`. */
export async function waitUntilStored(
  services: FakeServices,
  key: string,
  text: string,
): Promise<void> {
  await waitFor(async () => {
    const session = await readStoredSession(services.secureStorage);
    const storage = createUserStorage(
      services.storage,
      session?.encryptionKey ?? '',
    );
    expect(JSON.stringify(await storage.read(key))).toContain(text);
  });
}
