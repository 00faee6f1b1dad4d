import { useBuildings } from '@foyer/api-client/buildings';
import { useCommunityMap } from '@foyer/api-client/community-map';
import { useDoors } from '@foyer/api-client/doors';
import type { Building } from '@foyer/contracts/buildings';
import type { BuildingRoute, CommunityMap, Coordinates } from '@foyer/contracts/directions';
import type { Door } from '@foyer/contracts/doors';
import { combineQueries } from '../../components/combine-queries';
import type { QueryState } from '../../components/query-view';
import { useCommunity } from '../portal/community-context';

export interface SiteDoor extends Door {
  entrance: Coordinates | undefined;
}

export interface SiteBuilding {
  /** Empty for the units without a building name. */
  name: string;
  title: string;
  /** False when a route remains after its building was emptied. */
  hasUnits: boolean;
  route: BuildingRoute | undefined;
}

export interface SitePlan {
  doors: SiteDoor[];
  buildings: SiteBuilding[];
  mapboxToken: string | null;
}

function listBuildings(map: CommunityMap, namedBuildings: string[]): SiteBuilding[] {
  const unnamedTitle = namedBuildings.length > 0 ? 'Other units' : 'All units';
  const names = map.hasUnitsWithoutBuilding ? [...namedBuildings, ''] : namedBuildings;
  const buildings = names.map((name) => ({
    name,
    hasUnits: true,
    route: map.routes.find((route) => route.building === name),
  }));
  const formerBuildings = map.routes
    .filter((route) => !buildings.some((building) => building.route === route))
    .map((route) => ({ name: route.building, hasUnits: false, route }));
  return [...buildings, ...formerBuildings].map((building) => ({
    ...building,
    title: building.name || unnamedTitle,
  }));
}

function createSitePlan(map: CommunityMap, doors: Door[], buildings: Building[]): SitePlan {
  const namesWithUnits = buildings.filter(({ unitCount }) => unitCount > 0).map(({ name }) => name);
  return {
    doors: doors.map((door) => ({
      ...door,
      entrance: map.entrances.find(({ doorId }) => doorId === door.id),
    })),
    buildings: listBuildings(map, namesWithUnits),
    mapboxToken: map.mapboxToken,
  };
}

/** Every door with its entrance, and every building with its route. */
export function useSitePlan(): QueryState<SitePlan> {
  const community = useCommunity();
  const map = useCommunityMap(community.id);
  const doors = useDoors(community.id, { staleTime: 0 });
  const buildings = useBuildings(community.id);
  return combineQueries(
    [map, doors, buildings],
    map.data &&
      doors.data &&
      buildings.data &&
      createSitePlan(map.data, doors.data, buildings.data),
  );
}
