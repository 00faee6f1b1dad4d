import type { Community, UpdateCommunityInput } from '@foyer/contracts/communities';
import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { MEMBERSHIPS_QUERY_KEY } from './memberships';

export function useUpdateCommunity(
  communityId: string,
): UseMutationResult<Community, Error, UpdateCommunityInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.PATCH('/api/v1/communities/{communityId}', { params: { path: { communityId } }, body }),
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY }),
    meta: { hasInlineError: true },
  });
}
