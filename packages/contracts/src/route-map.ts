import type { Directions } from './directions';
import { i18n } from './i18n';
import {
  DIAGRAM,
  getRouteLengthMeters,
  hasCoordinates,
  projectOntoDiagram,
  type RouteGeometry,
} from './route-geometry';
import { formatUnitName } from './unit-name';

const FEET_PER_METER = 3.281;
const MAX_LABEL_LENGTH = 24;
/** An estimate, because neither renderer measures text. */
const CHARACTER_WIDTH = 7;
/** Keeps a label clear of the edges and of the compass. */
const LABEL_MARGIN = 32;

export const LABEL_FONT_SIZE = 11;

/** `x` is the text's centre, and `y` its baseline. */
export interface DiagramLabel {
  text: string;
  x: number;
  y: number;
}

/** What the phone and the web draw for a unit's directions. */
export interface RouteMapContent {
  geometry: RouteGeometry;
  labels: DiagramLabel[];
  /** null without a route. */
  distanceText: string | null;
}

function createLabel(fullText: string, centerX: number, y: number): DiagramLabel {
  const characters = [...fullText];
  const text =
    characters.length > MAX_LABEL_LENGTH
      ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
      : fullText;
  const minX = LABEL_MARGIN + (text.length * CHARACTER_WIDTH) / 2;
  return { text, x: Math.min(Math.max(centerX, minX), DIAGRAM.width - minX), y };
}

/** The label of the upper marker goes above it, and that of the lower one below. */
function listLabels(directions: Directions, geometry: RouteGeometry): DiagramLabel[] {
  const { pin, destination } = projectOntoDiagram(geometry);
  if (!pin) return [];
  const isPinAbove = destination !== undefined && pin.y < destination.y;
  const pinLabel = createLabel(
    directions.entrance?.name ?? i18n.t({ id: 'route_map.start', message: 'Start' }),
    pin.x,
    pin.y + (isPinAbove ? -37 : 20),
  );
  if (!destination) return [pinLabel];
  const unitName = formatUnitName({ building: directions.building, label: directions.unitLabel });
  return [pinLabel, createLabel(unitName, destination.x, destination.y + (isPinAbove ? 25 : -17))];
}

/** "About 230 ft (70 m)" */
function formatDistance(meters: number): string {
  const roundToStep = (value: number, step: number): number =>
    Math.max(Math.round(value / step), 1) * step;
  return i18n.t('About {feet} ft ({meters} m)', {
    feet: roundToStep(meters * FEET_PER_METER, 10),
    meters: roundToStep(meters, 5),
  });
}

/** Returns null when there is nothing to draw. */
export function createRouteMapContent(directions: Directions): RouteMapContent | null {
  const { entrance, route } = directions;
  const geometry = { entrance: entrance ?? route[0] ?? null, route };
  if (!hasCoordinates(geometry)) return null;
  return {
    geometry,
    labels: listLabels(directions, geometry),
    distanceText: route.length > 0 ? formatDistance(getRouteLengthMeters(route)) : null,
  };
}
