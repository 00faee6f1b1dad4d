import { randomUUID } from 'node:crypto';
import type { CreateTicketCommentInput, TicketComment } from '@foyer/contracts/tickets';
import { Injectable } from '@nestjs/common';
import { lockMembership } from '#identity/locks';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createConflictError, createNotFoundError } from '#platform/errors/api-error';
import { isConstraintViolation } from '#platform/errors/database-errors';
import type { MemberPrincipal } from '#platform/principals/principals';
import { insertEntry, selectEntryByRequestId } from './ticket-entries.repository';
import { TicketUpdatesService } from './ticket-updates.service';
import { incrementCommentCount } from './tickets.repository';
import { ENTRY_REQUEST_ID_CONSTRAINT, type TicketEntryRow } from './tickets.tables';

/** Bounds the size of a ticket's detail, which returns the whole timeline. */
const MAX_COMMENTS_PER_TICKET = 500;

function toComment(row: TicketEntryRow): TicketComment {
  return { ...row, body: row.body ?? '', at: row.at.toISOString() };
}

@Injectable()
export class TicketCommentsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly updates: TicketUpdatesService,
  ) {}

  async createComment(
    author: MemberPrincipal,
    ticketId: string,
    { body, requestId = randomUUID() }: CreateTicketCommentInput,
  ): Promise<TicketComment> {
    const entry: TicketEntryRow = {
      id: randomUUID(),
      requestId,
      ticketId,
      authorId: author.userId,
      state: null,
      body,
      at: this.clock.getNow(),
    };
    try {
      await this.database.runTransaction(async (transaction) => {
        await lockMembership(transaction, author);
        const ticket = await incrementCommentCount(transaction, author, ticketId, entry.at);
        if (!ticket) throw createNotFoundError('request');
        await insertEntry(transaction, entry);
        if (ticket.commentCount > MAX_COMMENTS_PER_TICKET) {
          throw createConflictError(
            'too_many_comments',
            `A request holds at most ${MAX_COMMENTS_PER_TICKET} comments`,
          );
        }
        await this.updates.publishComment(transaction, ticket, author, body);
      });
      return toComment(entry);
    } catch (error) {
      if (!isConstraintViolation(error, ENTRY_REQUEST_ID_CONSTRAINT)) throw error;
      return toComment(await selectEntryByRequestId(this.database, ticketId, requestId));
    }
  }
}
