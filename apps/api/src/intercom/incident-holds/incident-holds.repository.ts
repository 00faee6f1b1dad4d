import { and, desc, eq, getTableColumns, lte } from 'drizzle-orm';
import { type IncidentHoldRow, incidentHolds } from '#access/access-events/incident-holds.tables';
import { doors } from '#access/doors/doors.tables';
import type { Executor } from '#platform/database/database';

export type HoldWithDoor = IncidentHoldRow & { doorName: string };

export function selectHolds({ orm }: Executor, communityId: string): Promise<HoldWithDoor[]> {
  return orm
    .select({ ...getTableColumns(incidentHolds), doorName: doors.name })
    .from(incidentHolds)
    .innerJoin(doors, eq(doors.id, incidentHolds.doorId))
    .where(eq(incidentHolds.communityId, communityId))
    .orderBy(desc(incidentHolds.createdAt), incidentHolds.id);
}

/** Includes a retired door, whose records can still be held. */
export async function findDoorName(
  { orm }: Executor,
  communityId: string,
  doorId: string,
): Promise<string | undefined> {
  const [door] = await orm
    .select({ name: doors.name })
    .from(doors)
    .where(and(eq(doors.id, doorId), eq(doors.communityId, communityId)));
  return door?.name;
}

/** Changes only endsAt of an existing hold. */
export async function upsertHold({ orm }: Executor, row: IncidentHoldRow): Promise<void> {
  await orm
    .insert(incidentHolds)
    .values(row)
    .onConflictDoUpdate({ target: incidentHolds.id, set: { endsAt: row.endsAt } });
}

export async function deleteHold({ orm }: Executor, holdId: string): Promise<void> {
  await orm.delete(incidentHolds).where(eq(incidentHolds.id, holdId));
}

export async function deleteEndedHolds(
  { orm }: Executor,
  communityId: string,
  now: Date,
): Promise<void> {
  await orm
    .delete(incidentHolds)
    .where(and(eq(incidentHolds.communityId, communityId), lte(incidentHolds.endsAt, now)));
}

export async function selectCommunityIdsWithHolds({ orm }: Executor): Promise<string[]> {
  const rows = await orm.selectDistinct({ id: incidentHolds.communityId }).from(incidentHolds);
  return rows.map(({ id }) => id);
}
