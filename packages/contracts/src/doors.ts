import * as z from 'zod';
import {
  createPatchSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
} from './common';
import { DOOR_AUDIENCES } from './door-access';

const doorAudienceSchema = z.enum(DOOR_AUDIENCES);
const beaconNumberSchema = z.int('Enter a number from 0 to 65535').min(0).max(65_535);

export const doorSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    name: z.string(),
    audience: doorAudienceSchema,
    building: z.string().nullable().describe('Set only when audience is "building".'),
    beaconUuid: z.string(),
    beaconMajor: z.int(),
    beaconMinor: z.int(),
    kioskId: idSchema.nullable(),
    controller: z
      .object({ online: z.boolean(), lastSeenAt: instantSchema.nullable() })
      .nullable()
      .describe('null while no controller is paired.'),
  })
  .meta({ id: 'Door' });
export type Door = z.infer<typeof doorSchema>;

const doorSettingsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the door’s name'),
  audience: doorAudienceSchema.optional(),
  building: createTextSchema(MAX_NAME_LENGTH).nullish(),
});

export const createDoorSchema = doorSettingsSchema.extend({
  beaconUuid: z.guid('Enter a UUID').toLowerCase().optional(),
  beaconMajor: beaconNumberSchema.optional(),
  beaconMinor: beaconNumberSchema.optional(),
});
export type CreateDoorInput = z.infer<typeof createDoorSchema>;

export const updateDoorSchema = createPatchSchema(doorSettingsSchema);
export type UpdateDoorInput = z.infer<typeof updateDoorSchema>;
