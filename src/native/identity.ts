import type { IdentityService } from '../services/device/identity';
import { getAppleSignIn } from './appleSignIn';
import type { NativeConfig } from './config';
import { signInWithGoogle, signOutOfGoogle } from './googleSignIn';

export function createNativeIdentity(config: NativeConfig): IdentityService {
  const signInWithApple = getAppleSignIn(config);

  return {
    availableProviders: signInWithApple ? ['apple', 'google'] : ['google'],
    async signIn(provider) {
      if (provider === 'google') {
        return signInWithGoogle(config);
      }
      if (!signInWithApple) {
        throw new Error('provider "apple" is not in availableProviders');
      }
      return signInWithApple();
    },
    signOut: () => signOutOfGoogle(config),
  };
}
