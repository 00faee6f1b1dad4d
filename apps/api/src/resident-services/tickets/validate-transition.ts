import { hasPermission } from '@foyer/contracts/permissions';
import { TICKET_STATE_LABELS } from '@foyer/contracts/ticket-labels';
import {
  canWithdrawTicket,
  getAllowedTransitions,
  REOPEN_WINDOW_DAYS,
} from '@foyer/contracts/ticket-states';
import { MISSING_REASON_MESSAGE, type TicketTransitionInput } from '@foyer/contracts/tickets';
import {
  createConflictError,
  createFieldError,
  createForbiddenError,
} from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import type { TicketRow } from './tickets.tables';

/** getAllowedTransitions decides. The rest of this function only chooses the error. */
export function validateTransition(
  ticket: TicketRow,
  member: MemberPrincipal,
  { state, fromState, reason }: TicketTransitionInput,
  now: Date,
): void {
  if (fromState !== ticket.state) {
    throw createConflictError(
      'ticket_changed',
      'Someone else just updated this request. Check it and try again.',
    );
  }
  const canWorkTickets = hasPermission(member, 'tickets.work');
  const actor = { canWorkTickets, isCreator: member.membershipId === ticket.membershipId };
  if (getAllowedTransitions(ticket, actor, now).includes(state)) {
    const needsReason = state === 'cancelled' && !canWithdrawTicket(ticket, actor);
    if (needsReason && !reason) throw createFieldError('reason', MISSING_REASON_MESSAGE);
    return;
  }

  if (state !== 'cancelled' && !canWorkTickets) {
    throw createForbiddenError('managers_only', 'Only a manager can update a request');
  }
  if (ticket.state === 'resolved' && state === 'in_progress') {
    throw createConflictError(
      'reopen_window_expired',
      `A request can be reopened only within ${REOPEN_WINDOW_DAYS} days of being resolved`,
    );
  }
  const currentLabel = TICKET_STATE_LABELS[ticket.state].toLowerCase();
  const requestedLabel = TICKET_STATE_LABELS[state].toLowerCase();
  throw createConflictError(
    'invalid_transition',
    state === ticket.state
      ? `This request is already ${currentLabel}`
      : `This request is ${currentLabel}, so it can’t be marked ${requestedLabel}`,
  );
}
