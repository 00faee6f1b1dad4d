import type { CreateLettersInput, EmailRecipient, InviteCounts } from '@foyer/contracts/invites';
import type { Locale } from '@foyer/contracts/locales';
import type { Unit } from '@foyer/contracts/units';
import { and, count, countDistinct, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { unitSortKey, units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import {
  expectedResidents,
  hasNoAccount,
  hasNotJoined,
  isExpectedInCommunity,
} from '../expected-residents/expected-residents.tables';
import {
  buildJoinStatus,
  hasEmailInvite,
  hasLetter,
  type InviteScope,
  wasListedBeforeMoveOut,
} from './join-status';

type LetterUnit = Pick<Unit, 'id' | 'building' | 'label'> & {
  recipientIds: string[];
  locales: Locale[];
};

function isNotInvited(scope: InviteScope): SQL {
  return sql`(${buildJoinStatus(scope)}) = 'not_invited'`;
}

function reliesOnLetter(scope: InviteScope): SQL {
  return sql`(${hasLetter(scope)} and not ${hasEmailInvite(scope)})`;
}

/** A letter does not rule out an email, because it may never have been printed or delivered. */
function awaitsEmail(scope: InviteScope): SQL {
  return sql`(${isNotNull(expectedResidents.email)} and not ${hasEmailInvite(scope)}
    and not ${wasListedBeforeMoveOut(scope.communityId)})`;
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
      emailCount: filterAggregate(count(), awaitsEmail(scope)),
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
): Promise<(EmailRecipient & { unitId: string })[]> {
  const { id, unitId, displayName } = expectedResidents;
  return orm
    .select({
      id,
      unitId,
      displayName,
      email: sql<string>`${expectedResidents.email}`,
      unit: { building: units.building, label: units.label },
    })
    .from(expectedResidents)
    .innerJoin(units, eq(units.id, unitId))
    .where(and(isExpectedInCommunity(scope.communityId), awaitsEmail(scope)))
    .orderBy(unitSortKey, displayName);
}

/**
 * The letter of one chosen unit is for everyone there who has no account. A bulk letter leaves out
 * residents without an account, and people who may have left.
 */
export function selectLetterUnits(
  { orm }: Executor,
  { unitId, includesPrinted, ...scope }: InviteScope & CreateLettersInput,
): Promise<LetterUnit[]> {
  const isRecipient = unitId
    ? hasNoAccount
    : sql`${hasNotJoined} and (${buildJoinStatus(scope)}) <> 'unconfirmed'`;
  const needsLetter = includesPrinted
    ? sql`${isNotInvited(scope)} or ${reliesOnLetter(scope)}`
    : isNotInvited(scope);
  const hasLetterRecipient = sql`${filterAggregate(count(expectedResidents.id), needsLetter)} > 0`;
  const recipientIds = sql<string[]>`array_remove(array_agg(${expectedResidents.id}), null)`;
  const locales = sql<
    Locale[]
  >`array_remove(array_agg(distinct ${expectedResidents.locale}), null)`;
  return orm
    .select({ id: units.id, building: units.building, label: units.label, recipientIds, locales })
    .from(units)
    .leftJoin(
      expectedResidents,
      and(
        eq(expectedResidents.communityId, units.communityId),
        eq(expectedResidents.unitId, units.id),
        isRecipient,
      ),
    )
    .where(eq(units.communityId, scope.communityId))
    .groupBy(units.id)
    .having(unitId ? eq(units.id, unitId) : hasLetterRecipient)
    .orderBy(unitSortKey);
}
