import { useDoors } from '@foyer/api-client/doors';
import { useMemberships } from '@foyer/api-client/memberships';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

function CommunityDoorsLoader({ communityId }: { communityId: string }): null {
  useDoors(communityId);
  return null;
}

/** Stores the doors of the user's other communities for offline use, after Home has its own. */
export function DoorsPreloader(): ReactElement[] {
  const membership = useCurrentMembership();
  const { data: memberships = [] } = useMemberships();
  const { isPending } = useDoors(membership.communityId);
  if (isPending) return [];
  return memberships
    .filter(({ id }) => id !== membership.id)
    .map(({ id, communityId }) => <CommunityDoorsLoader key={id} communityId={communityId} />);
}
