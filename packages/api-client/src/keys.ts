import type { CreateKeyInput, KeyOpening, SharedKey } from '@foyer/contracts/keys';
import {
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

/** The prefix of every query about a community's keys. */
export function getKeysQueryKey(communityId: string): QueryKey {
  return ['keys', communityId];
}

function getListQueryKey(communityId: string): QueryKey {
  return [...getKeysQueryKey(communityId), 'list'];
}

function getDetailQueryKey(communityId: string, keyId: string): QueryKey {
  return [...getKeysQueryKey(communityId), 'detail', keyId];
}

function cacheSharedKey(queryClient: QueryClient, sharedKey: SharedKey): void {
  queryClient.setQueryData(getDetailQueryKey(sharedKey.communityId, sharedKey.id), sharedKey);
  void queryClient.invalidateQueries({ queryKey: getListQueryKey(sharedKey.communityId) });
}

export function useSharedKeys(communityId: string): PagedQueryResult<SharedKey> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getListQueryKey(communityId),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/keys', {
        params: { path: { communityId }, query: { cursor } },
      }),
  });
}

export function useSharedKey(communityId: string, keyId: string): UseQueryResult<SharedKey> {
  const api = useApiClient();
  return useQuery({
    queryKey: getDetailQueryKey(communityId, keyId),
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
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/keys', {
          params: { path: { communityId } },
          body,
        }),
      ),
    onSuccess: (sharedKey) => cacheSharedKey(queryClient, sharedKey),
    meta: { hasInlineError: true },
  });
}

/** The mutation's variable is the key's id. */
export function useRevokeKey(communityId: string): UseMutationResult<SharedKey, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (keyId) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/keys/{keyId}/revoke', {
          params: { path: { communityId, keyId } },
        }),
      ),
    onSuccess: (sharedKey) => cacheSharedKey(queryClient, sharedKey),
  });
}
