import type { DevicePresence } from '@foyer/contracts/device-presence';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createRowPlaceholders } from '#platform/database/untyped-placeholders';
import { preparePartialUpdate, prepareQuery } from '#platform/database/untyped-prepare-query';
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
const isInCommunity = and(eq(doors.communityId, sql.placeholder('communityId')), isDoorInService);

const communityDoorsQuery = prepareQuery('community_doors', (orm) =>
  orm
    .select({ ...doorSelection, kioskId: kiosks.id })
    .from(doors)
    .leftJoin(doorControllers, eq(doorControllers.doorId, doors.id))
    .leftJoin(kiosks, and(eq(kiosks.doorId, doors.id), isKioskInService))
    .where(isInCommunity)
    .orderBy(doors.sortOrder),
);

export function selectDoors(executor: Executor, communityId: string): Promise<DoorWithDevices[]> {
  return communityDoorsQuery(executor).execute({ communityId });
}

const doorQuery = prepareQuery('door', (orm) =>
  orm
    .select(doorSelection)
    .from(doors)
    .leftJoin(doorControllers, eq(doorControllers.doorId, doors.id))
    .where(and(eq(doors.id, sql.placeholder('doorId')), isInCommunity)),
);

export async function findDoor(
  executor: Executor,
  communityId: string,
  doorId: string,
): Promise<DoorWithController | undefined> {
  const [door] = await doorQuery(executor).execute({ communityId, doorId });
  return door;
}

const lockDoorQuery = prepareQuery('lock_door', (orm) =>
  orm
    .select({ id: doors.id })
    .from(doors)
    .where(and(eq(doors.id, sql.placeholder('doorId')), isInCommunity))
    .for('share'),
);

export async function lockDoorInService(
  transaction: Transaction,
  communityId: string,
  doorId: string,
): Promise<boolean> {
  const rows = await lockDoorQuery(transaction).execute({ communityId, doorId });
  return rows.length === 1;
}

const doorKioskQuery = prepareQuery('door_kiosk', (orm) =>
  orm
    .select({ id: kiosks.id })
    .from(kiosks)
    .where(and(eq(kiosks.doorId, sql.placeholder('doorId')), isKioskInService)),
);

export async function findKioskId(executor: Executor, doorId: string): Promise<string | null> {
  const [kiosk] = await doorKioskQuery(executor).execute({ doorId });
  return kiosk?.id ?? null;
}

const insertDoorQuery = prepareQuery('insert_door', (orm) => {
  const { sortOrder: _generated, ...placeholders } = createRowPlaceholders(doors);
  return orm.insert(doors).values(placeholders).returning();
});

export async function insertDoor(
  executor: Executor,
  row: Omit<DoorRow, 'sortOrder'>,
): Promise<DoorRow> {
  return getOnlyRow(await insertDoorQuery(executor).execute(row));
}

const updateDoorQuery = preparePartialUpdate('update_door', (orm, placeholders) =>
  orm
    .update(doors)
    .set(placeholders)
    .where(and(eq(doors.id, sql.placeholder('id')), isInCommunity))
    .returning(),
);

/** Returns undefined when the community has no such door in service. */
export async function updateDoor(
  executor: Executor,
  { id, communityId }: DoorReference,
  changes: DoorChanges,
): Promise<DoorRow | undefined> {
  const [row] = await updateDoorQuery(executor, changes).execute({ ...changes, id, communityId });
  return row;
}
