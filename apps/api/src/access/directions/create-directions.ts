import type { Directions } from '@foyer/contracts/directions';
import { parseDirectionSteps } from '@foyer/contracts/directions-text';
import { getDistanceMeters } from '@foyer/contracts/route-geometry';
import type { Site, SiteDoor } from './directions.repository';

/** A door farther than this from a route's first point is not where the route starts. */
const MAX_ENTRANCE_OFFSET_METERS = 30;

type Entrance = NonNullable<Directions['entrance']>;

function listEntrances(doors: SiteDoor[]): Entrance[] {
  return doors.flatMap(({ name, entrance }) => (entrance ? { name, ...entrance } : []));
}

/** The door at the route's first point, or without a route the first that the reader can open. */
function findEntrance({ doors, route }: Site, readerDoors: SiteDoor[]): Entrance | null {
  const routeStart = route?.[0];
  if (!routeStart) return listEntrances(readerDoors)[0] ?? null;
  const getOffset = (entrance: Entrance): number => getDistanceMeters(routeStart, entrance);
  const [nearest] = listEntrances(doors)
    .filter((entrance) => getOffset(entrance) <= MAX_ENTRANCE_OFFSET_METERS)
    .sort((first, second) => getOffset(first) - getOffset(second));
  return nearest ? { name: nearest.name, ...routeStart } : null;
}

/** Returns null for a site without a unit. */
export function createDirections(site: Site, readerDoors: SiteDoor[]): Directions | null {
  if (!site.unit) return null;
  return {
    entrance: findEntrance(site, readerDoors),
    route: site.route ?? [],
    building: site.unit.building,
    floor: site.unit.floor,
    unitLabel: site.unit.label,
    steps: parseDirectionSteps(site.unit.directionsText),
  };
}
