import * as z from 'zod';
import { accessEventSchema } from './access-events';
import { createRequiredTextSchema, idSchema, instantSchema, MAX_NAME_LENGTH } from './common';
import { directionsSchema, mapboxTokenSchema } from './directions';
import { ENDED_KEY_STATES, KEY_STATES, VALID_KEY_STATES } from './key-state';

const MAX_KEY_DOOR_COUNT = 200;

const keyFieldsSchema = z.object({
  id: idSchema,
  issuerId: idSchema,
  communityId: idSchema,
  unitId: idSchema,
  holderName: z.string(),
  doorIds: z.array(idSchema),
  startsAt: instantSchema,
  endsAt: instantSchema,
  singleUse: z.boolean(),
  state: z.enum(KEY_STATES),
  usedAt: instantSchema.nullable(),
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
  })
  .meta({ id: 'SharedKey' });
export type SharedKey = z.infer<typeof sharedKeySchema>;

/** A key as managers see it: with its issuer, and without its link. */
export const communityKeySchema = keyFieldsSchema
  .extend({ issuerName: z.string(), unitLabel: z.string(), unitBuilding: z.string() })
  .meta({ id: 'CommunityKey' });
export type CommunityKey = z.infer<typeof communityKeySchema>;

/** The window's rules depend on the community's time zone: see findKeyWindowError. */
export const createKeySchema = z.object({
  holderName: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter who the key is for'),
  doorIds: z
    .array(idSchema, 'Choose at least one door')
    .min(1)
    .max(MAX_KEY_DOOR_COUNT, `Choose at most ${MAX_KEY_DOOR_COUNT} doors`),
  startsAt: instantSchema,
  endsAt: instantSchema,
  singleUse: z.boolean().default(false),
});
export type CreateKeyInput = z.infer<typeof createKeySchema>;

export const keyOpeningSchema = accessEventSchema
  .pick({ id: true, result: true, reason: true, relayStatus: true, at: true })
  .extend({ doorName: z.string() })
  .meta({ id: 'KeyOpening' });
export type KeyOpening = z.infer<typeof keyOpeningSchema>;

const validGuestKeySchema = z.object({
  state: z.enum(VALID_KEY_STATES),
  holderName: z.string(),
  issuerName: z.string(),
  community: z.object({ name: z.string(), address: z.string(), timezone: z.string() }),
  startsAt: instantSchema,
  endsAt: instantSchema,
  singleUse: z.boolean(),
  doors: z.array(z.object({ id: idSchema, name: z.string() })),
  directions: directionsSchema.nullable().describe('null until the key is active.'),
  mapboxToken: mapboxTokenSchema,
  serverTime: instantSchema,
});
export type ValidGuestKey = z.infer<typeof validGuestKeySchema>;

/** A key as its holder sees it. An ended key reveals only its state. */
export const guestKeySchema = z
  .discriminatedUnion('state', [validGuestKeySchema, z.object({ state: z.enum(ENDED_KEY_STATES) })])
  .meta({ id: 'GuestKey' });
export type GuestKey = z.infer<typeof guestKeySchema>;
