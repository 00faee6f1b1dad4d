import type { TicketRating } from '@foyer/contracts/ticket-ratings';
import { Injectable } from '@nestjs/common';
import type { NotificationMessages } from '#messaging/notifications/notification-text';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import type { RecipientFilter } from '#messaging/notifications/recipients.repository';
import { Clock } from '#platform/adapters/clock';
import type { Transaction } from '#platform/database/database';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import {
  selectPermittedMembers,
  selectViewers,
  type TicketViewerRow,
} from './ticket-members.repository';
import {
  CREATOR_COMMENT_TITLE,
  CREATOR_TITLE_BY_STATE,
  createRatingTitle,
  createStaffTitle,
} from './ticket-titles';
import type { TicketViewRow } from './tickets.repository';

const MAX_LOW_RATING_SCORE = 2;

export interface TicketChange {
  transaction: Transaction;
  /** The ticket after the change. */
  ticket: TicketViewRow;
  actor: MemberPrincipal;
}

function isByCreator({ ticket, actor }: TicketChange): boolean {
  return actor.membershipId === ticket.membershipId;
}

/** Decides who is notified of a change, and emits ticket:update once it is committed. */
@Injectable()
export class TicketUpdatesService {
  constructor(
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly userSockets: UserSockets,
  ) {}

  async publishSubmission(change: TicketChange): Promise<void> {
    const { ticket } = change;
    const title = ticket.isFiledByStaff
      ? createStaffTitle(ticket, 'filed_by_staff')
      : createStaffTitle(ticket, 'filed_by_resident');
    await this.emitToViewers(change);
    await this.notifyStaff(change, { title, body: ticket.description });
  }

  async publishStateChange(change: TicketChange, reason: string | undefined): Promise<void> {
    const { ticket } = change;
    const viewers = await this.emitToViewers(change);
    const body = reason ?? ticket.description;
    await this.notifyCreator(change, viewers, {
      title: CREATOR_TITLE_BY_STATE[ticket.state],
      body,
    });
    if (ticket.state !== 'cancelled') return;

    if (isByCreator(change) && !ticket.isFiledByStaff) {
      await this.notifyStaff(change, { title: createStaffTitle(ticket, 'withdrawn'), body });
    } else {
      const title = createStaffTitle(ticket, 'cancelled');
      await this.notifyAssignee(change, viewers, { title, body });
    }
  }

  async publishEdit(change: TicketChange, previousTicket: TicketViewRow): Promise<void> {
    const { ticket } = change;
    const viewers = await this.emitToViewers(change);
    const body = ticket.description;
    if (ticket.state !== previousTicket.state) {
      await this.notifyCreator(change, viewers, {
        title: CREATOR_TITLE_BY_STATE[ticket.state],
        body,
      });
    }
    if (ticket.assigneeId !== previousTicket.assigneeId) {
      await this.notifyAssignee(change, viewers, {
        title: createStaffTitle(ticket, 'assigned'),
        body,
      });
    } else if (ticket.priority === 'urgent' && previousTicket.priority !== 'urgent') {
      await this.notifyAssignee(change, viewers, {
        title: createStaffTitle(ticket, 'urgent'),
        body,
      });
    }
    if (ticket.permissionToEnter !== previousTicket.permissionToEnter) {
      const title = ticket.permissionToEnter
        ? createStaffTitle(ticket, 'entry_permitted')
        : createStaffTitle(ticket, 'entry_refused');
      await this.notifyStaff(change, { title, body });
    }
  }

  async publishComment(change: TicketChange, body: string): Promise<void> {
    const { ticket } = change;
    const viewers = await this.emitToViewers(change);
    const staffCommentTitle = createStaffTitle(ticket, 'staff_comment');
    if (isByCreator(change)) {
      const title = ticket.isFiledByStaff
        ? staffCommentTitle
        : createStaffTitle(ticket, 'resident_comment');
      await this.notifyStaff(change, { title, body });
      return;
    }
    await this.notifyCreator(change, viewers, { title: CREATOR_COMMENT_TITLE, body });
    if (ticket.assigneeId !== ticket.creatorId) {
      await this.notifyAssignee(change, viewers, { title: staffCommentTitle, body });
    }
  }

