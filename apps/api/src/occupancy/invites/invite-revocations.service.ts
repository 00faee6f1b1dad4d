import { hasPermission } from '@foyer/contracts/permissions';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { UsersService } from '#identity/users/users.service';
import { Clock } from '#platform/adapters/clock';
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import { ResidentMembershipsService } from '../expected-residents/resident-memberships.service';
import * as repository from './invite-revocations.repository';

/** Revokes the codes known to a person who may no longer join with them. */
@Injectable()
export class InviteRevocationsService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly memberships: MembershipsService,
    private readonly residentMemberships: ResidentMembershipsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.memberships.membershipEnded.addHandler(async (transaction, membership) => {
      const now = this.clock.getNow();
      if (membership.unitId)
        await repository.revokeUnitInvites(transaction, membership.unitId, now);
      await repository.revokeFormerManagerInvites(transaction, membership, now);
    });
    this.memberships.roleChanged.addHandler(async (transaction, membership) => {
      const wasManager = hasPermission({ role: membership.previousRole }, 'staff.manage');
      if (wasManager && !hasPermission(membership, 'staff.manage')) {
        await repository.revokeFormerManagerInvites(transaction, membership, this.clock.getNow());
      }
    });
    this.residentMemberships.residentJoined.addHandler((transaction, { id }) =>
      repository.revokeResidentInvites(transaction, [id], this.clock.getNow()),
    );
    this.expectedResidents.emailChanged.addHandler((transaction, { id }) =>
      repository.revokeResidentInvites(transaction, [id], this.clock.getNow()),
    );
    // The person's own invites are deleted by cascade, but they may also have seen the letter.
    this.expectedResidents.residentRemoved.addHandler((transaction, { unitId }) =>
      repository.revokeLetters(transaction, [unitId], this.clock.getNow()),
    );
    this.users.accountDeleted.addHandler(repository.deleteAccountInvites);
  }
}
