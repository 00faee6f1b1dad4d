import { formatTicketLocation, TICKET_CATEGORY_LABELS } from '@foyer/contracts/ticket-labels';
import type { AuditEntry } from '#identity/audit-events/audit.service';
import type { TicketViewRow } from './tickets.repository';

/** Omits the description, which is erased with its creator's account. */
export function toAuditSubject(ticket: TicketViewRow): AuditEntry['subject'] {
  return {
    id: ticket.id,
    name: `${formatTicketLocation(ticket)} (${TICKET_CATEGORY_LABELS[ticket.category]})`,
  };
}
