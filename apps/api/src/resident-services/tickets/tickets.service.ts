import { randomUUID } from 'node:crypto';
import { hasPermission } from '@foyer/contracts/permissions';
import { FINAL_TICKET_STATES, type TicketState } from '@foyer/contracts/ticket-states';
import type { CreateTicketInput, Ticket, TicketTransitionInput } from '@foyer/contracts/tickets';
import { Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockMembership } from '#identity/locks';
import { findUnit } from '#identity/units/units.repository';
import { PhotosService } from '#photos/photos.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { NOT_FOUND_REASONS } from '#platform/errors/not-found-reasons';
import { requirePermission } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { toAuditSubject } from './audit-subject';
import { insertEntry } from './ticket-entries.repository';
import { TicketErasureService } from './ticket-erasure.service';
import { parsePhotoIds, throwUnavailablePhotoError } from './ticket-photos';
import { toTicket } from './ticket-responses';
import { TicketUpdatesService } from './ticket-updates.service';
import * as repository from './tickets.repository';
import type { TicketRow } from './tickets.tables';
import { validateTransition } from './validate-transition';

function getResolvedAt(ticket: TicketRow, nextState: TicketState, now: Date): Date | null {
  if (nextState === 'resolved') return now;
  return nextState === 'closed' ? ticket.resolvedAt : null;
}

/** Whoever takes up an unassigned ticket becomes its assignee. */
function getAssigneeId(ticket: TicketRow, nextState: TicketState, actorId: string): string | null {
  const startsWork = nextState === 'assigned' || nextState === 'in_progress';
  return ticket.assigneeId ?? (startsWork ? actorId : null);
}

@Injectable()
export class TicketsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly erasure: TicketErasureService,
    private readonly photos: PhotosService,
    private readonly updates: TicketUpdatesService,
    private readonly audit: AuditService,
  ) {}

  async createTicket(member: MemberPrincipal, input: CreateTicketInput): Promise<Ticket> {
    const unitId = await this.resolveUnitId(member, input);
    if (input.priority) requirePermission(member, 'tickets.submit_as_staff');
    const now = this.clock.getNow();
    const row = {
      id: randomUUID(),
      requestId: input.requestId ?? randomUUID(),
      membershipId: member.membershipId,
      communityId: member.communityId,
      creatorId: member.userId,
      isFiledByStaff: unitId === null || unitId !== member.unitId,
      unitId,
      location: input.location,
      category: input.category,
      description: input.description,
      photoIds: parsePhotoIds(input.photoUrls),
      permissionToEnter: input.permissionToEnter,
      state: 'submitted' as const,
      priority: input.priority,
      createdAt: now,
      updatedAt: now,
    };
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
      if (ticket.isFiledByStaff) {
        await this.audit.recordEvent(transaction, member, {
          action: 'ticket.filed',
          subject: toAuditSubject(ticket),
        });
      }
      await this.updates.publishSubmission({ transaction, ticket, actor: member });
      return ticket;
    });
    return toTicket(savedTicket, this.photos);
  }

  async transitionTicket(
    member: MemberPrincipal,
    ticketId: string,
    input: TicketTransitionInput,
  ): Promise<Ticket> {
    // Without fromState, the request refers to the state at its arrival, not after a concurrent change.
    const fromState =
      input.fromState ??
      (await repository.findVisibleTicket(this.database, member, ticketId))?.state;
    const { state, reason } = input;
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      const previousTicket = await repository.lockVisibleTicket(transaction, member, ticketId);
      if (!previousTicket) throw createNotFoundError('request');
      const now = this.clock.getNow();
      validateTransition(previousTicket, member, { ...input, fromState }, now);

      const ticket = await repository.updateTicket(transaction, ticketId, {
        state,
        assigneeId: getAssigneeId(previousTicket, state, member.userId),
        commentCount: previousTicket.commentCount + (reason ? 1 : 0),
        hasNewComment: false,
        updatedAt: now,
        resolvedAt: getResolvedAt(previousTicket, state, now),
      });
      const entry = { ticketId, authorId: member.userId, at: now };
      await insertEntry(transaction, { ...entry, id: randomUUID(), state });
      if (reason) await insertEntry(transaction, { ...entry, id: randomUUID(), body: reason });
      if (hasPermission(member, 'tickets.work')) {
        await this.audit.recordEvent(transaction, member, {
          action: 'ticket.changed',
          subject: toAuditSubject(ticket),
          before: previousTicket,
          after: { state },
        });
      }
      await this.updates.publishStateChange({ transaction, ticket, actor: member }, reason);
      if (FINAL_TICKET_STATES.includes(state)) {
        await this.erasure.redactFinishedTickets(transaction, { ticketId });
      }
      return toTicket(ticket, this.photos);
    });
  }

  /** Returns null for a common area. Anything but the member's own unit is for staff. */
  private async resolveUnitId(
    member: MemberPrincipal,
    input: CreateTicketInput,
  ): Promise<string | null> {
    const { location, unitId = location ? null : member.unitId } = input;
    if (unitId && location) {
      throw createFieldError('location', /* i18n */ 'Choose either a unit or a common area');
    }
    if (unitId && unitId === member.unitId) return unitId;

    requirePermission(member, 'tickets.submit_as_staff');
    if (unitId && !(await findUnit(this.database, member.communityId, unitId))) {
      throw createFieldError('unitId', NOT_FOUND_REASONS.unit);
    }
    return unitId;
  }
}
