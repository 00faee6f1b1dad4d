import { getErrorReason } from '@foyer/api-client/api-error';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { EmptyCard } from '@foyer/web-ui/empty-state';
import { PageHeader } from '@foyer/web-ui/page-header';
import type { UseMutationResult } from '@tanstack/react-query';
import { Download, ListFilter } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { saveFile } from '../../components/save-file';
import { useCommunity } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';

interface LogPageProps<Filter> {
  title: string;
  description: string;
  /** The result of useLogFilter. */
  filter: Filter | undefined;
  filterControls: ReactNode;
  secondaryAction?: ReactNode;
  exportLog: UseMutationResult<File, Error, Filter>;
  renderTable: (filter: Filter) => ReactNode;
}

export function LogPage<Filter>({
  title,
  description,
  filter,
  filterControls,
  secondaryAction,
  exportLog,
  renderTable,
}: LogPageProps<Filter>): ReactElement {
  const { timezone } = useCommunity();
  return (
    <>
      <PageHeader
        title={title}
        description={`${description} ${formatTimeZoneNote(timezone)}`}
        actions={
          <>
            {secondaryAction}
            <Button
              icon={<Download aria-hidden />}
              disabled={!filter}
              isLoading={exportLog.isPending}
              onClick={() => filter && exportLog.mutate(filter, { onSuccess: saveFile })}
            >
              Export CSV
            </Button>
          </>
        }
      />
      {exportLog.error && (
        <Banner tone="danger" title="The export failed">
          {getErrorReason(exportLog.error)}
        </Banner>
      )}
      {filterControls}
      {filter ? (
        renderTable(filter)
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
