import { useResidentBalances } from '@foyer/api-client/points';
import { getResidentName } from '@foyer/contracts/perk-text';
import { formatPoints } from '@foyer/contracts/points';
import { Coins } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { QueryTable } from '../../components/query-table';
import { formatCount } from '../../components/text-format';
import { ResidentUnitLink } from '../perks/perk-cells';
import { NO_MATCHES, PerkSearchBar, usePerkSearch } from '../perks/perk-search';
import { useCommunity } from '../portal/community-context';
import { PersonLink } from '../portal/portal-link';
import { AdjustmentDialog } from './adjustment-dialog';

const EMPTY_STATE = {
  icon: Coins,
  title: 'No residents yet',
  message: 'Their balances appear here once they join.',
};

export function BalancesTable(): ReactElement {
  const search = usePerkSearch();
  const balancesQuery = useResidentBalances(useCommunity().id, search);
  return (
    <>
      <PerkSearchBar placeholder="Name or unit" />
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
              <DialogButton
                aria-label={`Adjust the points of ${getResidentName(resident)}`}
                renderDialog={(onClose) => (
                  <AdjustmentDialog resident={resident} onClose={onClose} />
                )}
              >
                Adjust
              </DialogButton>
            ),
          },
        ]}
      />
    </>
  );
}
