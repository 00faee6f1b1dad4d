import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { UsersService } from '#identity/users/users.service';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import type { Transaction } from '#platform/database/database';
import { ResidentMembershipsService } from '../expected-residents/resident-memberships.service';
import * as repository from './household-request-erasure.repository';

/** Deletes requests that are no longer needed, with the notifications that repeat their names. */
@Injectable()
export class HouseholdRequestErasureService implements OnModuleInit {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly notifications: NotificationsService,
    private readonly residentMemberships: ResidentMembershipsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.memberships.membershipEnded.addHandler(async (transaction, { id }) => {
      const requests = await repository.deleteRequestsByRequester(transaction, id);
      await this.deleteNotifications(transaction, requests);
    });
    this.residentMemberships.residentJoined.addHandler(async (transaction, { id }) => {
      const requests = await repository.deleteRequestsForResident(transaction, id);
      await this.deleteNotifications(transaction, requests);
    });
    this.users.accountDeleted.addHandler(async (transaction, account) => {
      const requests = await repository.deleteRequestsForAccount(transaction, account);
      await this.deleteNotifications(transaction, requests);
    });
  }

  private deleteNotifications(
    transaction: Transaction,
    requests: repository.DeletedRequest[],
  ): Promise<void> {
    return this.notifications.deleteNotifications(transaction, ...requests.map(({ id }) => id));
  }
}
