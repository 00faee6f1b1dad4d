import type { MemberAccess } from '@foyer/contracts/door-access';
import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import { memberSelection } from '#identity/memberships/member-selection';
import {
  isActiveMembership,
  isActiveResidency,
  isGrantedPermission,
  memberships,
} from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { type VisitRow, visits } from './visits.tables';

/** A member whom a call is for. */
export interface Callee extends MemberAccess {
  membershipId: string;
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
      .select({ building: units.building })
      .from(units)
      .where(
        and(
          eq(units.id, getPlaceholder('unitId')),
          eq(units.communityId, getPlaceholder('communityId')),
        ),
      ),
);

export async function findUnit(
  executor: Executor,
  communityId: string,
  unitId: string,
): Promise<{ building: string } | undefined> {
  const [unit] = await communityUnitQuery(executor, { communityId, unitId });
  return unit;
}

const calleeSelection = { ...memberSelection, dnd: memberships.dnd };

const lockUnitResidentsQuery = prepareQuery(
  'lock_call_residents',
  (orm, getPlaceholder: PlaceholderFactory<{ unitId: string; now: Date }>) =>
    orm
      .select(calleeSelection)
      .from(memberships)
      .where(
        and(
          eq(memberships.unitId, getPlaceholder('unitId')),
          isActiveResidency(getPlaceholder('now')),
        ),
      )
      .orderBy(memberships.id)
      .for('share'),
);

/** Blocks the residents' move-outs. Unlike lockMembership, it skips a membership that has ended. */
export function lockUnitResidents(
  transaction: Transaction,
  unitId: string,
  now: Date,
): Promise<Callee[]> {
  return lockUnitResidentsQuery(transaction, { unitId, now });
}

/** lockUnitResidents for a call to the office. */
export function lockOfficeStaff(
  { orm }: Transaction,
  communityId: string,
  now: Date,
): Promise<Callee[]> {
  return orm
    .select(calleeSelection)
    .from(memberships)
    .where(
      and(
        eq(memberships.communityId, communityId),
        isActiveMembership(now),
        isGrantedPermission('office_calls.answer'),
      ),
    )
    .orderBy(memberships.id)
    .for('share');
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
