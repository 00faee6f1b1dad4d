import type { InviteCounts } from '@foyer/contracts/invites';
import type { Unit } from '@foyer/contracts/units';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { prepareQuery } from '../database/prepare-query';
import {
  type ExpectedResidentRow,
  expectedResidents,
  hasNotJoined,
} from '../expected-residents/expected-residents.tables';
import { unitSortKey, units } from '../units/units.tables';
import { hasEmailInvite, hasLetter, joinStatus } from './join-status';

type RecipientFilter = { communityId: string; now: Date };

export type LetterUnit = Pick<Unit, 'id' | 'building' | 'label'> & { residentCount: number };

const isWaitingInCommunity = and(
  eq(expectedResidents.communityId, sql.placeholder('communityId')),
  hasNotJoined,
);
const isNotInvited = sql`(${joinStatus}) = 'not_invited'`;
const needsEmail = sql`${expectedResidents.email} is not null and ${isNotInvited}`;
const reliesOnLetter = sql`(${hasLetter} and not ${hasEmailInvite})`;
const countUnits = sql`count(distinct ${expectedResidents.unitId})`;

const countsQuery = prepareQuery('invite_counts', (orm) =>
  orm
    .select({
      emailCount: sql`count(*) filter (where ${needsEmail})`.mapWith(Number),
      letterCount: sql`${countUnits} filter (where ${isNotInvited})`.mapWith(Number),
      printedLetterCount: sql`${countUnits} filter (where ${reliesOnLetter})`.mapWith(Number),
    })
    .from(expectedResidents)
    .where(isWaitingInCommunity),
);

export async function selectInviteCounts(
  executor: Executor,
  filter: RecipientFilter,
): Promise<InviteCounts> {
  return getOnlyRow(await countsQuery(executor).execute(filter));
}

export function selectEmailRecipients(
  { orm }: Executor,
  filter: RecipientFilter,
): Promise<ExpectedResidentRow[]> {
  return orm
    .select()
    .from(expectedResidents)
    .where(and(isWaitingInCommunity, needsEmail))
    .execute(filter);
}

/** `residentCount` is the number of people in the unit who have not joined. */
export function selectLetterUnits(
  { orm }: Executor,
  filter: RecipientFilter & { unitId?: string; includesPrinted?: boolean },
): Promise<LetterUnit[]> {
  const { communityId, unitId, includesPrinted } = filter;
  const needsLetter = includesPrinted ? sql`(${isNotInvited} or ${reliesOnLetter})` : isNotInvited;
  const hasRecipient = sql`bool_or(${expectedResidents.id} is not null and ${needsLetter})`;
  return orm
    .select({
      id: units.id,
      building: units.building,
      label: units.label,
      residentCount: count(expectedResidents.id),
    })
    .from(units)
    .leftJoin(expectedResidents, and(eq(expectedResidents.unitId, units.id), hasNotJoined))
    .where(and(eq(units.communityId, communityId), unitId ? eq(units.id, unitId) : undefined))
    .groupBy(units.id)
    .having(unitId ? undefined : hasRecipient)
    .orderBy(unitSortKey)
    .execute(filter);
}
