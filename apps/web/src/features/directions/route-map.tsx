import type { RouteMapContent } from '@foyer/contracts/route-map';
import { type ReactElement, useEffect } from 'react';
import { RouteDiagram } from './route-diagram';
import { useTileMap } from './use-tile-map';

interface RouteMapProps extends RouteMapContent {
  mapboxToken: string | null;
}

/** Shows the diagram at once, and replaces it with a map if the tiles load. */
export function RouteMap({
  geometry,
  labels,
  distanceText,
  mapboxToken,
}: RouteMapProps): ReactElement {
  const { containerRef, tileMap } = useTileMap(mapboxToken, geometry);

  useEffect(() => {
    tileMap?.drawGeometry(geometry);
  }, [tileMap, geometry]);

  return (
    <figure className="overflow-hidden rounded-control bg-surface-muted">
      <div className="relative">
        <div className={tileMap ? 'invisible' : undefined}>
          <RouteDiagram geometry={geometry} labels={labels} />
        </div>
        <div className={`absolute inset-0 ${tileMap ? '' : 'invisible'}`}>
          <div ref={containerRef} className="size-full" />
        </div>
      </div>
      {distanceText && (
        <figcaption className="px-3 py-2 text-center font-semibold text-sm">
          {distanceText}
        </figcaption>
      )}
    </figure>
  );
}
