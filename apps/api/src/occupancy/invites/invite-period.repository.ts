import { and, eq, sql } from 'drizzle-orm';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import type { Period } from '#identity/memberships/period-fields';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { expectedResidents } from '../expected-residents/expected-residents.tables';
import { invites } from './invites.tables';

/** From a code's date, or from the first move-in of a letter's recipients to their last move-out. */
export async function selectInvitePeriod({ orm }: Executor, inviteId: string): Promise<Period> {
  const startsAt = sql`coalesce(
    ${invites.startsAt}, ${memberships.startsAt}, ${expectedResidents.startsAt}, '-infinity')`;
  const endsAt = sql`coalesce(${memberships.endsAt}, ${expectedResidents.endsAt}, 'infinity')`;
  const rows = await orm
    .select({
      startsAt: sql`nullif(min(${startsAt}), '-infinity')`.mapWith(memberships.startsAt),
      endsAt: sql`nullif(max(${endsAt}), 'infinity')`.mapWith(memberships.endsAt),
    })
    .from(invites)
    .leftJoin(expectedResidents, sql`${expectedResidents.id} = any(${invites.recipientIds})`)
    .leftJoin(memberships, eq(memberships.id, expectedResidents.membershipId))
    // isCurrentMembership also matches a recipient who has no membership.
    .where(and(eq(invites.id, inviteId), isCurrentMembership));
  return getOnlyRow(rows);
}
