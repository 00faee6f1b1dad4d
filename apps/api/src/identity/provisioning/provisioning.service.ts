import type { Community, CommunityDetails } from '@foyer/contracts/communities';
import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '#platform/database/database';
import { AuditService } from '../audit-events/audit.service';
import { CommunitiesService } from '../communities/communities.service';
import { lockCommunity } from '../locks';
import { MembershipsService } from '../memberships/memberships.service';
import type { MembershipRow } from '../memberships/memberships.tables';
import { UsersService } from '../users/users.service';

@Injectable()
export class ProvisioningService {
  constructor(
    private readonly audit: AuditService,
    private readonly database: Database,
    private readonly communities: CommunitiesService,
    private readonly memberships: MembershipsService,
    private readonly users: UsersService,
  ) {}

  /** Creates a community with its first manager. `managerEmail` must be normalized. */
  provisionCommunity(details: CommunityDetails, managerEmail: string): Promise<Community> {
    return this.database.runTransaction(async (transaction) => {
      const community = await this.communities.createCommunity(transaction, details);
      await this.grantManagerRole(transaction, community.id, managerEmail);
      return community;
    });
  }

  /** For a community that a restore has left without a manager. `email` must be normalized. */
  async addManager(communityId: string, email: string): Promise<Community> {
    const community = await this.communities.getCommunity(communityId);
    await this.database.runTransaction(async (transaction) => {
      const { id: membershipId, role } = await this.grantManagerRole(
        transaction,
        communityId,
        email,
      );
      const operator = { communityId, isOperator: true } as const;
      await this.audit.recordEvent(transaction, operator, {
        action: 'member.added_to_staff',
        subject: { membershipId },
        after: { role },
      });
    });
    return community;
  }

  private async grantManagerRole(
    transaction: Transaction,
    communityId: string,
    email: string,
  ): Promise<MembershipRow> {
    const user = await this.users.getOrCreateUser(transaction, { channel: 'email', value: email });
    await lockCommunity(transaction, communityId);
    return this.memberships.grantMembership(transaction, {
      userId: user.id,
      communityId,
      role: 'manager',
      unitId: null,
    });
  }
}
