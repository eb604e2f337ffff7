import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';

import type { AppleCredential } from '../services/device/identity';
import type { NativeConfig } from './config';
import { hasErrorCode } from './nativeError';

type AppleSignIn = () => Promise<AppleCredential | null>;

/** Returns the platform's sign-in flow, or null if the device or `config` supports none. */
export function getAppleSignIn({
  appleServiceId,
  appleRedirectUri,
}: NativeConfig): AppleSignIn | null {
  if (appleAuth.isSupported) {
    return signInOnIos;
  }
  if (appleAuthAndroid.isSupported && appleServiceId && appleRedirectUri) {
    return () => signInOnAndroid(appleServiceId, appleRedirectUri);
  }
  return null;
}

// Both flows generate a nonce, send its SHA-256 to Apple and return the raw value.

async function signInOnIos(): Promise<AppleCredential | null> {
  try {
    const { identityToken, nonce, authorizationCode } =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
      });
    return buildCredential(identityToken, nonce, authorizationCode);
  } catch (error) {
    if (hasErrorCode(error, appleAuth.Error.CANCELED)) {
      return null;
    }
    throw error;
  }
}

async function signInOnAndroid(
  clientId: string,
  redirectUri: string,
): Promise<AppleCredential | null> {
  appleAuthAndroid.configure({
    clientId,
    redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
  });
  try {
    const response = await appleAuthAndroid.signIn();
    return buildCredential(response.id_token, response.nonce, response.code);
  } catch (error) {
    // The Android module puts its error constant in `message`, not in `code`.
    if (
      error instanceof Error &&
      error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED
    ) {
      return null;
    }
    throw error;
  }
}

function buildCredential(
  idToken: string | null | undefined,
  nonce: string | undefined,
  authorizationCode: string | null,
): AppleCredential {
  if (!idToken || !nonce || !authorizationCode) {
    throw new Error('Apple returned no idToken, nonce or authorizationCode');
  }
  return { provider: 'apple', idToken, nonce, authorizationCode };
}
