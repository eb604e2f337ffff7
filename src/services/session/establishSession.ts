import { createApiClient, type ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import type { IdentityCredential } from '../device/identity';
import type { Services } from '../services';
import { generateEncryptionKey } from './cipher';
import { writeStoredSession, type StoredSession } from './storedSession';
import { wipeUserStorage } from './userStorage';

/** Exchanges an identity provider's credential for a session, and stores that session. */
export async function establishSession(
  services: Pick<Services, 'config' | 'storage' | 'secureStorage'>,
  credential: IdentityCredential,
): Promise<StoredSession> {
  const api = createApiClient({ baseUrl: services.config.apiUrl });
  const { session_token: token, user } = await exchangeCredential(
    api,
    credential,
  );
  const session = { token, user, encryptionKey: generateEncryptionKey() };

  await wipeUserStorage(services.storage);
  await writeStoredSession(services.secureStorage, session);
  return session;
}

function exchangeCredential(
  api: ApiClient,
  credential: IdentityCredential,
): Promise<Schemas['Session']> {
  if (credential.provider === 'google') {
    return api.post('/auth/google', { body: { id_token: credential.idToken } });
  }
  return api.post('/auth/apple', {
    body: {
      id_token: credential.idToken,
      nonce: credential.nonce,
      authorization_code: credential.authorizationCode,
    },
  });
}
