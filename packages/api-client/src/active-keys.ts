import type { ActiveKey } from '@foyer/contracts/keys';
import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { type CountedPagedQueryResult, useCountedPagedQuery } from './paged-query';
import { POLLING_OPTIONS } from './polling';

const KEYS_PATH = '/api/v1/communities/{communityId}/active-keys';

function getActiveKeysQueryKey(communityId: string): QueryKey {
  return ['active-keys', communityId];
}

/** Every resident's active and scheduled keys, for a manager. */
export function useActiveKeys(
  communityId: string,
  search: string,
): CountedPagedQueryResult<ActiveKey> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: [...getActiveKeysQueryKey(communityId), search],
    fetchPage: (cursor) =>
      api.GET(KEYS_PATH, { params: { path: { communityId }, query: { search, cursor } } }),
    ...POLLING_OPTIONS,
  });
}

export function useRevokeActiveKey({
  communityId,
  id,
}: ActiveKey): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation([getActiveKeysQueryKey(communityId)], {
    mutationFn: () =>
      api.POST(`${KEYS_PATH}/{keyId}/revoke`, { params: { path: { communityId, keyId: id } } }),
  });
}
