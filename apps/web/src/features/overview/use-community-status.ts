import { useAttention, useOverview } from '@foyer/api-client/overview';
import { POLLING_OPTIONS } from '@foyer/api-client/polling';
import { useRosterProposals } from '@foyer/api-client/roster-imports';
import type { Community } from '@foyer/contracts/communities';
import type { Attention, Overview } from '@foyer/contracts/overview';
import type { RosterChangeList } from '@foyer/contracts/roster-changes';
import { combineQueries } from '../../components/combine-queries';
import type { QueryState } from '../../components/query-view';
import { type Devices, useDevices } from '../devices/use-devices';
import { useCommunity } from '../portal/community-context';

export interface CommunityStatus {
  community: Community;
  overview: Overview;
  attention: Attention;
  devices: Devices;
  proposals: RosterChangeList;
}

/** Polls `communityCount` times more slowly, so that a page's request rate stays the same. */
export function useCommunityStatus(communityCount = 1): QueryState<CommunityStatus> {
  const community = useCommunity();
  const refetchInterval = POLLING_OPTIONS.refetchInterval * communityCount;
  const overviewQuery = useOverview(community.id);
  const attentionQuery = useAttention(community.id, refetchInterval);
  const devicesQuery = useDevices(refetchInterval);
  const proposalsQuery = useRosterProposals(community.id);

  const overview = overviewQuery.data;
  const attention = attentionQuery.data;
  const devices = devicesQuery.data;
  const proposals = proposalsQuery.data;
  const isLoaded = overview && attention && devices && proposals;
  return combineQueries(
    [overviewQuery, attentionQuery, devicesQuery, proposalsQuery],
    isLoaded && { community, overview, attention, devices, proposals },
  );
}
