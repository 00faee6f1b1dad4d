import type { CreateKeyInput, KeyOpening, RenewKeyInput, SharedKey } from '@foyer/contracts/keys';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

/** The prefix of every query about a community's keys. */
export function getKeysQueryKey(communityId: string): QueryKey {
  return ['keys', communityId];
}

export function useSharedKeys(communityId: string): PagedQueryResult<SharedKey> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...getKeysQueryKey(communityId), 'list'],
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/keys', {
        params: { path: { communityId }, query: { cursor } },
      }),
  });
}

export function useSharedKey(communityId: string, keyId: string): UseQueryResult<SharedKey> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...getKeysQueryKey(communityId), 'detail', keyId],
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/keys/{keyId}', {
          params: { path: { communityId, keyId } },
        }),
      ),
  });
}

export function useKeyOpenings(communityId: string, keyId: string): PagedQueryResult<KeyOpening> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...getKeysQueryKey(communityId), 'openings', keyId],
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/keys/{keyId}/openings', {
        params: { path: { communityId, keyId }, query: { cursor } },
      }),
  });
}

export function useCreateKey(
  communityId: string,
): UseMutationResult<SharedKey, Error, CreateKeyInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getKeysQueryKey(communityId)], {
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/keys', {
          params: { path: { communityId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

export function useRenewKey({
  communityId,
  id: keyId,
}: SharedKey): UseMutationResult<unknown, Error, RenewKeyInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getKeysQueryKey(communityId)], {
    mutationFn: (body) =>
      api.POST('/api/v1/communities/{communityId}/keys/{keyId}/renew', {
        params: { path: { communityId, keyId } },
        body,
      }),
    meta: { hasInlineError: true },
  });
}

/** The mutation's variable is the key's id. */
export function useRevokeKey(communityId: string): UseMutationResult<SharedKey, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation([getKeysQueryKey(communityId)], {
    mutationFn: (keyId) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/keys/{keyId}/revoke', {
          params: { path: { communityId, keyId } },
        }),
      ),
  });
}
