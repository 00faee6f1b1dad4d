import type { Kiosk, KioskListQuery } from '@foyer/contracts/kiosks';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';

/** The community's kiosks, for a manager. The API returns all of them in one page. */
export function useKiosks(
  communityId: string,
  scope: KioskListQuery['scope'] = 'in_service',
  options: { refetchInterval?: number; staleTime?: number } = {},
): UseQueryResult<Kiosk[]> {
  const api = useApiClient();
  return useQuery({
    ...options,
    queryKey: ['kiosks', communityId, scope],
    queryFn: async () => {
      const page = await unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/kiosks', {
          params: { path: { communityId }, query: { scope } },
        }),
      );
      return page.items;
    },
  });
}
