import type { Locale } from '@foyer/contracts/locales';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { sessions } from '#identity/auth/auth.tables';
import { memberLocale } from '#identity/memberships/member-locale';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';

export interface MemberContact {
  membershipId: string;
  email: string | null;
  phone: string | null;
  callPhone: string | null;
  locale: Locale;
}

function isCurrentMemberIn(membershipIds: string[]): SQL | undefined {
  return and(inArray(memberships.id, membershipIds), isCurrentMembership);
}

const isMemberSession = eq(sessions.userId, memberships.userId);

/** A condition on `memberships`. */
export const hasSignedInDevice = sql`exists (select from ${sessions} where ${isMemberSession})`;

/** The session that each member used last. */
export function selectLatestDevices(
  { orm }: Executor,
  membershipIds: string[],
): Promise<{ membershipId: string; deviceName: string | null }[]> {
  return orm
    .selectDistinctOn([memberships.id], {
      membershipId: memberships.id,
      deviceName: sessions.deviceName,
    })
    .from(memberships)
    .innerJoin(sessions, isMemberSession)
    .where(isCurrentMemberIn(membershipIds))
    .orderBy(memberships.id, desc(sessions.lastUsedAt));
}

/** Each member's verified email address and phone number, and the number that a manager entered. */
export function selectContacts(
  { orm }: Executor,
  membershipIds: string[],
): Promise<MemberContact[]> {
  return orm
    .select({
      membershipId: memberships.id,
      email: users.email,
      phone: users.phone,
      callPhone: memberships.callPhone,
      locale: memberLocale,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isCurrentMemberIn(membershipIds));
}
