import type { Coordinates } from '@foyer/contracts/directions';
import { hasCoordinates, type RouteGeometry } from '@foyer/contracts/route-geometry';
import { Button } from '@foyer/web-ui/button';
import { Crosshair, MapPinned, Plus } from 'lucide-react';
import type { MapMouseEvent } from 'mapbox-gl';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useCommunity } from '../portal/community-context';
import { RouteDiagram } from './route-diagram';
import { useTileMap } from './use-tile-map';

interface PointPickerProps {
  geometry: RouteGeometry;
  mapboxToken: string | null;
  onPick: (point: Coordinates) => void;
}

/** A map on which points are picked. Without tiles, it only previews `geometry` as a diagram. */
export function PointPicker({ geometry, mapboxToken, onPick }: PointPickerProps): ReactElement {
  const community = useCommunity();
  const initialGeometry = hasCoordinates(geometry) ? geometry : { entrance: community, route: [] };
  const { containerRef, tileMap } = useTileMap(mapboxToken, initialGeometry);
  const handleClick = useEffectEvent((event: MapMouseEvent) => onPick(event.lngLat.wrap()));

  useEffect(() => {
    tileMap?.drawGeometry(geometry);
  }, [tileMap, geometry]);

  useEffect(() => {
    if (!tileMap) return;
    // A double click also fires two click events, which would pick the point twice.
    tileMap.map.doubleClickZoom.disable();
    tileMap.map.on('click', handleClick);
    return () => {
      tileMap.map.off('click', handleClick);
    };
  }, [tileMap]);

  return (
    <div className="space-y-3">
      <div className="relative grid aspect-8/5 overflow-hidden rounded-panel bg-surface-muted">
        {!tileMap && hasCoordinates(geometry) && <RouteDiagram geometry={geometry} />}
        {!tileMap && !hasCoordinates(geometry) && (
          <p className="m-auto flex flex-col items-center gap-2 p-4 text-center text-sm text-text-muted">
            <MapPinned aria-hidden className="size-6" />
            Enter coordinates to see a preview
          </p>
        )}
        <div className={`absolute inset-0 ${tileMap ? '' : 'invisible'}`}>
          <div
            ref={containerRef}
            className="size-full [&_canvas]:cursor-crosshair [&_canvas]:-outline-offset-2"
          />
          <Plus aria-hidden className="pointer-events-none absolute inset-0 m-auto size-6" />
        </div>
      </div>
      {tileMap && (
        <div className="flex items-center justify-between gap-3">
          <p className="text-sm text-text-muted">
            Click the map, or move it with the arrow keys and use its center.
          </p>
          <Button
            variant="secondary"
            className="shrink-0"
            icon={<Crosshair aria-hidden />}
            onClick={() => onPick(tileMap.map.getCenter().wrap())}
          >
            Use map center
          </Button>
        </div>
      )}
    </div>
  );
}
