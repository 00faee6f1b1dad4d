import { type ApiClient, unwrapResponse } from '@foyer/api-client/client';
import type { KioskCall, PlacedCall } from '@foyer/contracts/visits';

export function requestCall(
  api: ApiClient,
  unitId: string,
  photo: Blob | null,
): Promise<PlacedCall> {
  const form = new FormData();
  if (photo) form.append('file', photo, 'entry-photo.jpg');
  return unwrapResponse(
    api.POST('/api/v1/kiosk/units/{unitId}/calls', {
      params: { path: { unitId } },
      // The generated type of a file part is string, so the serializer supplies the real body.
      ...(photo && { body: {}, bodySerializer: () => form }),
    }),
  );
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
