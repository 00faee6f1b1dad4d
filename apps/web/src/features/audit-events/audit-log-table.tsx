import { useAuditLog } from '@foyer/api-client/audit-events';
import type { AuditEvent, AuditLogFilter } from '@foyer/contracts/audit-events';
import { formatAuditActor, formatIdentifier, listAuditChanges } from '@foyer/contracts/audit-text';
import { formatDateTime, formatFullDateTime } from '@foyer/contracts/time-format';
import { History, SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { QueryTable } from '../../components/query-table';
import { formatLogTotal } from '../logs/format-log-total';
import { hasFilterValues } from '../logs/use-log-filter';
import { useCommunity } from '../portal/community-context';
import { PersonLink, PortalLink } from '../portal/portal-link';
import { getSubjectHref } from './subject-href';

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

function ActorCell({ event }: { event: AuditEvent }): ReactNode {
  const name = formatAuditActor(event);
  return event.actorMembershipId ? <PersonLink id={event.actorMembershipId} name={name} /> : name;
}

function SubjectCell({ event }: { event: AuditEvent }): ReactNode {
  const href = getSubjectHref(event);
  return href ? <PortalLink href={href}>{event.subjectName}</PortalLink> : event.subjectName;
}

function ChangeList({ event }: { event: AuditEvent }): ReactElement {
  const { timezone } = useCommunity();
  return (
    <ul className="space-y-0.5 empty:hidden">
      {listAuditChanges(event, (instant) => formatFullDateTime(instant, timezone)).map(
        ({ label, before, after }) => (
          <li key={label}>
            <span className="text-text-muted">{label}: </span>
            {before !== undefined && <del className="text-text-muted">{before}</del>}
            {before !== undefined && after !== undefined && ' → '}
            {after}
          </li>
        ),
      )}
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
      totalLabel={formatLogTotal(logQuery.totalCount)}
      empty={hasFilterValues(filter) ? EMPTY_RESULT : EMPTY_LOG}
      columns={[
        {
          header: 'Time',
          stackedAs: 'line',
          className: 'wrap-normal @3xl:whitespace-nowrap',
          renderCell: (event) => formatDateTime(event.at, community.timezone),
        },
        {
          header: 'Who',
          className: '@3xl:min-w-36',
          renderCell: (event) => <ActorCell event={event} />,
        },
        {
          header: 'Action',
          stackedAs: 'title',
          className: '@3xl:min-w-40',
          renderCell: (event) => formatIdentifier(event.action),
        },
        {
          header: 'Subject',
          className: '@3xl:min-w-36',
          renderCell: (event) => <SubjectCell event={event} />,
        },
        {
          header: 'Changes',
          stackedAs: 'line',
          renderCell: (event) => <ChangeList event={event} />,
        },
      ]}
    />
  );
}
