'use client';

import { useExportAccessLog } from '@foyer/api-client/access-log';
import { accessLogFilterSchema } from '@foyer/contracts/access-events';
import type { ReactElement } from 'react';
import { HoldButton } from '../incident-holds/hold-button';
import { LogPage } from '../logs/log-page';
import { useLogFilter } from '../logs/use-log-filter';
import { useCommunity } from '../portal/community-context';
import { AccessLogFilters } from './access-log-filters';
import { AccessLogTable } from './access-log-table';

export function AccessLogPage(): ReactElement {
  const filter = useLogFilter(accessLogFilterSchema);
  const exportLog = useExportAccessLog(useCommunity().id);
  return (
    <LogPage
      title="Access log"
      description="Every attempt to open a door, as it happens."
      filter={filter}
      filterControls={<AccessLogFilters />}
      secondaryAction={<HoldButton doorId={filter?.doorId} from={filter?.from} to={filter?.to} />}
      exportLog={exportLog}
      renderTable={(validFilter) => <AccessLogTable filter={validFilter} />}
    />
  );
}
