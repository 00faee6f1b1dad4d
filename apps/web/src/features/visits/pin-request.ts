import type { ApiClient } from '@foyer/api-client/client';
import { getRemainingOpenMs, sendUnlock } from '@foyer/api-client/unlock';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import type { PinOpening } from '@foyer/contracts/visits';
import { v4 as createUuid } from 'uuid';
import { uploadEntryPhoto } from './photo-upload';

interface PinUnlock {
  pin: string;
  photo: Blob | null;
  onLateOpening: (remainingOpenMs: number) => void;
}

/** Resolves after a confirmed relay pulse, with the milliseconds for which to show an open door. */
export async function requestPinUnlock(
  api: ApiClient,
  { pin, photo, onLateOpening }: PinUnlock,
): Promise<number> {
  const requestId = createUuid();
  const params = { path: { requestId } };
  // Only the outcome route has a response body.
  const getOpenDurationMs = (opening: PinOpening | undefined): number =>
    opening ? getRemainingOpenMs(api, opening) : DOOR_OPEN_DURATION_MS;
  try {
    const opening = await sendUnlock<PinOpening | undefined>(api, {
      requestId,
      postUnlock: (body, timeoutMs) =>
        api.POST('/api/v1/kiosk/unlock', { body: { ...body, pin }, timeoutMs }),
      getOutcome: (_requestId, timeoutMs) =>
        api.GET('/api/v1/kiosk/unlocks/{requestId}', { params, timeoutMs }),
      onLateResult: (lateOpening) => onLateOpening(getOpenDurationMs(lateOpening)),
    });
    return getOpenDurationMs(opening);
  } finally {
    // On a slow link, an earlier upload would delay the unlock past its expiry.
    if (photo) {
      void uploadEntryPhoto(photo, (options) =>
        api.PUT('/api/v1/kiosk/unlocks/{requestId}/photo', { params, ...options }),
      );
    }
  }
}
