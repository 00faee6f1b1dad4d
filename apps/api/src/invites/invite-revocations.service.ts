import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import type { Transaction } from '../database/database';
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import { MembershipsService } from '../memberships/memberships.service';
import type { MembershipRow } from '../memberships/memberships.tables';
import { selectUser } from '../users/users.repository';
import { UsersService } from '../users/users.service';
import * as repository from './invites.repository';

/** Revokes the codes that are in the hands of someone who should no longer use them. */
@Injectable()
export class InviteRevocationsService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly memberships: MembershipsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.memberships.membershipEnded.addHandler(async (transaction, membership) => {
      const now = this.clock.getNow();
      if (membership.unitId)
        await repository.revokeUnitInvites(transaction, membership.unitId, now);
      await this.revokeFormerManagerInvites(transaction, membership);
    });
    this.memberships.membershipUpdated.addHandler(async (transaction, membership) => {
      if (membership.role !== 'manager')
        await this.revokeFormerManagerInvites(transaction, membership);
    });
    this.expectedResidents.residentJoined.addHandler((transaction, { id }) =>
      repository.revokeResidentInvites(transaction, [id], this.clock.getNow()),
    );
    this.expectedResidents.emailChanged.addHandler((transaction, { id }) =>
      repository.revokeResidentInvites(transaction, [id], this.clock.getNow()),
    );
    // The person's own invites are deleted by cascade, but they may also have seen the letter.
    this.expectedResidents.residentRemoved.addHandler((transaction, { unitId }) =>
      repository.revokeLetters(transaction, [unitId], this.clock.getNow()),
    );
    this.users.accountDeleted.addHandler(async (transaction, { email, communityIds }) => {
      if (email) await repository.deleteInvitesByEmail(transaction, communityIds, email);
    });
  }

  /** Revokes the codes that the member created, and the manager invites that they sent or received. */
  private async revokeFormerManagerInvites(
    transaction: Transaction,
    { communityId, userId }: MembershipRow,
  ): Promise<void> {
    const now = this.clock.getNow();
    const { email } = await selectUser(transaction, userId);
    await repository.revokeInvitesByCreator(transaction, { communityId, userId }, now);
    if (email)
      await repository.revokeManagerInvitesByEmail(transaction, { communityId, email }, now);
  }
}
