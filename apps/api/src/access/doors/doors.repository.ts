import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { type ControllerState, controllerSelection } from '../door-controllers/controller-status';
import { doorControllers } from '../door-controllers/door-controllers.tables';
import { isKioskInService, kiosks } from '../kiosks/kiosks.tables';
import { type DoorRow, doors, isDoorInService } from './doors.tables';

export interface DoorWithController extends DoorRow {
  timeZone: string;
  controller: ControllerState | null;
}

export interface DoorWithDevices extends DoorWithController {
  kioskId: string | null;
}

export type DoorChanges = Partial<typeof doors.$inferInsert>;

const doorSelection = {
  ...getTableColumns(doors),
  timeZone: communities.timezone,
  controller: controllerSelection,
};

function isCommunityDoor(communityId: string | SQL): SQL | undefined {
  return and(eq(doors.communityId, communityId), isDoorInService);
}

export function selectDoors(
  { orm }: Executor,
  communityId: string,
  doorId?: string,
): Promise<DoorWithDevices[]> {
  return orm
    .select({ ...doorSelection, kioskId: kiosks.id })
    .from(doors)
    .innerJoin(communities, eq(communities.id, doors.communityId))
    .leftJoin(doorControllers, eq(doorControllers.doorId, doors.id))
    .leftJoin(kiosks, and(eq(kiosks.doorId, doors.id), isKioskInService))
    .where(and(isCommunityDoor(communityId), doorId ? eq(doors.id, doorId) : undefined))
    .orderBy(doors.sortOrder);
}

/** Locks one door against other changes, or all of the community's without `doorId`. */
export function lockDoors(
  { orm }: Transaction,
  communityId: string,
  doorId?: string,
): Promise<Pick<DoorRow, 'lockdown'>[]> {
  return orm
    .select({ lockdown: doors.lockdown })
    .from(doors)
    .where(and(isCommunityDoor(communityId), doorId ? eq(doors.id, doorId) : undefined))
    .orderBy(doors.id)
    .for('no key update');
}

const doorQuery = prepareQuery(
  'door',
  (orm, getPlaceholder: PlaceholderFactory<{ communityId: string; doorId: string }>) =>
    orm
      .select(doorSelection)
      .from(doors)
      .innerJoin(communities, eq(communities.id, doors.communityId))
      .leftJoin(doorControllers, eq(doorControllers.doorId, doors.id))
      .where(
        and(eq(doors.id, getPlaceholder('doorId')), isCommunityDoor(getPlaceholder('communityId'))),
      ),
);

export async function findDoor(
  executor: Executor,
  communityId: string,
  doorId: string,
): Promise<DoorWithController | undefined> {
  const [door] = await doorQuery(executor, { communityId, doorId });
  return door;
}

export async function lockDoorInService(
  { orm }: Transaction,
  communityId: string,
  doorId: string,
): Promise<boolean> {
  const rows = await orm
    .select({ id: doors.id })
    .from(doors)
    .where(and(eq(doors.id, doorId), isCommunityDoor(communityId)))
    .for('share');
  return rows.length === 1;
}

export async function insertDoor(
  { orm }: Executor,
  newDoor: typeof doors.$inferInsert,
): Promise<DoorRow> {
  return getOnlyRow(await orm.insert(doors).values(newDoor).returning());
}

export async function updateDoor(
  { orm }: Executor,
  doorId: string,
  changes: DoorChanges,
): Promise<DoorRow> {
  return getOnlyRow(await orm.update(doors).set(changes).where(eq(doors.id, doorId)).returning());
}

/** The values end at 0, so that a door added later comes last with its generated value. */
export async function updateSortOrder({ orm }: Executor, doorIds: string[]): Promise<void> {
  const position = sql`array_position(${sql.param(doorIds)}::uuid[], ${doors.id})`;
  await orm
    .update(doors)
    .set({ sortOrder: sql`${position} - ${doorIds.length}` })
    .where(inArray(doors.id, doorIds));
}
