import type { ActivityItem } from '@foyer/contracts/activity';
import { useApiClient } from './context';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

export const ACTIVITY_QUERY_KEY = ['activity'];

export function useActivity(communityId: string): PagedQueryResult<ActivityItem> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...ACTIVITY_QUERY_KEY, communityId],
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/activity', {
        params: { path: { communityId }, query: { cursor } },
      }),
    // No socket event announces a call that Do Not Disturb skipped.
    staleTime: 0,
  });
}
