import type { Kiosk, KioskListQuery } from '@foyer/contracts/kiosks';
import { type QueryKey, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { getDoorsQueryKey } from './doors';

function getKiosksQueryKey(communityId: string): QueryKey {
  return ['kiosks', communityId];
}

/** Doors and kiosks refer to each other, so a write to one outdates both lists. */
export function getDeviceQueryKeys(communityId: string): QueryKey[] {
  return [getDoorsQueryKey(communityId), getKiosksQueryKey(communityId)];
}

/** The community's kiosks, for a manager. The API returns all of them in one page. */
export function useKiosks(
  communityId: string,
  scope: KioskListQuery['scope'] = 'in_service',
  options: { refetchInterval?: number; staleTime?: number } = {},
): UseQueryResult<Kiosk[]> {
  const api = useApiClient();
  return useQuery({
    ...options,
    queryKey: [...getKiosksQueryKey(communityId), scope],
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
