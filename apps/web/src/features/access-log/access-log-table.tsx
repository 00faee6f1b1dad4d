import { useAccessLog } from '@foyer/api-client/access-log';
import {
  type AccessLogEntry,
  type AccessLogFilter,
  isHoldMethod,
} from '@foyer/contracts/access-events';
import {
  ACCESS_RESULT_LABELS,
  describeAccessMethod,
  describeAccessOutcome,
  describeRelayStatus,
  getEntryPersonName,
} from '@foyer/contracts/access-log-text';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Button } from '@foyer/web-ui/button';
import { StateChip } from '@foyer/web-ui/state-chip';
import { Camera, ScrollText, SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { QueryTable } from '../../components/query-table';
import { setSearchParam, useSearchParam } from '../../components/search-params';
import { VisitPhotoDialog } from '../entry-photos/visit-photo-dialog';
import { formatLogTotal } from '../logs/format-log-total';
import { hasFilterValues } from '../logs/use-log-filter';
import { useCommunity } from '../portal/community-context';
import { DeviceLink, PersonLink, UnitLink } from '../portal/portal-link';

const EMPTY_LOG = {
  icon: ScrollText,
  title: 'No entries yet',
  message: 'Every attempt to open a door will be listed here, whether it was allowed or not.',
};

const EMPTY_RESULT = {
  icon: SearchX,
  title: 'No entries match',
  message: 'Try a longer time range, or clear the filters.',
};

function getGrantTone({ method, relayStatus }: AccessLogEntry): 'neutral' | 'success' | 'warning' {
  if (method === 'hold_end') return 'neutral';
  return relayStatus === 'pulsed' ? 'success' : 'warning';
}

function PersonCell({ entry }: { entry: AccessLogEntry }): ReactNode {
  const { membershipId, userName, issuerName } = entry;
  if (isHoldMethod(entry.method)) return 'Door controller';
  if (membershipId && userName) return <PersonLink id={membershipId} name={userName} />;
  return (
    <>
      {getEntryPersonName(entry)}
      {membershipId && issuerName && (
        <p className="font-normal text-text-muted text-xs">
          <PersonLink id={membershipId} name={`Guest of ${issuerName}`} />
        </p>
      )}
    </>
  );
}

function ResultCell({ entry }: { entry: AccessLogEntry }): ReactElement {
  return (
    <>
      {entry.result === 'denied' ? (
        <StateChip tone="danger">{ACCESS_RESULT_LABELS.denied}</StateChip>
      ) : (
        <StateChip tone={getGrantTone(entry)}>{describeRelayStatus(entry)}</StateChip>
      )}
      <p className="stacked:order-last mt-1 stacked:basis-full text-text-muted text-xs empty:hidden">
        {describeAccessOutcome(entry)}
      </p>
    </>
  );
}

function PhotoButton({ visitId }: { visitId: string }): ReactElement {
  return (
    <Button
      variant="ghost"
      aria-haspopup="dialog"
      icon={<Camera aria-hidden />}
      className="-mx-2 whitespace-nowrap px-2"
      onClick={() => setSearchParam('photo', visitId)}
    >
      Photo
    </Button>
  );
}

export function AccessLogTable({ filter }: { filter: AccessLogFilter }): ReactElement {
  const community = useCommunity();
  const logQuery = useAccessLog(community.id, filter);
  const openVisitId = useSearchParam('photo');
  const visitIds = new Set(logQuery.data?.flatMap(({ visitId }) => visitId ?? []));

  return (
    <>
      <QueryTable
        label="Access log"
        query={logQuery}
        totalLabel={formatLogTotal(logQuery.totalCount)}
        empty={hasFilterValues({ ...filter, membershipId: undefined }) ? EMPTY_RESULT : EMPTY_LOG}
        columns={[
          {
            header: 'Time',
            stackedAs: 'line',
            className: 'wrap-normal @3xl:whitespace-nowrap',
            renderCell: (entry) => formatDateTime(entry.at, community.timezone),
          },
          {
            header: 'Person',
            stackedAs: 'title',
            renderCell: (entry) => <PersonCell entry={entry} />,
          },
          {
            header: 'Unit',
            renderCell: ({ unitId: id, unitLabel: label, unitBuilding }) =>
              id && label && <UnitLink unit={{ id, label, building: unitBuilding ?? '' }} />,
          },
          {
            header: 'Door',
            renderCell: ({ doorId, doorName }) => <DeviceLink id={doorId} name={doorName} />,
          },
          { header: 'Method', className: 'whitespace-nowrap', renderCell: describeAccessMethod },
          {
            header: 'Result',
            stackedAs: 'status',
            className: '@3xl:w-40',
            renderCell: (entry) => <ResultCell entry={entry} />,
          },
          {
            header: 'Photo',
            stackedAs: 'line',
            renderCell: ({ visitId }) => visitId && <PhotoButton visitId={visitId} />,
          },
        ]}
      />
      {openVisitId && (
        <VisitPhotoDialog
          visitId={openVisitId}
          visitIds={[...visitIds]}
          paging={logQuery}
          onSelect={(visitId) => setSearchParam('photo', visitId)}
          onClose={() => setSearchParam('photo', '')}
        />
      )}
    </>
  );
}
