import { hasErrorCode } from '@foyer/api-client/api-error';
import { type ApiClient, unwrapResponse } from '@foyer/api-client/client';
import { getRemainingOpenMs, sendUnlock } from '@foyer/api-client/unlock';
import { UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import type { IncomingCall } from '@foyer/contracts/visits';
import { v4 as createUuid } from 'uuid';
import type { CallRequests } from './call-panel';
import { takePrefetchedCall } from './call-prefetch';

/** The link's one call, or none once it has ended. */
export async function fetchLinkCalls(api: ApiClient): Promise<IncomingCall[]> {
  const prefetchedCall = await takePrefetchedCall();
  if (prefetchedCall) return [prefetchedCall];
  try {
    const { call } = await unwrapResponse(api.GET('/api/v1/call'));
    return call ? [call] : [];
  } catch (error) {
    if (hasErrorCode(error, UNAUTHENTICATED_CODE)) return [];
    throw error;
  }
}

export function createLinkRequests(api: ApiClient, onHangUp: () => void): CallRequests {
  return {
    answerCall: () => api.POST('/api/v1/call/answer'),
    sendReply: (reply) => api.POST('/api/v1/call/reply', { body: { reply } }),
    sendUnlock: async (onLateOpening) => {
      const { openDurationMs } = await sendUnlock(api, {
        requestId: createUuid(),
        postUnlock: (body, timeoutMs) => api.POST('/api/v1/call/unlock', { body, timeoutMs }),
        getOutcome: (requestId, timeoutMs) =>
          api.GET('/api/v1/call/unlocks/{requestId}', {
            params: { path: { requestId } },
            timeoutMs,
          }),
        onLateResult: (event) => onLateOpening(getRemainingOpenMs(api, event)),
      });
      return openDurationMs;
    },
    hangUpCall: () => {
      // After a failure, the server ends the call at its timeout.
      api.POST('/api/v1/call/hang-up').catch(() => undefined);
      onHangUp();
    },
  };
}
