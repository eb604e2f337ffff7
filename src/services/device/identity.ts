export type IdentityProvider = 'apple' | 'google';

export interface GoogleCredential {
  provider: 'google';
  idToken: string;
}

export interface AppleCredential {
  provider: 'apple';
  idToken: string;
  /** The raw nonce. The token's `nonce` claim holds its SHA-256. */
  nonce: string;
  authorizationCode: string;
}

export type IdentityCredential = AppleCredential | GoogleCredential;

export interface IdentityService {
  /** The providers that this device supports, in display order. */
  availableProviders: readonly IdentityProvider[];
  /** Shows the provider's account chooser. Resolves to null if the user cancels. */
  signIn(provider: IdentityProvider): Promise<IdentityCredential | null>;
  /** Clears the provider's cached account, so the next sign-in shows the chooser. */
  signOut(): Promise<void>;
}
