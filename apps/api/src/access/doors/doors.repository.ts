import type { DevicePresence } from '@foyer/contracts/device-presence';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { doorControllers } from '../door-controllers/door-controllers.tables';
import { isKioskInService, kiosks } from '../kiosks/kiosks.tables';
import { type DoorRow, doors, isDoorInService } from './doors.tables';

export interface DoorWithController extends DoorRow {
  controller: (DevicePresence & { id: string }) | null;
}

export interface DoorWithDevices extends DoorWithController {
  kioskId: string | null;
}

export type DoorReference = Pick<DoorRow, 'id' | 'communityId'>;
export type DoorChanges = Partial<typeof doors.$inferInsert>;

const doorSelection = {
  ...getTableColumns(doors),
  controller: {
    id: doorControllers.id,
    socketId: doorControllers.socketId,
    lastSeenAt: doorControllers.lastSeenAt,
  },
};

function isCommunityDoor(communityId: string | SQL): SQL | undefined {
  return and(eq(doors.communityId, communityId), isDoorInService);
}

export function selectDoors({ orm }: Executor, communityId: string): Promise<DoorWithDevices[]> {
  return orm
    .select({ ...doorSelection, kioskId: kiosks.id })
    .from(doors)
    .leftJoin(doorControllers, eq(doorControllers.doorId, doors.id))
    .leftJoin(kiosks, and(eq(kiosks.doorId, doors.id), isKioskInService))
    .where(isCommunityDoor(communityId))
    .orderBy(doors.sortOrder);
}

const doorQuery = prepareQuery(
  'door',
  (orm, getPlaceholder: PlaceholderFactory<{ communityId: string; doorId: string }>) =>
    orm
      .select(doorSelection)
      .from(doors)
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

export async function findKioskId({ orm }: Executor, doorId: string): Promise<string | null> {
  const [kiosk] = await orm
    .select({ id: kiosks.id })
    .from(kiosks)
    .where(and(eq(kiosks.doorId, doorId), isKioskInService));
  return kiosk?.id ?? null;
}

export async function insertDoor(
  { orm }: Executor,
  newDoor: typeof doors.$inferInsert,
): Promise<DoorRow> {
  return getOnlyRow(await orm.insert(doors).values(newDoor).returning());
}

/** Returns undefined when the community has no such door in service. */
export async function updateDoor(
  { orm }: Executor,
  { id, communityId }: DoorReference,
  changes: DoorChanges,
): Promise<DoorRow | undefined> {
  const [row] = await orm
    .update(doors)
    .set(changes)
    .where(and(eq(doors.id, id), isCommunityDoor(communityId)))
    .returning();
  return row;
}
