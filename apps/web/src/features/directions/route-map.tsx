import type { RouteGeometry } from '@foyer/contracts/route-geometry';
import { type ReactElement, useEffect } from 'react';
import { RouteDiagram } from './route-diagram';
import { useTileMap } from './use-tile-map';

interface RouteMapProps {
  /** Must satisfy hasCoordinates. */
  geometry: RouteGeometry;
  mapboxToken: string | null;
}

/** Shows the diagram at once, and replaces it with a map if the tiles load. */
export function RouteMap({ geometry, mapboxToken }: RouteMapProps): ReactElement {
  const { containerRef, tileMap } = useTileMap(mapboxToken, geometry);

  useEffect(() => {
    tileMap?.drawGeometry(geometry);
  }, [tileMap, geometry]);

  return (
    <div className="relative overflow-hidden rounded-control bg-surface-muted">
      <div className={tileMap ? 'invisible' : undefined}>
        <RouteDiagram geometry={geometry} />
      </div>
      <div className={`absolute inset-0 ${tileMap ? '' : 'invisible'}`}>
        <div ref={containerRef} className="size-full" />
      </div>
    </div>
  );
}
