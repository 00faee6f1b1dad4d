import {
  type RateTicketInput,
  rateTicketSchema,
  type TicketRating,
  type TicketRatingStatus,
  ticketRatingSchema,
  ticketRatingStatusSchema,
} from '@foyer/contracts/ticket-ratings';
import { Body, Controller, Get, HttpStatus, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { TicketRatingsService } from './ticket-ratings.service';

@Controller('communities/:communityId/tickets/:ticketId/rating')
export class TicketRatingsController {
  constructor(private readonly ticketRatings: TicketRatingsService) {}

  @Get()
  @Endpoint({
    permission: 'tickets.participate',
    summary: 'Get a ticket’s rating, as its creator or with tickets.work',
    response: ticketRatingStatusSchema,
  })
  getRatingStatus(
    @Principal() member: MemberPrincipal,
    @IdParam('ticketId') ticketId: string,
  ): Promise<TicketRatingStatus> {
    return this.ticketRatings.getRatingStatus(member, ticketId);
  }

  @Post()
  @Endpoint({
    permission: 'tickets.submit',
    summary: 'Rate one’s own ticket, once per resolution. Only the first rating earns points',
    response: ticketRatingSchema,
    status: HttpStatus.CREATED,
  })
  rateTicket(
    @Principal() member: MemberPrincipal,
    @IdParam('ticketId') ticketId: string,
    @Body({ schema: rateTicketSchema }) input: RateTicketInput,
  ): Promise<TicketRating> {
    return this.ticketRatings.rateTicket(member, ticketId, input);
  }
}
