import { useCheckInCode } from '@foyer/api-client/event-check-ins';
import { EVENT_CHECK_IN_POINTS } from '@foyer/contracts/event-check-ins';
import type { Notice } from '@foyer/contracts/notices';
import { formatPoints } from '@foyer/contracts/points';
import { PageHeader } from '@foyer/web-ui/page-header';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/query-view';
import { PrintActions } from '../notices/print-actions';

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
        {({ code }) => (
          <article
            data-theme="light"
            className="mx-auto w-full max-w-2xl space-y-6 rounded-panel border bg-surface p-6 text-center text-text sm:p-12 print:border-0"
          >
            <h2 className="font-bold text-4xl tracking-tight">{notice.title}</h2>
            <QRCodeSVG
              value={code}
              marginSize={4}
              level="M"
              title="Check-in QR code"
              className="mx-auto h-auto w-full max-w-sm"
            />
            <p className="text-lg">
              Open this event in the Foyer app and scan the code to earn{' '}
              {formatPoints(EVENT_CHECK_IN_POINTS)}.
            </p>
          </article>
        )}
      </QueryView>
    </>
  );
}
