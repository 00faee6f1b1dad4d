import type { RouteGeometry } from '@foyer/contracts/route-geometry';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TileMap } from './tile-map';

interface TileMapState {
  containerRef: RefObject<HTMLDivElement | null>;
  /** Undefined until the tiles have loaded. It stays so without a token, WebGL or a connection. */
  tileMap: TileMap | undefined;
}

/** Downloads Mapbox GL on mount, and creates a map whose initial view fits `initialGeometry`. */
export function useTileMap(
  accessToken: string | null,
  initialGeometry: RouteGeometry,
): TileMapState {
  const containerRef = useRef<HTMLDivElement>(null);
  const [tileMap, setTileMap] = useState<TileMap>();
  const getInitialGeometry = useEffectEvent(() => initialGeometry);

  useEffect(() => {
    const container = containerRef.current;
    if (!accessToken || !container) return;
    const controller = new AbortController();
    const { signal } = controller;
    import('./tile-map')
      .then(({ loadTileMap }) =>
        loadTileMap({ container, accessToken, initialGeometry: getInitialGeometry(), signal }),
      )
      .then(setTileMap, (error: unknown) => {
        if (!signal.aborted) console.warn('Mapbox GL failed to load', error);
      });
    return () => {
      controller.abort();
      setTileMap(undefined);
    };
  }, [accessToken]);

  return { containerRef, tileMap };
}
