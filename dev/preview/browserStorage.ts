import type { KeyValueStorage } from '../../src/services/device/storage';

/** Backed by `sessionStorage`, so each tab is a device and a reload is a cold start. */
function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async key => sessionStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(sessionStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export const browserStorage = createBrowserStorage('storage:');
export const browserSecureStorage = createBrowserStorage('secureStorage:');
