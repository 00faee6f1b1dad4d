import type { CountedPage } from '@foyer/contracts/common';
import { hasPermission } from '@foyer/contracts/permissions';
import { isTicketOpen, OPEN_TICKET_STATES } from '@foyer/contracts/ticket-states';
import type {
  Ticket,
  TicketContact,
  TicketCounts,
  TicketCountsQuery,
  TicketDetail,
  TicketListQuery,
  TicketTimelineEntry,
} from '@foyer/contracts/tickets';
import { Injectable } from '@nestjs/common';
import { PhotosService } from '#photos/photos.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { addTotalCount, createPage } from '#platform/database/pagination';
import { createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { selectTimelineEntries } from './ticket-entries.repository';
import { countTickets, selectStateCounts, selectTicketPage } from './ticket-lists.repository';
import { selectContacts } from './ticket-members.repository';
import { toTicket } from './ticket-responses';
import { findVisibleTicket, type TicketViewRow } from './tickets.repository';

@Injectable()
export class TicketReadsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly photos: PhotosService,
  ) {}

  async listTickets(member: MemberPrincipal, query: TicketListQuery): Promise<CountedPage<Ticket>> {
    const page = createPage(await selectTicketPage(this.database, member, query), {
      limit: query.limit,
      getSortKey: (row) => [row.priority, row.createdAt, row.id],
      toItem: (row) => toTicket(row, this.photos),
    });
    return addTotalCount(page, query, () => countTickets(this.database, member, query));
  }

  async countTickets(member: MemberPrincipal, query: TicketCountsQuery): Promise<TicketCounts> {
    const rows = await selectStateCounts(this.database, member, query);
    const counts = {
      submitted: 0,
      assigned: 0,
      in_progress: 0,
      resolved: 0,
      closed: 0,
      cancelled: 0,
    };
    for (const { state, ticketCount } of rows) counts[state] = ticketCount;
    const openCount = OPEN_TICKET_STATES.reduce((total, state) => total + counts[state], 0);
    return { ...counts, open: openCount };
  }

  async getTicketDetail(member: MemberPrincipal, ticketId: string): Promise<TicketDetail> {
    const row = await findVisibleTicket(this.database, member, ticketId);
    if (!row) throw createNotFoundError('request');
    return {
      ...toTicket(row, this.photos),
      creatorMembershipId: row.membershipId,
      thumbnailUrls: row.photoIds.map((photoId) => this.photos.signPhoto(photoId).thumbnailUrl),
      resolvedAt: row.resolvedAt?.toISOString() ?? null,
      contacts: await this.listContacts(member, row),
      timeline: await this.getTimeline(member, row),
    };
  }

  /** A technician may not look residents up, so contact details last only as long as the work. */
  private async listContacts(
    member: MemberPrincipal,
    ticket: TicketViewRow,
  ): Promise<TicketContact[]> {
    const mayNeedWork = isTicketOpen(ticket) || ticket.state === 'resolved';
    if (!mayNeedWork || !hasPermission(member, 'tickets.work')) return [];
    return selectContacts(this.database, ticket, this.clock.getNow());
  }

  private async getTimeline(
    member: MemberPrincipal,
    ticket: TicketViewRow,
  ): Promise<TicketTimelineEntry[]> {
    const submission: TicketTimelineEntry = {
      id: ticket.id,
      authorId: ticket.creatorId,
      authorMembershipId: ticket.membershipId,
      authorName: ticket.creatorName,
      state: 'submitted',
      body: null,
      isInternal: false,
      photos: [],
      at: ticket.createdAt.toISOString(),
    };
    const rows = await selectTimelineEntries(this.database, member, ticket.id);
    const entries = rows.map((row) => ({
      ...row,
      photos: row.photoIds.map((photoId) => this.photos.signPhoto(photoId)),
      at: row.at.toISOString(),
    }));
    return [submission, ...entries];
  }
}
