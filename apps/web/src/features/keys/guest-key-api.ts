import { hasErrorCode } from '@foyer/api-client/api-error';
import { type ApiClient, unwrapResponse } from '@foyer/api-client/client';
import { getRemainingOpenMs, sendUnlock } from '@foyer/api-client/unlock';
import type { AccessEvent } from '@foyer/contracts/access-events';
import type { GuestKey } from '@foyer/contracts/keys';
import { UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import { v4 as createUuid } from 'uuid';

export type LoadedKey = GuestKey | { state: 'unknown' };

export async function fetchGuestKey(api: ApiClient): Promise<LoadedKey> {
  try {
    return await unwrapResponse(api.GET('/api/v1/key'));
  } catch (error) {
    if (hasErrorCode(error, UNAUTHENTICATED_CODE)) return { state: 'unknown' };
    throw error;
  }
}

/** Resolves only when the controller has confirmed the relay pulse. */
export function requestUnlock(
  api: ApiClient,
  doorId: string,
  onLateOpening: (remainingOpenMs: number) => void,
): Promise<AccessEvent> {
  return sendUnlock<AccessEvent>(api, {
    // crypto.randomUUID is missing on plain-HTTP origins, such as a server on the local network.
    requestId: createUuid(),
    postUnlock: (body, timeoutMs) =>
      api.POST('/api/v1/key/doors/{doorId}/unlock', {
        params: { path: { doorId } },
        body,
        timeoutMs,
      }),
    getOutcome: (requestId, timeoutMs) =>
      api.GET('/api/v1/key/unlocks/{requestId}', { params: { path: { requestId } }, timeoutMs }),
    onLateResult: (event) => onLateOpening(getRemainingOpenMs(api, event)),
  });
}
