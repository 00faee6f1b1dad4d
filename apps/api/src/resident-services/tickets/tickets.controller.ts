import { createPageSchema, type Page } from '@foyer/contracts/common';
import {
  type CreateTicketCommentInput,
  type CreateTicketInput,
  createTicketCommentSchema,
  createTicketSchema,
  type Ticket,
  type TicketComment,
  type TicketCounts,
  type TicketCountsQuery,
  type TicketDetail,
  type TicketListQuery,
  type TicketTransitionInput,
  ticketCommentSchema,
  ticketCountsQuerySchema,
  ticketCountsSchema,
  ticketDetailSchema,
  ticketListQuerySchema,
  ticketSchema,
  ticketTransitionSchema,
} from '@foyer/contracts/tickets';
import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { TicketCommentsService } from './ticket-comments.service';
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
    private readonly comments: TicketCommentsService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  @Get('tickets')
  @Endpoint({
    permission: 'tickets.participate',
    summary: 'List tickets, newest first. A resident gets only their own',
    response: createPageSchema(ticketSchema),
  })
  listTickets(
    @Principal() member: MemberPrincipal,
    @Query({ schema: ticketListQuerySchema }) query: TicketListQuery,
  ): Promise<Page<Ticket>> {
    return this.tickets.listTickets(member, query);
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
    return this.tickets.countTickets(manager.communityId, query);
  }

  @Post('tickets')
  @Endpoint({
    permission: 'tickets.submit',
    summary: 'Submit a maintenance request for the caller’s unit',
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
    summary: 'Read a ticket and its timeline, as its creator or a manager',
    response: ticketDetailSchema,
  })
  getTicketDetail(
    @Principal() member: MemberPrincipal,
    @IdParam('ticketId') ticketId: string,
  ): Promise<TicketDetail> {
    return this.tickets.getTicketDetail(member, ticketId);
  }

  @Post('tickets/:ticketId/transitions')
  @Endpoint({
    permission: 'tickets.participate',
    summary: 'Change a ticket’s state. Its creator cancels, and a manager does the rest',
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
    summary: 'Comment on a ticket, as its creator or a manager',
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
