import { useAccessHolders } from '@foyer/api-client/access-groups';
import type { AccessGroup, AccessHolder } from '@foyer/contracts/access-groups';
import { PageSection } from '@foyer/web-ui/page-section';
import { SearchX } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { QueryTable } from '../../components/query-table';
import { useCommunity } from '../portal/community-context';
import { EntitlementsPanel } from './entitlements-panel';
import { formatHolderUnit } from './group-labels';
import { HolderSearchField } from './holder-search-field';

const EMPTY_RESULT = {
  icon: SearchX,
  title: 'Nobody matches',
  message: 'Try part of a name, a unit or a building.',
};

export function HoldersSection({ groups }: { groups: AccessGroup[] }): ReactElement {
  const [search, setSearch] = useState('');
  const [selectedHolder, setSelectedHolder] = useState<AccessHolder | null>(null);
  const holdersQuery = useAccessHolders(useCommunity().id, { search });

  function formatGroupNames({ groupIds }: AccessHolder): string {
    return groups
      .filter(({ id }) => groupIds.includes(id))
      .map(({ name }) => name)
      .join(', ');
  }

  return (
    <PageSection title="Who can open what">
      <HolderSearchField onSearch={setSearch} />
      <QueryTable
        label="People"
        query={holdersQuery}
        empty={EMPTY_RESULT}
        columns={[
          {
            header: 'Name',
            stackedAs: 'title',
            className: 'w-1/3',
            renderCell: (holder) => holder.displayName,
          },
          { header: 'Unit', className: 'w-1/3', renderCell: formatHolderUnit },
          { header: 'Groups', renderCell: formatGroupNames },
        ]}
        onRowSelect={setSelectedHolder}
      />
      {selectedHolder && (
        <EntitlementsPanel holder={selectedHolder} onClose={() => setSelectedHolder(null)} />
      )}
    </PageSection>
  );
}
