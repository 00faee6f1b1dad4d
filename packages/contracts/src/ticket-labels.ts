import type { TicketState } from './ticket-states';
import type { TicketCategory } from './tickets';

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
