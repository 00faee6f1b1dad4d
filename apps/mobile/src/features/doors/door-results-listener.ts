import { useApiClient } from '@foyer/api-client/context';
import { getRemainingOpenMs } from '@foyer/api-client/unlock';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import { useSocketEvent } from '../../api/socket';
import { markDoorOpen } from './door-activity-store';

export function DoorResultsListener(): null {
  const api = useApiClient();
  useSocketEvent('door:result', (event) => {
    const remainingOpenMs = getRemainingOpenMs(api, event);
    if (event.relayStatus === 'pulsed' && remainingOpenMs > 0) {
      markDoorOpen(event.doorId, Math.max(remainingOpenMs, DOOR_OPEN_DURATION_MS));
    }
  });
  return null;
}
