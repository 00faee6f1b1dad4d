import type { KeyDoorPolicy } from '@foyer/contracts/access-decision';
import type { Community } from '@foyer/contracts/communities';
import type { BuildingRoute, Coordinates, Entrance } from '@foyer/contracts/directions';
import type { DoorRules } from '@foyer/contracts/door-rules';
import type { Unit } from '@foyer/contracts/units';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { doors, isDoorInService } from '../doors/doors.tables';
import { isKioskInService, kiosks } from '../kiosks/kiosks.tables';
import { buildingRoutes, entrances } from './directions.tables';

export interface SiteDoor extends KeyDoorPolicy, DoorRules {
  name: string;
  hasKiosk: boolean;
  entrance: Coordinates | null;
}

export type SiteKey = { communityId: string; unitId: string | null };

/** A community with its doors, and optionally one unit with the route to its building. */
export interface Site {
  unit: Unit | null;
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
    'isShareable', ${doors.isShareable},
    'timeZone', ${communities.timezone},
    'openingHours', ${doors.openingHours},
    'holdOpenHours', ${doors.holdOpenHours},
    'hold', ${doors.hold},
    'holdSuspension', ${doors.holdSuspension},
    'closure', ${doors.closure},
    'lockdown', ${doors.lockdown},
    'hasKiosk', exists (
      select from ${kiosks} where ${kiosks.doorId} = ${doors.id} and ${isKioskInService}
    ),
    'entrance', (
      select json_build_object('lat', ${entrances.lat}, 'lng', ${entrances.lng})
      from ${entrances} where ${entrances.doorId} = ${doors.id}
    )
  ) order by ${doors.sortOrder}), '[]')
  from ${doors} where ${doors.communityId} = ${communities.id} and ${isDoorInService}
)`;

const siteQuery = prepareQuery('site', (orm, getPlaceholder: PlaceholderFactory<SiteKey>) =>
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
    .from(communities)
    .leftJoin(units, eq(units.id, getPlaceholder('unitId')))
    .leftJoin(
      buildingRoutes,
      and(
        eq(buildingRoutes.communityId, units.communityId),
        eq(buildingRoutes.building, units.building),
      ),
    )
    .where(eq(communities.id, getPlaceholder('communityId'))),
);

export async function selectSite(
  executor: Executor,
  { communityId, unitId }: SiteKey,
): Promise<Site> {
  return getOnlyRow(await siteQuery(executor, { communityId, unitId }));
}

export function selectEntrances({ orm }: Executor, communityId: string): Promise<Entrance[]> {
  return orm
    .select(getTableColumns(entrances))
    .from(entrances)
    .innerJoin(doors, eq(doors.id, entrances.doorId))
    .where(and(eq(doors.communityId, communityId), isDoorInService))
    .orderBy(doors.sortOrder);
}

export async function upsertEntrance({ orm }: Executor, entrance: Entrance): Promise<void> {
  await orm
    .insert(entrances)
    .values(entrance)
    .onConflictDoUpdate({ target: entrances.doorId, set: entrance });
}

export async function deleteEntrance({ orm }: Executor, doorId: string): Promise<void> {
  await orm.delete(entrances).where(eq(entrances.doorId, doorId));
}

export function selectRoutes({ orm }: Executor, communityId: string): Promise<BuildingRoute[]> {
  return orm
    .select()
    .from(buildingRoutes)
    .where(eq(buildingRoutes.communityId, communityId))
    .orderBy(buildingRoutes.lowercaseBuilding);
}

export async function selectRouteBuildingNames(
  { orm }: Executor,
  communityId: string,
): Promise<string[]> {
  const rows = await orm
    .select({ building: buildingRoutes.building })
    .from(buildingRoutes)
    .where(eq(buildingRoutes.communityId, communityId));
  return rows.map((row) => row.building);
}

export async function upsertRoute(
  { orm }: Executor,
  route: typeof buildingRoutes.$inferInsert,
): Promise<BuildingRoute> {
  const rows = await orm
    .insert(buildingRoutes)
    .values(route)
    .onConflictDoUpdate({
      target: [buildingRoutes.communityId, buildingRoutes.lowercaseBuilding],
      set: { points: route.points },
    })
    .returning();
  return getOnlyRow(rows);
}

export async function deleteRoute(
  { orm }: Executor,
  communityId: string,
  routeId: string,
): Promise<BuildingRoute | undefined> {
  const [route] = await orm
    .delete(buildingRoutes)
    .where(and(eq(buildingRoutes.id, routeId), eq(buildingRoutes.communityId, communityId)))
    .returning();
  return route;
}
