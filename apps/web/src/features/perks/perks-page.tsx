'use client';

import { PageHeader } from '@foyer/web-ui/page-header';
import { Tabs } from '@foyer/web-ui/tabs';
import type { ReactElement } from 'react';
import { clearSearchParams, setSearchParam, useSearchParam } from '../../components/search-params';
import { CouponsTable } from '../coupons/coupons-table';
import { BalancesTable } from '../points/balances-table';
import { useHasPermission } from '../portal/community-context';
import { ClaimsTable } from '../rewards/claims-table';
import { RewardsTable } from '../rewards/rewards-table';

const TABS = [
  { value: 'coupons', label: 'Coupons', content: <CouponsTable /> },
  { value: 'rewards', label: 'Rewards', content: <RewardsTable /> },
  { value: 'claims', label: 'Claims', content: <ClaimsTable /> },
  { value: 'points', label: 'Points', content: <BalancesTable /> },
];

function selectTab(tab: string): void {
  clearSearchParams();
  setSearchParam('tab', tab);
}

export function PerksPage(): ReactElement {
  const requestedTab = useSearchParam('tab');
  const tab = TABS.find(({ value }) => value === requestedTab)?.value ?? 'coupons';
  const canManagePerks = useHasPermission('perks.manage');
  return (
    <>
      <PageHeader
        title="Perks"
        description={
          canManagePerks
            ? 'Coupons, rewards and the points that residents earn and spend.'
            : 'The rewards that residents have claimed.'
        }
      />
      {canManagePerks ? (
        <Tabs label="Perks" tabs={TABS} value={tab} onValueChange={selectTab} />
      ) : (
        <ClaimsTable />
      )}
    </>
  );
}
