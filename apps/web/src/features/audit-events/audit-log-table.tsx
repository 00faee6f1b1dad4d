import { useAuditLog } from '@foyer/api-client/audit-events';
import type { AuditEvent, AuditLogFilter } from '@foyer/contracts/audit-events';
import { formatAuditActor, formatIdentifier, listAuditChanges } from '@foyer/contracts/audit-text';
import { formatDateTime } from '@foyer/contracts/time-format';
import { History, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { QueryTable } from '../../components/query-table';
import { useCommunity } from '../portal/community-context';

const EMPTY_LOG = {
  icon: History,
  title: 'No changes yet',
  message: 'Every change and export by staff or an API key will be listed here.',
};

const EMPTY_RESULT = {
  icon: SearchX,
  title: 'No changes match',
  message: 'Try a longer time range, or clear the filters.',
};

function ChangeList({ event }: { event: AuditEvent }): ReactElement {
  const { timezone } = useCommunity();
  return (
    <ul className="space-y-0.5 empty:hidden">
      {listAuditChanges(event, timezone).map(({ label, before, after }) => (
        <li key={label}>
          <span className="text-text-muted">{label}: </span>
          {before !== undefined && <del className="text-text-muted">{before}</del>}
          {before !== undefined && after !== undefined && ' → '}
          {after}
        </li>
      ))}
    </ul>
  );
}

export function AuditLogTable({ filter }: { filter: AuditLogFilter }): ReactElement {
  const community = useCommunity();
  const logQuery = useAuditLog(community.id, filter);
  return (
    <QueryTable
      label="Audit log"
      query={logQuery}
      empty={Object.keys(filter).length > 0 ? EMPTY_RESULT : EMPTY_LOG}
      columns={[
        {
          header: 'Time',
          stackedAs: 'line',
          className: 'wrap-normal @3xl:whitespace-nowrap',
          renderCell: (event) => formatDateTime(event.at, community.timezone),
        },
        { header: 'Who', className: '@3xl:min-w-36', renderCell: formatAuditActor },
        {
          header: 'Action',
          stackedAs: 'title',
          className: '@3xl:min-w-40',
          renderCell: (event) => formatIdentifier(event.action),
        },
        { header: 'Subject', className: '@3xl:min-w-36', renderCell: (event) => event.subjectName },
        {
          header: 'Changes',
          stackedAs: 'line',
          renderCell: (event) => <ChangeList event={event} />,
        },
      ]}
    />
  );
}
