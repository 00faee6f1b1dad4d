import { useHouseholds } from '@foyer/api-client/households';
import {
  HOUSEHOLD_FILTERS,
  type HouseholdFilter,
  type HouseholdSummary,
  householdQuerySchema,
  MAX_HOUSEHOLD_SEARCH_LENGTH,
} from '@foyer/contracts/households';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import type { EmptyStateProps } from '@foyer/web-ui/empty-state';
import { FilterBar } from '@foyer/web-ui/filter-bar';
import { SearchField } from '@foyer/web-ui/search-field';
import { Select } from '@foyer/web-ui/select';
import type { TableColumn } from '@foyer/web-ui/table';
import { Building2, SearchX } from 'lucide-react';
import Link from 'next/link';
import { type ReactElement, useState } from 'react';
import { QueryTable } from '../../components/query-table';
import { useCommunity, useHasPermission } from '../portal/community-context';
import { UnitStatusChip } from './join-status-chip';
import { formatNameWithDates } from './person-labels';

const FILTER_LABELS: Record<HouseholdFilter, string> = {
  all: 'All units',
  joined: 'Someone has joined',
  not_joined: 'Someone hasn’t joined',
  vacant: 'Vacant',
};

function ResidentNames({ residents }: Pick<HouseholdSummary, 'residents'>): string {
  const { timezone } = useCommunity();
  return residents.map((resident) => formatNameWithDates(resident, timezone)).join(', ');
}

const COLUMNS: TableColumn<HouseholdSummary>[] = [
  { header: 'Unit', stackedAs: 'title', className: 'w-1/4', renderCell: formatUnitName },
  { header: 'Floor', stackedAs: 'hidden', className: 'w-24', renderCell: (unit) => unit.floor },
  {
    header: 'Residents',
    renderCell: (unit) => <ResidentNames residents={unit.residents} />,
  },
  {
    header: 'Status',
    stackedAs: 'status',
    className: 'w-36',
    renderCell: (unit) => <UnitStatusChip statuses={unit.residents.map(({ status }) => status)} />,
  },
];

const NO_MATCHES: EmptyStateProps = {
  icon: SearchX,
  title: 'No matching units',
  message: 'Try another unit, name, email or phone number, or show all units.',
};
const NO_UNITS: EmptyStateProps = {
  icon: Building2,
  title: 'No units yet',
  message: 'They appear here once a manager adds them.',
};
const NO_UNITS_WITH_IMPORT: EmptyStateProps = {
  ...NO_UNITS,
  message: 'Import the roster from your property system, or add units one by one.',
  action: (
    <Link href="/manage/import" className={getButtonClasses()}>
      Import a roster
    </Link>
  ),
};

export function UnitsTable({
  onSelect,
}: {
  onSelect: (unit: HouseholdSummary) => void;
}): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<HouseholdFilter>('all');
  const query = useHouseholds(useCommunity().id, { search: searchText, filter });
  const noUnitsState = useHasPermission('rosters.import') ? NO_UNITS_WITH_IMPORT : NO_UNITS;

  return (
    <>
      <FilterBar>
        <SearchField
          label="Search units and residents"
          placeholder="Unit, name, email or phone"
          maxLength={MAX_HOUSEHOLD_SEARCH_LENGTH}
          onSearch={setSearchText}
        />
        <Select
          label="Show"
          isLabelHidden
          options={HOUSEHOLD_FILTERS.map((value) => ({ value, label: FILTER_LABELS[value] }))}
          value={filter}
          onChange={(event) =>
            setFilter(householdQuerySchema.shape.filter.parse(event.target.value))
          }
        />
      </FilterBar>
      <QueryTable
        label="Units"
        query={query}
        columns={COLUMNS}
        empty={searchText || filter !== 'all' ? NO_MATCHES : noUnitsState}
        onRowSelect={onSelect}
      />
    </>
  );
}
