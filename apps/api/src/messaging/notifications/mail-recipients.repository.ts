import type { Locale } from '@foyer/contracts/locales';
import {
  type NotificationType,
  STAFF_PERMISSION_BY_NOTIFICATION_TYPE,
} from '@foyer/contracts/notifications';
import { and, eq, isNull } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { memberLocale } from '#identity/memberships/member-locale';
import {
  isCommunityMember,
  isGrantedPermission,
  memberships,
} from '#identity/memberships/memberships.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { mutedNotificationTypes } from './notifications.tables';

export interface MailRecipient {
  membershipId: string;
  userId: string;
  email: string | null;
  communityName: string;
  locale: Locale;
}

/** The staff who receive notifications of `type` and have not muted it. */
export function selectStaffMailRecipients(
  { orm }: Executor,
  communityId: string,
  type: NotificationType,
): Promise<MailRecipient[]> {
  const permission = STAFF_PERMISSION_BY_NOTIFICATION_TYPE[type];
  if (!permission) throw new RangeError(`type must have a staff permission, got ${type}`);
  return orm
    .select({
      membershipId: memberships.id,
      userId: users.id,
      email: users.email,
      communityName: communities.name,
      locale: memberLocale,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .leftJoin(
      mutedNotificationTypes,
      and(eq(mutedNotificationTypes.userId, users.id), eq(mutedNotificationTypes.type, type)),
    )
    .where(
      and(
        isCommunityMember(communityId),
        isGrantedPermission(permission),
        isNull(mutedNotificationTypes.userId),
      ),
    );
}
