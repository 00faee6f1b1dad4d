import { usePhotoRecalls } from '@foyer/api-client/entry-photos';
import { formatDateTime, formatDateTimeRange } from '@foyer/contracts/time-format';
import { History } from 'lucide-react';
import type { ReactElement } from 'react';
import { QueryTable } from '../../components/query-table';
import { useCommunity } from '../portal/community-context';

export function RecallLog(): ReactElement {
  const { id, timezone } = useCommunity();
  const recallsQuery = usePhotoRecalls(id);
  return (
    <section className="space-y-3">
      <h2 className="font-bold text-xl tracking-tight">Recall log</h2>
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
            renderCell: (recall) => formatDateTime(recall.recalledAt, timezone),
          },
          {
            header: 'Manager',
            className: 'wrap-anywhere min-w-28 font-semibold',
            renderCell: (recall) => recall.managerName,
          },
          { header: 'Kiosk', renderCell: (recall) => recall.kioskName },
          {
            header: 'Time range',
            renderCell: ({ from, to }) =>
              formatDateTimeRange({ startsAt: from, endsAt: to }, timezone),
          },
        ]}
      />
    </section>
  );
}
