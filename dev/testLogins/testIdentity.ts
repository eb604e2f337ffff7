import axios from 'axios';

import type { GoogleCredential } from '../../src/services/device/identity';

/** Gets a token from the dev server's issuer, which its `/auth/google` route trusts. */
export async function fetchTestCredential(
  apiUrl: string,
  subject: string,
): Promise<GoogleCredential> {
  const response = await axios.post<{ id_token: string }>(
    `${apiUrl}/dev/identity-tokens`,
    { subject },
  );
  return { provider: 'google', idToken: response.data.id_token };
}
