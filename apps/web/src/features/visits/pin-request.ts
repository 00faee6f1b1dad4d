import { type ApiClient, unwrapResponse } from '@foyer/api-client/client';
import { getRemainingOpenMs, sendUnlock } from '@foyer/api-client/unlock';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import type { PinOpening } from '@foyer/contracts/visits';
import { v4 as createUuid } from 'uuid';
import { uploadEntryPhoto } from './photo-upload';

export interface PinUnlock {
  pin: string;
  photo: Blob | null;
  onLateOpening: (remainingOpenMs: number) => void;
  /** Called for a confirmed pulse, whether timely or late. */
  onOpening?: (requestId: string) => void;
}

/** Resolves after a confirmed relay pulse, with the milliseconds for which to show an open door. */
export async function requestPinUnlock(
  api: ApiClient,
  { pin, photo, onLateOpening, onOpening }: PinUnlock,
): Promise<number> {
  const requestId = createUuid();
  const params = { path: { requestId } };
  const getOutcome = (timeoutMs?: number): Promise<{ data?: PinOpening }> =>
    api.GET('/api/v1/kiosk/unlocks/{requestId}', { params, timeoutMs });

  /** The unlock route has no response body, so the door's release time is read afterwards. */
  async function correctOpenDuration(): Promise<void> {
    const opening = await unwrapResponse(getOutcome()).catch(() => undefined);
    const remainingOpenMs = opening ? getRemainingOpenMs(api, opening) : 0;
    if (remainingOpenMs > 0) onLateOpening(remainingOpenMs);
  }

  function handleOpening(opening: PinOpening | undefined): number {
    onOpening?.(requestId);
    if (opening) return getRemainingOpenMs(api, opening);
    void correctOpenDuration();
    return DOOR_OPEN_DURATION_MS;
  }

  try {
    const opening = await sendUnlock<PinOpening | undefined>(api, {
      requestId,
      postUnlock: (body, timeoutMs) =>
        api.POST('/api/v1/kiosk/unlock', { body: { ...body, pin }, timeoutMs }),
      getOutcome: (_requestId, timeoutMs) => getOutcome(timeoutMs),
      onLateResult: (lateOpening) => onLateOpening(handleOpening(lateOpening)),
    });
    return handleOpening(opening);
  } finally {
    // On a slow link, an earlier upload would delay the unlock past its expiry.
    if (photo) {
      void uploadEntryPhoto(photo, (options) =>
        api.PUT('/api/v1/kiosk/unlocks/{requestId}/photo', { params, ...options }),
      );
    }
  }
}
