import {
  getHoldArchivePath,
  useEndIncidentHold,
  useIncidentHolds,
} from '@foyer/api-client/incident-holds';
import type { IncidentHold } from '@foyer/contracts/incident-holds';
import { formatDate, formatDateTimeRange } from '@foyer/contracts/time-format';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { PageSection } from '@foyer/web-ui/page-section';
import type { TableColumn } from '@foyer/web-ui/table';
import { Archive } from 'lucide-react';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { DialogButton } from '../../components/dialog-button';
import { QueryTable } from '../../components/query-table';
import { useCommunity } from '../portal/community-context';
import { DeviceLink } from '../portal/portal-link';
import { HoldButton } from './hold-button';
import { HoldEndDialog } from './hold-end-dialog';

function HoldActions({ hold }: { hold: IncidentHold }): ReactElement {
  const { id: communityId } = useCommunity();
  const endHold = useEndIncidentHold(communityId, hold.id);
  return (
    <div className="flex stacked:flex-wrap gap-2">
      <a
        href={getHoldArchivePath(communityId, hold.id)}
        download
        className={getButtonClasses({ variant: 'secondary' })}
      >
        Download
      </a>
      <DialogButton renderDialog={(onClose) => <HoldEndDialog hold={hold} onClose={onClose} />}>
        Change end
      </DialogButton>
      <ConfirmedActionButton
        label="End hold"
        title={`End the hold on ${hold.doorName}?`}
        description="Names and photos that are past their retention period will be erased within the hour. Download them first if you still need them."
        successMessage="Hold ended"
        onConfirm={endHold.mutateAsync}
      />
    </div>
  );
}

export function HoldsSection(): ReactElement {
  const { id: communityId, timezone } = useCommunity();
  const query = useIncidentHolds(communityId);
  const columns: TableColumn<IncidentHold>[] = [
    { header: 'Reason', stackedAs: 'title', renderCell: (hold) => hold.reason },
    { header: 'Door', renderCell: (hold) => <DeviceLink id={hold.doorId} name={hold.doorName} /> },
    {
      header: 'Time',
      renderCell: (hold) => formatDateTimeRange({ startsAt: hold.from, endsAt: hold.to }, timezone),
    },
    {
      header: 'Kept until',
      className: 'whitespace-nowrap',
      renderCell: (hold) => formatDate(hold.endsAt, timezone),
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      stackedAs: 'line',
      className: 'w-0 whitespace-nowrap',
      renderCell: (hold) => <HoldActions hold={hold} />,
    },
  ];

  return (
    <PageSection title="Incident holds">
      <div className="flex flex-wrap items-center justify-between gap-4">
        <p className="min-w-0 flex-1 basis-64 text-pretty text-sm text-text-muted">
          A hold keeps a door’s entries and photos past their retention period. A download is logged
          as a photo recall.
        </p>
        <HoldButton />
      </div>
      <QueryTable
        label="Incident holds"
        query={query}
        columns={columns}
        empty={{
          icon: Archive,
          title: 'No holds',
          message: 'After an incident, hold its records before they are erased.',
        }}
      />
    </PageSection>
  );
}
