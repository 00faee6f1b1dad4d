import type { AppView } from '@foyer/contracts/app-views';
import type { Locale } from '@foyer/contracts/locales';
import {
  type NotificationType,
  STAFF_PERMISSION_BY_NOTIFICATION_TYPE,
} from '@foyer/contracts/notifications';
import { and, eq, exists, inArray, isNotNull, ne, type SQL, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { memberLocale } from '#identity/memberships/member-locale';
import {
  hasNotMovedOut,
  isActiveMembership,
  isGrantedPermission,
  memberships,
} from '#identity/memberships/memberships.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { pushTokens } from '../push/push.tables';
import { isTypeEmailed } from './email-settings.repository';
import { mutedNotificationTypes } from './notifications.tables';

export interface RecipientFilter {
  communityId: string;
  /**
   * The view in which a tap opens the subject. "resident" addresses the members who have a unit,
   * and "manager" those who have the type's permission in STAFF_PERMISSION_BY_NOTIFICATION_TYPE.
   */
  role: AppView;
  /** Addresses these memberships instead. */
  membershipIds?: string[];
  /** The user whose action is being announced. */
  excludedUserId?: string;
  /** Includes the users who muted the type. No email follows, because the caller sends its own. */
  isUrgent?: boolean;
}

interface StaffMailRecipient {
  membershipId: string;
  userId: string;
  email: string | null;
  communityName: string;
  locale: Locale;
}

function hasStaffPermission(type: NotificationType): SQL {
  const permission = STAFF_PERMISSION_BY_NOTIFICATION_TYPE[type];
  if (!permission) throw new RangeError(`type must have a staff permission, got ${type}`);
  return isGrantedPermission(permission);
}

function hasNotMuted(type: NotificationType): SQL {
  const isUserMute = and(
    eq(mutedNotificationTypes.userId, memberships.userId),
    eq(mutedNotificationTypes.type, type),
  );
  return sql`not exists (select from ${mutedNotificationTypes} where ${isUserMute})`;
}

function buildAudienceCondition(
  { role: view, membershipIds }: RecipientFilter,
  type: NotificationType,
): SQL {
  if (membershipIds) return inArray(memberships.id, membershipIds);
  return view === 'resident' ? isNotNull(memberships.unitId) : hasStaffPermission(type);
}

/** Omits ended memberships and users who muted `type`. Only `membershipIds` reaches a future member. */
export function selectRecipients(
  { orm }: Executor,
  filter: RecipientFilter,
  type: NotificationType,
  now: Date,
): Promise<{ membershipId: string; hasPushToken: boolean; isEmailed: boolean }[]> {
  const userTokens = orm.select().from(pushTokens).where(eq(pushTokens.userId, memberships.userId));
  return orm
    .select({
      membershipId: memberships.id,
      hasPushToken: exists(userTokens).mapWith(Boolean),
      isEmailed: isTypeEmailed(memberships.userId, type),
    })
    .from(memberships)
    .where(
      and(
        eq(memberships.communityId, filter.communityId),
        filter.membershipIds ? hasNotMovedOut(now) : isActiveMembership(now),
        buildAudienceCondition(filter, type),
        filter.excludedUserId ? ne(memberships.userId, filter.excludedUserId) : undefined,
        filter.isUrgent ? undefined : hasNotMuted(type),
      ),
    );
}

/** The staff whom selectRecipients returns for `type`. */
export function selectStaffMailRecipients(
  { orm }: Executor,
  { communityId, type, now }: { communityId: string; type: NotificationType; now: Date },
): Promise<StaffMailRecipient[]> {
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
    .where(
      and(
        eq(memberships.communityId, communityId),
        isActiveMembership(now),
        hasStaffPermission(type),
        hasNotMuted(type),
      ),
    );
}
