import type { DevicePresence } from '@foyer/contracts/device-presence';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { prepareQuery } from '../database/prepare-query';
import { doorControllers } from '../door-controllers/door-controllers.tables';
import { type DoorRow, doors, isDoorInService } from './doors.tables';

export interface DoorWithController extends DoorRow {
  controller: (DevicePresence & { id: string }) | null;
}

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
    .select(doorSelection)
    .from(doors)
    .leftJoin(doorControllers, eq(doorControllers.doorId, doors.id))
    .where(isInCommunity)
    .orderBy(doors.sortOrder),
);

export function selectDoors(
  executor: Executor,
  communityId: string,
): Promise<DoorWithController[]> {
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

export async function insertDoor(
  { orm }: Executor,
  values: typeof doors.$inferInsert,
): Promise<DoorRow> {
  return getOnlyRow(await orm.insert(doors).values(values).returning());
}

export async function updateDoor(
  { orm }: Executor,
  doorId: string,
  changes: Partial<typeof doors.$inferInsert>,
): Promise<DoorRow> {
  return getOnlyRow(await orm.update(doors).set(changes).where(eq(doors.id, doorId)).returning());
}
