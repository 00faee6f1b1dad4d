import { hasErrorCode } from '@foyer/api-client/api-error';
import { createApiClient } from '@foyer/api-client/client';
import { UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import { useEffect } from 'react';
import { type Adapters, useAdapters } from '../../adapters/adapters';
import type { ApiTransport } from '../../adapters/api-transport';
import { readUnrevokedSessions, removeUnrevokedSession } from './session-storage';
import type { Session } from './session-store';

const RETRY_INTERVAL_MS = 60_000;

/** Resolves with whether the session's server has confirmed that its token is no longer valid. */
async function revokeSession({ fetch }: ApiTransport, session: Session): Promise<boolean> {
  try {
    await createApiClient({ ...session, fetch }).DELETE('/api/v1/auth/sessions/current');
    return true;
  } catch (error) {
    return hasErrorCode(error, UNAUTHENTICATED_CODE);
  }
}

/** A session stays queued until its server has confirmed the revocation. */
export async function revokeEndedSessions(adapters: Adapters): Promise<void> {
  try {
    for (const session of await readUnrevokedSessions(adapters)) {
      const isRevoked = await revokeSession(adapters.apiTransport, session);
      if (isRevoked) await removeUnrevokedSession(adapters, session);
    }
  } catch (error) {
    adapters.crashReporter.reportError(error);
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
