import type { ActivityItem } from '@foyer/contracts/activity';
import { useApiClient } from './context';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

export function useActivity(communityId: string): PagedQueryResult<ActivityItem> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['activity', communityId],
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/activity', {
        params: { path: { communityId }, query: { cursor } },
      }),
    // Nothing invalidates the list while its screen is closed.
    staleTime: 0,
  });
}
