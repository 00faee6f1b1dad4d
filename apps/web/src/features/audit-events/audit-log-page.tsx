'use client';

import { getAuditLogExportPath } from '@foyer/api-client/audit-events';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { EmptyCard } from '@foyer/web-ui/empty-state';
import { PageHeader } from '@foyer/web-ui/page-header';
import { Download, ListFilter } from 'lucide-react';
import type { ReactElement } from 'react';
import { useCommunity } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';
import { AuditLogFilters } from './audit-log-filters';
import { AuditLogTable } from './audit-log-table';
import { useAuditFilter } from './use-audit-filter';

export function AuditLogPage(): ReactElement {
  const community = useCommunity();
  const { filter } = useAuditFilter();

  return (
    <>
      <PageHeader
        title="Audit log"
        description={`Who changed what, newest first. ${formatTimeZoneNote(community.timezone)}`}
        actions={
          filter && (
            <a
              download
              href={getAuditLogExportPath(community.id, filter)}
              className={getButtonClasses()}
            >
              <Download aria-hidden />
              Export CSV
            </a>
          )
        }
      />
      <AuditLogFilters />
      {filter ? (
        <AuditLogTable filter={filter} />
      ) : (
        <EmptyCard
          icon={ListFilter}
          title="Check the filters"
          message="Correct the values above, or clear the filters."
        />
      )}
    </>
  );
}
