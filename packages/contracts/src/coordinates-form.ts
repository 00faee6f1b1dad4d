import * as z from 'zod';
import { parseCoordinates } from './coordinates-text';
import { type Coordinates, setBuildingRouteSchema } from './directions';
import { getDistanceMeters } from './route-geometry';

/** A point beyond this distance is a typing error, such as a missing minus sign. */
const MAX_DISTANCE_KILOMETERS = 25;

const UNREADABLE_MESSAGE = 'Enter a latitude and a longitude, such as 37.8101, -122.2603';
const LINK_MESSAGE = 'This link has no coordinates in it. Open it and copy them from the map.';
const DISTANCE_MESSAGE = `This point is over ${MAX_DISTANCE_KILOMETERS} km from the community. Check its minus signs, and the community’s location in Settings.`;

/** Reads one point near `center`. Some map tools put the longitude first, so both orders are tried. */
export function createPointTextSchema(center: Coordinates): z.ZodType<Coordinates, string> {
  return z.string().transform((text, context) => {
    const point = parseCoordinates(text);
    if (!point) {
      context.addIssue(/https?:/i.test(text) ? LINK_MESSAGE : UNREADABLE_MESSAGE);
      return z.NEVER;
    }
    const nearbyPoint = [point, { lat: point.lng, lng: point.lat }].find(
      (candidate) => getDistanceMeters(center, candidate) <= MAX_DISTANCE_KILOMETERS * 1000,
    );
    if (nearbyPoint) return nearbyPoint;
    context.addIssue(DISTANCE_MESSAGE);
    return z.NEVER;
  });
}

/** Reads one point per line, and skips blank lines. */
export function createRouteTextSchema(center: Coordinates): z.ZodType<Coordinates[], string> {
  const pointSchema = createPointTextSchema(center);
  return z
    .string()
    .transform((text, context) =>
      text.split('\n').flatMap((line, index) => {
        if (line.trim() === '') return [];
        const { data, error } = pointSchema.safeParse(line);
        if (error) context.addIssue(`Line ${index + 1}: ${error.issues[0]?.message}`);
        return data ?? [];
      }),
    )
    .pipe(setBuildingRouteSchema.shape.points);
}
