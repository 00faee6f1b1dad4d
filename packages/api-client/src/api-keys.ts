import type { ApiKey, CreateApiKeyInput, CreatedApiKey } from '@foyer/contracts/api-keys';
import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { type PagedQueryResult, usePagedQuery } from './paged-query';
import { POLLING_OPTIONS } from './polling';

const API_KEYS_PATH = '/api/v1/communities/{communityId}/api-keys';

function getApiKeysQueryKey(communityId: string): QueryKey {
  return ['api-keys', communityId];
}

export function useApiKeys(communityId: string): PagedQueryResult<ApiKey> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getApiKeysQueryKey(communityId),
    fetchPage: (cursor) =>
      api.GET(API_KEYS_PATH, { params: { path: { communityId }, query: { cursor } } }),
    ...POLLING_OPTIONS,
  });
}

export function useCreateApiKey(
  communityId: string,
): UseMutationResult<CreatedApiKey, Error, CreateApiKeyInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getApiKeysQueryKey(communityId)], {
    mutationFn: (body) =>
      unwrapResponse(api.POST(API_KEYS_PATH, { params: { path: { communityId } }, body })),
    meta: { hasInlineError: true },
  });
}

export function useRevokeApiKey(
  communityId: string,
  apiKeyId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation([getApiKeysQueryKey(communityId)], {
    mutationFn: () =>
      api.DELETE(`${API_KEYS_PATH}/{apiKeyId}`, { params: { path: { communityId, apiKeyId } } }),
  });
}
