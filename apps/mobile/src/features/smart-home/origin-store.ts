import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Sign-out keeps this key, since the web view's storage outlasts it too. */
export const WEB_ORIGINS_KEY = 'foyer.webOrigins';

interface WebOrigins {
  /** The origins whose storage holds only this session's data. */
  currentOrigins: string[];
  /** The origins whose storage may hold an earlier session's data. */
  staleOrigins: string[];
}

export const useWebOriginStore = create<WebOrigins>()(
  persist((): WebOrigins => ({ currentOrigins: [], staleOrigins: [] }), {
    name: WEB_ORIGINS_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // restoreSession hydrates it.
    skipHydration: true,
  }),
);

/** The next origin to erase before `url` may load. Its own is erased once per session. */
export function useOriginToErase(url: string): string | undefined {
  const { currentOrigins, staleOrigins } = useWebOriginStore();
  return [...staleOrigins, new URL(url).origin].find((origin) => !currentOrigins.includes(origin));
}

export function markOriginCurrent(url: string): void {
  if (!url.startsWith('https://') || !URL.canParse(url)) return;
  const { origin } = new URL(url);
  const { currentOrigins, staleOrigins } = useWebOriginStore.getState();
  if (currentOrigins.includes(origin)) return;
  useWebOriginStore.setState({
    currentOrigins: [...currentOrigins, origin],
    staleOrigins: staleOrigins.filter((staleOrigin) => staleOrigin !== origin),
  });
}

export function markOriginsStale(): void {
  useWebOriginStore.setState(({ currentOrigins, staleOrigins }) => ({
    currentOrigins: [],
    staleOrigins: [...staleOrigins, ...currentOrigins],
  }));
}
