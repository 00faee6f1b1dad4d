import { hasPermission } from '@foyer/contracts/permissions';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MembershipsService } from '#identity/memberships/memberships.service';
import type { MembershipRow } from '#identity/memberships/memberships.tables';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import { findUser } from '#identity/users/users.repository';
import { Clock } from '#platform/adapters/clock';
import type { Transaction } from '#platform/database/database';
import { findLinkedResident } from '../expected-residents/expected-residents.repository';
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import type { ExpectedResidentRow } from '../expected-residents/expected-residents.tables';
import { ResidentMembershipsService } from '../expected-residents/resident-memberships.service';
import { InviteLossesService } from './invite-losses.service';
import * as repository from './invite-revocations.repository';
import { transferResidentInvites } from './invites.repository';
import type { InviteRow } from './invites.tables';

/** Every revocation of an invite goes through here, so that each is recorded for a restore. */
@Injectable()
export class InviteRevocationsService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly inviteLosses: InviteLossesService,
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly memberships: MembershipsService,
    private readonly residentMemberships: ResidentMembershipsService,
    private readonly personalData: PersonalDataService,
  ) {}

  onModuleInit(): void {
    this.memberships.membershipEnded.addHandler(async (transaction, membership) => {
      const listing = await findLinkedResident(transaction, membership.id);
      if (listing) await this.revokeResidentInvites(transaction, [listing.id]);
      if (membership.unitId)
        await this.revokeMemberCodes(transaction, membership, membership.unitId, listing);
      await this.revokeManagerCodes(transaction, membership);
    });
    this.memberships.unitChanged.addHandler(async (transaction, membership) => {
      const { id, unitId, previousUnitId } = membership;
      const listing = await findLinkedResident(transaction, id);
      if (listing && unitId) await transferResidentInvites(transaction, { id: listing.id, unitId });
      await this.revokeMemberCodes(transaction, membership, previousUnitId, listing);
    });
    this.memberships.roleChanged.addHandler(async (transaction, membership) => {
      const wasManager = hasPermission({ role: membership.previousRole }, 'staff.manage');
      if (wasManager && !hasPermission(membership, 'staff.manage')) {
        await this.revokeManagerCodes(transaction, membership);
      }
    });
    this.residentMemberships.residentJoined.addHandler((transaction, { id }) =>
      this.revokeResidentInvites(transaction, [id]),
    );
    this.expectedResidents.emailChanged.addHandler((transaction, { id }) =>
      this.revokeResidentInvites(transaction, [id]),
    );
    // A removed person's own invites are deleted by cascade.
    this.expectedResidents.residentRemoved.addHandler((transaction, resident) =>
      this.revokeListedPersonCodes(transaction, resident, resident.unitId),
    );
    this.expectedResidents.residentTransferred.addHandler(async (transaction, resident) => {
      await transferResidentInvites(transaction, resident);
      await this.revokeListedPersonCodes(transaction, resident, resident.previousUnitId);
    });
    this.personalData.personErased.addHandler(repository.deletePersonInvites);
  }

  async revokeResidentInvites(transaction: Transaction, residentIds: string[]): Promise<void> {
    const now = this.clock.getNow();
    const revokedIds = await repository.revokeResidentInvites(transaction, residentIds, now);
    await this.inviteLosses.recordEnds(transaction, revokedIds);
  }

  async revokeLetters(transaction: Transaction, unitIds: string[]): Promise<void> {
    const revokedIds = await repository.revokeLetters(transaction, unitIds, this.clock.getNow());
    await this.inviteLosses.recordEnds(transaction, revokedIds);
  }

  async revokeStaffInvites(
    transaction: Transaction,
    recipient: { communityId: string; email: string },
  ): Promise<void> {
    const now = this.clock.getNow();
    const revokedIds = await repository.revokeStaffInvitesByEmail(transaction, recipient, now);
    await this.inviteLosses.recordEnds(transaction, revokedIds);
  }

  /** Returns undefined unless the community has such an invite. */
  async revokeInvite(
    transaction: Transaction,
    communityId: string,
    inviteId: string,
  ): Promise<InviteRow | undefined> {
    const key = { communityId, inviteId };
    const invite = await repository.revokeInvite(transaction, key, this.clock.getNow());
    if (invite) await this.inviteLosses.recordEnds(transaction, [invite.id]);
    return invite;
  }

  private async revokeManagerCodes(
    transaction: Transaction,
    membership: MembershipRow,
  ): Promise<void> {
    const now = this.clock.getNow();
    const revokedIds = await repository.revokeFormerManagerInvites(transaction, membership, now);
    await this.inviteLosses.recordEnds(transaction, revokedIds);
  }

  private async revokeMemberCodes(
    transaction: Transaction,
    { userId, startsAt, createdAt, endedAt }: MembershipRow,
    unitId: string,
    listing: ExpectedResidentRow | undefined,
  ): Promise<void> {
    const now = this.clock.getNow();
    const user = await findUser(transaction, userId);
    const leaver: repository.Leaver = {
      unitId,
      movedInAt: startsAt ?? createdAt,
      leftAt: endedAt ?? now,
      emails: [user?.email, listing?.email],
    };
    const revokedIds = await repository.revokeLeaverInvites(transaction, leaver, now);
    await this.inviteLosses.recordEnds(transaction, revokedIds);
  }

  private async revokeListedPersonCodes(
    transaction: Transaction,
    { startsAt, createdAt, email }: ExpectedResidentRow,
    unitId: string,
  ): Promise<void> {
    const now = this.clock.getNow();
    const leaver = { unitId, movedInAt: startsAt ?? createdAt, leftAt: now, emails: [email] };
    const revokedIds = await repository.revokeLeaverInvites(transaction, leaver, now);
    await this.inviteLosses.recordEnds(transaction, revokedIds);
  }
}
