import type { TicketState } from './ticket-states';
import {
  TICKET_CATEGORIES,
  TICKET_PRIORITIES,
  type Ticket,
  type TicketCategory,
  type TicketPriority,
} from './tickets';
import { formatUnitName } from './unit-name';

export const TICKET_STATE_LABELS: Record<TicketState, string> = {
  submitted: /* i18n */ 'Submitted',
  assigned: /* i18n */ 'Assigned',
  in_progress: /* i18n */ 'In progress',
  resolved: /* i18n */ 'Resolved',
  closed: /* i18n */ 'Closed',
  cancelled: /* i18n */ 'Cancelled',
};

export const TICKET_CATEGORY_LABELS: Record<TicketCategory, string> = {
  plumbing: /* i18n */ 'Plumbing',
  electrical: /* i18n */ 'Electrical',
  appliance: /* i18n */ 'Appliance',
  hvac: /* i18n */ 'Heat & AC',
  other: /* i18n */ 'Other',
};

export const TICKET_PRIORITY_LABELS: Record<TicketPriority, string> = {
  urgent: /* i18n */ 'Urgent',
  high: /* i18n */ 'High',
  normal: /* i18n */ 'Normal',
  low: /* i18n */ 'Low',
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

export const TICKET_CATEGORY_OPTIONS = TICKET_CATEGORIES.map((value) => ({
  value,
  label: TICKET_CATEGORY_LABELS[value],
}));

export const TICKET_PRIORITY_OPTIONS = TICKET_PRIORITIES.map((value) => ({
  value,
  label: TICKET_PRIORITY_LABELS[value],
}));

export const TICKET_TARGET_OPTIONS = [
  { value: 'common_area', label: 'Common area' },
  { value: 'unit', label: 'Unit' },
] as const;
