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
} from '@foyer/contracts/access-log-text';
import { formatDateTime } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { StateChip } from '@foyer/web-ui/state-chip';
import { ScrollText, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { QueryTable } from '../../components/query-table';
import { useCommunity } from '../portal/community-context';
import { countFilterValues } from './filter-form';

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

function getPersonName({ method, userName, holderName }: AccessLogEntry): string {
  if (isHoldMethod(method)) return 'Door controller';
  // Deleting an account also deletes its keys, and with them their holders' names.
  return userName ?? holderName ?? 'Guest';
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

export function AccessLogTable({ filter }: { filter: AccessLogFilter }): ReactElement {
  const community = useCommunity();
  const logQuery = useAccessLog(community.id, filter);
  return (
    <QueryTable
      label="Access log"
      query={logQuery}
      empty={countFilterValues(filter) > 0 ? EMPTY_RESULT : EMPTY_LOG}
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
          renderCell: getPersonName,
        },
        {
          header: 'Unit',

          renderCell: ({ unitLabel, unitBuilding }) =>
            unitLabel && formatUnitName({ label: unitLabel, building: unitBuilding ?? '' }),
        },
        {
          header: 'Door',

          renderCell: (entry) => entry.doorName,
        },
        { header: 'Method', className: 'whitespace-nowrap', renderCell: describeAccessMethod },
        {
          header: 'Result',
          stackedAs: 'status',
          className: '@3xl:w-44',
          renderCell: (entry) => <ResultCell entry={entry} />,
        },
      ]}
    />
  );
}
