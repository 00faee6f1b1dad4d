import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Transaction } from '#platform/database/database';
import { createConflictError } from '#platform/errors/api-error';
import { UserSockets } from '#platform/realtime/user-sockets';
import { selectCommunity } from '../communities/communities.repository';
import { CommunitiesService } from '../communities/communities.service';
import { MembershipsService } from '../memberships/memberships.service';
import type { MembershipRow } from '../memberships/memberships.tables';
import { findAuthenticator, lockStaffMemberships } from './authenticators.repository';

/** Handles changes to a community's requirement. hasPermission is what enforces it. */
@Injectable()
export class AuthenticatorRequirementService implements OnModuleInit {
  constructor(
    private readonly communities: CommunitiesService,
    private readonly memberships: MembershipsService,
    private readonly userSockets: UserSockets,
  ) {}

  onModuleInit(): void {
    this.communities.authenticatorRequirementChanged.addHandler(
      async (transaction, { manager: { userId, communityId }, isRequired }) => {
        if (isRequired && !(await findAuthenticator(transaction, userId))) {
          throw createConflictError(
            'own_authenticator_required',
            'Add an authenticator app to your own account first',
          );
        }
        const staff = await lockStaffMemberships(transaction, { communityId });
        await this.publishPermissionChanges(transaction, staff);
      },
    );
  }

  /** A role that stops or starts to apply has the consequences of a change of role. */
  async publishPermissionChanges(transaction: Transaction, staff: MembershipRow[]): Promise<void> {
    for (const membership of staff) {
      const event = { ...membership, previousRole: membership.role };
      await this.memberships.roleChanged.runHandlers(transaction, event);
    }
    const userIds = staff.map(({ userId }) => userId);
    transaction.onCommit(() => this.userSockets.emitToUsers(userIds, 'memberships:update'));
  }

  async assertNotRequired(transaction: Transaction, staff: MembershipRow[]): Promise<void> {
    for (const { communityId } of staff) {
      const community = await selectCommunity(transaction, communityId);
      if (!community.requiresAuthenticator) continue;
      throw createConflictError(
        'authenticator_in_use',
        `${community.name} requires an authenticator app. You can replace yours, but not remove it.`,
      );
    }
  }
}
