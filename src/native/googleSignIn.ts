import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { GoogleCredential } from '../services/device/identity';
import type { NativeConfig } from './config';

/** Runs on use and not at launch, because iOS rejects a missing client id. */
function configureClient(config: NativeConfig): void {
  GoogleSignin.configure({
    webClientId: config.googleWebClientId,
    iosClientId: config.googleIosClientId,
  });
}

export async function signInWithGoogle(
  config: NativeConfig,
): Promise<GoogleCredential | null> {
  configureClient(config);
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  if (!response.data.idToken) {
    throw new Error('Google returned no idToken: check GOOGLE_WEB_CLIENT_ID');
  }
  return { provider: 'google', idToken: response.data.idToken };
}

export async function signOutOfGoogle(config: NativeConfig): Promise<void> {
  if (GoogleSignin.hasPreviousSignIn()) {
    configureClient(config);
    await GoogleSignin.signOut();
  }
}
