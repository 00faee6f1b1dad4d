import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MembershipsService } from '../memberships/memberships.service';
import { UsersService } from '../users/users.service';
import * as repository from './notification-erasure.repository';

@Injectable()
export class NotificationErasureService implements OnModuleInit {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler((transaction, { userId }) =>
      repository.deleteMutedTypes(transaction, userId),
    );
    this.memberships.membershipEnded.addHandler((transaction, { id }) =>
      repository.deleteInbox(transaction, id),
    );
    // A manager's notifications quote other residents, so they end with the role.
    this.memberships.membershipUpdated.addHandler(async (transaction, { id, role }) => {
      if (role !== 'manager') await repository.deleteManagerInbox(transaction, id);
    });
  }
}
