import type { AccessEvent } from '@foyer/contracts/access-events';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useApiClient } from './context';
import { getRemainingOpenMs, sendUnlock, type UnlockOptions } from './unlock';

export interface MemberUnlock {
  requestId: string;
  /** Called for a pulse that is confirmed after the mutation has failed. */
  onLateOpening?(remainingOpenMs: number): void;
}

export type UnlockMutation = UseMutationResult<AccessEvent, Error, MemberUnlock>;

/** Succeeds only when the controller has confirmed the relay pulse. */
export function useMemberUnlock(
  communityId: string,
  postUnlock: UnlockOptions<AccessEvent>['postUnlock'],
): UnlockMutation {
  const api = useApiClient();
  return useMutation({
    mutationFn: (unlock) =>
      sendUnlock(api, {
        requestId: unlock.requestId,
        postUnlock,
        getOutcome: (requestId, timeoutMs) =>
          api.GET('/api/v1/communities/{communityId}/unlocks/{requestId}', {
            params: { path: { communityId, requestId } },
            timeoutMs,
          }),
        onLateResult: (event) => unlock.onLateOpening?.(getRemainingOpenMs(api, event)),
      }),
    meta: { hasInlineError: true, isAllowedOffline: true },
  });
}
