import type { Directions } from '@foyer/contracts/directions';
import { parseDirectionSteps } from '@foyer/contracts/directions-text';
import { getDistanceMeters } from '@foyer/contracts/route-geometry';
import type { UnitSite } from './directions.repository';

/** Of the doors with coordinates: the nearest to the route's start, or the first without a route. */
function selectEntrance({ doors, route }: UnitSite): Directions['entrance'] {
  const candidates = doors.flatMap(({ name, entrance }) => (entrance ? { name, ...entrance } : []));
  const routeStart = route?.[0];
  if (routeStart) {
    candidates.sort(
      (first, second) =>
        getDistanceMeters(routeStart, first) - getDistanceMeters(routeStart, second),
    );
  }
  return candidates[0] ?? null;
}

/** `site.doors` must hold only the doors that the reader can open. */
export function createDirections(site: UnitSite): Directions {
  return {
    entrance: selectEntrance(site),
    route: site.route ?? [],
    building: site.unit.building,
    floor: site.unit.floor,
    unitLabel: site.unit.label,
    steps: parseDirectionSteps(site.unit.directionsText),
  };
}
