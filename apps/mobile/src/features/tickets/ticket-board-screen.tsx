import { useTicketCounts, useTickets } from '@foyer/api-client/tickets';
import type { TicketState } from '@foyer/contracts/ticket-states';
import type { TicketCategory } from '@foyer/contracts/tickets';
import { ChipGroup, type ChoiceOption, PagedList } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { CATEGORY_OPTIONS, STATE_APPEARANCES } from './ticket-appearance';
import { BoardTicketCard } from './ticket-card';
import { TicketStateSelector } from './ticket-state-selector';

const FILTER_OPTIONS: ChoiceOption<TicketCategory | 'all'>[] = [
  { value: 'all', label: 'All' },
  ...CATEGORY_OPTIONS,
];

const EMPTY_TEXTS: Record<TicketState, { title: string; message: string }> = {
  submitted: { title: 'No new requests', message: 'Requests appear here as residents send them.' },
  assigned: { title: 'Nothing assigned', message: 'Open a submitted request to assign it.' },
  in_progress: { title: 'Nothing in progress', message: 'Open a request to start work on it.' },
  resolved: { title: 'Nothing resolved', message: 'Finished work stays here until you close it.' },
  closed: { title: 'Nothing closed', message: 'Close a resolved request to file it here.' },
  cancelled: { title: 'Nothing cancelled', message: 'Requests that residents withdraw stay here.' },
};

export function TicketBoardScreen(): ReactElement {
  const { communityId } = useCurrentMembership();
  const [state, setState] = useState<TicketState>('submitted');
  const [category, setCategory] = useState<TicketCategory>();
  const ticketsQuery = useTickets(communityId, { scope: 'community', state, category });
  const countsQuery = useTicketCounts(communityId, category);

  function refetchBoard(): Promise<unknown> {
    return Promise.all([ticketsQuery.refetch(), countsQuery.refetch()]);
  }

  return (
    <PagedList
      query={{ ...ticketsQuery, refetch: refetchBoard }}
      tabHeader={{ label: 'Maintenance', title: 'Tickets' }}
      header={
        <>
          <TicketStateSelector counts={countsQuery.data} value={state} onChange={setState} />
          <ChipGroup
            isScrollable
            options={FILTER_OPTIONS}
            value={category ?? 'all'}
            onChange={(value) => setCategory(value === 'all' ? undefined : value)}
          />
        </>
      }
      renderItem={(ticket) => <BoardTicketCard ticket={ticket} />}
      empty={{
        ...STATE_APPEARANCES[state],
        ...EMPTY_TEXTS[state],
        action: category && { label: 'Show all categories', onPress: () => setCategory(undefined) },
      }}
    />
  );
}
