import type { Membership } from '@foyer/contracts/memberships';
import { isStaffRole } from '@foyer/contracts/users';
import { Injectable } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import type { MemberPrincipal } from '#platform/principals/principals';
import { AuditService } from '../audit-events/audit.service';
import { lockCommunity, lockMembership } from '../locks';
import { MembershipsService } from './memberships.service';
import type { MembershipRow } from './memberships.tables';

/** A member's own decisions about belonging to a community. */
@Injectable()
export class OwnMembershipService {
  constructor(
    private readonly audit: AuditService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly memberships: MembershipsService,
  ) {}

  async acceptPrivacyPolicy(member: MemberPrincipal): Promise<Membership> {
    await this.database.runTransaction(async (transaction) => {
      const membership = await lockMembership(transaction, member);
      await this.memberships.acceptPrivacyPolicy(transaction, membership);
    });
    return this.memberships.getMembership(member.userId, member.membershipId);
  }

  leaveCommunity(member: MemberPrincipal): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await lockCommunity(transaction, member.communityId);
      await this.endOwnMembership(transaction, await lockMembership(transaction, member));
    });
  }

  /** The caller has locked the community. */
  async endOwnMembership(transaction: Transaction, membership: MembershipRow): Promise<void> {
    await this.memberships.assertNotLastManager(transaction, membership);
    await this.memberships.endMembership(transaction, membership, {
      endedAt: this.clock.getNow(),
      endedByUserId: membership.userId,
    });
    // The audit log never erases an actor's name, so a resident must not appear as one.
    if (!isStaffRole(membership.role)) return;
    await this.audit.recordEvent(transaction, membership, {
      action: 'member.left',
      subject: { membershipId: membership.id },
    });
  }
}
