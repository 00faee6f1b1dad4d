import { useAccessLog } from '@foyer/api-client/access-log';
import type { AccessLogEntry, AccessLogFilter } from '@foyer/contracts/access-events';
import {
  ACCESS_RESULT_LABELS,
  describeAccessMethod,
  describeAccessOutcome,
  RELAY_STATUS_LABELS,
} from '@foyer/contracts/access-log-text';
import { formatDateTime } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { StateChip } from '@foyer/web-ui/state-chip';
import { ScrollText, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { QueryTable } from '../../components/query-table';
import { useCommunity } from '../portal/community-context';
import { hasFilterValues } from './filter-form';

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

function ResultCell({ entry }: { entry: AccessLogEntry }): ReactElement {
  return (
    <div className="flex flex-col gap-1">
      {entry.result === 'denied' ? (
        <StateChip tone="danger">{ACCESS_RESULT_LABELS.denied}</StateChip>
      ) : (
        <StateChip tone={entry.relayStatus === 'pulsed' ? 'success' : 'warning'}>
          {RELAY_STATUS_LABELS[entry.relayStatus]}
        </StateChip>
      )}
      <span className="text-text-muted text-xs empty:hidden">{describeAccessOutcome(entry)}</span>
    </div>
  );
}

export function AccessLogTable({ filter }: { filter: AccessLogFilter }): ReactElement {
  const community = useCommunity();
  const logQuery = useAccessLog(community.id, filter);
  return (
    <QueryTable
      label="Access log"
      query={logQuery}
      empty={hasFilterValues(filter) ? EMPTY_RESULT : EMPTY_LOG}
      columns={[
        {
          header: 'Time',
          className: 'min-w-22 sm:whitespace-nowrap',
          renderCell: (entry) => formatDateTime(entry.at, community.timezone),
        },
        {
          header: 'Person',
          className: 'wrap-anywhere min-w-28 font-semibold',
          // Deleting an account also deletes its keys, and with them their holders' names.
          renderCell: (entry) => entry.userName ?? entry.holderName ?? 'Guest',
        },
        {
          header: 'Unit',
          className: 'sm:min-w-28',
          renderCell: ({ unitLabel, unitBuilding }) =>
            unitLabel && formatUnitName({ label: unitLabel, building: unitBuilding ?? '' }),
        },
        {
          header: 'Door',
          className: 'wrap-anywhere min-w-28',
          renderCell: (entry) => entry.doorName,
        },
        { header: 'Method', className: 'whitespace-nowrap', renderCell: describeAccessMethod },
        {
          header: 'Result',
          renderCell: (entry) => <ResultCell entry={entry} />,
        },
      ]}
    />
  );
}
