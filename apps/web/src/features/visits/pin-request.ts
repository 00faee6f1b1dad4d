import type { ApiClient } from '@foyer/api-client/client';
import { UNLOCK_REQUEST_TIMEOUT_MS } from '@foyer/contracts/unlock-timing';
import { v4 as createUuid } from 'uuid';

/** Resolves only when the controller has confirmed the relay pulse. */
export async function requestPinUnlock(
  api: ApiClient,
  pin: string,
  photo: Blob | null,
): Promise<void> {
  const body = { pin, requestId: createUuid() };
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) form.append(name, value);
  if (photo) form.append('file', photo, 'entry-photo.jpg');
  await api.POST('/api/v1/kiosk/unlock', {
    body,
    ...(photo && { bodySerializer: () => form }),
    timeoutMs: UNLOCK_REQUEST_TIMEOUT_MS,
  });
}
