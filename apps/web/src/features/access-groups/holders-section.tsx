import { useAccessHolders } from '@foyer/api-client/access-groups';
import type { AccessGroup, AccessHolder } from '@foyer/contracts/access-groups';
import { PageSection } from '@foyer/web-ui/page-section';
import { SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { SearchFilter } from '../../components/filter-bar';
import { QueryTable } from '../../components/query-table';
import { setSearchParam, useSearchParam } from '../../components/search-params';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';
import { UnitLink } from '../portal/portal-link';
import { EntitlementsPanel } from './entitlements-panel';
import { HOLDER_SEARCH_PROPS } from './group-labels';

const EMPTY_RESULT = {
  icon: SearchX,
  title: 'Nobody matches',
  message: 'Try part of a name, a unit or a building.',
};

export function HoldersSection({ groups }: { groups: AccessGroup[] }): ReactElement {
  const search = useSearchParam('search');
  const selectedId = useSearchParam('person');
  const holdersQuery = useAccessHolders(useCommunity().id, { search });

  function formatGroupNames({ groupIds }: AccessHolder): string {
    return groups
      .filter(({ id }) => groupIds.includes(id))
      .map(({ name }) => name)
      .join(', ');
  }

  return (
    <PageSection title="Who can open what">
      <SearchFilter {...HOLDER_SEARCH_PROPS} />
      <QueryTable
        label="People"
        query={holdersQuery}
        totalLabel={formatCount(holdersQuery.totalCount, 'person', 'people')}
        empty={EMPTY_RESULT}
        columns={[
          {
            header: 'Name',
            stackedAs: 'title',
            className: 'w-1/3',
            renderCell: (holder) => holder.displayName,
          },
          {
            header: 'Unit',
            className: 'w-1/3',
            renderCell: ({ unit }) => (unit ? <UnitLink unit={unit} /> : 'Staff'),
          },
          { header: 'Groups', renderCell: formatGroupNames },
        ]}
        onRowSelect={({ id }) => setSearchParam('person', id)}
      />
      {selectedId && (
        <EntitlementsPanel membershipId={selectedId} onClose={() => setSearchParam('person', '')} />
      )}
    </PageSection>
  );
}
