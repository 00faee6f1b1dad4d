import { usePhotoRecalls } from '@foyer/api-client/entry-photos';
import { formatDateTime } from '@foyer/contracts/time-format';
import { formatRecallRange } from '@foyer/contracts/visit-outcome';
import { PageSection } from '@foyer/web-ui/page-section';
import { History } from 'lucide-react';
import type { ReactElement } from 'react';
import { QueryTable } from '../../components/query-table';
import { useCommunity } from '../portal/community-context';
import { DeviceLink, PersonLink } from '../portal/portal-link';

export function RecallLog(): ReactElement {
  const { id, timezone } = useCommunity();
  const recallsQuery = usePhotoRecalls(id);
  return (
    <PageSection title="Recall log">
      <QueryTable
        label="Recall log"
        query={recallsQuery}
        empty={{
          icon: History,
          title: 'No recalls yet',
          message: 'Each time a manager looks up entry photos, it is recorded here.',
        }}
        columns={[
          {
            header: 'Recalled',
            stackedAs: 'status',
            className: 'min-w-40',
            renderCell: (recall) => formatDateTime(recall.recalledAt, timezone),
          },
          {
            header: 'Manager',
            stackedAs: 'title',
            renderCell: (recall) => (
              <PersonLink id={recall.managerMembershipId} name={recall.managerName} />
            ),
          },
          {
            header: 'Kiosk',
            renderCell: (recall) => <DeviceLink id={recall.kioskId} name={recall.kioskName} />,
          },
          {
            header: 'Time range',
            stackedAs: 'line',
            className: 'min-w-44 text-balance',
            renderCell: (recall) => formatRecallRange(recall, timezone),
          },
        ]}
      />
    </PageSection>
  );
}
