import { useCheckInCode } from '@foyer/api-client/event-check-ins';
import { formatCheckInWindow } from '@foyer/contracts/check-in-text';
import type { Notice } from '@foyer/contracts/notices';
import { Button } from '@foyer/web-ui/button';
import { DetailSection } from '@foyer/web-ui/detail-panel';
import { Printer } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/query-view';
import { setSearchParam } from '../../components/search-params';
import { formatNumber } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';

export function CheckInSection({ notice }: { notice: Notice }): ReactElement {
  const { timezone } = useCommunity();
  const query = useCheckInCode(notice.communityId, notice.id);
  return (
    <DetailSection title="Check-in">
      <QueryView query={query}>
        {(checkIn) => (
          <div className="flex flex-wrap items-center gap-4">
            {checkIn.state !== 'closed' && (
              <QRCodeSVG
                value={checkIn.code}
                size={144}
                marginSize={4}
                level="M"
                title="Check-in QR code"
                className="rounded-panel border"
              />
            )}
            <div className="flex-1 basis-[10em] space-y-2">
              <p className="font-semibold">{formatNumber(checkIn.checkInCount)} checked in</p>
              <p className="text-sm text-text-muted">{formatCheckInWindow(checkIn, timezone)}</p>
              {checkIn.state !== 'closed' && (
                <Button
                  variant="secondary"
                  icon={<Printer aria-hidden />}
                  onClick={() => setSearchParam('print', 'check-in')}
                >
                  Print code
                </Button>
              )}
            </div>
          </div>
        )}
      </QueryView>
    </DetailSection>
  );
}
