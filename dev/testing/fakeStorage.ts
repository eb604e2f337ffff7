import type { KeyValueStorage } from '../../src/services/device/storage';

export function createFakeStorage(
  items = new Map<string, string>(),
): jest.Mocked<KeyValueStorage> {
  return {
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      items.delete(key);
    }),
    getAllKeys: jest.fn(async () => [...items.keys()]),
  };
}
