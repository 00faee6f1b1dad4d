import * as z from 'zod';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
} from './common';
import { directionsTextSchema } from './units';

const MAX_ROUTE_POINT_COUNT = 200;

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const mapboxTokenSchema = z
  .string()
  .nullable()
  .describe('The public Mapbox token for web pages. null when none is configured.');

export const directionsSchema = z
  .object({
    entrance: coordinatesSchema
      .extend({ name: z.string() })
      .nullable()
      .describe('With a route, the door at its first point.'),
    route: z.array(coordinatesSchema).describe('Empty when the building has no route.'),
    building: z.string(),
    floor: z.int().nullable(),
    unitLabel: z.string(),
    steps: z.array(z.object({ number: z.int(), text: z.string() })),
  })
  .meta({ id: 'Directions' });
export type Directions = z.infer<typeof directionsSchema>;

export const updateDirectionsSchema = z.object({ directionsText: directionsTextSchema });
export type UpdateDirectionsInput = z.infer<typeof updateDirectionsSchema>;

export const entranceSchema = coordinatesSchema
  .extend({ doorId: idSchema })
  .meta({ id: 'Entrance' });
export type Entrance = z.infer<typeof entranceSchema>;

export const setBuildingRouteSchema = z.object({
  building: createTextSchema(MAX_NAME_LENGTH).describe('Empty for units without a building name.'),
  points: z
    .array(coordinatesSchema, 'A route needs at least 2 points')
    .min(2)
    .max(MAX_ROUTE_POINT_COUNT, `A route can have at most ${MAX_ROUTE_POINT_COUNT} points`)
    .describe('In walking order, from the entrance to the building.'),
});
export type SetBuildingRouteInput = z.infer<typeof setBuildingRouteSchema>;

export const buildingRouteSchema = setBuildingRouteSchema
  .extend({ id: idSchema })
  .meta({ id: 'BuildingRoute' });
export type BuildingRoute = z.infer<typeof buildingRouteSchema>;

export const communityMapSchema = z
  .object({
    entrances: z.array(entranceSchema),
    routes: z.array(buildingRouteSchema),
    hasUnitsWithoutBuilding: z.boolean().describe('Their route has an empty building name.'),
    mapboxToken: mapboxTokenSchema,
  })
  .meta({ id: 'CommunityMap' });
export type CommunityMap = z.infer<typeof communityMapSchema>;
