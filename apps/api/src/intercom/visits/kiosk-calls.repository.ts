import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { type VisitRow, visits } from './visits.tables';

export interface UnitResident {
  membershipId: string;
  userId: string;
  dnd: boolean;
}

export type NewCall = Pick<
  VisitRow,
  | 'communityId'
  | 'kioskId'
  | 'unitId'
  | 'photoId'
  | 'callState'
  | 'hasRung'
  | 'startedAt'
  | 'expiresAt'
>;

const communityUnitQuery = prepareQuery(
  'called_unit',
  (orm, getPlaceholder: PlaceholderFactory<{ communityId: string; unitId: string }>) =>
    orm
      .select({ id: units.id })
      .from(units)
      .where(
        and(
          eq(units.id, getPlaceholder('unitId')),
          eq(units.communityId, getPlaceholder('communityId')),
        ),
      ),
);

export async function hasUnit(
  executor: Executor,
  communityId: string,
  unitId: string,
): Promise<boolean> {
  const rows = await communityUnitQuery(executor, { communityId, unitId });
  return rows.length === 1;
}

const lockUnitResidentsQuery = prepareQuery(
  'lock_call_residents',
  (orm, getPlaceholder: PlaceholderFactory<{ unitId: string }>) =>
    orm
      .select({ membershipId: memberships.id, userId: memberships.userId, dnd: memberships.dnd })
      .from(memberships)
      .where(and(eq(memberships.unitId, getPlaceholder('unitId')), isCurrentMembership))
      .orderBy(memberships.id)
      .for('share'),
);

/** Blocks the residents' move-outs. Unlike lockMembership, it skips a membership that has ended. */
export function lockUnitResidents(
  transaction: Transaction,
  unitId: string,
): Promise<UnitResident[]> {
  return lockUnitResidentsQuery(transaction, { unitId });
}

const insertCallQuery = prepareQuery(
  'insert_call',
  (orm, getPlaceholder: PlaceholderFactory<NewCall>) =>
    orm
      .insert(visits)
      .values({
        communityId: getPlaceholder('communityId'),
        kioskId: getPlaceholder('kioskId'),
        unitId: getPlaceholder('unitId'),
        photoId: getPlaceholder('photoId'),
        callState: getPlaceholder('callState'),
        hasRung: getPlaceholder('hasRung'),
        startedAt: getPlaceholder('startedAt'),
        expiresAt: getPlaceholder('expiresAt'),
        kioskSeenAt: getPlaceholder('startedAt'),
      })
      .returning(),
);

export async function insertCall(executor: Executor, call: NewCall): Promise<VisitRow> {
  return getOnlyRow(await insertCallQuery(executor, call));
}

export async function findLatestKioskVisit(
  { orm }: Executor,
  kioskId: string,
): Promise<VisitRow | undefined> {
  const [visit] = await orm
    .select()
    .from(visits)
    .where(and(eq(visits.kioskId, kioskId), ne(visits.callState, 'pin')))
    .orderBy(desc(visits.startedAt), desc(visits.id))
    .limit(1);
  return visit;
}

const openKioskVisitQuery = prepareQuery(
  'open_kiosk_visit',
  (orm, getPlaceholder: PlaceholderFactory<{ kioskId: string }>) =>
    orm
      .select({ id: visits.id })
      .from(visits)
      .where(and(eq(visits.kioskId, getPlaceholder('kioskId')), isNull(visits.endedAt))),
);

export async function findOpenVisitId(
  executor: Executor,
  kioskId: string,
): Promise<string | undefined> {
  const [visit] = await openKioskVisitQuery(executor, { kioskId });
  return visit?.id;
}
