'use client';

import { useDoors } from '@foyer/api-client/doors';
import { usePasses } from '@foyer/api-client/passes';
import { MAX_NAME_LENGTH } from '@foyer/contracts/common';
import { canIssuePassFor } from '@foyer/contracts/door-access';
import { PASS_PRESETS } from '@foyer/contracts/pass-presets';
import type { PassScope, PassSort } from '@foyer/contracts/passes';
import { PASS_SCOPES, PASS_SORTS } from '@foyer/contracts/passes';
import { PageHeader } from '@foyer/web-ui/page-header';
import { IdCard, Plus, SearchX } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { FilterBar, SearchFilter, SelectFilter, SortSelect } from '../../components/filter-bar';
import { toOptions } from '../../components/options';
import { QueryTable } from '../../components/query-table';
import { setSearchParam, useEnumSearchParam } from '../../components/search-params';
import { formatCount } from '../../components/text-format';
import { KeyValidity } from '../active-keys/key-validity';
import { useMembership } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';
import { IssuePassDialog } from './issue-pass-dialog';
import { PassChip } from './pass-chip';
import { PassPanel } from './pass-panel';

const SCOPE_LABELS: Record<PassScope, string> = { all: 'Valid and ended', valid: 'Valid only' };

const SORT_LABELS: Record<PassSort, string> = {
  latest_end: 'Latest end first',
  earliest_end: 'Earliest end first',
  newest: 'Newest first',
  holder: 'By holder',
};

const NO_PASSES = {
  icon: IdCard,
  title: 'No passes yet',
  message: 'Issue one to the mail carrier, a vendor, a tour or a locked-out resident.',
};
const NO_MATCHES = {
  icon: SearchX,
  title: 'No pass matches',
  message: 'Try part of the holder’s name, or show ended passes too.',
};

function selectPass(passId: string): void {
  setSearchParam('passId', passId);
}

export function PassesPage(): ReactElement {
  const membership = useMembership();
  const { id: communityId, timezone } = membership.community;
  const { search, passId } = Object.fromEntries(useSearchParams());
  const scope = useEnumSearchParam('scope', PASS_SCOPES);
  const sort = useEnumSearchParam('sort', PASS_SORTS);
  const passesQuery = usePasses(communityId, { search, scope, sort });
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
        <SearchFilter
          label="Search passes"
          placeholder="Search by holder"
          maxLength={MAX_NAME_LENGTH}
        />
        <SelectFilter
          name="scope"
          label="Show"
          isLabelHidden
          value={scope}
          options={toOptions(SCOPE_LABELS)}
        />
        <SortSelect value={sort} labels={SORT_LABELS} />
      </FilterBar>
      <QueryTable
        label="Passes"
        query={passesQuery}
        totalLabel={formatCount(passesQuery.totalCount, 'pass', 'passes')}
        empty={search || scope !== 'all' ? NO_MATCHES : NO_PASSES}
        onRowSelect={(pass) => selectPass(pass.id)}
        columns={[
          { header: 'Holder', stackedAs: 'title', renderCell: (pass) => pass.holderName },
          { header: 'Kind', renderCell: (pass) => PASS_PRESETS[pass.purpose].label },
          {
            header: 'Valid',
            stackedAs: 'line',
            className: '@3xl:min-w-52 text-balance',
            renderCell: (pass) => <KeyValidity sharedKey={pass} />,
          },
          { header: 'Status', stackedAs: 'status', renderCell: (pass) => <PassChip pass={pass} /> },
        ]}
      />
      {passId && <PassPanel passId={passId} onClose={() => selectPass('')} />}
    </>
  );
}
