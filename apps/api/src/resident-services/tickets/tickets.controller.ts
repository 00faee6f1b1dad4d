import {
  type CountedPage,
  createCountedPageSchema,
  createPageSchema,
  type Page,
} from '@foyer/contracts/common';
import {
  type CreateTicketCommentInput,
  type CreateTicketInput,
  createTicketCommentSchema,
  createTicketSchema,
  type Ticket,
  type TicketAssignee,
  type TicketComment,
  type TicketCounts,
  type TicketCountsQuery,
  type TicketDetail,
  type TicketListQuery,
  type TicketTransitionInput,
  ticketAssigneeSchema,
  ticketCommentSchema,
  ticketCountsQuerySchema,
  ticketCountsSchema,
  ticketDetailSchema,
  ticketListQuerySchema,
  ticketSchema,
  ticketTransitionSchema,
  type UpdateTicketInput,
  updateTicketSchema,
} from '@foyer/contracts/tickets';
import { Body, Controller, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { TicketCommentsService } from './ticket-comments.service';
import { TicketEditsService } from './ticket-edits.service';
import { TicketReadsService } from './ticket-reads.service';
import { TicketsService } from './tickets.service';

const TICKETS_PER_MEMBER: RateLimit = {
  name: 'tickets_per_member',
  maxAttempts: 60,
  windowSeconds: 3600,
};
const COMMENTS_PER_MEMBER: RateLimit = {
  name: 'ticket_comments_per_member',
  maxAttempts: 200,
  windowSeconds: 3600,
};

@Controller('communities/:communityId')
export class TicketsController {
  constructor(
    private readonly tickets: TicketsService,
    private readonly reads: TicketReadsService,
    private readonly edits: TicketEditsService,
    private readonly comments: TicketCommentsService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  @Get('tickets')
  @Endpoint({
    permission: 'tickets.participate',
    summary: 'List or search tickets. Without tickets.work, only the caller’s own',
    response: createCountedPageSchema(ticketSchema),
  })
  listTickets(
    @Principal() member: MemberPrincipal,
    @Query({ schema: ticketListQuerySchema }) query: TicketListQuery,
  ): Promise<CountedPage<Ticket>> {
    return this.reads.listTickets(member, query);
  }

  @Get('ticket-counts')
  @Endpoint({
    permission: 'tickets.work',
    summary: 'Count tickets by state',
    response: ticketCountsSchema,
  })
  countTickets(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: ticketCountsQuerySchema }) query: TicketCountsQuery,
  ): Promise<TicketCounts> {
    return this.reads.countTickets(manager, query);
  }

  @Get('ticket-assignees')
  @Endpoint({
    permission: 'tickets.work',
    summary: 'List the staff to whom a ticket can be assigned, by name',
    response: createPageSchema(ticketAssigneeSchema),
  })
  listAssignees(@Principal() { communityId }: MemberPrincipal): Promise<Page<TicketAssignee>> {
    return this.edits.listAssignees(communityId);
  }

  @Post('tickets')
  @Endpoint({
    permission: 'tickets.submit',
    summary:
      'Submit a maintenance request for the caller’s unit, or as staff for any unit or a common area',
    response: ticketSchema,
    status: HttpStatus.CREATED,
  })
  async createTicket(
    @Principal() member: MemberPrincipal,
    @Body({ schema: createTicketSchema }) input: CreateTicketInput,
  ): Promise<Ticket> {
    await this.rateLimits.consumeAttempt(TICKETS_PER_MEMBER, member.membershipId);
    return this.tickets.createTicket(member, input);
  }

  @Get('tickets/:ticketId')
  @Endpoint({
    permission: 'tickets.participate',
    summary: 'Read a ticket and its timeline, as its creator or with tickets.work',
    response: ticketDetailSchema,
  })
  getTicketDetail(
    @Principal() member: MemberPrincipal,
    @IdParam('ticketId') ticketId: string,
  ): Promise<TicketDetail> {
    return this.reads.getTicketDetail(member, ticketId);
  }

  @Patch('tickets/:ticketId')
  @Endpoint({
    permission: 'tickets.participate',
    summary:
      'Change an open ticket’s assignee or priority, or as its creator the permission to enter',
    response: ticketSchema,
  })
  updateTicket(
    @Principal() member: MemberPrincipal,
    @IdParam('ticketId') ticketId: string,
    @Body({ schema: updateTicketSchema }) input: UpdateTicketInput,
  ): Promise<Ticket> {
    return this.edits.updateTicket(member, ticketId, input);
  }

  @Post('tickets/:ticketId/transitions')
  @Endpoint({
    permission: 'tickets.participate',
    summary: 'Change a ticket’s state. Without tickets.work, its creator can only cancel it',
    response: ticketSchema,
  })
  transitionTicket(
    @Principal() member: MemberPrincipal,
    @IdParam('ticketId') ticketId: string,
    @Body({ schema: ticketTransitionSchema }) input: TicketTransitionInput,
  ): Promise<Ticket> {
    return this.tickets.transitionTicket(member, ticketId, input);
  }

  @Post('tickets/:ticketId/comments')
  @Endpoint({
    permission: 'tickets.participate',
    summary: 'Comment on a ticket, as its creator or with tickets.work',
    response: ticketCommentSchema,
    status: HttpStatus.CREATED,
  })
  async createComment(
    @Principal() member: MemberPrincipal,
    @IdParam('ticketId') ticketId: string,
    @Body({ schema: createTicketCommentSchema }) input: CreateTicketCommentInput,
  ): Promise<TicketComment> {
    await this.rateLimits.consumeAttempt(COMMENTS_PER_MEMBER, member.membershipId);
    return this.comments.createComment(member, ticketId, input);
  }
}
