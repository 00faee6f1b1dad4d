import type { Community } from '@foyer/contracts/communities';
import type { BuildingRoute, Coordinates, Entrance } from '@foyer/contracts/directions';
import type { DoorAccessPolicy } from '@foyer/contracts/door-access';
import type { Unit } from '@foyer/contracts/units';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import {
  createRowPlaceholders,
  createValuePlaceholder,
} from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { doors, isDoorInService } from '../doors/doors.tables';
import { isKioskInService, kiosks } from '../kiosks/kiosks.tables';
import { buildingRoutes, entrances } from './directions.tables';

interface SiteDoor extends DoorAccessPolicy {
  id: string;
  name: string;
  hasKiosk: boolean;
  entrance: Coordinates | null;
}

/** A unit with its community, the route to its building and the community's doors. */
export interface UnitSite {
  unit: Unit;
  community: Pick<Community, 'name' | 'address' | 'timezone'>;
  route: Coordinates[] | null;
  doors: SiteDoor[];
}

const siteDoors = sql<SiteDoor[]>`(
  select coalesce(json_agg(json_build_object(
    'id', ${doors.id},
    'name', ${doors.name},
    'communityId', ${doors.communityId},
    'audience', ${doors.audience},
    'building', ${doors.building},
    'hasKiosk', exists (
      select from ${kiosks} where ${kiosks.doorId} = ${doors.id} and ${isKioskInService}
    ),
    'entrance', (
      select json_build_object('lat', ${entrances.lat}, 'lng', ${entrances.lng})
      from ${entrances} where ${entrances.doorId} = ${doors.id}
    )
  ) order by ${doors.sortOrder}), '[]')
  from ${doors} where ${doors.communityId} = ${units.communityId} and ${isDoorInService}
)`;

const unitSiteQuery = prepareQuery('unit_site', (orm) =>
  orm
    .select({
      unit: units,
      community: {
        name: communities.name,
        address: communities.address,
        timezone: communities.timezone,
      },
      route: buildingRoutes.points,
      doors: siteDoors,
    })
    .from(units)
    .innerJoin(communities, eq(communities.id, units.communityId))
    .leftJoin(
      buildingRoutes,
      and(
        eq(buildingRoutes.communityId, units.communityId),
        eq(buildingRoutes.lowercaseBuilding, sql`lower(${units.building})`),
      ),
    )
    .where(eq(units.id, sql.placeholder('unitId'))),
);

export async function selectUnitSite(executor: Executor, unitId: string): Promise<UnitSite> {
  return getOnlyRow(await unitSiteQuery(executor).execute({ unitId }));
}

const entrancesQuery = prepareQuery('community_entrances', (orm) =>
  orm
    .select(getTableColumns(entrances))
    .from(entrances)
    .innerJoin(doors, eq(doors.id, entrances.doorId))
    .where(and(eq(doors.communityId, sql.placeholder('communityId')), isDoorInService))
    .orderBy(doors.sortOrder),
);

export function selectEntrances(executor: Executor, communityId: string): Promise<Entrance[]> {
  return entrancesQuery(executor).execute({ communityId });
}

const upsertEntranceQuery = prepareQuery('upsert_entrance', (orm) => {
  const placeholders = createRowPlaceholders(entrances);
  return orm
    .insert(entrances)
    .values(placeholders)
    .onConflictDoUpdate({ target: entrances.doorId, set: placeholders });
});

export async function upsertEntrance(executor: Executor, entrance: Entrance): Promise<void> {
  await upsertEntranceQuery(executor).execute(entrance);
}

const deleteEntranceQuery = prepareQuery('delete_entrance', (orm) =>
  orm.delete(entrances).where(eq(entrances.doorId, sql.placeholder('doorId'))),
);

export async function deleteEntrance(executor: Executor, doorId: string): Promise<void> {
  await deleteEntranceQuery(executor).execute({ doorId });
}

const isCommunityRoute = eq(buildingRoutes.communityId, sql.placeholder('communityId'));

const routesQuery = prepareQuery('community_building_routes', (orm) =>
  orm
    .select()
    .from(buildingRoutes)
    .where(isCommunityRoute)
    .orderBy(buildingRoutes.lowercaseBuilding),
);

export function selectRoutes(executor: Executor, communityId: string): Promise<BuildingRoute[]> {
  return routesQuery(executor).execute({ communityId });
}

const buildingNameQuery = prepareQuery('building_name_spelling', (orm) =>
  orm
    .select({ building: units.building })
    .from(units)
    .where(
      and(
        eq(units.communityId, sql.placeholder('communityId')),
        sql`lower(${units.building}) = lower(${sql.placeholder('building')})`,
      ),
    )
    .limit(1),
);

/** Returns the building's name as its units spell it. */
export async function findBuildingName(
  executor: Executor,
  communityId: string,
  building: string,
): Promise<string | undefined> {
  const [row] = await buildingNameQuery(executor).execute({ communityId, building });
  return row?.building;
}

const upsertRouteQuery = prepareQuery('upsert_building_route', (orm) => {
  const placeholders = {
    communityId: createValuePlaceholder('communityId'),
    building: createValuePlaceholder('building'),
    points: createValuePlaceholder('points'),
  };
  return orm
    .insert(buildingRoutes)
    .values(placeholders)
    .onConflictDoUpdate({
      target: [buildingRoutes.communityId, buildingRoutes.lowercaseBuilding],
      set: placeholders,
    })
    .returning();
});

export async function upsertRoute(
  executor: Executor,
  values: { communityId: string; building: string; points: Coordinates[] },
): Promise<BuildingRoute> {
  const points = JSON.stringify(values.points);
  return getOnlyRow(await upsertRouteQuery(executor).execute({ ...values, points }));
}

const deleteRouteQuery = prepareQuery('delete_building_route', (orm) =>
  orm
    .delete(buildingRoutes)
    .where(and(eq(buildingRoutes.id, sql.placeholder('routeId')), isCommunityRoute)),
);

/** Returns whether the route existed. */
export async function deleteRoute(
  executor: Executor,
  communityId: string,
  routeId: string,
): Promise<boolean> {
  const { rowCount } = await deleteRouteQuery(executor).execute({ communityId, routeId });
  return rowCount === 1;
}
