/** The forward order, followed by the state of a request that was withdrawn. */
export const TICKET_STATES = [
  'submitted',
  'assigned',
  'in_progress',
  'resolved',
  'closed',
  'cancelled',
] as const;
export type TicketState = (typeof TICKET_STATES)[number];

/** States in which a ticket still needs work. */
export const OPEN_TICKET_STATES = ['submitted', 'assigned', 'in_progress'] as const;
export const FINAL_TICKET_STATES: TicketState[] = ['closed', 'cancelled'];

export function isTicketOpen({ state }: { state: TicketState }): boolean {
  return OPEN_TICKET_STATES.some((openState) => openState === state);
}

export const REOPEN_WINDOW_DAYS = 14;
const REOPEN_WINDOW_MS = REOPEN_WINDOW_DAYS * 24 * 60 * 60 * 1000;

/** Only `assigned` may be skipped. */
const FORWARD_STATES: Record<TicketState, TicketState[]> = {
  submitted: ['assigned', 'in_progress'],
  assigned: ['in_progress'],
  in_progress: ['resolved'],
  resolved: ['closed'],
  closed: [],
  cancelled: [],
};

interface TicketProgress {
  state: TicketState;
  resolvedAt: Date | string | null;
}

export interface TicketActor {
  /** Has the permission `tickets.work`. */
  canWorkTickets: boolean;
  isCreator: boolean;
}

function canReopenTicket({ state, resolvedAt }: TicketProgress, now: Date): boolean {
  if (state !== 'resolved' || resolvedAt === null) return false;
  return now.getTime() - new Date(resolvedAt).getTime() <= REOPEN_WINDOW_MS;
}

/** A cancellation that needs no reason. Any other is made by staff, who must give one. */
export function canWithdrawTicket({ state }: TicketProgress, actor: TicketActor): boolean {
  return actor.isCreator && state === 'submitted';
}

/** The states to which `actor` may move `ticket` at `now`. */
export function getAllowedTransitions(
  ticket: TicketProgress,
  actor: TicketActor,
  now: Date,
): TicketState[] {
  const states = actor.canWorkTickets ? [...FORWARD_STATES[ticket.state]] : [];
  if (actor.canWorkTickets && canReopenTicket(ticket, now)) states.push('in_progress');
  const canCancel =
    canWithdrawTicket(ticket, actor) || (actor.canWorkTickets && isTicketOpen(ticket));
  if (canCancel) states.push('cancelled');
  return states;
}
