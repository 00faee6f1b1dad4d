'use client';

import { useActiveKeys } from '@foyer/api-client/active-keys';
import { KEY_STATE_CHIPS } from '@foyer/contracts/key-state';
import { describeKeyLimits } from '@foyer/contracts/key-text';
import { formatDateTimeRange } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { PageHeader } from '@foyer/web-ui/page-header';
import { StateChip } from '@foyer/web-ui/state-chip';
import { KeyRound } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { QueryTable } from '../../components/query-table';
import { useCommunity } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';
import { KeyPanel } from './key-panel';

export function ActiveKeysPage(): ReactElement {
  const community = useCommunity();
  const keysQuery = useActiveKeys(community.id);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedKey = keysQuery.data?.find(({ id }) => id === selectedId);

  return (
    <>
      <PageHeader
        title="Active keys"
        description={`Keys that residents have shared. You can revoke one, but not see its link or PIN. ${formatTimeZoneNote(community.timezone)}`}
      />
      <QueryTable
        label="Active keys"
        query={keysQuery}
        empty={{
          icon: KeyRound,
          title: 'No active keys',
          message: 'When a resident shares a key from the app, it is listed here until it ends.',
        }}
        onRowSelect={(key) => setSelectedId(key.id)}
        columns={[
          { header: 'Guest', stackedAs: 'title', renderCell: (key) => key.holderName },
          {
            header: 'Shared by',

            renderCell: (key) => key.issuerName,
          },
          {
            header: 'Unit',

            renderCell: (key) =>
              formatUnitName({ label: key.unitLabel, building: key.unitBuilding }),
          },
          {
            header: 'Valid',
            stackedAs: 'line',
            className: '@3xl:min-w-52 text-balance',
            renderCell: (key) => (
              <>
                <p>{formatDateTimeRange(key, community.timezone)}</p>
                <p className="text-text-muted text-xs">{describeKeyLimits(key).join(' · ')}</p>
              </>
            ),
          },
          {
            header: 'Status',
            stackedAs: 'status',
            renderCell: ({ state }) => (
              <StateChip tone={KEY_STATE_CHIPS[state].tone}>
                {KEY_STATE_CHIPS[state].label}
              </StateChip>
            ),
          },
        ]}
      />
      {selectedKey && <KeyPanel sharedKey={selectedKey} onClose={() => setSelectedId(null)} />}
    </>
  );
}
