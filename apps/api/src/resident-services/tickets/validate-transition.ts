import type { CodedMessage } from '@foyer/contracts/messages';
import { hasPermission } from '@foyer/contracts/permissions';
import {
  canWithdrawTicket,
  getAllowedTransitions,
  REOPEN_WINDOW_DAYS,
  type TicketState,
} from '@foyer/contracts/ticket-states';
import { MISSING_REASON_MESSAGE, type TicketTransitionInput } from '@foyer/contracts/tickets';
import {
  createConflictError,
  createFieldError,
  createForbiddenError,
} from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import type { TicketRow } from './tickets.tables';

/** For use inside a sentence. */
const STATE_NAMES: Record<TicketState, CodedMessage> = {
  submitted: /* i18n */ { id: 'ticket_state_name.submitted', message: 'submitted' },
  assigned: /* i18n */ { id: 'ticket_state_name.assigned', message: 'assigned' },
  in_progress: /* i18n */ { id: 'ticket_state_name.in_progress', message: 'in progress' },
  resolved: /* i18n */ { id: 'ticket_state_name.resolved', message: 'resolved' },
  closed: /* i18n */ { id: 'ticket_state_name.closed', message: 'closed' },
  cancelled: /* i18n */ { id: 'ticket_state_name.cancelled', message: 'cancelled' },
};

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
      /* i18n */ 'Someone else just updated this request. Check it and try again.',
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
    throw createForbiddenError('managers_only', /* i18n */ 'Only a manager can update a request');
  }
  if (ticket.state === 'resolved' && state === 'in_progress') {
    throw createConflictError(
      'reopen_window_expired',
      `A request can be reopened only within ${REOPEN_WINDOW_DAYS} days of being resolved`,
    );
  }
  const values = { currentState: STATE_NAMES[ticket.state], requestedState: STATE_NAMES[state] };
  throw createConflictError(
    'invalid_transition',
    state === ticket.state
      ? /* i18n */ { id: 'This request is already {currentState}', values }
      : /* i18n */ {
          id: 'This request is {currentState}, so it can’t be marked {requestedState}',
          values,
        },
  );
}
