import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';

export function useBuildings(communityId: string): UseQueryResult<string[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['buildings', communityId],
    queryFn: async () => {
      const page = await unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/buildings', {
          params: { path: { communityId } },
        }),
      );
      return page.items;
    },
    staleTime: 0,
  });
}
