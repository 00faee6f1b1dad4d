import type { Community, UpdateCommunityInput } from '@foyer/contracts/communities';
import type { UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { MEMBERSHIPS_QUERY_KEY } from './memberships';

export function useUpdateCommunity(
  communityId: string,
): UseMutationResult<Community, Error, UpdateCommunityInput> {
  const api = useApiClient();
  return useInvalidatingMutation([MEMBERSHIPS_QUERY_KEY], {
    mutationFn: (body) =>
      unwrapResponse(
        api.PATCH('/api/v1/communities/{communityId}', { params: { path: { communityId } }, body }),
      ),
    meta: { hasInlineError: true },
  });
}
