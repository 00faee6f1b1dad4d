import type { ApiClient } from '@foyer/api-client/client';
import { hangUpCall } from '@foyer/api-client/visits';
import type { IncomingCall } from '@foyer/contracts/visits';
import { removeCall } from './call-store';

/** Removes the call at once. If the request fails, syncCalls repeats it at the next connect. */
export function hangUpAndRemoveCall(api: ApiClient, { kind, visit }: IncomingCall): void {
  removeCall(visit.id);
  if (kind === 'test') return;
  hangUpCall(api, { communityId: visit.communityId, visitId: visit.id }).catch(() => {});
}
