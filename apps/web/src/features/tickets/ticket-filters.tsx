import { useTicketAssignees } from '@foyer/api-client/tickets';
import {
  TICKET_CATEGORY_OPTIONS,
  TICKET_PRIORITY_OPTIONS,
  TICKET_STATE_LABELS,
} from '@foyer/contracts/ticket-labels';
import { TICKET_STATES } from '@foyer/contracts/ticket-states';
import {
  MAX_TICKET_SEARCH_LENGTH,
  type TicketFilter,
  ticketFilterSchema,
} from '@foyer/contracts/tickets';
import { Button } from '@foyer/web-ui/button';
import { useSearchParams } from 'next/navigation';
import type { ReactElement } from 'react';
import { FilterBar, SearchFilter, SelectFilter } from '../../components/filter-bar';
import { toRecordOption } from '../../components/options';
import { setSearchParam } from '../../components/search-params';
import { useCommunity, useHasPermission } from '../portal/community-context';

const DEFAULT_FILTER: TicketFilter = { state: 'open', sort: 'priority' };
const ALL_STATES = 'all';

const STATE_OPTIONS = [
  { value: 'open', label: 'Open' },
  ...TICKET_STATES.map((value) => ({ value, label: TICKET_STATE_LABELS[value] })),
  { value: ALL_STATES, label: 'All states' },
];

const SORT_OPTIONS = [
  { value: 'priority', label: 'Urgent first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'newest', label: 'Newest first' },
];

/** Reads the filter from the URL. An invalid one gives the default. */
export function useTicketFilter(): TicketFilter {
  const { state = DEFAULT_FILTER.state, ...values } = Object.fromEntries(useSearchParams());
  const input = { ...DEFAULT_FILTER, ...values, state: state === ALL_STATES ? undefined : state };
  return ticketFilterSchema.safeParse(input).data ?? DEFAULT_FILTER;
}

function AssigneeFilter({ value }: { value: string | undefined }): ReactElement {
  const { data: assignees = [] } = useTicketAssignees(useCommunity().id);
  const options = [
    { value: '', label: 'Anyone' },
    { value: 'me', label: 'Me' },
    { value: 'none', label: 'Nobody' },
    ...assignees.map(toRecordOption),
  ];
  return <SelectFilter name="assignee" label="Assigned to" value={value} options={options} />;
}

export function TicketFilters({ filter }: { filter: TicketFilter }): ReactElement {
  const canWorkTickets = useHasPermission('tickets.work');
  const showsOwnWork = filter.assignee === 'me';
  return (
    <FilterBar>
      <SearchFilter
        label="Search tickets"
        placeholder="Unit, name or description"
        maxLength={MAX_TICKET_SEARCH_LENGTH}
      />
      {canWorkTickets && (
        <Button
          variant={showsOwnWork ? 'tonal' : 'secondary'}
          aria-pressed={showsOwnWork}
          onClick={() => setSearchParam('assignee', showsOwnWork ? '' : 'me')}
        >
          My work
        </Button>
      )}
      <div className="flex w-full flex-wrap gap-3 *:flex-1 *:basis-[10em]">
        <SelectFilter
          name="state"
          label="State"
          value={filter.state ?? ALL_STATES}
          options={STATE_OPTIONS}
        />
        {canWorkTickets && <AssigneeFilter value={filter.assignee} />}
        <SelectFilter
          name="priority"
          label="Priority"
          value={filter.priority}
          options={[{ value: '', label: 'Any priority' }, ...TICKET_PRIORITY_OPTIONS]}
        />
        <SelectFilter
          name="category"
          label="Category"
          value={filter.category}
          options={[{ value: '', label: 'Any category' }, ...TICKET_CATEGORY_OPTIONS]}
        />
        <SelectFilter name="sort" label="Sort" value={filter.sort} options={SORT_OPTIONS} />
      </div>
    </FilterBar>
  );
}
