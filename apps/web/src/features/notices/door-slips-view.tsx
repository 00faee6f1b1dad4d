import { useUnreadUnits } from '@foyer/api-client/notices';
import { UNREAD_STATUSES, type UnreadStatus, type UnreadUnit } from '@foyer/contracts/notice-reach';
import type { Notice } from '@foyer/contracts/notices';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { EmptyCard } from '@foyer/web-ui/empty-state';
import { PageHeader } from '@foyer/web-ui/page-header';
import { CircleCheck } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { QueryView } from '../../components/query-view';
import { formatCount, formatNumber } from '../../components/text-format';
import { DoorSlip } from './door-slip';
import { PrintActions } from './print-actions';

const STATUS_LABELS: Record<UnreadStatus, string> = {
  not_sent: 'Not reached yet',
  sent: 'Sent, but not read in the app',
  vacant: 'Nobody listed in the unit',
};

function DoorSlips({ notice, units }: { notice: Notice; units: UnreadUnit[] }): ReactElement {
  const [isIncludedByStatus, setIsIncludedByStatus] = useState({
    not_sent: true,
    sent: false,
    vacant: false,
  });
  const includedUnits = units.filter(({ status }) => isIncludedByStatus[status]);
  const countUnits = (status: UnreadStatus): number =>
    units.filter((unit) => unit.status === status).length;

  return (
    <>
      <PageHeader
        title={formatCount(includedUnits.length, 'door slip')}
        description="They are in the order of the units. Cut along the dashed lines."
        actions={<PrintActions />}
      />
      <fieldset className="flex min-w-0 flex-wrap gap-x-6 print:hidden">
        <legend className="font-semibold text-sm">Print slips for</legend>
        {UNREAD_STATUSES.map((status) => (
          <Checkbox
            key={status}
            label={`${STATUS_LABELS[status]} (${formatNumber(countUnits(status))})`}
            checked={isIncludedByStatus[status]}
            onChange={({ target }) =>
              setIsIncludedByStatus({ ...isIncludedByStatus, [status]: target.checked })
            }
          />
        ))}
      </fieldset>
      {includedUnits.length === 0 && (
        <EmptyCard
          icon={CircleCheck}
          tone="success"
          title="No slips to print"
          message="No unit is in the groups that you’ve ticked."
        />
      )}
      <div className="mx-auto w-full max-w-2xl">
        {includedUnits.map((unit) => (
          <DoorSlip key={unit.id} notice={notice} unit={unit} />
        ))}
      </div>
    </>
  );
}

export function DoorSlipsView({ notice }: { notice: Notice }): ReactElement {
  const query = useUnreadUnits(notice);
  return (
    <QueryView query={query}>{(units) => <DoorSlips notice={notice} units={units} />}</QueryView>
  );
}
