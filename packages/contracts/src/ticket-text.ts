import { differenceInDays } from 'date-fns/differenceInDays';
import { i18n } from './i18n';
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
  urgent: [{ label: /* i18n */ 'Urgent', tone: 'danger' }],
  high: [{ label: /* i18n */ 'High priority', tone: 'warning' }],
  normal: [],
  low: [{ label: /* i18n */ 'Low priority', tone: 'neutral' }],
};

export function listTicketMarks(ticket: Ticket): TicketMark[] {
  const marks = PRIORITY_MARKS[ticket.priority].map(({ label, tone }) => ({
    label: i18n.t(label),
    tone,
  }));
  if (ticket.hasNewComment) marks.push({ label: i18n.t('New comment'), tone: 'info' });
  if (ticket.hasMovedOut) marks.push({ label: i18n.t('Moved out'), tone: 'neutral' });
  return marks;
}

export function formatTicketAge({ createdAt }: Ticket, timeZone: string): string {
  const dayCount = differenceInDays(new Date(), createdAt);
  if (dayCount < 1) return formatTimeAgo(createdAt, timeZone);
  return i18n.t('{dayCount, plural, one {# day ago} other {# days ago}}', { dayCount });
}

export function getTimelineEntryTitle(
  entry: TicketTimelineEntry,
  timeline: TicketTimelineEntry[],
): string {
  if (!entry.state) {
    return entry.isInternal ? i18n.t('Internal comment') : i18n.t('Comment');
  }
  const earlierEntries = timeline.slice(0, timeline.indexOf(entry));
  const wasResolved = earlierEntries.some(({ state }) => state === 'resolved');
  return wasResolved && entry.state === 'in_progress'
    ? i18n.t('Reopened')
    : i18n.t(TICKET_STATE_LABELS[entry.state]);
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
  if (state === 'resolved') return { state, label: i18n.t('Mark resolved'), variant: 'primary' };
  if (state === 'closed') {
    const confirmation = {
      title: i18n.t('Close this request?'),
      message: i18n.t('It can’t be reopened later.'),
    };
    return { state, label: i18n.t('Close request'), variant: 'primary', confirmation };
  }
  if (state === 'cancelled') {
    const action: TicketAction = { state, label: i18n.t('Cancel request'), variant: 'secondary' };
    const confirmation = {
      title: i18n.t('Cancel this request?'),
      message: i18n.t('Nobody will come to fix it.'),
    };
    return canWithdrawTicket(ticket, actor)
      ? { ...action, confirmation }
      : { ...action, needsReason: true };
  }
  if (ticket.state === 'resolved') return { state, label: i18n.t('Reopen'), variant: 'secondary' };
  return { state, label: i18n.t('Start work'), variant: 'primary' };
}

/** The ticket's buttons, in workflow order. Choosing an assignee is what moves it to `assigned`. */
export function listTicketActions(ticket: TicketDetail, actor: TicketActor): TicketAction[] {
  const allowedStates = getAllowedTransitions(ticket, actor, new Date());
  return TICKET_STATES.filter((state) => state !== 'assigned' && allowedStates.includes(state)).map(
    (state) => getTicketAction(ticket, actor, state),
  );
}
