import * as z from 'zod';
import {
  createPatchSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
} from './common';
import { controllerStatusSchema } from './controller-status';
import { DOOR_AUDIENCES } from './door-access';
import { DOOR_MODES } from './door-rules';
import {
  DOOR_KINDS,
  MAX_DOOR_NOTE_LENGTH,
  MAX_PULSE_DURATION_MS,
  MAX_WEEKLY_PERIOD_COUNT,
  MIN_PULSE_DURATION_MS,
} from './door-settings';
import { weeklyHoursSchema } from './keys';

const MAX_DOOR_ID_COUNT = 1000;

const doorAudienceSchema = z.enum(DOOR_AUDIENCES);
const beaconNumberSchema = z.int('Enter a number from 0 to 65535').min(0).max(65_535);
const doorNoteSchema = createTextSchema(MAX_DOOR_NOTE_LENGTH).nullish();
const doorOverrideSchema = z
  .object({ endsAt: instantSchema.nullable(), note: z.string().nullable() })
  .meta({ id: 'DoorOverride', description: 'It has no effect after endsAt.' });

export const doorIdsSchema = z
  .array(idSchema, 'Choose the doors')
  .max(MAX_DOOR_ID_COUNT, `Choose at most ${MAX_DOOR_ID_COUNT} doors`);

const weeklyPeriodSchema = weeklyHoursSchema.extend({
  weekdays: weeklyHoursSchema.shape.weekdays.min(1, 'Choose at least one day'),
});

export const weeklyPeriodsSchema = z
  .array(weeklyPeriodSchema)
  .max(MAX_WEEKLY_PERIOD_COUNT, `Use at most ${MAX_WEEKLY_PERIOD_COUNT} periods`);

export const doorSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    name: z.string(),
    kind: z.enum(DOOR_KINDS),
    audience: doorAudienceSchema,
    building: z.string().nullable().describe('Set only when audience is "building".'),
    pulseDurationMs: z.int(),
    isShareable: z.boolean(),
    isContinuousDuty: z.boolean().describe('The lock is rated to stay released.'),
    hasSensor: z.boolean(),
    maxOpenSeconds: z.int().describe('Staff are alerted when the sensor reads open for longer.'),
    timeZone: z.string(),
    openingHours: z.array(weeklyHoursSchema).nullable().describe('null means always.'),
    holdOpenHours: z.array(weeklyHoursSchema),
    hold: doorOverrideSchema.nullable(),
    holdSuspension: doorOverrideSchema.nullable(),
    closure: doorOverrideSchema.nullable(),
    lockdown: doorOverrideSchema.nullable(),
    mode: z.enum(DOOR_MODES).describe('The mode at the time of the response.'),
    beaconUuid: z.string(),
    beaconMajor: z.int(),
    beaconMinor: z.int(),
    kioskId: idSchema.nullable(),
    controller: controllerStatusSchema.nullable().describe('null while no controller is paired.'),
  })
  .meta({ id: 'Door' });
export type Door = z.infer<typeof doorSchema>;

const doorSettingsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the door’s name'),
  audience: doorAudienceSchema.optional(),
  building: createTextSchema(MAX_NAME_LENGTH).nullish(),
  kind: z.enum(DOOR_KINDS, 'Choose the kind of door').optional(),
  pulseDurationMs: z
    .int('Enter a time from 0.2 to 30 seconds')
    .min(MIN_PULSE_DURATION_MS)
    .max(MAX_PULSE_DURATION_MS)
    .optional(),
  isShareable: z.boolean().optional(),
  isContinuousDuty: z.boolean().optional(),
  hasSensor: z.boolean().optional(),
  maxOpenSeconds: z.int('Enter a time from 5 to 3600 seconds').min(5).max(3600).optional(),
  openingHours: weeklyPeriodsSchema.min(1, 'Add at least one period').nullish(),
  holdOpenHours: weeklyPeriodsSchema.optional(),
});

export const createDoorSchema = doorSettingsSchema.extend({
  beaconUuid: z.guid('Enter a UUID').toLowerCase().optional(),
  beaconMajor: beaconNumberSchema.optional(),
  beaconMinor: beaconNumberSchema.optional(),
});
export type CreateDoorInput = z.infer<typeof createDoorSchema>;

export const updateDoorSchema = createPatchSchema(doorSettingsSchema);
export type UpdateDoorInput = z.infer<typeof updateDoorSchema>;

export const doorOrderSchema = z.object({
  doorIds: doorIdsSchema.describe('Doors that are left out follow in their present order.'),
});
export type DoorOrderInput = z.infer<typeof doorOrderSchema>;

export const setDoorModeSchema = z.object({
  mode: z.enum(DOOR_MODES),
  endsAt: instantSchema.nullish().describe('Required for "held_open".'),
  note: doorNoteSchema,
  expectedMode: z
    .enum(DOOR_MODES)
    .optional()
    .describe('The request fails unless the door is in this mode.'),
});
export type SetDoorModeInput = z.infer<typeof setDoorModeSchema>;

export const lockdownSchema = z.object({ note: doorNoteSchema });
export type LockdownInput = z.infer<typeof lockdownSchema>;

export const doorNoticeSchema = z
  .object({
    notice: z.string().nullable().describe('Set while the door’s hours or mode keep visitors out.'),
  })
  .meta({ id: 'DoorNotice' });
export type DoorNotice = z.infer<typeof doorNoticeSchema>;
