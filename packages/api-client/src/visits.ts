import type { AccessEvent } from '@foyer/contracts/access-events';
import type { IdempotentRequest } from '@foyer/contracts/common';
import { UNLOCK_REQUEST_TIMEOUT_MS } from '@foyer/contracts/unlock-timing';
import type { UserCalls } from '@foyer/contracts/visits';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { type ApiClient, unwrapResponse } from './client';
import { useApiClient } from './context';

interface VisitPath {
  communityId: string;
  visitId: string;
}

/** Not a query hook, because a cached result could ring for a call that has ended. */
export function fetchUserCalls(api: ApiClient): Promise<UserCalls> {
  return unwrapResponse(api.GET('/api/v1/calls'));
}

export function useAnswerCall(path: VisitPath): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useMutation({
    mutationFn: () =>
      api.POST('/api/v1/communities/{communityId}/visits/{visitId}/answer', { params: { path } }),
    meta: { hasInlineError: true },
  });
}

/** Declines a ringing call, or ends one that this device answered. */
export function useHangUpCall(): UseMutationResult<unknown, Error, VisitPath> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (path) =>
      api.POST('/api/v1/communities/{communityId}/visits/{visitId}/hang-up', { params: { path } }),
  });
}

/** Succeeds only when the controller has confirmed the relay pulse. */
export function useUnlockKioskDoor(
  path: VisitPath,
): UseMutationResult<AccessEvent, Error, IdempotentRequest> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/visits/{visitId}/unlock', {
          params: { path },
          body,
          timeoutMs: UNLOCK_REQUEST_TIMEOUT_MS,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

/** Dismisses the given missed call and the member's earlier ones. */
export function useDismissMissedCalls(): UseMutationResult<unknown, Error, VisitPath> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (path) =>
      api.POST('/api/v1/communities/{communityId}/visits/{visitId}/dismiss', { params: { path } }),
  });
}
