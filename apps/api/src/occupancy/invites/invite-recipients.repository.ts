import type { InviteCounts } from '@foyer/contracts/invites';
import type { Unit } from '@foyer/contracts/units';
import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import { unitSortKey, units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import {
  type ExpectedResidentRow,
  expectedResidents,
  hasNotJoined,
  isExpectedInCommunity,
} from '../expected-residents/expected-residents.tables';
import { hasEmailInvite, hasLetter, joinStatus } from './join-status';

type RecipientFilter = { communityId: string; now: Date };

type LetterUnit = Pick<Unit, 'id' | 'building' | 'label'> & { residentCount: number };

const isNotInvited = sql`(${joinStatus}) = 'not_invited'`;
const needsEmail = sql`${expectedResidents.email} is not null and ${isNotInvited}`;
const reliesOnLetter = sql`(${hasLetter} and not ${hasEmailInvite})`;

// OFFSET 0 prevents inlining, which would evaluate is_not_invited once per aggregate.
const residentStatuses = sql`
  select ${expectedResidents.unitId}, ${expectedResidents.email},
    ${isNotInvited} as is_not_invited, ${reliesOnLetter} as relies_on_letter
  from ${expectedResidents} where ${isExpectedInCommunity}
  order by ${expectedResidents.unitId} offset 0`;

const countsQuery = prepareQuery('invite_counts', (orm) =>
  orm
    .select({
      emailCount: sql`coalesce(sum(email_count), 0)`.mapWith(Number),
      letterCount: sql`count(*) filter (where needs_letter)`.mapWith(Number),
      printedLetterCount: sql`count(*) filter (where relies_on_letter)`.mapWith(Number),
    })
    .from(sql`(
      select count(email) filter (where is_not_invited) as email_count,
        bool_or(is_not_invited) as needs_letter, bool_or(relies_on_letter) as relies_on_letter
      from (${residentStatuses}) as residents group by unit_id) as households`),
);

export async function selectInviteCounts(
  executor: Executor,
  filter: RecipientFilter,
): Promise<InviteCounts> {
  return getOnlyRow(await countsQuery(executor).execute(filter));
}

const emailRecipientsQuery = prepareQuery('invite_email_recipients', (orm) =>
  orm
    .select({
      id: expectedResidents.id,
      unitId: expectedResidents.unitId,
      email: expectedResidents.email,
    })
    .from(expectedResidents)
    .where(and(isExpectedInCommunity, needsEmail)),
);

export function selectEmailRecipients(
  executor: Executor,
  filter: RecipientFilter,
): Promise<Pick<ExpectedResidentRow, 'id' | 'unitId' | 'email'>[]> {
  return emailRecipientsQuery(executor).execute(filter);
}

function hasResident(condition: SQL): SQL {
  return sql`bool_or(${expectedResidents.id} is not null and (${condition}))`;
}

const letterUnitsQuery = prepareQueryVariants(
  'letter_units',
  {
    byId: eq(units.id, sql.placeholder('unitId')),
    uninvited: hasResident(isNotInvited),
    uninvitedOrPrinted: hasResident(sql`${isNotInvited} or ${reliesOnLetter}`),
  },
  (orm, condition) =>
    orm
      .select({
        id: units.id,
        building: units.building,
        label: units.label,
        residentCount: count(expectedResidents.id),
      })
      .from(units)
      .leftJoin(expectedResidents, and(eq(expectedResidents.unitId, units.id), hasNotJoined))
      .where(eq(units.communityId, sql.placeholder('communityId')))
      .groupBy(units.id)
      .having(condition)
      .orderBy(unitSortKey),
);

/** `residentCount` is the number of people in the unit who have not joined. */
export function selectLetterUnits(
  executor: Executor,
  filter: RecipientFilter & { unitId?: string; includesPrinted?: boolean },
): Promise<LetterUnit[]> {
  if (filter.unitId) return letterUnitsQuery(executor, 'byId').execute(filter);
  const conditionName = filter.includesPrinted ? 'uninvitedOrPrinted' : 'uninvited';
  return letterUnitsQuery(executor, conditionName).execute(filter);
}
