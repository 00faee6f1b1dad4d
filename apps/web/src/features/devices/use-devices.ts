import { useDoors } from '@foyer/api-client/doors';
import { useKiosks } from '@foyer/api-client/kiosks';
import { POLLING_OPTIONS } from '@foyer/api-client/polling';
import type { Door } from '@foyer/contracts/doors';
import type { Kiosk } from '@foyer/contracts/kiosks';
import { combineQueries } from '../../components/combine-queries';
import type { QueryState } from '../../components/query-view';
import { useCommunity } from '../portal/community-context';

export interface Devices {
  doors: Door[];
  kiosks: Kiosk[];
}

/** The doors and kiosks in service, polled while the browser tab is visible. */
export function useDevices(
  refetchInterval: number = POLLING_OPTIONS.refetchInterval,
): QueryState<Devices> {
  const community = useCommunity();
  const options = { ...POLLING_OPTIONS, refetchInterval };
  const doors = useDoors(community.id, options);
  const kiosks = useKiosks(community.id, 'in_service', options);
  return combineQueries(
    [doors, kiosks],
    doors.data && kiosks.data && { doors: doors.data, kiosks: kiosks.data },
  );
}
