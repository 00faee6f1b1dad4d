import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MembershipsService } from '../memberships/memberships.service';
import { NotificationsService } from '../notifications/notifications.service';
import { UsersService } from '../users/users.service';
import {
  clearPermissionToEnter,
  deleteAccountComments,
  redactTickets,
} from './ticket-erasure.repository';

/** A deleted account's tickets stay as the unit's repair history, without text or photos. */
@Injectable()
export class TicketErasureService implements OnModuleInit {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly notifications: NotificationsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    // A former resident cannot consent to an entry on behalf of the unit's next resident.
    this.memberships.membershipEnded.addHandler((transaction, { id }) =>
      clearPermissionToEnter(transaction, id),
    );
    this.users.accountDeleted.addHandler(async (transaction, { userId, membershipIds }) => {
      const ownTicketIds = await redactTickets(transaction, membershipIds);
      const commentedIds = await deleteAccountComments(transaction, { userId, ownTicketIds });
      await this.notifications.deleteNotifications(transaction, ...ownTicketIds, ...commentedIds);
    });
  }
}
