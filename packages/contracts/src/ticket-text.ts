import { differenceInDays } from 'date-fns/differenceInDays';
import { TICKET_STATE_LABELS } from './ticket-labels';
import {
  canWithdrawTicket,
  getAllowedTransitions,
  TICKET_STATES,
  type TicketActor,
  type TicketState,
} from './ticket-states';
import type { Ticket, TicketDetail, TicketPriority, TicketTimelineEntry } from './tickets';
import { formatTimeAgo } from './time-format';

export const TICKET_STATE_TONES = {
  submitted: 'info',
  assigned: 'info',
  in_progress: 'warning',
  resolved: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
} as const satisfies Record<TicketState, string>;

interface TicketMark {
  label: string;
  tone: 'danger' | 'warning' | 'info' | 'neutral';
}

const PRIORITY_MARKS: Record<TicketPriority, TicketMark[]> = {
  urgent: [{ label: 'Urgent', tone: 'danger' }],
  high: [{ label: 'High priority', tone: 'warning' }],
  normal: [],
  low: [{ label: 'Low priority', tone: 'neutral' }],
};

export function listTicketMarks(ticket: Ticket): TicketMark[] {
  const marks = [...PRIORITY_MARKS[ticket.priority]];
  if (ticket.hasNewComment) marks.push({ label: 'New comment', tone: 'info' });
  if (ticket.hasMovedOut) marks.push({ label: 'Moved out', tone: 'neutral' });
  return marks;
}

export function formatTicketAge({ createdAt }: Ticket, timeZone: string): string {
  const dayCount = differenceInDays(new Date(), createdAt);
  if (dayCount < 1) return formatTimeAgo(createdAt, timeZone);
  return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;
}

export function getTimelineEntryTitle(
  entry: TicketTimelineEntry,
  timeline: TicketTimelineEntry[],
): string {
  if (!entry.state) return entry.isInternal ? 'Internal comment' : 'Comment';
  const earlierEntries = timeline.slice(0, timeline.indexOf(entry));
  const wasResolved = earlierEntries.some(({ state }) => state === 'resolved');
  return wasResolved && entry.state === 'in_progress'
    ? 'Reopened'
    : TICKET_STATE_LABELS[entry.state];
}

export interface TicketAction {
  state: TicketState;
  label: string;
  variant: 'primary' | 'secondary';
  /** Set for a final state, unless the action asks for a reason instead. */
  confirmation?: { title: string; message: string };
  needsReason?: boolean;
}

function getTicketAction(
  ticket: TicketDetail,
  actor: TicketActor,
  state: TicketState,
): TicketAction {
  if (state === 'resolved') return { state, label: 'Mark resolved', variant: 'primary' };
  if (state === 'closed') {
    const confirmation = { title: 'Close this request?', message: 'It can’t be reopened later.' };
    return { state, label: 'Close request', variant: 'primary', confirmation };
  }
  if (state === 'cancelled') {
    const action: TicketAction = { state, label: 'Cancel request', variant: 'secondary' };
    const confirmation = { title: 'Cancel this request?', message: 'Nobody will come to fix it.' };
    return canWithdrawTicket(ticket, actor)
      ? { ...action, confirmation }
      : { ...action, needsReason: true };
  }
  if (ticket.state === 'resolved') return { state, label: 'Reopen', variant: 'secondary' };
  return { state, label: 'Start work', variant: 'primary' };
}

/** The ticket's buttons, in workflow order. Choosing an assignee is what moves it to `assigned`. */
export function listTicketActions(ticket: TicketDetail, actor: TicketActor): TicketAction[] {
  const allowedStates = getAllowedTransitions(ticket, actor, new Date());
  return TICKET_STATES.filter((state) => state !== 'assigned' && allowedStates.includes(state)).map(
    (state) => getTicketAction(ticket, actor, state),
  );
}
