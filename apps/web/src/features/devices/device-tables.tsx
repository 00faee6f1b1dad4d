import { EmptyCard } from '@foyer/web-ui/empty-state';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { PageSection } from '@foyer/web-ui/page-section';
import { Table, type TableColumn } from '@foyer/web-ui/table';
import { DoorOpen, type LucideIcon, Tablet } from 'lucide-react';
import type { ReactElement } from 'react';
import { useCommunity } from '../portal/community-context';
import {
  type DeviceStatus,
  DeviceStatusChip,
  formatLastSeen,
  getKioskStatus,
} from './device-status';
import { formatAudience } from './door-audience';
import { DoorChips } from './door-chips';
import { DOOR_KIND_APPEARANCES } from './door-kinds';
import type { Devices } from './use-devices';

interface DeviceRow {
  id: string;
  name: string;
}

interface DeviceTableProps<Row> {
  title: string;
  icon: LucideIcon;
  rows: Row[];
  detailColumns: TableColumn<Row>[];
  empty: { title: string; message: string };
  getIcon?: (row: Row) => LucideIcon;
  getStatus: (row: Row) => DeviceStatus;
  onSelect: (row: Row) => void;
}

function DeviceTable<Row extends DeviceRow>({
  title,
  icon,
  rows,
  detailColumns,
  empty,
  getIcon,
  getStatus,
  onSelect,
}: DeviceTableProps<Row>): ReactElement {
  const { timezone } = useCommunity();
  const columns: TableColumn<Row>[] = [
    {
      header: 'Name',
      stackedAs: 'title',
      className: 'w-1/4',
      renderCell: (row) => (
        <span className="flex items-center gap-3">
          <IconCircle icon={getIcon?.(row) ?? icon} className="size-9 stacked:hidden" />
          {row.name}
        </span>
      ),
    },
    ...detailColumns,
    {
      header: 'Status',
      stackedAs: 'status',
      className: 'w-1/6',
      renderCell: (row) => <DeviceStatusChip status={getStatus(row)} />,
    },
    {
      header: 'Last seen',
      stackedAs: 'hidden',
      className: 'w-1/8 text-text-muted',
      renderCell: (row) => formatLastSeen(getStatus(row), timezone),
    },
  ];

  return (
    <PageSection title={title}>
      {rows.length === 0 ? (
        <EmptyCard icon={icon} {...empty} />
      ) : (
        <Table
          label={title}
          columns={columns}
          rows={rows}
          getRowKey={(row) => row.id}
          onRowSelect={onSelect}
        />
      )}
    </PageSection>
  );
}

interface DevicesProps extends Devices {
  onSelect: (row: DeviceRow) => void;
}

export function DoorsTable({ doors, onSelect }: DevicesProps): ReactElement {
  return (
    <DeviceTable
      title="Doors"
      icon={DoorOpen}
      rows={doors}
      detailColumns={[
        { header: 'Who may open it', stackedAs: 'line', renderCell: formatAudience },
        { header: 'Now', stackedAs: 'line', renderCell: (door) => <DoorChips door={door} /> },
      ]}
      empty={{
        title: 'No doors yet',
        message:
          'Add each entrance, gate and garage, then pair the controller that works its lock.',
      }}
      getIcon={(door) => DOOR_KIND_APPEARANCES[door.kind].icon}
      getStatus={(door) => door.controller}
      onSelect={onSelect}
    />
  );
}

export function KiosksTable({ doors, kiosks, onSelect }: DevicesProps): ReactElement {
  return (
    <DeviceTable
      title="Kiosks"
      icon={Tablet}
      rows={kiosks}
      detailColumns={[
        {
          header: 'Door',
          stackedAs: 'line',
          renderCell: (kiosk) => doors.find(({ id }) => id === kiosk.doorId)?.name,
        },
      ]}
      empty={{
        title: 'No kiosks yet',
        message:
          'A kiosk is a tablet from which visitors call residents. Each door you add can have one.',
      }}
      getStatus={getKioskStatus}
      onSelect={onSelect}
    />
  );
}
