import type { Coordinates } from './directions';

const DECIMAL_PATTERN = String.raw`\d+(?:\.\d+)?`;
const SIGNED_DECIMAL = `(-?${DECIMAL_PATTERN})`;

/** In order of precedence: a link's pin comes before the centre of its view. */
const LINK_PATTERNS = [
  `!3d${SIGNED_DECIMAL}!4d${SIGNED_DECIMAL}`,
  `mlat=${SIGNED_DECIMAL}&mlon=${SIGNED_DECIMAL}`,
  `(?:^geo:|/place/|/search/|[?&](?:q|query|ll|coordinate)=)${SIGNED_DECIMAL}(?:,|%2C)(?:[+ ]|%20)*${SIGNED_DECIMAL}`,
  `@${SIGNED_DECIMAL},${SIGNED_DECIMAL}`,
  `#map=${DECIMAL_PATTERN}/${SIGNED_DECIMAL}/${SIGNED_DECIMAL}`,
].map((source) => new RegExp(source, 'i'));

/** Degrees, then optional minutes and seconds. */
const MAGNITUDE = `${DECIMAL_PATTERN}(?: ?°(?: ?${DECIMAL_PATTERN} ?'(?: ?${DECIMAL_PATTERN} ?")?)?)?`;
const SEPARATOR = '[ ,;/]+';

/** Each angle has a sign, a hemisphere after it, or a hemisphere before it. */
const PAIR_PATTERNS = [
  `([+-]?${MAGNITUDE})${SEPARATOR}([+-]?${MAGNITUDE})`,
  `(${MAGNITUDE} ?[NS])${SEPARATOR}(${MAGNITUDE} ?[EW])`,
  `([NS] ?${MAGNITUDE})${SEPARATOR}([EW] ?${MAGNITUDE})`,
].map((source) => new RegExp(`^${source}$`));

function normalizePairText(text: string): string {
  const normalizedText = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/^[ ([]+|[ )\],]+$/g, '');
  // A single comma between digits, as in "37,122", separates the two angles.
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,(?=\d)/g)?.length === 2;
  return hasDecimalCommas ? normalizedText.replace(/(\d),(?=\d)/g, '$1.') : normalizedText;
}

function parseAngle(text: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = text.match(/[\d.]+/g)?.map(Number) ?? [];
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return /[-SW]/.test(text) ? -magnitude : magnitude;
}

function matchCoordinates(text: string, patterns: RegExp[]): Coordinates | undefined {
  for (const pattern of patterns) {
    const [, latitude, longitude] = pattern.exec(text) ?? [];
    if (latitude && longitude) return { lat: parseAngle(latitude), lng: parseAngle(longitude) };
  }
  return undefined;
}

/** Reads a pair of angles, or a map site's link. It checks neither their range nor their order. */
export function parseCoordinates(text: string): Coordinates | undefined {
  return (
    matchCoordinates(normalizePairText(text), PAIR_PATTERNS) ??
    matchCoordinates(text.trim(), LINK_PATTERNS)
  );
}

/** Six decimal places resolve about 10 cm. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
