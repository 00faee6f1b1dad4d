import { ApiError, hasErrorCode } from '@foyer/api-client/api-error';
import { createApiClient } from '@foyer/api-client/client';
import { UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import { useEffect } from 'react';
import { type Adapters, useAdapters } from '../../adapters/adapters';
import type { ApiTransport } from '../../adapters/api-transport';
import { readUnrevokedTokens, removeUnrevokedToken } from './session-storage';

const RETRY_INTERVAL_MS = 60_000;

async function revokeSession({ origin, fetch }: ApiTransport, token: string): Promise<void> {
  try {
    await createApiClient({ origin, fetch, token }).DELETE('/api/v1/auth/sessions/current');
  } catch (error) {
    if (!hasErrorCode(error, UNAUTHENTICATED_CODE)) throw error;
  }
}

/** A token stays queued until the API has confirmed that it is no longer valid. */
export async function revokeEndedSessions(adapters: Adapters): Promise<void> {
  try {
    for (const token of await readUnrevokedTokens(adapters.secureStorage)) {
      await revokeSession(adapters.apiTransport, token);
      await removeUnrevokedToken(adapters.secureStorage, token);
    }
  } catch (error) {
    if (!(error instanceof ApiError)) adapters.crashReporter.reportError(error);
  }
}

/** Completes offline sign-outs: at launch, when the network returns, and periodically. */
export function useSessionRevocation(): void {
  const adapters = useAdapters();

  useEffect(() => {
    void revokeEndedSessions(adapters);
    const timer = setInterval(() => revokeEndedSessions(adapters), RETRY_INTERVAL_MS);
    const removeNetworkListener = adapters.networkMonitor.addListener((hasNetwork) => {
      if (hasNetwork) void revokeEndedSessions(adapters);
    });
    return () => {
      clearInterval(timer);
      removeNetworkListener();
    };
  }, [adapters]);
}
