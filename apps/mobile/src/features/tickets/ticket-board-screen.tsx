import { useTicketCounts, useTickets } from '@foyer/api-client/tickets';
import { TICKET_PRIORITY_OPTIONS } from '@foyer/contracts/ticket-labels';
import { isTicketOpen, type TicketState } from '@foyer/contracts/ticket-states';
import {
  MAX_TICKET_SEARCH_LENGTH,
  type TicketCategory,
  type TicketPriority,
} from '@foyer/contracts/tickets';
import {
  Button,
  ChipGroup,
  type ChoiceOption,
  type EmptyStateProps,
  PagedList,
} from '@foyer/mobile-ui';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { SearchField } from '../../forms/search-field';
import {
  SegmentedTabScreen,
  type SegmentLayout,
  type Segments,
} from '../../navigation/segmented-tab-screen';
import { useCurrentMembership, useHasStaffPermission } from '../memberships/current-membership';
import { listCategoryOptions, STATE_ICONS } from './ticket-appearance';
import { BoardTicketCard } from './ticket-card';
import { TicketStateSelector } from './ticket-state-selector';

const ALL_CATEGORIES_OPTION: ChoiceOption<'all'> = { value: 'all', label: 'All' };

const EMPTY_TEXTS: Record<TicketState, { title: string; message: string }> = {
  submitted: { title: 'No new requests', message: 'Requests appear here as residents send them.' },
  assigned: { title: 'Nothing assigned', message: 'Open a submitted request to assign it.' },
  in_progress: { title: 'Nothing in progress', message: 'Open a request to start work on it.' },
  resolved: { title: 'Nothing resolved', message: 'Finished work stays here until you close it.' },
  closed: { title: 'Nothing closed', message: 'Close a resolved request to file it here.' },
  cancelled: {
    title: 'Nothing cancelled',
    message: 'Withdrawn requests and duplicates stay here.',
  },
};

const PRIORITY_FILTER_OPTIONS: ChoiceOption<TicketPriority | 'any'>[] = [
  { value: 'any', label: 'Any priority' },
  ...TICKET_PRIORITY_OPTIONS,
];

const NO_MATCHES: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matching tickets',
  message: 'Try other words or filters.',
};

function NewTicketButton(): ReactElement | null {
  if (!useHasStaffPermission('tickets.submit_as_staff')) return null;
  return <Button size="small" label="New ticket" onPress={() => router.navigate('/new-ticket')} />;
}

function CommunityTicketList({ tabHeader, header }: SegmentLayout): ReactElement {
  const { communityId } = useCurrentMembership();
  const [state, setState] = useState<TicketState>('submitted');
  const [category, setCategory] = useState<TicketCategory>();
  const [priority, setPriority] = useState<TicketPriority>();
  const [search, setSearch] = useState('');
  const filter = { category, priority, search: search || undefined };
  const sort = isTicketOpen({ state }) ? 'priority' : 'newest';
  const ticketsQuery = useTickets(communityId, { ...filter, state, sort });
  const countsQuery = useTicketCounts(communityId, filter);

  function refetchBoard(): Promise<unknown> {
    return Promise.all([ticketsQuery.refetch(), countsQuery.refetch()]);
  }

  return (
    <PagedList
      query={{ ...ticketsQuery, refetch: refetchBoard }}
      tabHeader={{ ...tabHeader, action: <NewTicketButton /> }}
      header={
        <>
          {header}
          <SearchField
            label="Search tickets"
            maxLength={MAX_TICKET_SEARCH_LENGTH}
            onSearch={setSearch}
          />
          <TicketStateSelector counts={countsQuery.data} value={state} onChange={setState} />
          <ChipGroup
            isScrollable
            options={[ALL_CATEGORIES_OPTION, ...listCategoryOptions()]}
            value={category ?? 'all'}
            onChange={(value) => setCategory(value === 'all' ? undefined : value)}
          />
          <ChipGroup
            isScrollable
            options={PRIORITY_FILTER_OPTIONS}
            value={priority ?? 'any'}
            onChange={(value) => setPriority(value === 'any' ? undefined : value)}
          />
        </>
      }
      renderItem={(ticket) => <BoardTicketCard ticket={ticket} />}
      empty={
        category || priority || search
          ? NO_MATCHES
          : { icon: STATE_ICONS[state], ...EMPTY_TEXTS[state] }
      }
    />
  );
}

function AssignedTicketList({ tabHeader, header }: SegmentLayout): ReactElement {
  const ticketsQuery = useTickets(useCurrentMembership().communityId, {
    assignee: 'me',
    state: 'open',
    sort: 'priority',
  });
  return (
    <PagedList
      query={ticketsQuery}
      tabHeader={{ ...tabHeader, action: <NewTicketButton /> }}
      header={header}
      renderItem={(ticket) => <BoardTicketCard ticket={ticket} />}
      empty={{
        icon: 'checkmark-done-outline',
        title: 'Nothing assigned to you',
        message: 'Open a ticket to take it on.',
      }}
    />
  );
}

/** For staff who file tickets but do not work on them. */
function FiledTicketList(): ReactElement {
  const ticketsQuery = useTickets(useCurrentMembership().communityId, {});
  return (
    <PagedList
      query={ticketsQuery}
      tabHeader={{ label: 'Filed by you', title: 'Tickets', action: <NewTicketButton /> }}
      renderItem={(ticket) => <BoardTicketCard ticket={ticket} />}
      empty={{
        icon: 'construct-outline',
        title: 'No tickets yet',
        message: 'File one for a common area or a unit, and follow its progress here.',
      }}
    />
  );
}

const SEGMENTS: Segments = [
  { value: 'all', label: 'All tickets', List: CommunityTicketList },
  { value: 'assigned', label: 'My work', List: AssignedTicketList },
];

export function TicketBoardScreen(): ReactElement {
  if (!useHasStaffPermission('tickets.work')) return <FiledTicketList />;
  return <SegmentedTabScreen label="Maintenance" title="Tickets" segments={SEGMENTS} />;
}
