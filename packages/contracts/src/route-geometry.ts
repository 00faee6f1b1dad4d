import type { Coordinates } from './directions';

const METERS_PER_DEGREE = 111_320;
/** Keeps a lone pin or a very short route from being magnified without limit. */
const MIN_SPAN_METERS = 20;

/** Sizes and SVG paths that the phone's diagram and the web's share. */
export const DIAGRAM = {
  width: 320,
  height: 200,
  padding: 48,
  gridPath:
    'M40 0v200M80 0v200M120 0v200M160 0v200M200 0v200M240 0v200M280 0v200M0 40h320M0 80h320M0 120h320M0 160h320',
  /** An arrowhead above the letter N. */
  compassPath: 'M295 19l5-6 5 6M296.5 34v-9l7 9v-9',
  /** The tip is at the origin. The hole needs the evenodd fill rule. */
  pinPath:
    'M0 0C-4-7-13-13-13-22a13 13 0 0 1 26 0C13-13 4-7 0 0zM0-27a5 5 0 1 0 0 10a5 5 0 1 0 0-10z',
} as const;

export interface RouteGeometry {
  entrance: Coordinates | null;
  route: Coordinates[];
}

interface Point {
  x: number;
  y: number;
}

/** GeoJSON order: longitude, then latitude. */
type Position = [number, number];

interface DiagramLayout {
  pin: Point | undefined;
  destination: Point | undefined;
  /** The `points` attribute of an SVG polyline. */
  polylinePoints: string;
}

function listCoordinates({ entrance, route }: RouteGeometry): Coordinates[] {
  return entrance ? [entrance, ...route] : route;
}

/** An equirectangular projection, which is accurate at the size of a property. y points south. */
function getOffsetMeters(origin: Coordinates, target: Coordinates): Point {
  return {
    x: (target.lng - origin.lng) * METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    y: (origin.lat - target.lat) * METERS_PER_DEGREE,
  };
}

export function getDistanceMeters(origin: Coordinates, target: Coordinates): number {
  const { x, y } = getOffsetMeters(origin, target);
  return Math.hypot(x, y);
}

export function getRouteLengthMeters(route: Coordinates[]): number {
  return route.reduce(
    (total, point, index) => total + getDistanceMeters(route[index - 1] ?? point, point),
    0,
  );
}

export function hasCoordinates(geometry: RouteGeometry): boolean {
  return listCoordinates(geometry).length > 0;
}

export function toPosition({ lat, lng }: Coordinates): Position {
  return [lng, lat];
}

export function toLineString(route: Coordinates[]): {
  type: 'LineString';
  coordinates: Position[];
} {
  return { type: 'LineString', coordinates: route.map(toPosition) };
}

/** Requires hasCoordinates(geometry). */
export function getBounds(geometry: RouteGeometry): {
  southWest: Coordinates;
  northEast: Coordinates;
} {
  const latitudes = listCoordinates(geometry).map(({ lat }) => lat);
  const longitudes = listCoordinates(geometry).map(({ lng }) => lng);
  return {
    southWest: { lat: Math.min(...latitudes), lng: Math.min(...longitudes) },
    northEast: { lat: Math.max(...latitudes), lng: Math.max(...longitudes) },
  };
}

/** Centres the geometry in DIAGRAM's box, north up and to scale. */
export function projectOntoDiagram(geometry: RouteGeometry): DiagramLayout {
  const { southWest, northEast } = getBounds(geometry);
  const center = {
    lat: (southWest.lat + northEast.lat) / 2,
    lng: (southWest.lng + northEast.lng) / 2,
  };
  const corner = getOffsetMeters(center, northEast);
  const unitsPerMeter = Math.min(
    (DIAGRAM.width - 2 * DIAGRAM.padding) / Math.max(2 * Math.abs(corner.x), MIN_SPAN_METERS),
    (DIAGRAM.height - 2 * DIAGRAM.padding) / Math.max(2 * Math.abs(corner.y), MIN_SPAN_METERS),
  );

  function projectPoint(coordinates: Coordinates): Point {
    const { x, y } = getOffsetMeters(center, coordinates);
    return {
      x: Math.round(DIAGRAM.width / 2 + x * unitsPerMeter),
      y: Math.round(DIAGRAM.height / 2 + y * unitsPerMeter),
    };
  }

  const routePoints = geometry.route.map(projectPoint);
  return {
    pin: geometry.entrance ? projectPoint(geometry.entrance) : undefined,
    destination: routePoints.at(-1),
    polylinePoints: routePoints.map(({ x, y }) => `${x},${y}`).join(' '),
  };
}
