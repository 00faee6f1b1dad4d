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
  type ApiError,
  createConflictError,
  createForbiddenError,
  createNotFoundError,
} from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { RATING_DESCRIPTION } from '../points/entry-descriptions';
import { PointsService } from '../points/points.service';
import { TicketUpdatesService } from '../tickets/ticket-updates.service';
import { findVisibleTicket, lockVisibleTicket } from '../tickets/tickets.repository';
import type { TicketRow } from '../tickets/tickets.tables';
import { findRating, upsertRating } from './ticket-ratings.repository';
import type { TicketRatingRow } from './ticket-ratings.tables';

function toTicketRating(row: TicketRatingRow): TicketRating {
  return { ...row, ratedAt: row.ratedAt.toISOString() };
}

/** Returns undefined if `member` may rate `ticket`. A rating of an earlier resolution is replaced. */
function findRatingRefusal(
  member: MemberPrincipal,
  ticket: TicketRow,
  rating: TicketRatingRow | undefined,
): ApiError | undefined {
  if (ticket.membershipId !== member.membershipId || ticket.isFiledByStaff) {
    return createForbiddenError(
      'creator_only',
      /* i18n */ 'Only the resident who made this request can rate it',
    );
  }
  if (!ticket.resolvedAt) {
    return createConflictError(
      'ticket_not_resolved',
      /* i18n */ 'You can rate this request once it’s resolved',
    );
  }
  if (rating && rating.ratedAt >= ticket.resolvedAt) {
    return createConflictError('already_rated', /* i18n */ 'You’ve already rated this request');
  }
  return undefined;
}

@Injectable()
export class TicketRatingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly points: PointsService,
    private readonly updates: TicketUpdatesService,
  ) {}

  async getRatingStatus(member: MemberPrincipal, ticketId: string): Promise<TicketRatingStatus> {
    const ticket = await findVisibleTicket(this.database, member, ticketId);
    if (!ticket) throw createNotFoundError('request');
    const rating = await findRating(this.database, ticketId);
    return {
      rating: rating ? toTicketRating(rating) : null,
      canRate: !findRatingRefusal(member, ticket, rating),
    };
  }

  rateTicket(
    member: MemberPrincipal,
    ticketId: string,
    { score, comment = '' }: RateTicketInput,
  ): Promise<TicketRating> {
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      const ticket = await lockVisibleTicket(transaction, member, ticketId);
      if (!ticket) throw createNotFoundError('request');
      const earlierRating = await findRating(transaction, ticketId);
      const refusal = findRatingRefusal(member, ticket, earlierRating);
      if (refusal) throw refusal;

      const row = { ticketId, score, comment, ratedAt: this.clock.getNow() };
      await upsertRating(transaction, row);
      if (!earlierRating) {
        await this.points.addEntry(transaction, member, {
          delta: TICKET_RATING_POINTS,
          reason: 'maintenance_feedback',
          refId: ticketId,
          description: RATING_DESCRIPTION,
        });
      }
      await this.updates.publishRating({ transaction, ticket, actor: member }, row);
      return toTicketRating(row);
    });
  }
}
