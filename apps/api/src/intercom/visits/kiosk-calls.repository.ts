import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { selectJsonRows } from '#platform/database/untyped-json-rows';
import { createRowPlaceholders } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { type VisitRow, visitRecipients, visits } from './visits.tables';

export interface UnitResident {
  membershipId: string;
  userId: string;
  dnd: boolean;
}

const isOfKiosk = eq(visits.kioskId, sql.placeholder('kioskId'));

const lockUnitResidentsQuery = prepareQuery('lock_call_residents', (orm) => {
  const unitId = sql.placeholder('unitId');
  const residents = orm
    .select({ id: memberships.id, userId: memberships.userId, dnd: memberships.dnd })
    .from(memberships)
    .where(and(eq(memberships.unitId, unitId), isCurrentMembership))
    .for('share')
    .as('residents');
  return orm
    .select({
      resident: { membershipId: residents.id, userId: residents.userId, dnd: residents.dnd },
    })
    .from(units)
    .leftJoin(residents, sql`true`)
    .where(and(eq(units.id, unitId), eq(units.communityId, sql.placeholder('communityId'))));
});

/**
 * Blocks the residents' move-outs. Returns undefined when the community has no such unit, and []
 * for a vacant one.
 */
export async function lockUnitResidents(
  transaction: Transaction,
  communityId: string,
  unitId: string,
): Promise<UnitResident[] | undefined> {
  const rows = await lockUnitResidentsQuery(transaction).execute({ communityId, unitId });
  return rows.length === 0 ? undefined : rows.flatMap((row) => row.resident ?? []);
}

const insertCallQuery = prepareQuery('insert_call', (orm) => {
  const newVisit = orm
    .$with('new_visit')
    .as(orm.insert(visits).values(createRowPlaceholders(visits)));
  return orm.with(newVisit).insert(visitRecipients).select(selectJsonRows(visitRecipients));
});

/** Inserts the visit, and a recipient per resident. */
export async function insertCall(
  executor: Executor,
  visit: VisitRow,
  residents: UnitResident[],
): Promise<void> {
  const recipients: (typeof visitRecipients.$inferInsert)[] = residents.map((resident) => ({
    visitId: visit.id,
    membershipId: resident.membershipId,
    state: resident.dnd ? 'skipped' : 'called',
    startedAt: visit.startedAt,
  }));
  await insertCallQuery(executor).execute({ rows: JSON.stringify(recipients), ...visit });
}

const latestKioskVisitQuery = prepareQuery('latest_kiosk_visit', (orm) =>
  orm
    .select()
    .from(visits)
    .where(and(isOfKiosk, ne(visits.callState, 'pin')))
    .orderBy(desc(visits.startedAt), desc(visits.id))
    .limit(1),
);

export async function findLatestKioskVisit(
  executor: Executor,
  kioskId: string,
): Promise<VisitRow | undefined> {
  const [visit] = await latestKioskVisitQuery(executor).execute({ kioskId });
  return visit;
}

const openKioskVisitQuery = prepareQuery('open_kiosk_visit', (orm) =>
  orm
    .select({ id: visits.id })
    .from(visits)
    .where(and(isOfKiosk, isNull(visits.endedAt))),
);

export async function findOpenVisitId(
  executor: Executor,
  kioskId: string,
): Promise<string | undefined> {
  const [visit] = await openKioskVisitQuery(executor).execute({ kioskId });
  return visit?.id;
}
