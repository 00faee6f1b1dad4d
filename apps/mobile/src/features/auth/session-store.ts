import { create } from 'zustand';
import type { Adapters } from '../../adapters/adapters';
import { useSelectionStore } from '../memberships/selection-store';
import { readSessionToken } from './session-storage';

interface SessionState {
  /** `unreadable` means that storage failed. It is not a sign-out, and the read can be retried. */
  storageStatus: 'loading' | 'loaded' | 'unreadable';
  token: string | null;
  /** Whether the API, and not the user on this phone, ended the last session. */
  wasEndedRemotely: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  storageStatus: 'loading',
  token: null,
  wasEndedRemotely: false,
}));

export function useSessionToken(): string | null {
  return useSessionStore((state) => state.token);
}

export async function restoreSession({ secureStorage, crashReporter }: Adapters): Promise<void> {
  try {
    const [token] = await Promise.all([
      readSessionToken(secureStorage),
      useSelectionStore.persist.rehydrate(),
    ]);
    useSessionStore.setState({ storageStatus: 'loaded', token });
  } catch (error) {
    crashReporter.reportError(error);
    useSessionStore.setState({ storageStatus: 'unreadable' });
  }
}
