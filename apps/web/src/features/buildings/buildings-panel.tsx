import { useBuildings } from '@foyer/api-client/buildings';
import type { Building } from '@foyer/contracts/buildings';
import { DetailPanel } from '@foyer/web-ui/detail-panel';
import { EmptyState } from '@foyer/web-ui/empty-state';
import { Building2, Pencil } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { QueryView } from '../../components/query-view';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';
import { RenameBuildingDialog } from './rename-building-dialog';

function BuildingItem({ building }: { building: Building }): ReactElement {
  return (
    <li className="flex flex-wrap items-center gap-3 rounded-panel border py-3 pr-2 pl-4">
      <div className="min-w-0 flex-1 basis-[8em]">
        <p className="font-semibold">{building.name}</p>
        <p className="text-sm text-text-muted">{formatCount(building.unitCount, 'unit')}</p>
      </div>
      <DialogButton
        variant="ghost"
        icon={<Pencil aria-hidden />}
        aria-label={`Rename ${building.name}`}
        renderDialog={(onClose) => <RenameBuildingDialog building={building} onClose={onClose} />}
      >
        Rename
      </DialogButton>
    </li>
  );
}

export function BuildingsPanel({ onClose }: { onClose: () => void }): ReactElement {
  const buildingsQuery = useBuildings(useCommunity().id);
  return (
    <DetailPanel
      title="Buildings"
      description="A building is listed while it has a unit, a door or a route."
      onClose={onClose}
    >
      <QueryView query={buildingsQuery}>
        {(buildings) =>
          buildings.length > 0 ? (
            <ul className="space-y-3">
              {buildings.map((building) => (
                <BuildingItem key={building.id} building={building} />
              ))}
            </ul>
          ) : (
            <EmptyState
              icon={Building2}
              title="No buildings yet"
              message="Import a roster that names them, or choose “Add a building” when you add a unit."
            />
          )
        }
      </QueryView>
    </DetailPanel>
  );
}
