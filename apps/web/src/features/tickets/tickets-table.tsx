import { useTickets } from '@foyer/api-client/tickets';
import { formatTicketLocation } from '@foyer/contracts/ticket-labels';
import { isTicketOpen } from '@foyer/contracts/ticket-states';
import { formatTicketAge } from '@foyer/contracts/ticket-text';
import type { Ticket, TicketFilter } from '@foyer/contracts/tickets';
import { Button } from '@foyer/web-ui/button';
import type { TableColumn } from '@foyer/web-ui/table';
import { Wrench } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { BulkActionBar, useRowSelection } from '../../components/bulk-actions';
import { QueryTable } from '../../components/query-table';
import { formatCount } from '../../components/text-format';
import { useCommunity, useHasPermission } from '../portal/community-context';
import { AssigneeLink } from './assignee-link';
import { BulkEditDialog } from './ticket-assignment';
import { TicketChips } from './ticket-chips';

const NO_TICKETS = {
  icon: Wrench,
  title: 'No tickets here',
  message: 'New requests appear as they arrive. Change the filters to see others.',
};

function listColumns(timeZone: string): TableColumn<Ticket>[] {
  return [
    {
      header: 'Where',
      stackedAs: 'title',
      className: '@3xl:min-w-32',
      renderCell: formatTicketLocation,
    },
    {
      header: 'Problem',
      stackedAs: 'line',
      className: 'w-1/3',
      renderCell: (ticket) => <span className="line-clamp-2">{ticket.description}</span>,
    },
    {
      header: 'State',
      stackedAs: 'status',
      renderCell: (ticket) => <TicketChips ticket={ticket} />,
    },
    { header: 'Assignee', renderCell: (ticket) => <AssigneeLink ticket={ticket} /> },
    {
      header: 'Opened',
      className: 'whitespace-nowrap',
      renderCell: (ticket) => formatTicketAge(ticket, timeZone),
    },
  ];
}

interface TicketsTableProps {
  filter: TicketFilter;
  onSelect: (ticket: Ticket) => void;
}

export function TicketsTable({ filter, onSelect }: TicketsTableProps): ReactElement {
  const community = useCommunity();
  const ticketsQuery = useTickets(community.id, filter);

  // The dialog keeps its own list, because each edit may remove a row from the filtered table.
  const [editedIds, setEditedIds] = useState<string[]>();
  const tickets = ticketsQuery.data ?? [];
  const canSelect = useHasPermission('tickets.work') && tickets.every(isTicketOpen);
  const selection = useRowSelection(canSelect ? tickets : [], formatTicketLocation);

  return (
    <>
      <QueryTable
        label="Tickets"
        query={ticketsQuery}
        columns={listColumns(community.timezone)}
        totalLabel={formatCount(ticketsQuery.totalCount, 'ticket')}
        empty={NO_TICKETS}
        onRowSelect={onSelect}
        selection={canSelect ? selection : undefined}
      />
      <BulkActionBar selection={selection}>
        <Button onClick={() => setEditedIds(selection.checkedRows.map(({ id }) => id))}>
          Assign or prioritize
        </Button>
      </BulkActionBar>
      {editedIds && (
        <BulkEditDialog
          ticketIds={editedIds}
          onSaved={() => selection.onChange([])}
          onClose={() => setEditedIds(undefined)}
        />
      )}
    </>
  );
}
