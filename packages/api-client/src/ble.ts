import type { BleCredential } from '@foyer/contracts/ble';
import { type ApiClient, unwrapResponse } from './client';

/** iOS runs the app for about 10 s after a background wake. */
const REQUEST_TIMEOUT_MS = 5000;

/** Not a hook, because a background wake calls it while no component is mounted. */
export async function requestBleCredentials(
  api: ApiClient,
  communityId: string,
  publicKey: string,
): Promise<BleCredential[]> {
  const page = await unwrapResponse(
    api.POST('/api/v1/communities/{communityId}/ble-credentials', {
      params: { path: { communityId } },
      body: { publicKey },
      timeoutMs: REQUEST_TIMEOUT_MS,
    }),
  );
  return page.items;
}
