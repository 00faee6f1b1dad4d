import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Transaction } from '../database/database';
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import { MembershipsService } from '../memberships/memberships.service';
import { NotificationsService } from '../notifications/notifications.service';
import { UsersService } from '../users/users.service';
import * as repository from './household-requests.repository';
import type { HouseholdRequestRow } from './household-requests.tables';

/** Deletes requests that are no longer needed, with the notifications that repeat their names. */
@Injectable()
export class HouseholdRequestErasureService implements OnModuleInit {
  constructor(
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly memberships: MembershipsService,
    private readonly notifications: NotificationsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.memberships.membershipEnded.addHandler(async (transaction, { id }) => {
      const requests = await repository.deleteRequestsByRequester(transaction, id);
      await this.deleteNotifications(transaction, requests);
    });
    this.expectedResidents.residentJoined.addHandler(async (transaction, { id }) => {
      const requests = await repository.deleteRequestsByResident(transaction, id);
      await this.deleteNotifications(transaction, requests);
    });
    this.users.accountDeleted.addHandler(async (transaction, { communityIds, email }) => {
      if (!email) return;
      const requests = await repository.deleteRequestsByEmail(transaction, communityIds, email);
      await this.deleteNotifications(transaction, requests);
    });
  }

  private async deleteNotifications(
    transaction: Transaction,
    requests: HouseholdRequestRow[],
  ): Promise<void> {
    for (const { id } of requests) await this.notifications.deleteNotifications(transaction, id);
  }
}
