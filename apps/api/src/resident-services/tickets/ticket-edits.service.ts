import { randomUUID } from 'node:crypto';
import type { Page } from '@foyer/contracts/common';
import { hasPermission } from '@foyer/contracts/permissions';
import { isTicketOpen } from '@foyer/contracts/ticket-states';
import {
  canChangePermissionToEnter,
  type Ticket,
  type TicketAssignee,
  type UpdateTicketInput,
} from '@foyer/contracts/tickets';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockMembership, lockMemberships } from '#identity/locks';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { PhotosService } from '#photos/photos.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import {
  createConflictError,
  createFieldError,
  createForbiddenError,
  createNotFoundError,
} from '#platform/errors/api-error';
import { requirePermission } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { toAuditSubject } from './audit-subject';
import { insertEntry } from './ticket-entries.repository';
import { type StaffMemberRow, selectPermittedMembers } from './ticket-members.repository';
import { toTicket } from './ticket-responses';
import { TicketUpdatesService } from './ticket-updates.service';
import * as repository from './tickets.repository';

async function getAssignee(
  transaction: Transaction,
  communityId: string,
  userId: string,
  now: Date,
): Promise<StaffMemberRow> {
  const candidates = await selectPermittedMembers(transaction, communityId, 'tickets.work', now);
  const assignee = candidates.find((candidate) => candidate.userId === userId);
  if (!assignee) throw createFieldError('assigneeId', 'Choose someone who works on tickets');
  return assignee;
}

/** Reads the assignee again under the lock, so that a concurrent removal cannot leave them a ticket. */
async function lockAssignee(
  transaction: Transaction,
  actor: MemberPrincipal,
  assigneeId: string,
  now: Date,
): Promise<StaffMemberRow> {
  const { membershipId } = await getAssignee(transaction, actor.communityId, assigneeId, now);
  await lockMemberships(transaction, [actor.membershipId, membershipId]);
  return getAssignee(transaction, actor.communityId, assigneeId, now);
}

function validateEdit(
  ticket: repository.TicketViewRow,
  member: MemberPrincipal,
  input: UpdateTicketInput,
): void {
  if (!isTicketOpen(ticket)) {
    throw createConflictError(
      'ticket_not_open',
      /* i18n */ 'This request is no longer open, so it can’t be changed',
    );
  }
  if (input.permissionToEnter !== undefined && !canChangePermissionToEnter(ticket, member.userId)) {
    throw createForbiddenError(
      'creator_only',
      /* i18n */ 'Only the person who made this request for the unit can change the permission to enter',
    );
  }
}

/** Changes an open ticket's assignee, priority and permission to enter. */
@Injectable()
export class TicketEditsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly memberships: MembershipsService,
    private readonly photos: PhotosService,
    private readonly updates: TicketUpdatesService,
    private readonly audit: AuditService,
  ) {}

  onModuleInit(): void {
    this.memberships.membershipEnded.addHandler(repository.unassignTickets);
    // A former resident cannot consent to an entry on behalf of the unit's next resident.
    this.memberships.membershipEnded.addHandler(repository.clearPermissionToEnter);
    this.memberships.unitChanged.addHandler((transaction, { previousUnitId, ...membership }) =>
      repository.clearPermissionToEnter(transaction, { ...membership, unitId: previousUnitId }),
    );
    this.memberships.roleChanged.addHandler(async (transaction, membership) => {
      if (hasPermission({ role: membership.role }, 'tickets.work')) return;
      await repository.unassignTickets(transaction, membership);
    });
  }

  async listAssignees(communityId: string): Promise<Page<TicketAssignee>> {
    const now = this.clock.getNow();
    const rows = await selectPermittedMembers(this.database, communityId, 'tickets.work', now);
    return { items: rows.map(({ userId, name }) => ({ id: userId, name })), nextCursor: null };
  }

  updateTicket(
    member: MemberPrincipal,
    ticketId: string,
    input: UpdateTicketInput,
  ): Promise<Ticket> {
    const isStaffEdit = input.assigneeId !== undefined || input.priority !== undefined;
    if (isStaffEdit) requirePermission(member, 'tickets.work');

    return this.database.runTransaction(async (transaction) => {
      const now = this.clock.getNow();
      const assignee = input.assigneeId
        ? await lockAssignee(transaction, member, input.assigneeId, now)
        : undefined;
      await lockMembership(transaction, member);
      const previousTicket = await repository.lockVisibleTicket(transaction, member, ticketId);
      if (!previousTicket) throw createNotFoundError('request');
      validateEdit(previousTicket, member, input);

      const state =
        assignee && previousTicket.state === 'submitted' ? 'assigned' : previousTicket.state;
      const ticket = await repository.updateTicket(transaction, ticketId, {
        ...input,
        state,
        updatedAt: now,
      });
      if (state !== previousTicket.state) {
        await insertEntry(transaction, {
          id: randomUUID(),
          ticketId,
          authorId: member.userId,
          state,
          at: now,
        });
      }
      if (isStaffEdit) {
        await this.audit.recordEvent(transaction, member, {
          action: 'ticket.changed',
          subject: toAuditSubject(ticket),
          after: { priority: input.priority, assignee: input.assigneeId && ticket.assigneeName },
          personIds: assignee && [assignee.membershipId],
        });
      }
      await this.updates.publishEdit({ transaction, ticket, actor: member }, previousTicket);
      return toTicket(ticket, this.photos);
    });
  }
}
