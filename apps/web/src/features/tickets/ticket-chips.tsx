import { TICKET_STATE_LABELS } from '@foyer/contracts/ticket-labels';
import { listTicketMarks, TICKET_STATE_TONES } from '@foyer/contracts/ticket-text';
import type { Ticket } from '@foyer/contracts/tickets';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { ReactElement } from 'react';

export function TicketChips({ ticket }: { ticket: Ticket }): ReactElement {
  return (
    <span className="flex flex-wrap gap-1">
      <StateChip tone={TICKET_STATE_TONES[ticket.state]}>
        {TICKET_STATE_LABELS[ticket.state]}
      </StateChip>
      {listTicketMarks(ticket).map(({ label, tone }) => (
        <StateChip key={label} tone={tone}>
          {label}
        </StateChip>
      ))}
    </span>
  );
}
