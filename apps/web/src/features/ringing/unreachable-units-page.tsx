'use client';

import { useUnreachableUnits } from '@foyer/api-client/ring-settings';
import { MAX_NAME_LENGTH } from '@foyer/contracts/common';
import type { UnreachableUnit } from '@foyer/contracts/ring-settings';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { EmptyCard } from '@foyer/web-ui/empty-state';
import { PageHeader } from '@foyer/web-ui/page-header';
import { Table } from '@foyer/web-ui/table';
import { PhoneCall } from 'lucide-react';
import type { ReactElement } from 'react';
import { FilterBar, SearchFilter } from '../../components/filter-bar';
import { QueryView } from '../../components/query-view';
import { useSearchParam } from '../../components/search-params';
import { useCommunity } from '../portal/community-context';
import { UnitLink } from '../portal/portal-link';

const MAX_ROW_COUNT = 200;

function UnitsTable({ units }: { units: UnreachableUnit[] }): ReactElement {
  const searchText = useSearchParam('search');
  const rows = units
    .filter((unit) => formatUnitName(unit).toLowerCase().includes(searchText.toLowerCase()))
    .slice(0, MAX_ROW_COUNT);

  return (
    <>
      <FilterBar>
        <SearchFilter
          label="Search units"
          placeholder="Building or unit"
          maxLength={MAX_NAME_LENGTH}
        />
        <p role="status" className="self-center text-sm text-text-muted">
          Showing {rows.length} of {units.length}
        </p>
      </FilterBar>
      <Table
        label="Unreachable units"
        rows={rows}
        getRowKey={(unit) => unit.id}
        columns={[
          { header: 'Unit', stackedAs: 'title', renderCell: (unit) => <UnitLink unit={unit} /> },
          {
            header: 'Why',
            stackedAs: 'line',
            renderCell: ({ residentCount }) =>
              residentCount === 0
                ? 'It is vacant, or nobody has joined'
                : 'No app, link or telephone rings',
          },
          {
            header: 'What to do',
            stackedAs: 'line',
            renderCell: ({ residentCount }) =>
              residentCount === 0
                ? 'Invite its residents, or add them with a telephone number'
                : 'Ask them to check Visitor calls in the app’s Settings, or add a telephone number',
          },
        ]}
      />
    </>
  );
}

export function UnreachableUnitsPage(): ReactElement {
  const unitsQuery = useUnreachableUnits(useCommunity().id);

  return (
    <>
      <PageHeader
        title="Unreachable units"
        description="A visitor who calls one of these units from a kiosk reaches nobody."
      />
      <QueryView query={unitsQuery}>
        {(units) =>
          units.length > 0 ? (
            <UnitsTable units={units} />
          ) : (
            <EmptyCard
              icon={PhoneCall}
              title="Every unit can be reached"
              message="Each has a resident who gets calls in the app, by a link or by telephone."
            />
          )
        }
      </QueryView>
    </>
  );
}
