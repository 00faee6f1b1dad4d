import { useDeleteEntrance } from '@foyer/api-client/community-map';
import { formatCoordinates } from '@foyer/contracts/coordinates-text';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { Table } from '@foyer/web-ui/table';
import { MapPin } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { EntranceDialog } from './entrance-dialog';
import { RemoveButton } from './remove-button';
import type { SiteDoor, SitePlan } from './site-plan';

interface EntranceActionsProps {
  door: SiteDoor;
  mapboxToken: string | null;
}

function EntranceActions({ door, mapboxToken }: EntranceActionsProps): ReactElement {
  const deleteEntrance = useDeleteEntrance(door.communityId);

  const editLabel = door.entrance ? 'Edit location' : 'Set location';
  return (
    <div className="flex items-center gap-1 stacked:-mx-1 stacked:-my-2.5">
      <DialogButton
        variant="ghost"
        className="stacked:px-1"
        aria-label={`${editLabel} of ${door.name}`}
        renderDialog={(onClose) => (
          <EntranceDialog door={door} mapboxToken={mapboxToken} onClose={onClose} />
        )}
      >
        {editLabel}
      </DialogButton>
      {door.entrance && (
        <RemoveButton
          subject={`the location of ${door.name}`}
          description="Directions will no longer start at this door. The door itself keeps working."
          onConfirm={() => deleteEntrance.mutateAsync(door.id)}
        />
      )}
    </div>
  );
}

export function EntrancesTable({ plan }: { plan: SitePlan }): ReactElement {
  return (
    <Table
      label="Entrances"
      rows={plan.doors}
      getRowKey={(door) => door.id}
      columns={[
        {
          header: 'Door',
          stackedAs: 'title',
          className: 'stacked:basis-auto',
          renderCell: ({ name, entrance }) => (
            <span className="flex items-center gap-3">
              <IconCircle
                icon={MapPin}
                tone={entrance ? 'accent' : 'neutral'}
                className="size-9 stacked:hidden"
              />
              {name}
            </span>
          ),
        },
        {
          header: 'Coordinates',
          className: 'text-text-muted tabular-nums not-stacked:whitespace-nowrap',
          renderCell: ({ entrance }) => (entrance ? formatCoordinates(entrance) : 'Not set'),
        },
        {
          header: 'Actions',
          isHeaderHidden: true,
          stackedAs: 'status',
          className: 'w-0 whitespace-nowrap',
          renderCell: (door) => <EntranceActions door={door} mapboxToken={plan.mapboxToken} />,
        },
      ]}
    />
  );
}
