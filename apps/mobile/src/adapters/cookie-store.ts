import CookieManager from '@preeternal/react-native-cookie-manager';

/** The cookies of the pages that WebView has shown. */
export interface CookieStore {
  clearCookies(): Promise<void>;
}

export const nativeCookieStore: CookieStore = {
  async clearCookies() {
    await CookieManager.clearAllStores();
  },
};
