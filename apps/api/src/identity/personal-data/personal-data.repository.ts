import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { contactChanges } from '../contact-changes/contact-changes.tables';
import { type MembershipRow, memberships } from '../memberships/memberships.tables';
import type { Identifier } from '../users/identifier';

export interface PersonKey {
  communityId: string;
  userId: string;
}

export async function findMembership(
  { orm }: Executor,
  { communityId, membershipId }: { communityId: string; membershipId: string },
): Promise<MembershipRow | undefined> {
  const [row] = await orm
    .select()
    .from(memberships)
    .where(and(eq(memberships.id, membershipId), eq(memberships.communityId, communityId)));
  return row;
}

export function selectUnerasedMemberships(
  { orm }: Executor,
  { communityId, userId }: PersonKey,
): Promise<MembershipRow[]> {
  return orm
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, userId),
        eq(memberships.communityId, communityId),
        isNull(memberships.erasedAt),
      ),
    );
}

export function countUnerasedMemberships({ orm }: Executor, userId: string): Promise<number> {
  return orm.$count(memberships, and(eq(memberships.userId, userId), isNull(memberships.erasedAt)));
}

export async function anonymizeMemberships(
  { orm }: Executor,
  membershipIds: string[],
  changes: { nameOnRecord: string; erasedAt: Date },
): Promise<void> {
  await orm
    .update(memberships)
    .set(changes)
    .where(and(inArray(memberships.id, membershipIds), isNull(memberships.erasedAt)));
}

/** The email addresses and phone numbers that the account has replaced. */
export function selectFormerContacts({ orm }: Executor, userId: string): Promise<Identifier[]> {
  return orm
    .select({ channel: contactChanges.noticeChannel, value: contactChanges.noticeValue })
    .from(contactChanges)
    .where(and(eq(contactChanges.userId, userId), isNotNull(contactChanges.confirmedAt)));
}
