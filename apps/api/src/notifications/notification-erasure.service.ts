import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MembershipsService } from '../memberships/memberships.service';
import { UsersService } from '../users/users.service';
import { deleteFormerManagerInbox, deleteMutedTypes } from './notification-erasure.repository';

@Injectable()
export class NotificationErasureService implements OnModuleInit {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler(deleteMutedTypes);
    this.memberships.membershipUpdated.addHandler(deleteFormerManagerInbox);
  }
}
