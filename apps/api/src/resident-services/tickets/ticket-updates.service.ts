import type { TicketState } from '@foyer/contracts/ticket-states';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Injectable } from '@nestjs/common';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import type { Transaction } from '#platform/database/database';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { selectViewerUserIds, type TicketWithUnit } from './tickets.repository';

const TITLE_BY_STATE: Record<TicketState, string> = {
  submitted: 'Your request was submitted',
  assigned: 'Your request was assigned',
  in_progress: 'Your request is in progress',
  resolved: 'Your request was resolved',
  closed: 'Your request was closed',
  cancelled: 'Your request was cancelled',
};

interface NotificationText {
  title: string;
  body: string;
}

/** Decides who is notified of a change, and emits ticket:update once it is committed. */
@Injectable()
export class TicketUpdatesService {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly userSockets: UserSockets,
  ) {}

  async publishSubmission(transaction: Transaction, ticket: TicketWithUnit): Promise<void> {
    const title = `New request from ${formatUnitName(ticket.unit)}`;
    await this.notifyStaff(transaction, ticket, { title, body: ticket.description });
    await this.emitUpdateOnCommit(transaction, ticket);
  }

  async publishStateChange(transaction: Transaction, ticket: TicketWithUnit): Promise<void> {
    const body = ticket.description;
    await this.notifyCreator(transaction, ticket, { title: TITLE_BY_STATE[ticket.state], body });
    if (ticket.state === 'cancelled') {
      const title = `${formatUnitName(ticket.unit)} cancelled a request`;
      await this.notifyStaff(transaction, ticket, { title, body });
    }
    await this.emitUpdateOnCommit(transaction, ticket);
  }

  async publishComment(
    transaction: Transaction,
    ticket: TicketWithUnit,
    author: MemberPrincipal,
    body: string,
  ): Promise<void> {
    if (author.membershipId === ticket.membershipId) {
      const title = `New comment from ${formatUnitName(ticket.unit)}`;
      await this.notifyStaff(transaction, ticket, { title, body });
    } else {
      await this.notifyCreator(transaction, ticket, { title: 'New comment on your request', body });
    }
    await this.emitUpdateOnCommit(transaction, ticket);
  }

  private notifyCreator(
    transaction: Transaction,
    { id, communityId, membershipId }: TicketWithUnit,
    text: NotificationText,
  ): Promise<void> {
    return this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'resident', membershipIds: [membershipId] },
      { ...text, type: 'ticket_update', subject: { kind: 'ticket', id } },
    );
  }

  private notifyStaff(
    transaction: Transaction,
    { id, communityId, creatorId }: TicketWithUnit,
    text: NotificationText,
  ): Promise<void> {
    return this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'manager', excludedUserId: creatorId },
      { ...text, type: 'ticket_update', subject: { kind: 'ticket', id } },
    );
  }

  private async emitUpdateOnCommit(
    transaction: Transaction,
    ticket: TicketWithUnit,
  ): Promise<void> {
    const { id: ticketId, communityId, state } = ticket;
    const viewerUserIds = await selectViewerUserIds(transaction, ticket);
    transaction.onCommit(() =>
      this.userSockets.emitToUsers(viewerUserIds, 'ticket:update', {
        communityId,
        ticketId,
        state,
      }),
    );
  }
}
