import { useCheckInCode } from '@foyer/api-client/event-check-ins';
import type { Notice } from '@foyer/contracts/notices';
import { PageHeader } from '@foyer/web-ui/page-header';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/query-view';
import { PrintActions } from '../notices/print-actions';
import { CheckInSheet } from './check-in-sheet';

export function CheckInPoster({ notice }: { notice: Notice }): ReactElement {
  const query = useCheckInCode(notice.communityId, notice.id);
  return (
    <>
      <PageHeader
        title="Check-in code"
        description="Put it up only at the event, because any resident who scans it earns points."
        actions={<PrintActions />}
      />
      <QueryView query={query}>
        {({ code }) => <CheckInSheet title={notice.title} code={code} />}
      </QueryView>
    </>
  );
}
