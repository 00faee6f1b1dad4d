import type { SecureStorage } from '@foyer/mobile/src/adapters/secure-storage';

// AsyncStorage owns localStorage in a browser, and sign-out empties it. This store must outlast that.
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
