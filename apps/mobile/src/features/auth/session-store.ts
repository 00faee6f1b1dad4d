import { create } from 'zustand';

/** A token and the server that issued it, which is the only one that may receive it. */
export interface Session {
  origin: string;
  token: string;
}

interface SessionState {
  /** `unreadable` means that storage failed. It is not a sign-out, and the read can be retried. */
  storageStatus: 'loading' | 'loaded' | 'unreadable';
  /** The selected server. It changes only while `token` is null. */
  origin: string | null;
  token: string | null;
  /** Whether the API, and not the user on this phone, ended the last session. */
  wasEndedRemotely: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  storageStatus: 'loading',
  origin: null,
  token: null,
  wasEndedRemotely: false,
}));

export function useSessionToken(): string | null {
  return useSessionStore((state) => state.token);
}

/** Scheme, host and port of the API. */
export function useServerOrigin(): string {
  const origin = useSessionStore((state) => state.origin);
  if (origin === null) throw new Error('useServerOrigin requires a selected server');
  return origin;
}
