import { useHouseholds } from '@foyer/api-client/households';
import {
  HOUSEHOLD_FILTERS,
  type HouseholdFilter,
  type HouseholdSummary,
  MAX_HOUSEHOLD_SEARCH_LENGTH,
} from '@foyer/contracts/households';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import type { EmptyStateProps } from '@foyer/web-ui/empty-state';
import type { TableColumn } from '@foyer/web-ui/table';
import { Building2, SearchX } from 'lucide-react';
import Link from 'next/link';
import type { ReactElement } from 'react';
import { FilterBar, SearchFilter, SelectFilter } from '../../components/filter-bar';
import { toOptions } from '../../components/options';
import { QueryTable } from '../../components/query-table';
import { useEnumSearchParam, useSearchParam } from '../../components/search-params';
import { formatCount } from '../../components/text-format';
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
  const search = useSearchParam('search');
  const filter = useEnumSearchParam('filter', HOUSEHOLD_FILTERS);
  const query = useHouseholds(useCommunity().id, { search, filter });
  const noUnitsState = useHasPermission('rosters.import') ? NO_UNITS_WITH_IMPORT : NO_UNITS;

  return (
    <>
      <FilterBar>
        <SearchFilter
          label="Search units and residents"
          placeholder="Unit, name, email or phone"
          maxLength={MAX_HOUSEHOLD_SEARCH_LENGTH}
        />
        <SelectFilter
          name="filter"
          label="Show"
          isLabelHidden
          value={filter}
          options={toOptions(FILTER_LABELS)}
        />
      </FilterBar>
      <QueryTable
        label="Units"
        query={query}
        columns={COLUMNS}
        totalLabel={formatCount(query.totalCount, 'unit')}
        empty={search || filter !== 'all' ? NO_MATCHES : noUnitsState}
        onRowSelect={onSelect}
      />
    </>
  );
}
