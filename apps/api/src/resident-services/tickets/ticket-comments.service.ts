import { randomUUID } from 'node:crypto';
import { hasPermission } from '@foyer/contracts/permissions';
import type { CreateTicketCommentInput, TicketComment } from '@foyer/contracts/tickets';
import { Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockMembership } from '#identity/locks';
import { PhotosService } from '#photos/photos.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createConflictError, createNotFoundError } from '#platform/errors/api-error';
import { requirePermission } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { toAuditSubject } from './audit-subject';
import {
  countInternalComments,
  findEntryByRequestId,
  insertEntry,
} from './ticket-entries.repository';
import { parsePhotoIds, throwUnavailablePhotoError } from './ticket-photos';
import { type TicketChange, TicketUpdatesService } from './ticket-updates.service';
import { lockVisibleTicket, updateTicket } from './tickets.repository';
import type { TicketEntryRow } from './tickets.tables';

/** Bounds the size of a ticket's detail, which returns the whole timeline. */
const MAX_COMMENTS_PER_TICKET = 500;

/** Internal comments have a limit of their own, because a shared one would reveal them. */
async function assertCommentCapacity(
  { transaction, ticket }: TicketChange,
  isInternal: boolean,
): Promise<void> {
  const commentCount = isInternal
    ? await countInternalComments(transaction, ticket.id)
    : ticket.commentCount;
  if (commentCount >= MAX_COMMENTS_PER_TICKET) {
    throw createConflictError(
      'too_many_comments',
      /* i18n */ {
        id: 'A request holds at most {commentCount} comments',
        values: { commentCount: MAX_COMMENTS_PER_TICKET },
      },
    );
  }
}

@Injectable()
export class TicketCommentsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly photos: PhotosService,
    private readonly updates: TicketUpdatesService,
    private readonly audit: AuditService,
  ) {}

  async createComment(
    author: MemberPrincipal,
    ticketId: string,
    input: CreateTicketCommentInput,
  ): Promise<TicketComment> {
    if (input.isInternal || input.photoUrls?.length) requirePermission(author, 'tickets.work');
    const entry = await this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, author);
      const ticket = await lockVisibleTicket(transaction, author, ticketId);
      if (!ticket) throw createNotFoundError('request');
      const earlierEntry =
        input.requestId && (await findEntryByRequestId(transaction, ticketId, input.requestId));
      return earlierEntry || this.addComment({ transaction, ticket, actor: author }, input);
    });
    if (entry.authorId !== author.userId) {
      throw createConflictError(
        'request_id_reused',
        /* i18n */ 'This comment couldn’t be sent. Try again.',
      );
    }
    return {
      ...entry,
      body: entry.body ?? '',
      photos: entry.photoIds.map((photoId) => this.photos.signPhoto(photoId)),
      at: entry.at.toISOString(),
    };
  }

  private async addComment(
    change: TicketChange,
    { requestId, body, isInternal = false, photoUrls = [] }: CreateTicketCommentInput,
  ): Promise<TicketEntryRow> {
    const { transaction, ticket, actor } = change;
    await assertCommentCapacity(change, isInternal);
    const photoIds = parsePhotoIds(photoUrls);
    const isAttached = await this.photos.attachPhotos(transaction, actor.membershipId, photoIds);
    if (!isAttached) throwUnavailablePhotoError();
    const entry = await insertEntry(transaction, {
      id: randomUUID(),
      requestId,
      ticketId: ticket.id,
      authorId: actor.userId,
      body,
      isInternal,
      photoIds,
      at: this.clock.getNow(),
    });

    const isByStaff = hasPermission(actor, 'tickets.work');
    if (isByStaff) {
      await this.audit.recordEvent(transaction, actor, {
        action: 'ticket_comment.added',
        subject: toAuditSubject(ticket),
        after: { isInternal },
      });
    }
    if (isInternal) {
      await this.updates.publishInternalComment(change, body);
    } else {
      await updateTicket(transaction, ticket.id, {
        commentCount: ticket.commentCount + 1,
        hasNewComment: !isByStaff,
        updatedAt: entry.at,
      });
      await this.updates.publishComment(change, body);
    }
    return entry;
  }
}
