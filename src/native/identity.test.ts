import {
  appleAuth,
  appleAuthAndroid,
  type AppleRequestResponse,
} from '@invertase/react-native-apple-authentication';
import {
  GoogleSignin,
  type User,
} from '@react-native-google-signin/google-signin';

import { createNativeIdentity } from './identity';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    hasPreviousSignIn: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    performRequest: jest.fn(),
  },
  appleAuthAndroid: {
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: { ALL: 'ALL' },
    Scope: { EMAIL: 'EMAIL' },
    configure: jest.fn(),
    signIn: jest.fn(),
  },
}));

const config = {
  apiUrl: 'https://api.example.com',
  appleServiceId: 'com.example.service',
  appleRedirectUri: 'https://example.com/apple',
};
const expectedAppleCredential = {
  provider: 'apple',
  idToken: 'token',
  nonce: 'raw-nonce',
  authorizationCode: 'code',
};

function setPlatform(platform: 'android' | 'ios'): void {
  Object.assign(appleAuth, { isSupported: platform === 'ios' });
  Object.assign(appleAuthAndroid, { isSupported: platform === 'android' });
}

describe('Google', () => {
  function mockSignIn(idToken: string | null): void {
    jest
      .mocked(GoogleSignin.signIn)
      .mockResolvedValue({ type: 'success', data: { idToken } as User });
  }

  test('returns the identity token', async () => {
    mockSignIn('token');

    expect(await createNativeIdentity(config).signIn('google')).toEqual({
      provider: 'google',
      idToken: 'token',
    });
  });

  test('returns null when the user cancels', async () => {
    jest
      .mocked(GoogleSignin.signIn)
      .mockResolvedValue({ type: 'cancelled', data: null });

    expect(await createNativeIdentity(config).signIn('google')).toBeNull();
  });

  test('names the client id when the token is missing', async () => {
    mockSignIn(null);

    await expect(createNativeIdentity(config).signIn('google')).rejects.toThrow(
      'GOOGLE_WEB_CLIENT_ID',
    );
  });

  test('clears the cached account at sign-out', async () => {
    jest.mocked(GoogleSignin.hasPreviousSignIn).mockReturnValue(true);

    await createNativeIdentity(config).signOut();

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });
});

describe('Apple on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test('returns the token, the raw nonce and the authorization code', async () => {
    jest.mocked(appleAuth.performRequest).mockResolvedValue({
      identityToken: 'token',
      nonce: 'raw-nonce',
      authorizationCode: 'code',
    } as AppleRequestResponse);

    expect(await createNativeIdentity(config).signIn('apple')).toEqual(
      expectedAppleCredential,
    );
  });

  test('returns null when the user cancels', async () => {
    jest.mocked(appleAuth.performRequest).mockRejectedValue({ code: '1001' });

    expect(await createNativeIdentity(config).signIn('apple')).toBeNull();
  });

  test('rejects on any other error', async () => {
    jest.mocked(appleAuth.performRequest).mockRejectedValue({ code: '1004' });

    await expect(createNativeIdentity(config).signIn('apple')).rejects.toEqual({
      code: '1004',
    });
  });
});

describe('Apple on Android', () => {
  beforeEach(() => setPlatform('android'));

  test('is not offered without a Services id', () => {
    const identity = createNativeIdentity({ apiUrl: config.apiUrl });

    expect(identity.availableProviders).toEqual(['google']);
  });

  test('returns the token, the raw nonce and the authorization code', async () => {
    jest.mocked(appleAuthAndroid.signIn).mockResolvedValue({
      id_token: 'token',
      nonce: 'raw-nonce',
      code: 'code',
      state: 'state',
    });

    expect(await createNativeIdentity(config).signIn('apple')).toEqual(
      expectedAppleCredential,
    );
  });

  test('returns null when the user cancels', async () => {
    jest
      .mocked(appleAuthAndroid.signIn)
      .mockRejectedValue(new Error('E_SIGNIN_CANCELLED_ERROR'));

    expect(await createNativeIdentity(config).signIn('apple')).toBeNull();
  });
});
