import { useDeleteBuildingRoute } from '@foyer/api-client/community-map';
import { Card } from '@foyer/web-ui/card';
import { RouteOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { useCommunity } from '../portal/community-context';
import { RemoveButton } from './remove-button';
import { RouteDiagram } from './route-diagram';
import { RouteDialog } from './route-dialog';
import type { SiteBuilding, SitePlan } from './site-plan';

interface RouteCardProps {
  building: SiteBuilding;
  plan: SitePlan;
}

function describeRoute({ hasUnits, route }: SiteBuilding): string {
  if (!hasUnits) return 'No unit is in this building any more';
  return route ? `${route.points.length} points` : 'No route yet';
}

export function RouteCard({ building, plan }: RouteCardProps): ReactElement {
  const deleteRoute = useDeleteBuildingRoute(useCommunity().id);

  const { title, route } = building;
  const editLabel = route ? 'Edit route' : 'Add route';

  return (
    <Card variant="panel" className="h-full overflow-hidden p-0">
      <div className="grid aspect-8/5 bg-surface-muted">
        {route ? (
          <RouteDiagram geometry={{ entrance: route.points[0] ?? null, route: route.points }} />
        ) : (
          <RouteOff aria-hidden className="m-auto size-8 text-text-muted" />
        )}
      </div>
      <div className="flex flex-wrap items-center justify-end gap-1 py-3 pr-3 pl-5">
        <div className="min-w-0 grow">
          <h3 className="font-bold">{title}</h3>
          <p className="text-sm text-text-muted">{describeRoute(building)}</p>
        </div>
        {building.hasUnits && (
          <DialogButton
            variant="ghost"
            className="shrink-0"
            aria-label={`${editLabel} to ${title}`}
            renderDialog={(onClose) => (
              <RouteDialog building={building} plan={plan} onClose={onClose} />
            )}
          >
            {editLabel}
          </DialogButton>
        )}
        {route && (
          <RemoveButton
            subject={`the route to ${title}`}
            description="Guests will still see the entrance and the unit’s indoor steps."
            onConfirm={() => deleteRoute.mutateAsync(route.id)}
          />
        )}
      </div>
    </Card>
  );
}
