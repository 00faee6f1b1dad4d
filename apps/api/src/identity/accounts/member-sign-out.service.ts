import { hasPermission } from '@foyer/contracts/permissions';
import { Injectable } from '@nestjs/common';
import { Database } from '#platform/database/database';
import { createForbiddenError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { AuditService } from '../audit-events/audit.service';
import { SessionsService } from '../auth/sessions.service';
import { lockCommunityAsMember, lockUserCommunities, tryLockAccount } from '../locks';
import { MembershipsService } from '../memberships/memberships.service';

/** Keeps one community's managers from locking a user out of another by repetition. */
const SIGN_OUTS_PER_MEMBER: RateLimit = {
  name: 'sign_outs_per_member',
  maxAttempts: 10,
  windowSeconds: 86_400,
};

/**
 * Lets a manager revoke the sessions of a member whose phone is lost or stolen. A session belongs to
 * the device, so it ends in all of the user's communities.
 */
@Injectable()
export class MemberSignOutService {
  constructor(
    private readonly database: Database,
    private readonly memberships: MembershipsService,
    private readonly rateLimits: RateLimitsService,
    private readonly sessions: SessionsService,
    private readonly audit: AuditService,
  ) {}

  async signOutMember(manager: MemberPrincipal, membershipId: string): Promise<void> {
    const key = { communityId: manager.communityId, membershipId };
    const { userId } = await this.memberships.getCurrentMembership(this.database, key);
    await this.assertAuthority(manager, userId);
    await this.rateLimits.consumeAttempt(SIGN_OUTS_PER_MEMBER, membershipId);
    await this.database.runTransaction(async (transaction) => {
      await tryLockAccount(transaction, userId);
      await lockUserCommunities(transaction, userId);
      await lockCommunityAsMember(transaction, manager);
      await this.sessions.revokeSessions(transaction, userId);
      await this.audit.recordEvent(transaction, manager, {
        action: 'member.signed_out',
        subject: { membershipId },
      });
    });
  }

  /** `manager` must manage every community that the user manages. */
  private async assertAuthority(manager: MemberPrincipal, userId: string): Promise<void> {
    const callerCommunityIds = await this.listManagedCommunityIds(manager.userId);
    const userCommunityIds = await this.listManagedCommunityIds(userId);
    if (userCommunityIds.every((communityId) => callerCommunityIds.includes(communityId))) return;
    throw createForbiddenError(
      'manages_other_community',
      'This person also manages another community. They can sign in on another phone and sign out the lost one in Settings.',
    );
  }

  private async listManagedCommunityIds(userId: string): Promise<string[]> {
    const memberships = await this.memberships.listMemberships(userId);
    return memberships
      .filter((membership) => hasPermission(membership, 'residents.manage'))
      .map(({ communityId }) => communityId);
  }
}
