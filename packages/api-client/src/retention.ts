import type { RetentionPreview } from '@foyer/contracts/retention';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';

export function useRetentionPreview(
  communityId: string,
  retentionDays: number,
): UseQueryResult<RetentionPreview> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['retention-preview', communityId, retentionDays],
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/retention-preview', {
          params: { path: { communityId }, query: { retentionDays } },
        }),
      ),
    // An erasure must not be confirmed on the counts of an earlier dialog.
    gcTime: 0,
  });
}
