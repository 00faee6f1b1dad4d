'use client';

import { useActiveKeys } from '@foyer/api-client/active-keys';
import { MAX_NAME_LENGTH } from '@foyer/contracts/common';
import { PageHeader } from '@foyer/web-ui/page-header';
import { KeyRound, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { FilterBar, SearchFilter } from '../../components/filter-bar';
import { QueryTable } from '../../components/query-table';
import { setSearchParam, useSearchParam } from '../../components/search-params';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';
import { IssuerLink, KeyChip, KeyUnitLink } from './key-cells';
import { KeyPanel } from './key-panel';
import { KeyValidity } from './key-validity';

const NO_KEYS = {
  icon: KeyRound,
  title: 'No active keys',
  message: 'When a resident shares a key from the app, it is listed here until it ends.',
};

const NO_MATCHES = {
  icon: SearchX,
  title: 'No key matches',
  message: 'Try part of a name, or a unit.',
};

export function ActiveKeysPage(): ReactElement {
  const community = useCommunity();
  const search = useSearchParam('search');
  const selectedId = useSearchParam('key');
  const keysQuery = useActiveKeys(community.id, search);
  const selectedKey = keysQuery.data?.find(({ id }) => id === selectedId);

  return (
    <>
      <PageHeader
        title="Active keys"
        description={`Keys that residents have shared. You can revoke one, but not see its link or PIN. ${formatTimeZoneNote(community.timezone)}`}
      />
      <FilterBar>
        <SearchFilter
          label="Search keys"
          placeholder="Guest, resident or unit"
          maxLength={MAX_NAME_LENGTH}
        />
      </FilterBar>
      <QueryTable
        label="Active keys"
        query={keysQuery}
        totalLabel={formatCount(keysQuery.totalCount, 'key')}
        empty={search ? NO_MATCHES : NO_KEYS}
        onRowSelect={(key) => setSearchParam('key', key.id)}
        columns={[
          { header: 'Guest', stackedAs: 'title', renderCell: (key) => key.holderName },
          { header: 'Shared by', renderCell: (key) => <IssuerLink sharedKey={key} /> },
          { header: 'Unit', renderCell: (key) => <KeyUnitLink sharedKey={key} /> },
          {
            header: 'Valid',
            stackedAs: 'line',
            className: '@3xl:min-w-52 text-balance',
            renderCell: (key) => <KeyValidity sharedKey={key} />,
          },
          {
            header: 'Status',
            stackedAs: 'status',
            renderCell: (key) => <KeyChip sharedKey={key} />,
          },
        ]}
      />
      {selectedKey && (
        <KeyPanel sharedKey={selectedKey} onClose={() => setSearchParam('key', '')} />
      )}
    </>
  );
}
