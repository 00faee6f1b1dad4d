import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AuditErasureService } from '#identity/audit-events/audit-erasure.service';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import { UsersService } from '#identity/users/users.service';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import type { Transaction } from '#platform/database/database';
import { ResidentMembershipsService } from '../expected-residents/resident-memberships.service';
import { InviteRedemptionsService } from '../invites/invite-redemptions.service';
import { InviteRevocationsService } from '../invites/invite-revocations.service';
import * as repository from './household-request-erasure.repository';
import type { HouseholdRequestRow } from './household-requests.tables';

/** Deletes requests that are no longer needed, with the notifications that repeat their names. */
@Injectable()
export class HouseholdRequestErasureService implements OnModuleInit {
  constructor(
    private readonly auditErasure: AuditErasureService,
    private readonly inviteRedemptions: InviteRedemptionsService,
    private readonly inviteRevocations: InviteRevocationsService,
    private readonly memberships: MembershipsService,
    private readonly notifications: NotificationsService,
    private readonly personalData: PersonalDataService,
    private readonly residentMemberships: ResidentMembershipsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.memberships.membershipEnded.addHandler((transaction, { id }) =>
      this.cancelLeaverRequests(transaction, id),
    );
    this.memberships.unitChanged.addHandler((transaction, { id }) =>
      this.cancelLeaverRequests(transaction, id),
    );
    this.inviteRedemptions.inviteAccepted.addHandler(async (transaction, membership) => {
      if (!membership.unitId) return;
      const requests = await repository.deletePendingJoinRequests(transaction, membership);
      await this.deleteNotifications(transaction, requests);
    });
    this.residentMemberships.residentJoined.addHandler(async (transaction, { id }) => {
      const requests = await repository.deleteRequestsForResident(transaction, id);
      await this.deleteNotifications(transaction, requests);
    });
    // personErased deletes the listings by which these requests are found.
    this.personalData.erasureStarted.addHandler(async (transaction, { membershipIds }) => {
      const requests = await repository.deleteRequestsForMembers(transaction, membershipIds);
      await this.eraseCopies(transaction, requests);
    });
    this.personalData.personErased.addHandler(async (transaction, person) => {
      const requests = await repository.deleteRequestsForPerson(transaction, person);
      await this.eraseCopies(transaction, requests);
    });
    this.users.accountDeleted.addHandler(async (transaction, { userId }) => {
      const requests = await repository.deleteRequestsByApplicant(transaction, userId);
      await this.eraseCopies(transaction, requests);
    });
    this.personalData.registerRetentionRule({
      eraseBatch: async (transaction, scope) => {
        const requests = await repository.deleteExpiredRequests(transaction, scope);
        await this.eraseCopies(transaction, requests);
        return requests.length;
      },
    });
  }

  /** Audit events and notifications repeat the names in deleted requests. */
  private async eraseCopies(
    transaction: Transaction,
    requests: HouseholdRequestRow[],
  ): Promise<void> {
    const requestIds = requests.map(({ id }) => id);
    await this.auditErasure.erasePeople(transaction, requestIds);
    await this.deleteNotifications(transaction, requests);
  }

  /** The leaver chose the addresses of the invites that they asked for, and may be able to read them. */
  private async cancelLeaverRequests(
    transaction: Transaction,
    membershipId: string,
  ): Promise<void> {
    const requests = await repository.deleteRequestsByRequester(transaction, membershipId);
    const inviteRequests = requests.filter(({ kind }) => kind === 'invite');
    const residentIds = inviteRequests.flatMap(
      ({ expectedResidentId }) => expectedResidentId ?? [],
    );
    await this.inviteRevocations.revokeResidentInvites(transaction, residentIds);
    await this.deleteNotifications(transaction, requests);
  }

  private deleteNotifications(
    transaction: Transaction,
    requests: HouseholdRequestRow[],
  ): Promise<void> {
    return this.notifications.deleteNotifications(transaction, ...requests.map(({ id }) => id));
  }
}
