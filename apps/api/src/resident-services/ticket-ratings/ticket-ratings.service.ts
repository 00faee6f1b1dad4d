import {
  type RateTicketInput,
  TICKET_RATING_POINTS,
  type TicketRating,
  type TicketRatingStatus,
} from '@foyer/contracts/ticket-ratings';
import { Injectable } from '@nestjs/common';
import { lockMembership } from '#identity/locks';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import {
  createConflictError,
  createForbiddenError,
  createNotFoundError,
} from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { PointsService } from '../points/points.service';
import * as repository from './ticket-ratings.repository';
import type { TicketRatingRow } from './ticket-ratings.tables';

function toTicketRating(row: TicketRatingRow): TicketRating {
  return { ...row, ratedAt: row.ratedAt.toISOString() };
}

@Injectable()
export class TicketRatingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly points: PointsService,
  ) {}

  async getRatingStatus(member: MemberPrincipal, ticketId: string): Promise<TicketRatingStatus> {
    const { rating, membershipId, resolvedAt } = await this.getVisibleTicket(member, ticketId);
    return {
      rating: rating && toTicketRating(rating),
      canRate: !rating && resolvedAt !== null && membershipId === member.membershipId,
    };
  }

  async rateTicket(
    member: MemberPrincipal,
    ticketId: string,
    { score, comment = '' }: RateTicketInput,
  ): Promise<TicketRating> {
    const ticket = await this.getVisibleTicket(member, ticketId);
    if (ticket.membershipId !== member.membershipId) {
      throw createForbiddenError(
        'creator_only',
        'Only the resident who made this request can rate it',
      );
    }
    if (!ticket.resolvedAt) {
      throw createConflictError(
        'ticket_not_resolved',
        'You can rate this request once it’s resolved',
      );
    }
    const row = { ticketId, score, comment, ratedAt: this.clock.getNow() };
    await this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      const isFirstRating = await repository.insertRating(transaction, row);
      if (!isFirstRating)
        throw createConflictError('already_rated', 'You’ve already rated this request');
      await this.points.addEntry(transaction, member, {
        delta: TICKET_RATING_POINTS,
        reason: 'maintenance_feedback',
        refId: ticketId,
        description: 'Rated a repair',
      });
    });
    return toTicketRating(row);
  }

  private async getVisibleTicket(
    member: MemberPrincipal,
    ticketId: string,
  ): Promise<repository.TicketWithRatingRow> {
    const ticket = await repository.findTicketWithRating(this.database, member, ticketId);
    if (!ticket) throw createNotFoundError('request');
    return ticket;
  }
}
