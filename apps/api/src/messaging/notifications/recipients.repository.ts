import type { AppView } from '@foyer/contracts/app-views';
import {
  type NotificationType,
  STAFF_PERMISSION_BY_NOTIFICATION_TYPE,
} from '@foyer/contracts/notifications';
import { and, eq, exists, inArray, isNotNull, ne, notExists, type SQL } from 'drizzle-orm';
import {
  hasNotMovedOut,
  isActiveMembership,
  isGrantedPermission,
  memberships,
} from '#identity/memberships/memberships.tables';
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

function buildAudienceCondition(
  { role: view, membershipIds }: RecipientFilter,
  type: NotificationType,
): SQL {
  if (membershipIds) return inArray(memberships.id, membershipIds);
  if (view === 'resident') return isNotNull(memberships.unitId);
  const permission = STAFF_PERMISSION_BY_NOTIFICATION_TYPE[type];
  if (!permission) throw new RangeError(`type must have a staff permission, got ${type}`);
  return isGrantedPermission(permission);
}

/** Omits ended memberships and users who muted `type`. Only `membershipIds` reaches a future member. */
export function selectRecipients(
  { orm }: Executor,
  filter: RecipientFilter,
  type: NotificationType,
  now: Date,
): Promise<{ membershipId: string; hasPushToken: boolean; isEmailed: boolean }[]> {
  const userTokens = orm.select().from(pushTokens).where(eq(pushTokens.userId, memberships.userId));
  const userMutes = orm
    .select()
    .from(mutedNotificationTypes)
    .where(
      and(
        eq(mutedNotificationTypes.userId, memberships.userId),
        eq(mutedNotificationTypes.type, type),
      ),
    );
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
        filter.isUrgent ? undefined : notExists(userMutes),
      ),
    );
}
