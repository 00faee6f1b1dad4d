import { isDoorStillOpen } from '@foyer/contracts/unlock-timing';
import { useSocketEvent } from '../../api/socket';
import { markDoorOpen } from './door-activity-store';

export function DoorResultsListener(): null {
  useSocketEvent('door:result', ({ doorId, relayStatus, at }) => {
    if (relayStatus === 'pulsed' && isDoorStillOpen(new Date(at), new Date())) markDoorOpen(doorId);
  });
  return null;
}
