import type { CreateLettersInput, InviteCounts } from '@foyer/contracts/invites';
import type { Unit } from '@foyer/contracts/units';
import { and, count, countDistinct, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { unitSortKey, units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import {
  type ExpectedResidentRow,
  expectedResidents,
  hasNotJoined,
  isExpectedInCommunity,
} from '../expected-residents/expected-residents.tables';
import { buildJoinStatus, hasEmailInvite, hasLetter, type InviteScope } from './join-status';

type LetterUnit = Pick<Unit, 'id' | 'building' | 'label'> & { residentCount: number };

function isNotInvited(scope: InviteScope): SQL {
  return sql`(${buildJoinStatus(scope)}) = 'not_invited'`;
}

function reliesOnLetter(scope: InviteScope): SQL {
  return sql`(${hasLetter(scope)} and not ${hasEmailInvite(scope)})`;
}

function filterAggregate(aggregate: SQL<number>, condition: SQL): SQL<number> {
  return sql`${aggregate} filter (where ${condition})`.mapWith(Number);
}

export async function selectInviteCounts(
  { orm }: Executor,
  scope: InviteScope,
): Promise<InviteCounts> {
  const unitCount = countDistinct(expectedResidents.unitId);
  const rows = await orm
    .select({
      emailCount: filterAggregate(count(expectedResidents.email), isNotInvited(scope)),
      letterCount: filterAggregate(unitCount, isNotInvited(scope)),
      printedLetterCount: filterAggregate(unitCount, reliesOnLetter(scope)),
    })
    .from(expectedResidents)
    .where(isExpectedInCommunity(scope.communityId));
  return getOnlyRow(rows);
}

export function selectEmailRecipients(
  { orm }: Executor,
  scope: InviteScope,
): Promise<Pick<ExpectedResidentRow, 'id' | 'unitId' | 'email'>[]> {
  const { id, unitId, email } = expectedResidents;
  return orm
    .select({ id, unitId, email })
    .from(expectedResidents)
    .where(and(isExpectedInCommunity(scope.communityId), isNotNull(email), isNotInvited(scope)));
}

/** `residentCount` is the number of people in the unit who have not joined. */
export function selectLetterUnits(
  { orm }: Executor,
  { unitId, includesPrinted, ...scope }: InviteScope & CreateLettersInput,
): Promise<LetterUnit[]> {
  const residentCount = count(expectedResidents.id);
  const needsLetter = includesPrinted
    ? sql`${isNotInvited(scope)} or ${reliesOnLetter(scope)}`
    : isNotInvited(scope);
  const hasLetterRecipient = sql`${filterAggregate(residentCount, needsLetter)} > 0`;
  return orm
    .select({ id: units.id, building: units.building, label: units.label, residentCount })
    .from(units)
    .leftJoin(expectedResidents, and(eq(expectedResidents.unitId, units.id), hasNotJoined))
    .where(eq(units.communityId, scope.communityId))
    .groupBy(units.id)
    .having(unitId ? eq(units.id, unitId) : hasLetterRecipient)
    .orderBy(unitSortKey);
}
