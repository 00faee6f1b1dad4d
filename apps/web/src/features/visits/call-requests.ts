import { type ApiClient, unwrapResponse } from '@foyer/api-client/client';
import type { KioskCall, PlacedCall } from '@foyer/contracts/visits';
import { uploadEntryPhoto } from './photo-upload';

/** Resolves before the photo has been uploaded. A null `unitId` calls the office. */
export async function requestCall(
  api: ApiClient,
  unitId: string | null,
  photo: Blob | null,
): Promise<PlacedCall> {
  const call = await unwrapResponse(
    unitId
      ? api.POST('/api/v1/kiosk/units/{unitId}/calls', { params: { path: { unitId } } })
      : api.POST('/api/v1/kiosk/office/calls'),
  );
  if (photo) {
    const params = { path: { visitId: call.visitId } };
    void uploadEntryPhoto(photo, (options) =>
      api.PUT('/api/v1/kiosk/calls/{visitId}/photo', { params, ...options }),
    );
  }
  return call;
}

/** A failure is ignored: the kiosk hangs up again after it reconnects, and the call times out. */
export async function requestHangUp(api: ApiClient, visitId: string): Promise<void> {
  await api
    .POST('/api/v1/kiosk/calls/{visitId}/hang-up', { params: { path: { visitId } } })
    .catch(() => undefined);
}

/** Resolves with null when the kiosk has placed no call, or the request fails. */
export async function fetchLatestCall(api: ApiClient): Promise<KioskCall | null> {
  const latestCall = await unwrapResponse(api.GET('/api/v1/kiosk/calls/latest')).catch(() => null);
  return latestCall?.call ?? null;
}
