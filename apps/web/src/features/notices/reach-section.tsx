import { useNoticeReach } from '@foyer/api-client/notices';
import { listReachFigures } from '@foyer/contracts/notice-reach';
import type { Notice } from '@foyer/contracts/notices';
import { Button } from '@foyer/web-ui/button';
import { DetailSection } from '@foyer/web-ui/detail-panel';
import { Printer } from 'lucide-react';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/query-view';
import { setSearchParam } from '../../components/search-params';
import { formatNumber } from '../../components/text-format';

export function ReachSection({ notice }: { notice: Notice }): ReactElement {
  const query = useNoticeReach(notice);
  return (
    <DetailSection
      title="Reach"
      action={
        <Button
          variant="secondary"
          icon={<Printer aria-hidden />}
          onClick={() => setSearchParam('print', 'slips')}
        >
          Door slips
        </Button>
      }
    >
      <QueryView query={query}>
        {(reach) => (
          <dl className="flex flex-wrap gap-3">
            {listReachFigures(reach).map(({ label, count }) => (
              <div key={label} className="flex-1 basis-[12em] rounded-panel bg-surface-muted p-3">
                <dt className="text-sm text-text-muted">{label}</dt>
                <dd className="font-bold text-2xl">{formatNumber(count)}</dd>
              </div>
            ))}
          </dl>
        )}
      </QueryView>
    </DetailSection>
  );
}
