import type { TicketState } from './ticket-states';
import type { Ticket, TicketCategory, TicketPriority } from './tickets';
import { formatUnitName } from './unit-name';

export const TICKET_STATE_LABELS: Record<TicketState, string> = {
  submitted: 'Submitted',
  assigned: 'Assigned',
  in_progress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
  cancelled: 'Cancelled',
};

export const TICKET_CATEGORY_LABELS: Record<TicketCategory, string> = {
  plumbing: 'Plumbing',
  electrical: 'Electrical',
  appliance: 'Appliance',
  hvac: 'Heat & AC',
  other: 'Other',
};

export const TICKET_PRIORITY_LABELS: Record<TicketPriority, string> = {
  urgent: 'Urgent',
  high: 'High',
  normal: 'Normal',
  low: 'Low',
};

export function formatCommonAreaName(location: string): string {
  return location || 'Common area';
}

/** "North 4B", or the name of a common area. */
export function formatTicketLocation(
  ticket: Pick<Ticket, 'unitId' | 'location'> & { unit: Ticket['unit'] | null },
): string {
  return ticket.unitId && ticket.unit
    ? formatUnitName(ticket.unit)
    : formatCommonAreaName(ticket.location);
}
