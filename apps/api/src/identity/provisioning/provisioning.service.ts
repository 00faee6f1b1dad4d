import type { Community, CommunityDetails } from '@foyer/contracts/communities';
import { Injectable } from '@nestjs/common';
import { Database } from '#platform/database/database';
import { CommunitiesService } from '../communities/communities.service';
import { MembershipsService } from '../memberships/memberships.service';
import { UsersService } from '../users/users.service';

@Injectable()
export class ProvisioningService {
  constructor(
    private readonly database: Database,
    private readonly communities: CommunitiesService,
    private readonly memberships: MembershipsService,
    private readonly users: UsersService,
  ) {}

  /** Creates a community with its first manager. `managerEmail` must be normalized. */
  provisionCommunity(details: CommunityDetails, managerEmail: string): Promise<Community> {
    return this.database.runTransaction(async (transaction) => {
      const community = await this.communities.createCommunity(transaction, details);
      const { id: userId } = await this.users.getOrCreateUser(transaction, {
        channel: 'email',
        value: managerEmail,
      });
      await this.memberships.grantMembership(transaction, {
        userId,
        communityId: community.id,
        role: 'manager',
        unitId: null,
      });
      return community;
    });
  }
}
