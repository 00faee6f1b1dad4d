import { getDoorsQueryKey } from '@foyer/api-client/doors';
import type { AccessEvent } from '@foyer/contracts/access-events';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '../../api/socket';
import { useCurrentMembership } from '../memberships/current-membership';
import { markDoorOpen } from './door-activity-store';

/** A controller may report a pulse long after the door has relocked. */
function isStillOpen({ relayStatus, at }: AccessEvent): boolean {
  return relayStatus === 'pulsed' && Math.abs(Date.now() - Date.parse(at)) < DOOR_OPEN_DURATION_MS;
}

export function DoorUpdatesListener(): null {
  const queryClient = useQueryClient();
  const membership = useCurrentMembership();

  function invalidateDoors(communityId: string): void {
    void queryClient.invalidateQueries({ queryKey: getDoorsQueryKey(communityId) });
  }

  useSocketEvent('doors:update', ({ communityId }) => invalidateDoors(communityId));
  // A member's doors depend on their role and on their unit's building.
  useSocketEvent('memberships:update', () => invalidateDoors(membership.communityId));
  useSocketEvent('door:result', (accessEvent) => {
    if (isStillOpen(accessEvent)) markDoorOpen(accessEvent.doorId);
  });
  return null;
}
