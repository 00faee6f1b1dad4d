'use client';

import { idSchema } from '@foyer/contracts/common';
import type { Ticket } from '@foyer/contracts/tickets';
import { PageHeader } from '@foyer/web-ui/page-header';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { setSearchParam, useSearchParam } from '../../components/search-params';
import { useHasPermission } from '../portal/community-context';
import { NewTicketDialog } from './new-ticket-dialog';
import { TicketFilters, useTicketFilter } from './ticket-filters';
import { TicketPanel } from './ticket-panel';
import { TicketsTable } from './tickets-table';

function openTicket(ticket: Ticket): void {
  setSearchParam('ticket', ticket.id);
}

export function TicketsPage(): ReactElement {
  const canWorkTickets = useHasPermission('tickets.work');
  const canFileTickets = useHasPermission('tickets.submit_as_staff');
  const ticketId = idSchema.safeParse(useSearchParam('ticket')).data;
  const filter = useTicketFilter();

  return (
    <>
      <PageHeader
        title="Tickets"
        description={
          canWorkTickets
            ? 'Maintenance requests from residents and staff.'
            : 'The maintenance requests that you filed.'
        }
        actions={
          canFileTickets && (
            <DialogButton
              variant="primary"
              icon={<Plus aria-hidden />}
              renderDialog={(onClose) => (
                <NewTicketDialog onCreated={openTicket} onClose={onClose} />
              )}
            >
              New ticket
            </DialogButton>
          )
        }
      />
      <TicketFilters filter={filter} />
      <TicketsTable filter={filter} onSelect={openTicket} />
      {ticketId && (
        <TicketPanel
          key={ticketId}
          ticketId={ticketId}
          onClose={() => setSearchParam('ticket', '')}
        />
      )}
    </>
  );
}
