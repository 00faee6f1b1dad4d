import type { PeopleQuery, Person, PersonSummary } from '@foyer/contracts/people';
import { type QueryKey, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { getHouseholdsQueryKey } from './households-cache';
import { type CountedPagedQueryResult, useCountedPagedQuery } from './paged-query';

const PEOPLE_PATH = '/api/v1/communities/{communityId}/people';

/** Whatever changes a household also outdates its people. */
function getPeopleQueryKey(communityId: string): QueryKey {
  return [...getHouseholdsQueryKey(communityId), 'people'];
}

export function usePeople(
  communityId: string,
  filter: Pick<PeopleQuery, 'search' | 'scope'>,
): CountedPagedQueryResult<PersonSummary> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: [...getPeopleQueryKey(communityId), filter],
    fetchPage: (cursor) =>
      api.GET(PEOPLE_PATH, { params: { path: { communityId }, query: { ...filter, cursor } } }),
    staleTime: 0,
  });
}

export function usePerson(communityId: string, membershipId: string): UseQueryResult<Person> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...getPeopleQueryKey(communityId), membershipId],
    queryFn: () =>
      unwrapResponse(
        api.GET(`${PEOPLE_PATH}/{membershipId}`, {
          params: { path: { communityId, membershipId } },
        }),
      ),
    staleTime: 0,
  });
}
