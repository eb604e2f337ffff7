import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { generateEncryptionKey } from './cipher';
import { createUserStorage, wipeUserStorage } from './userStorage';

function createFixture() {
  const { storage, deviceStorage } = createFakeServices({ apiUrl: '' });
  const userStorage = createUserStorage(storage, generateEncryptionKey());
  return { storage, userStorage, items: deviceStorage.items };
}

test('reads what was written', async () => {
  const { userStorage } = createFixture();

  await userStorage.write('draft', { body: 'صداع' });

  expect(await userStorage.read('draft')).toEqual({ body: 'صداع' });
});

test("reads null for another session's entry", async () => {
  const { storage, userStorage } = createFixture();
  await userStorage.write('draft', 'text');

  expect(
    await createUserStorage(storage, generateEncryptionKey()).read('draft'),
  ).toBeNull();
});

test('keeps the last write when an earlier one is slower', async () => {
  const { storage, userStorage, items } = createFixture();
  storage.setItem.mockImplementationOnce(async (key, value) => {
    await new Promise(resolve => setImmediate(resolve));
    items.set(key, value);
  });

  await Promise.all([
    userStorage.write('draft', 'first'),
    userStorage.write('draft', 'second'),
  ]);

  expect(await userStorage.read('draft')).toBe('second');
});

test('keeps working after a failed write', async () => {
  const { storage, userStorage } = createFixture();
  storage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await expect(userStorage.write('draft', 'first')).rejects.toThrow(
    'disk full',
  );

  await userStorage.write('draft', 'second');

  expect(await userStorage.read('draft')).toBe('second');
});

test('ignores a write after close', async () => {
  const { userStorage, items } = createFixture();
  await userStorage.close();

  await userStorage.write('draft', 'text');

  expect(items.size).toBe(0);
});

test("wiping removes the user's entries and keeps the device's", async () => {
  const { storage, userStorage, items } = createFixture();
  await storage.setItem('locale', 'ar');
  await userStorage.write('draft', 'text');

  await wipeUserStorage(storage);

  expect([...items.keys()]).toEqual(['locale']);
});
