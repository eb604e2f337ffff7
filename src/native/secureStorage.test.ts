import EncryptedStorage from 'react-native-encrypted-storage';

import { createFakeStorage } from '../../dev/testing/fakeStorage';
import { createNativeSecureStorage } from './secureStorage';

jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  removeItem: jest.fn(),
  clear: jest.fn(),
}));

const keychain = jest.mocked(EncryptedStorage);

beforeEach(() => {
  [keychain.getItem, keychain.removeItem, keychain.clear].forEach(method =>
    method.mockReset(),
  );
});

test("clears a previous install's items on the first launch only", async () => {
  const storage = createFakeStorage();

  await createNativeSecureStorage(storage).getItem('session');
  await createNativeSecureStorage(storage).getItem('session');

  expect(keychain.clear).toHaveBeenCalledTimes(1);
});

test('keeps the items when the install marker is unreadable', async () => {
  const storage = createFakeStorage();
  storage.getItem.mockRejectedValue(new Error('unreadable'));

  await expect(
    createNativeSecureStorage(storage).getItem('session'),
  ).rejects.toThrow('unreadable');

  expect(keychain.clear).not.toHaveBeenCalled();
});

test('recovers once the install marker is readable', async () => {
  const storage = createFakeStorage();
  storage.getItem.mockRejectedValueOnce(new Error('unreadable'));
  const secureStorage = createNativeSecureStorage(storage);
  await Promise.allSettled([secureStorage.getItem('session')]);

  await expect(secureStorage.setItem('session', 'a')).resolves.toBeUndefined();
});

test('returns null for an absent key', async () => {
  const secureStorage = createNativeSecureStorage(createFakeStorage());

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('rejects a read while the Keychain is locked', async () => {
  const interactionNotAllowed = { code: '-25308' };
  (keychain.getItem as jest.Mock).mockRejectedValue(interactionNotAllowed);
  const secureStorage = createNativeSecureStorage(createFakeStorage());

  await expect(secureStorage.getItem('session')).rejects.toBe(
    interactionNotAllowed,
  );
});

test('ignores the removal of an absent key', async () => {
  (keychain.removeItem as jest.Mock).mockRejectedValue({ code: '-25300' });
  const secureStorage = createNativeSecureStorage(createFakeStorage());

  await expect(secureStorage.removeItem('session')).resolves.toBeUndefined();
});
