import { useDoors } from '@foyer/api-client/doors';
import { useKiosks } from '@foyer/api-client/kiosks';
import type { Door } from '@foyer/contracts/doors';
import type { Kiosk } from '@foyer/contracts/kiosks';
import { combineQueries } from '../../components/combine-queries';
import type { QueryState } from '../../components/query-view';
import { useCommunity } from '../portal/community-context';

/** A device also goes offline by timeout, for which the API emits no event. */
const POLLING_OPTIONS = { refetchInterval: 3000, staleTime: 0 };

export interface Devices {
  doors: Door[];
  kiosks: Kiosk[];
}

/** The doors and kiosks in service, polled while the browser tab is visible. */
export function useDevices(): QueryState<Devices> {
  const community = useCommunity();
  const doors = useDoors(community.id, POLLING_OPTIONS);
  const kiosks = useKiosks(community.id, 'in_service', POLLING_OPTIONS);
  return combineQueries(
    [doors, kiosks],
    doors.data && kiosks.data && { doors: doors.data, kiosks: kiosks.data },
  );
}
