import * as z from 'zod';
import { accessEventSchema } from './access-events';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
} from './common';
import { directionsSchema, mapboxTokenSchema } from './directions';
import { ENDED_KEY_STATES, KEY_STATES, VALID_KEY_STATES } from './key-state';
import { registerValidationMessage } from './messages';
import { WEEKDAYS } from './weekly-hours';

const MAX_KEY_DOOR_COUNT = 200;

const timeOfDaySchema = z.iso.time({
  precision: -1,
  error: /* i18n */ 'Enter a time such as 14:30',
});

export const weeklyHoursSchema = z.object({
  weekdays: z.array(z.enum(WEEKDAYS, /* i18n */ 'Choose days of the week')).max(WEEKDAYS.length),
  startTime: timeOfDaySchema.describe('HH:mm in the community’s time zone.'),
  endTime: timeOfDaySchema.describe('On the next day if it is not after startTime.'),
});

const keyFieldsSchema = z.object({
  id: idSchema,
  issuerId: idSchema,
  communityId: idSchema,
  unitId: idSchema.nullable().describe('null for a pass.'),
  holderName: z.string(),
  doorIds: z.array(idSchema),
  startsAt: instantSchema,
  endsAt: instantSchema,
  singleUse: z.boolean(),
  delivery: z.boolean(),
  weeklyHours: weeklyHoursSchema.nullable(),
  state: z.enum(KEY_STATES),
  usedAt: instantSchema.nullable().describe('When the key became used, or a delivery key will.'),
  isUsePending: z
    .boolean()
    .describe('The door has not confirmed the use, so the key may become active again.'),
  revokedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type KeyFields = z.infer<typeof keyFieldsSchema>;

export const sharedKeySchema = keyFieldsSchema
  .extend({
    url: z.string().nullable().describe('The link to share. null once the key has ended.'),
    pin: z.string().nullable().describe('null without a kiosk’s door, and once the key has ended.'),
  })
  .meta({ id: 'SharedKey' });
export type SharedKey = z.infer<typeof sharedKeySchema>;

/** A key as managers see it: with its issuer, and without its link or PIN. */
export const activeKeySchema = keyFieldsSchema
  .extend({
    issuerMembershipId: idSchema,
    issuerName: z.string(),
    unitLabel: z.string(),
    unitBuilding: z.string(),
  })
  .meta({ id: 'ActiveKey' });
export type ActiveKey = z.infer<typeof activeKeySchema>;

export const activeKeyQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_NAME_LENGTH)
    .default('')
    .describe('Words of the holder’s name, the issuer’s name or the unit.'),
});
export type ActiveKeyQuery = z.infer<typeof activeKeyQuerySchema>;

/** findKeyWindowError and findWeeklyHoursError hold the rules that depend on the time zone. */
export const createKeySchema = z
  .object({
    holderName: createRequiredTextSchema(MAX_NAME_LENGTH, /* i18n */ 'Enter who the key is for'),
    doorIds: z
      .array(idSchema, /* i18n */ 'Choose at least one door')
      .min(1)
      .max(
        MAX_KEY_DOOR_COUNT,
        registerValidationMessage(
          /* i18n */ {
            id: 'Choose at most {maxCount} doors',
            values: { maxCount: MAX_KEY_DOOR_COUNT },
          },
        ),
      ),
    startsAt: instantSchema,
    endsAt: instantSchema,
    singleUse: z.boolean().default(false),
    delivery: z.boolean().optional(),
    weeklyHours: weeklyHoursSchema.nullish(),
    /** A repeated requestId returns the key that it created first. */
    requestId: idSchema.optional(),
  })
  .refine(({ singleUse, delivery }) => !(singleUse && delivery), {
    path: ['delivery'],
    error: /* i18n */ 'Choose either single use or delivery',
  });
export type CreateKeyInput = z.infer<typeof createKeySchema>;

export const renewKeySchema = z.object({
  endsAt: instantSchema.describe('At most 30 days from now for a key, and a year for a pass.'),
});
export type RenewKeyInput = z.infer<typeof renewKeySchema>;

export const keyOpeningSchema = accessEventSchema
  .pick({ id: true, result: true, reason: true, relayStatus: true, at: true })
  .extend({ doorName: z.string() })
  .meta({ id: 'KeyOpening' });
export type KeyOpening = z.infer<typeof keyOpeningSchema>;

const guestEntrySchema = z
  .object({ doorName: z.string(), at: instantSchema })
  .describe('The key’s latest confirmed opening, for 30 minutes.');
export type GuestEntry = z.infer<typeof guestEntrySchema>;

const validGuestKeySchema = z.object({
  state: z.enum(VALID_KEY_STATES).describe('"scheduled" also between a key’s weekly hours.'),
  holderName: z.string(),
  isPass: z.boolean(),
  issuerName: z.string().describe('Empty for a pass.'),
  communityId: idSchema,
  community: z.object({ name: z.string(), address: z.string(), timezone: z.string() }),
  startsAt: instantSchema,
  endsAt: instantSchema,
  singleUse: z.boolean(),
  delivery: z.boolean(),
  weeklyHours: weeklyHoursSchema.nullable(),
  usedAt: instantSchema.nullable().describe('When a delivery key that has opened a door ends.'),
  period: z
    .object({ startsAt: instantSchema, endsAt: instantSchema })
    .describe('The current or next interval in which the key opens doors.'),
  pin: z.string().nullable(),
  doors: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      hasKiosk: z.boolean(),
      closedReason: z
        .string()
        .nullable()
        .describe('Set while the door’s hours or mode keep guests out.'),
    }),
  ),
  entry: guestEntrySchema.nullable(),
  directions: directionsSchema
    .nullable()
    .describe('Set while a resident’s key is active or has an entry.'),
  mapboxToken: mapboxTokenSchema,
  serverTime: instantSchema,
});
export type ValidGuestKey = z.infer<typeof validGuestKeySchema>;

/** Without a recent entry, an ended key reveals only its state. */
const endedGuestKeySchema = validGuestKeySchema
  .pick({ entry: true, directions: true, mapboxToken: true })
  .partial()
  .extend({ state: z.enum(ENDED_KEY_STATES) });

/** A key as its holder sees it. */
export const guestKeySchema = z
  .discriminatedUnion('state', [validGuestKeySchema, endedGuestKeySchema])
  .meta({ id: 'GuestKey' });
export type GuestKey = z.infer<typeof guestKeySchema>;
