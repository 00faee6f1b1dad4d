import { useResidentBalances } from '@foyer/api-client/points';
import { getResidentName } from '@foyer/contracts/perk-text';
import type { BalanceSort } from '@foyer/contracts/points';
import { BALANCE_SORTS, formatPoints } from '@foyer/contracts/points';
import { Button } from '@foyer/web-ui/button';
import { Coins } from 'lucide-react';
import type { ReactElement } from 'react';
import { FilterBar, SortSelect } from '../../components/filter-bar';
import { QueryTable } from '../../components/query-table';
import { setSearchParam, useEnumSearchParam, useSearchParam } from '../../components/search-params';
import { formatCount } from '../../components/text-format';
import { ResidentUnitLink } from '../perks/perk-cells';
import { NO_MATCHES, PerkSearchFilter } from '../perks/perk-search';
import { useCommunity } from '../portal/community-context';
import { PersonLink } from '../portal/portal-link';
import { AdjustmentDialog } from './adjustment-dialog';

const SORT_LABELS: Record<BalanceSort, string> = {
  unit: 'By unit',
  highest_balance: 'Highest balance first',
};

const EMPTY_STATE = {
  icon: Coins,
  title: 'No residents yet',
  message: 'Their balances appear here once they join.',
};

export function BalancesTable(): ReactElement {
  const search = useSearchParam('search');
  const sort = useEnumSearchParam('sort', BALANCE_SORTS);
  const selectedId = useSearchParam('resident');
  const balancesQuery = useResidentBalances(useCommunity().id, { search, sort });
  return (
    <>
      <FilterBar>
        <PerkSearchFilter placeholder="Name or unit" />
        <SortSelect value={sort} labels={SORT_LABELS} />
      </FilterBar>
      <QueryTable
        label="Balances"
        query={balancesQuery}
        totalLabel={formatCount(balancesQuery.totalCount, 'resident')}
        empty={search ? NO_MATCHES : EMPTY_STATE}
        columns={[
          {
            header: 'Resident',
            stackedAs: 'title',
            renderCell: (resident) => (
              <PersonLink id={resident.id} name={getResidentName(resident)} />
            ),
          },
          { header: 'Unit', renderCell: (resident) => <ResidentUnitLink resident={resident} /> },
          { header: 'Balance', renderCell: (resident) => formatPoints(resident.pointsBalance) },
          {
            header: 'Actions',
            isHeaderHidden: true,
            stackedAs: 'status',
            className: 'text-right',
            renderCell: (resident) => (
              <Button
                variant="secondary"
                aria-label={`Adjust the points of ${getResidentName(resident)}`}
                onClick={() => setSearchParam('resident', resident.id)}
              >
                Adjust
              </Button>
            ),
          },
        ]}
      />
      {selectedId && (
        <AdjustmentDialog
          membershipId={selectedId}
          listedRow={balancesQuery.data?.find(({ id }) => id === selectedId)}
          onClose={() => setSearchParam('resident', '')}
        />
      )}
    </>
  );
}
