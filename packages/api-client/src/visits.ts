import type { CallReply } from '@foyer/contracts/call-replies';
import type { UserCalls } from '@foyer/contracts/visits';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { type ApiClient, unwrapResponse } from './client';
import { useApiClient } from './context';
import { type UnlockMutation, useMemberUnlock } from './member-unlock';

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

/** A reply also answers a ringing call. */
export function useSendReply(path: VisitPath): UseMutationResult<unknown, Error, CallReply> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (reply) =>
      api.POST('/api/v1/communities/{communityId}/visits/{visitId}/reply', {
        params: { path },
        body: { reply },
      }),
    meta: { hasInlineError: true },
  });
}

/** Declines a ringing call, or ends one that this device answered. */
export function hangUpCall(api: ApiClient, path: VisitPath): Promise<unknown> {
  return api.POST('/api/v1/communities/{communityId}/visits/{visitId}/hang-up', {
    params: { path },
  });
}

export function useHangUpCall(): UseMutationResult<unknown, Error, VisitPath> {
  const api = useApiClient();
  return useMutation({ mutationFn: (path) => hangUpCall(api, path) });
}

export function useUnlockKioskDoor(path: VisitPath): UnlockMutation {
  const api = useApiClient();
  return useMemberUnlock(path.communityId, (body, timeoutMs) =>
    api.POST('/api/v1/communities/{communityId}/visits/{visitId}/unlock', {
      params: { path },
      body,
      timeoutMs,
    }),
  );
}

/** Dismisses the given missed call and the member's earlier ones. */
export function useDismissMissedCalls(): UseMutationResult<unknown, Error, VisitPath> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (path) =>
      api.POST('/api/v1/communities/{communityId}/visits/{visitId}/dismiss', { params: { path } }),
  });
}