  /** Reaches only members with tickets.work. */
  async publishInternalComment(change: TicketChange, body: string): Promise<void> {
    const { transaction, ticket, actor } = change;
    const viewers = await selectViewers(transaction, ticket, this.clock.getNow());
    const staffViewers = viewers.filter((viewer) => viewer.canWorkTickets);
    this.emitOnCommit(change, staffViewers);
    const text = { title: createStaffTitle(ticket, 'internal_comment'), body };
    if (ticket.assigneeId && ticket.assigneeId !== actor.userId) {
      await this.notifyAssignee(change, staffViewers, text);
    } else {
      await this.notifyStaff(change, text);
    }
  }

  async publishRating(
    change: TicketChange,
    { score, comment }: Pick<TicketRating, 'score' | 'comment'>,
  ): Promise<void> {
    const { transaction, ticket, actor } = change;
    await this.emitToViewers(change);
    if (score > MAX_LOW_RATING_SCORE) return;
    const managers = await selectPermittedMembers(
      transaction,
      ticket.communityId,
      'staff.manage',
      this.clock.getNow(),
    );
    const membershipIds = managers.map((manager) => manager.membershipId);
    await this.notifyMembers(
      change,
      { role: 'manager', membershipIds, excludedUserId: actor.userId },
      {
        title: createRatingTitle(ticket, score),
        body: comment || ticket.description,
      },
    );
  }

  private async notifyCreator(
    change: TicketChange,
    viewers: TicketViewerRow[],
    text: NotificationMessages,
  ): Promise<void> {
    const { membershipId, isFiledByStaff } = change.ticket;
    if (!viewers.some((viewer) => viewer.membershipId === membershipId)) return;
    if (isFiledByStaff && isByCreator(change)) return;
    const role = isFiledByStaff ? 'manager' : 'resident';
    await this.notifyMembers(change, { role, membershipIds: [membershipId] }, text);
  }

  private async notifyAssignee(
    change: TicketChange,
    viewers: TicketViewerRow[],
    text: NotificationMessages,
  ): Promise<void> {
    const assignee = viewers.find((viewer) => viewer.userId === change.ticket.assigneeId);
    if (!assignee || assignee.userId === change.actor.userId) return;
    await this.notifyMembers(
      change,
      { role: 'manager', membershipIds: [assignee.membershipId] },
      text,
    );
  }

  private notifyStaff(change: TicketChange, text: NotificationMessages): Promise<void> {
    return this.notifyMembers(
      change,
      { role: 'manager', excludedUserId: change.actor.userId },
      text,
    );
  }

  private async notifyMembers(
    { transaction, ticket }: TicketChange,
    filter: Omit<RecipientFilter, 'communityId'>,
    text: NotificationMessages,
  ): Promise<void> {
    await this.notifications.notifyMembers(
      transaction,
      { ...filter, communityId: ticket.communityId },
      { ...text, type: 'ticket_update', subject: { kind: 'ticket', id: ticket.id } },
    );
  }

  /** Returns the viewers, who are the only members that a notification may reach. */
  private async emitToViewers(change: TicketChange): Promise<TicketViewerRow[]> {
    const viewers = await selectViewers(change.transaction, change.ticket, this.clock.getNow());
    this.emitOnCommit(change, viewers);
    return viewers;
  }

  private emitOnCommit({ transaction, ticket }: TicketChange, viewers: TicketViewerRow[]): void {
    const { id: ticketId, communityId, state } = ticket;
    const userIds = viewers.map((viewer) => viewer.userId);
    transaction.onCommit(() =>
      this.userSockets.emitToUsers(userIds, 'ticket:update', { communityId, ticketId, state }),
    );
  }
}
