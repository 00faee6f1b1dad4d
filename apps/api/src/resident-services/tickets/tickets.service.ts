import { randomUUID } from 'node:crypto';
import type { Page } from '@foyer/contracts/common';
import { OPEN_TICKET_STATES, type TicketState } from '@foyer/contracts/ticket-states';
import type {
  CreateTicketInput,
  Ticket,
  TicketCounts,
  TicketCountsQuery,
  TicketDetail,
  TicketListQuery,
  TicketTimelineEntry,
  TicketTransitionInput,
} from '@foyer/contracts/tickets';
import { Injectable } from '@nestjs/common';
import { lockMembership } from '#identity/locks';
import { findPhotoId, PhotosService } from '#photos/photos.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { requireUnitId } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { insertEntry, selectTimelineEntries } from './ticket-entries.repository';
import { TicketUpdatesService } from './ticket-updates.service';
import * as repository from './tickets.repository';
import type { TicketRow } from './tickets.tables';
import { createTicketChangedError, validateTransition } from './validate-transition';

function throwUnavailablePhotoError(): never {
  throw createFieldError(
    'photoUrls',
    'A photo is no longer available. Remove the photos and add them again.',
    'photo_unavailable',
  );
}

function getResolvedAt(ticket: TicketRow, nextState: TicketState, now: Date): Date | null {
  if (nextState === 'resolved') return now;
  return nextState === 'closed' ? ticket.resolvedAt : null;
}

@Injectable()
export class TicketsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly photos: PhotosService,
    private readonly updates: TicketUpdatesService,
  ) {}

  async listTickets(member: MemberPrincipal, query: TicketListQuery): Promise<Page<Ticket>> {
    return createPage(await repository.selectTicketPage(this.database, member, query), {
      limit: query.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: (row) => this.toTicket(row),
    });
  }

  async countTickets(communityId: string, query: TicketCountsQuery): Promise<TicketCounts> {
    const rows = await repository.selectStateCounts(this.database, communityId, query);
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
    const row = await repository.findVisibleTicket(this.database, member, ticketId);
    if (!row) throw createNotFoundError('request');
    const entries = await selectTimelineEntries(this.database, ticketId);
    const ticket = this.toTicket(row);
    const submission: TicketTimelineEntry = {
      id: row.id,
      authorId: row.creatorId,
      authorName: row.creatorName,
      state: 'submitted',
      body: null,
      at: ticket.createdAt,
    };
    return {
      ...ticket,
      creatorName: row.creatorName,
      thumbnailUrls: row.photoIds.map((photoId) => this.photos.signPhoto(photoId).thumbnailUrl),
      resolvedAt: row.resolvedAt?.toISOString() ?? null,
      timeline: [submission, ...entries.map((entry) => ({ ...entry, at: entry.at.toISOString() }))],
    };
  }

  async createTicket(member: MemberPrincipal, input: CreateTicketInput): Promise<Ticket> {
    const row = this.createTicketRow(member, input);
    const savedTicket = await this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      const ticket = await repository.insertTicket(transaction, row);
      if (!ticket) return repository.selectTicketByRequestId(transaction, row);
      const isAttached = await this.photos.attachPhotos(
        transaction,
        row.membershipId,
        row.photoIds,
      );
      if (!isAttached) throwUnavailablePhotoError();
      await this.updates.publishSubmission(transaction, ticket);
      return ticket;
    });
    return this.toTicket(savedTicket);
  }

  async transitionTicket(
    member: MemberPrincipal,
    ticketId: string,
    input: TicketTransitionInput,
  ): Promise<Ticket> {
    const ticket = await repository.findVisibleTicket(this.database, member, ticketId);
    if (!ticket) throw createNotFoundError('request');
    const now = this.clock.getNow();
    validateTransition(ticket, member, input, now);

    const { state } = input;
    const changes = { state, updatedAt: now, resolvedAt: getResolvedAt(ticket, state, now) };
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      const changedTicket = await repository.updateTicketState(transaction, ticket, changes);
      if (!changedTicket) throw createTicketChangedError();
      await insertEntry(transaction, {
        id: randomUUID(),
        requestId: null,
        ticketId,
        authorId: member.userId,
        state,
        body: null,
        at: now,
      });
      await this.updates.publishStateChange(transaction, changedTicket);
      return this.toTicket(changedTicket);
    });
  }

  private createTicketRow(member: MemberPrincipal, input: CreateTicketInput): TicketRow {
    const unitId = requireUnitId(member);
    const now = this.clock.getNow();
    const photoIds = input.photoUrls.map((url) => findPhotoId(url) ?? throwUnavailablePhotoError());
    return {
      id: randomUUID(),
      requestId: input.requestId ?? randomUUID(),
      membershipId: member.membershipId,
      communityId: member.communityId,
      creatorId: member.userId,
      unitId,
      category: input.category,
      description: input.description,
      photoIds: [...new Set(photoIds)],
      permissionToEnter: input.permissionToEnter,
      state: 'submitted',
      commentCount: 0,
      createdAt: now,
      updatedAt: now,
      resolvedAt: null,
    };
  }

  private toTicket(row: repository.TicketWithUnit): Ticket {
    return {
      id: row.id,
      unitId: row.unitId,
      unit: row.unit,
      creatorId: row.creatorId,
      category: row.category,
      description: row.description,
      photoUrls: row.photoIds.map((photoId) => this.photos.signPhoto(photoId).url),
      permissionToEnter: row.permissionToEnter,
      state: row.state,
      createdAt: row.createdAt.toISOString(),
      updatedAt: row.updatedAt.toISOString(),
    };
  }
}
