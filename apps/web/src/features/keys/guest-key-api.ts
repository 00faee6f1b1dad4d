import { hasErrorCode } from '@foyer/api-client/api-error';
import { createApiClient, unwrapResponse } from '@foyer/api-client/client';
import type { GuestKey } from '@foyer/contracts/keys';
import { UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import { UNLOCK_REQUEST_TIMEOUT_MS } from '@foyer/contracts/unlock-timing';
import { v4 as createUuid } from 'uuid';

export type LoadedKey = GuestKey | { state: 'unknown' };

export async function fetchGuestKey(token: string): Promise<LoadedKey> {
  try {
    return await unwrapResponse(createApiClient({ origin: '', token }).GET('/api/v1/key'));
  } catch (error) {
    if (hasErrorCode(error, UNAUTHENTICATED_CODE)) return { state: 'unknown' };
    throw error;
  }
}

/** Resolves only when the controller has confirmed the relay pulse. */
export async function requestUnlock(token: string, doorId: string): Promise<void> {
  await createApiClient({ origin: '', token }).POST('/api/v1/key/doors/{doorId}/unlock', {
    params: { path: { doorId } },
    // crypto.randomUUID is missing on plain-HTTP origins, such as a server on the local network.
    body: { requestId: createUuid() },
    timeoutMs: UNLOCK_REQUEST_TIMEOUT_MS,
  });
}
