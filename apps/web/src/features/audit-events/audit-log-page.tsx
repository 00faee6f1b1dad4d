'use client';

import { useExportAuditLog } from '@foyer/api-client/audit-events';
import { auditLogFilterSchema } from '@foyer/contracts/audit-events';
import type { ReactElement } from 'react';
import { LogPage } from '../logs/log-page';
import { useLogFilter } from '../logs/use-log-filter';
import { useCommunity } from '../portal/community-context';
import { AuditLogFilters } from './audit-log-filters';
import { AuditLogTable } from './audit-log-table';

export function AuditLogPage(): ReactElement {
  const filter = useLogFilter(auditLogFilterSchema);
  const exportLog = useExportAuditLog(useCommunity().id);
  return (
    <LogPage
      title="Audit log"
      description="Who changed what, newest first."
      filter={filter}
      filterControls={<AuditLogFilters />}
      exportLog={exportLog}
      renderTable={(validFilter) => <AuditLogTable filter={validFilter} />}
    />
  );
}
