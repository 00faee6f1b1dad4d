import { useTickets } from '@foyer/api-client/tickets';
import { formatTicketLocation } from '@foyer/contracts/ticket-labels';
import { isTicketOpen } from '@foyer/contracts/ticket-states';
import { formatTicketAge } from '@foyer/contracts/ticket-text';
import type { Ticket, TicketFilter } from '@foyer/contracts/tickets';
import { Button } from '@foyer/web-ui/button';
import { Card } from '@foyer/web-ui/card';
import type { TableColumn } from '@foyer/web-ui/table';
import { Wrench } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { QueryTable } from '../../components/query-table';
import { formatCount } from '../../components/text-format';
import { useCommunity, useHasPermission } from '../portal/community-context';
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
    { header: 'Assignee', renderCell: (ticket) => ticket.assigneeName },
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
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  // The dialog keeps its own list, because each edit may remove a row from the filtered table.
  const [editedIds, setEditedIds] = useState<string[]>();
  const tickets = ticketsQuery.data ?? [];
  const canSelect = useHasPermission('tickets.work') && tickets.every(isTicketOpen);
  const checkedTickets = tickets.filter(({ id }) => canSelect && checkedIds.includes(id));

  return (
    <>
      <QueryTable
        label="Tickets"
        query={ticketsQuery}
        columns={listColumns(community.timezone)}
        totalLabel={formatCount(ticketsQuery.totalCount, 'ticket')}
        empty={NO_TICKETS}
        onRowSelect={onSelect}
        selection={
          canSelect
            ? {
                checkedRows: checkedTickets,
                onChange: (rows) => setCheckedIds(rows.map(({ id }) => id)),
                getCheckboxLabel: (ticket) => `Select ${formatTicketLocation(ticket)}`,
              }
            : undefined
        }
      />
      {checkedTickets.length > 0 && (
        <Card
          variant="panel"
          className="sticky bottom-4 z-20 flex flex-wrap items-center gap-3 p-3 pl-5"
        >
          <p className="grow font-semibold text-sm">{`${checkedTickets.length} selected`}</p>
          <Button variant="ghost" onClick={() => setCheckedIds([])}>
            Clear selection
          </Button>
          <Button onClick={() => setEditedIds(checkedTickets.map(({ id }) => id))}>
            Assign or prioritize
          </Button>
        </Card>
      )}
      {editedIds && (
        <BulkEditDialog
          ticketIds={editedIds}
          onSaved={() => setCheckedIds([])}
          onClose={() => setEditedIds(undefined)}
        />
      )}
    </>
  );
}
