import { DEFAULT_DOOR_SETTINGS } from '@foyer/contracts/door-settings';
import type { Door } from '@foyer/contracts/doors';
import { type QueryKey, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { type UnlockMutation, useMemberUnlock } from './member-unlock';

export const DOORS_QUERY_KEY = ['doors'];

export function getDoorsQueryKey(communityId: string): QueryKey {
  return [...DOORS_QUERY_KEY, communityId];
}

/** A door in a phone's cache from release 0.2.0 or earlier has no settings and no rules. */
function addDefaultSettings(doors: Door[]): Door[] {
  const defaults = { ...DEFAULT_DOOR_SETTINGS, holdOpenHours: [] };
  return doors.map((door) => ({ ...defaults, ...door }));
}

/** The doors that the member may open. The API returns all of them in one page. */
export function useDoors(
  communityId: string,
  options: { refetchInterval?: number; staleTime?: number } = {},
): UseQueryResult<Door[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: getDoorsQueryKey(communityId),
    queryFn: async () => {
      const page = await unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/doors', { params: { path: { communityId } } }),
      );
      return page.items;
    },
    select: addDefaultSettings,
    gcTime: Number.POSITIVE_INFINITY,
    meta: { isPersisted: true },
    ...options,
  });
}

export function useUnlockDoor({
  id: doorId,
  communityId,
}: Pick<Door, 'id' | 'communityId'>): UnlockMutation {
  const api = useApiClient();
  return useMemberUnlock(communityId, (body, timeoutMs) =>
    api.POST('/api/v1/communities/{communityId}/doors/{doorId}/unlock', {
      params: { path: { communityId, doorId } },
      body,
      timeoutMs,
    }),
  );
}
