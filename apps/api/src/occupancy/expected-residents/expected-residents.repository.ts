import { and, eq, notExists, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { selectJsonRows } from '#platform/database/untyped-json-rows';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import {
  type ExpectedResidentRow,
  expectedResidents,
  hasNotJoined,
} from './expected-residents.tables';
import type { ContactDetails } from './resident-matching';

export type ResidentKey = { communityId: string; residentId: string };

const hasId = eq(expectedResidents.id, sql.placeholder('residentId'));

/** Matches only a person who has not joined. */
const matchesResidentKey = and(
  hasId,
  eq(expectedResidents.communityId, sql.placeholder('communityId')),
  hasNotJoined,
);

const insertResidentsQuery = prepareQuery('insert_expected_residents', (orm) =>
  orm.insert(expectedResidents).select(selectJsonRows(expectedResidents)),
);

export async function insertResidents(
  executor: Executor,
  rows: (typeof expectedResidents.$inferInsert)[],
): Promise<void> {
  await insertResidentsQuery(executor).execute({ rows: JSON.stringify(rows) });
}

const residentQuery = prepareQuery('expected_resident', (orm) =>
  orm.select().from(expectedResidents).where(matchesResidentKey),
);

export async function findResident(
  executor: Executor,
  key: ResidentKey,
): Promise<ExpectedResidentRow | undefined> {
  const [row] = await residentQuery(executor).execute(key);
  return row;
}

const unitResidentsQuery = prepareQuery('unit_expected_residents', (orm) =>
  orm
    .select()
    .from(expectedResidents)
    .where(and(eq(expectedResidents.unitId, sql.placeholder('unitId')), hasNotJoined)),
);

/** Selects only the people who have not joined. */
export function selectUnitResidents(
  executor: Executor,
  unitId: string,
): Promise<ExpectedResidentRow[]> {
  return unitResidentsQuery(executor).execute({ unitId });
}

const linkMembershipQuery = prepareQuery('link_expected_resident', (orm) => {
  const membershipId = createValuePlaceholder('membershipId');
  const linkedResidents = orm
    .select({ id: expectedResidents.id })
    .from(expectedResidents)
    .where(eq(expectedResidents.membershipId, membershipId));
  return orm
    .update(expectedResidents)
    .set({ membershipId })
    .where(and(hasId, notExists(linkedResidents)));
});

/** Returns false if the membership is already linked to another expected resident. */
export async function linkMembership(
  executor: Executor,
  link: { residentId: string; membershipId: string },
): Promise<boolean> {
  const { rowCount } = await linkMembershipQuery(executor).execute(link);
  return rowCount === 1;
}

const updateDetailsQuery = prepareQuery('update_expected_resident', (orm) =>
  orm
    .update(expectedResidents)
    .set({
      displayName: createValuePlaceholder('displayName'),
      email: createValuePlaceholder('email'),
      phone: createValuePlaceholder('phone'),
    })
    .where(hasId),
);

export async function updateContactDetails(
  executor: Executor,
  residentId: string,
  details: ContactDetails,
): Promise<void> {
  await updateDetailsQuery(executor).execute({ ...details, residentId });
}

const deleteResidentQuery = prepareQuery('delete_expected_resident', (orm) =>
  orm.delete(expectedResidents).where(matchesResidentKey).returning(),
);

export async function deleteResident(
  executor: Executor,
  key: ResidentKey,
): Promise<ExpectedResidentRow | undefined> {
  const [row] = await deleteResidentQuery(executor).execute(key);
  return row;
}
