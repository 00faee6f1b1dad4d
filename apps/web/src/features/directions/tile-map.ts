// Import this module only dynamically, through useTileMap: Mapbox GL exceeds the key page's budget.
import { i18n } from '@foyer/contracts/i18n';
import 'mapbox-gl/dist/mapbox-gl.css';
import {
  DIAGRAM,
  getBounds,
  type RouteGeometry,
  toLineString,
  toPosition,
} from '@foyer/contracts/route-geometry';
import mapboxgl, { type GeoJSONSource, type Map as MapboxMap } from 'mapbox-gl';

const ROUTE_SOURCE_ID = 'route';
const MAX_INITIAL_ZOOM = 18;

export interface TileMap {
  map: MapboxMap;
  /** Replaces the entrance pin and the route line. */
  drawGeometry: (geometry: RouteGeometry) => void;
}

interface TileMapOptions {
  container: HTMLElement;
  accessToken: string;
  initialGeometry: RouteGeometry;
  /** Aborting removes the map. */
  signal: AbortSignal;
}

function createMap({ container, accessToken, initialGeometry }: TileMapOptions): MapboxMap {
  const { southWest, northEast } = getBounds(initialGeometry);
  const isDark = getComputedStyle(container).colorScheme === 'dark';
  return new mapboxgl.Map({
    container,
    accessToken,
    style: `mapbox://styles/mapbox/${isDark ? 'dark-v11' : 'streets-v12'}`,
    bounds: [southWest, northEast],
    fitBoundsOptions: { padding: DIAGRAM.padding, maxZoom: MAX_INITIAL_ZOOM },
    cooperativeGestures: true,
    locale: {
      'AttributionControl.ToggleAttribution': i18n.t('Toggle attribution'),
      'Map.Title': i18n.t('Map'),
      'ScrollZoomBlocker.CmdMessage': i18n.t('Use ⌘ + scroll to zoom the map'),
      'ScrollZoomBlocker.CtrlMessage': i18n.t('Use ctrl + scroll to zoom the map'),
      'TouchPanBlocker.Message': i18n.t('Use two fingers to move the map'),
    },
    performanceMetricsCollection: false,
    // A URL-restricted access token needs a Referer header, and the site's policy sends none.
    transformRequest: (url) => ({ url, referrerPolicy: 'origin' }),
  });
}

function addGeometryLayers(map: MapboxMap): TileMap['drawGeometry'] {
  const style = getComputedStyle(map.getContainer());
  const pin = new mapboxgl.Marker({ color: style.getPropertyValue('--accent') });
  map.addSource(ROUTE_SOURCE_ID, { type: 'geojson', data: toLineString([]) });
  map.addLayer({
    id: 'route-line',
    type: 'line',
    source: ROUTE_SOURCE_ID,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': style.getPropertyValue('--info'), 'line-width': 5 },
  });

  return ({ entrance, route }) => {
    map.getSource<GeoJSONSource>(ROUTE_SOURCE_ID)?.setData(toLineString(route));
    if (entrance) pin.setLngLat(toPosition(entrance)).addTo(map);
    else pin.remove();
  };
}

/** Resolves once the first view has rendered. Rejects if the style or a tile fails before that. */
export async function loadTileMap(options: TileMapOptions): Promise<TileMap> {
  options.signal.throwIfAborted();
  const map = createMap(options);
  options.signal.addEventListener('abort', () => map.remove());
  await new Promise((resolve, reject) => {
    map.once('load', resolve);
    map.once('error', ({ error }) => reject(error));
  });
  return { map, drawGeometry: addGeometryLayers(map) };
}
