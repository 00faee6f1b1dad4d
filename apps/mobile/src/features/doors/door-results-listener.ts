import type { AccessEvent } from '@foyer/contracts/access-events';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import { useSocketEvent } from '../../api/socket';
import { markDoorOpen } from './door-activity-store';

/** A controller may report a pulse long after the door has relocked. */
function isStillOpen({ relayStatus, at }: AccessEvent): boolean {
  return relayStatus === 'pulsed' && Math.abs(Date.now() - Date.parse(at)) < DOOR_OPEN_DURATION_MS;
}

export function DoorResultsListener(): null {
  useSocketEvent('door:result', (accessEvent) => {
    if (isStillOpen(accessEvent)) markDoorOpen(accessEvent.doorId);
  });
  return null;
}
