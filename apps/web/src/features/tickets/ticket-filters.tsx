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
import { FilterBar } from '@foyer/web-ui/filter-bar';
import { SearchField } from '@foyer/web-ui/search-field';
import { Select } from '@foyer/web-ui/select';
import { useSearchParams } from 'next/navigation';
import type { ReactElement } from 'react';
import { FilterForm } from '../../components/filter-form';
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

interface FilterSelectProps {
  name: keyof TicketFilter;
  label: string;
  value: string | undefined;
  options: { value: string; label: string }[];
}

function FilterSelect({ name, value = '', ...selectProps }: FilterSelectProps): ReactElement {
  return (
    <Select
      {...selectProps}
      className="flex-1 basis-[10em]"
      value={value}
      onChange={(event) => setSearchParam(name, event.target.value)}
    />
  );
}

function AssigneeFilter({ value }: { value: string | undefined }): ReactElement {
  const { data: assignees = [] } = useTicketAssignees(useCommunity().id);
  const options = [
    { value: '', label: 'Anyone' },
    { value: 'me', label: 'Me' },
    { value: 'none', label: 'Nobody' },
    ...assignees.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <FilterSelect name="assignee" label="Assigned to" value={value} options={options} />;
}

export function TicketFilters({ filter }: { filter: TicketFilter }): ReactElement {
  const canWorkTickets = useHasPermission('tickets.work');
  const showsOwnWork = filter.assignee === 'me';
  return (
    <FilterForm>
      <FilterBar>
        <SearchField
          label="Search tickets"
          placeholder="Unit, name or description"
          maxLength={MAX_TICKET_SEARCH_LENGTH}
          defaultValue={filter.search}
          onSearch={(search) => setSearchParam('search', search)}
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
        <div className="flex w-full flex-wrap gap-3">
          <FilterSelect
            name="state"
            label="State"
            value={filter.state ?? ALL_STATES}
            options={STATE_OPTIONS}
          />
          {canWorkTickets && <AssigneeFilter value={filter.assignee} />}
          <FilterSelect
            name="priority"
            label="Priority"
            value={filter.priority}
            options={[{ value: '', label: 'Any priority' }, ...TICKET_PRIORITY_OPTIONS]}
          />
          <FilterSelect
            name="category"
            label="Category"
            value={filter.category}
            options={[{ value: '', label: 'Any category' }, ...TICKET_CATEGORY_OPTIONS]}
          />
          <FilterSelect name="sort" label="Sort" value={filter.sort} options={SORT_OPTIONS} />
        </div>
      </FilterBar>
    </FilterForm>
  );
}
