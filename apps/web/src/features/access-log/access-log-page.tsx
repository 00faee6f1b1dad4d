'use client';

import { getAccessLogExportPath } from '@foyer/api-client/access-log';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { EmptyCard } from '@foyer/web-ui/empty-state';
import { PageHeader } from '@foyer/web-ui/page-header';
import { CalendarClock, Download } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useCommunity } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';
import { AccessLogFilters } from './access-log-filters';
import { AccessLogTable } from './access-log-table';
import { type FilterValues, parseFilterValues } from './filter-form';

export function AccessLogPage(): ReactElement {
  const community = useCommunity();
  const [values, setValues] = useState<FilterValues>({});
  const { filter, errors } = parseFilterValues(values, community.timezone);

  return (
    <>
      <PageHeader
        title="Access log"
        description={`Every attempt to open a door, newest first. ${formatTimeZoneNote(community.timezone)}`}
        actions={
          filter && (
            <a
              download
              href={getAccessLogExportPath(community.id, filter)}
              className={getButtonClasses()}
            >
              <Download aria-hidden />
              Export CSV
            </a>
          )
        }
      />
      <AccessLogFilters values={values} errors={errors} onChange={setValues} />
      {filter ? (
        <AccessLogTable filter={filter} />
      ) : (
        <EmptyCard
          icon={CalendarClock}
          title="Check the time range"
          message="Correct the times above, or clear the filters."
        />
      )}
    </>
  );
}
