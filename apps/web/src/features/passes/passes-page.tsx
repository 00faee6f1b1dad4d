'use client';

import { useDoors } from '@foyer/api-client/doors';
import { usePasses } from '@foyer/api-client/passes';
import { MAX_NAME_LENGTH } from '@foyer/contracts/common';
import { canIssuePassFor } from '@foyer/contracts/door-access';
import { describeKeyLimits } from '@foyer/contracts/key-text';
import { PASS_PRESETS } from '@foyer/contracts/pass-presets';
import { formatDateTimeRange } from '@foyer/contracts/time-format';
import { FilterBar } from '@foyer/web-ui/filter-bar';
import { PageHeader } from '@foyer/web-ui/page-header';
import { SearchField } from '@foyer/web-ui/search-field';
import { IdCard, Plus, SearchX } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { QueryTable } from '../../components/query-table';
import { setSearchParam } from '../../components/search-params';
import { formatNumber } from '../../components/text-format';
import { useMembership } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';
import { IssuePassDialog } from './issue-pass-dialog';
import { PassChip } from './pass-chip';
import { PassPanel } from './pass-panel';

const NO_PASSES = {
  icon: IdCard,
  title: 'No passes yet',
  message: 'Issue one to the mail carrier, a vendor, a tour or a locked-out resident.',
};
const NO_MATCHES = {
  icon: SearchX,
  title: 'No pass matches',
  message: 'Try part of the holder’s name.',
};

function selectPass(passId: string): void {
  setSearchParam('passId', passId);
}

export function PassesPage(): ReactElement {
  const membership = useMembership();
  const { id: communityId, timezone } = membership.community;
  const { search, passId } = Object.fromEntries(useSearchParams());
  const passesQuery = usePasses(communityId, search);
  const { totalCount } = passesQuery;
  const doorsQuery = useDoors(communityId);
  const doors = doorsQuery.data?.filter((door) => canIssuePassFor(membership, door)) ?? [];

  return (
    <>
      <PageHeader
        title="Passes"
        description={`A link and a PIN that belong to the community, for up to a year. ${formatTimeZoneNote(timezone)}`}
        actions={
          <DialogButton
            variant="primary"
            icon={<Plus aria-hidden />}
            disabled={!doorsQuery.data}
            renderDialog={(onClose) => (
              <IssuePassDialog doors={doors} onIssued={selectPass} onClose={onClose} />
            )}
          >
            Issue a pass
          </DialogButton>
        }
      />
      <FilterBar>
        <SearchField
          label="Search passes"
          placeholder="Search by holder"
          maxLength={MAX_NAME_LENGTH}
          defaultValue={search}
          onSearch={(text) => setSearchParam('search', text)}
        />
      </FilterBar>
      <QueryTable
        label="Passes"
        query={passesQuery}
        totalLabel={totalCount === 1 ? '1 pass' : `${formatNumber(totalCount)} passes`}
        empty={search ? NO_MATCHES : NO_PASSES}
        onRowSelect={(pass) => selectPass(pass.id)}
        columns={[
          { header: 'Holder', stackedAs: 'title', renderCell: (pass) => pass.holderName },
          { header: 'Kind', renderCell: (pass) => PASS_PRESETS[pass.purpose].label },
          {
            header: 'Valid',
            stackedAs: 'line',
            className: '@3xl:min-w-52 text-balance',
            renderCell: (pass) => (
              <>
                <p>{formatDateTimeRange(pass, timezone)}</p>
                <p className="text-text-muted text-xs">{describeKeyLimits(pass).join(' · ')}</p>
              </>
            ),
          },
          { header: 'Status', stackedAs: 'status', renderCell: (pass) => <PassChip pass={pass} /> },
        ]}
      />
      {passId && <PassPanel passId={passId} doors={doors} onClose={() => selectPass('')} />}
    </>
  );
}
