import * as z from 'zod';
import {
  createTextSchema,
  idempotentRequestSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';

/** Events that a controller reports by itself. They name no person. */
export const HOLD_METHODS = ['hold_start', 'hold_end'] as const;

export const ACCESS_METHODS = ['tap', 'ble', 'kiosk', 'key', 'pin', ...HOLD_METHODS] as const;
export type AccessMethod = (typeof ACCESS_METHODS)[number];

export function isHoldMethod(method: AccessMethod): boolean {
  return HOLD_METHODS.some((holdMethod) => holdMethod === method);
}

/** What a door's sensor saw after a release. */
export const DOOR_MOVEMENTS = ['opened', 'stayed_closed', 'already_open'] as const;
export type DoorMovement = (typeof DOOR_MOVEMENTS)[number];

export const ACCESS_RESULTS = ['granted', 'denied'] as const;

export const RELAY_STATUSES = ['unconfirmed', 'pulsed', 'not_pulsed'] as const;
export type RelayStatus = (typeof RELAY_STATUSES)[number];

/** The body of every unlock route. */
export const unlockRequestSchema = idempotentRequestSchema.extend({
  expiresAt: instantSchema
    .optional()
    .describe('On the server’s clock. The request opens nothing after this time.'),
});
export type UnlockRequestInput = z.infer<typeof unlockRequestSchema>;

export const accessEventSchema = z
  .object({
    id: idSchema,
    doorId: idSchema,
    userId: idSchema.nullable(),
    keyId: idSchema.nullable(),
    method: z.enum(ACCESS_METHODS),
    result: z.enum(ACCESS_RESULTS).describe('The access decision.'),
    reason: z.string().nullable().describe('The error code of a denial.'),
    relayStatus: z.enum(RELAY_STATUSES).describe('What the door did.'),
    at: instantSchema,
    openDurationMs: z.int().describe('How long a screen shows the door as open.'),
  })
  .meta({ id: 'AccessEvent' });
export type AccessEvent = z.infer<typeof accessEventSchema>;

/** An AccessEvent with the names that the access log shows. */
export const accessLogEntrySchema = accessEventSchema
  .omit({ openDurationMs: true })
  .extend({
    visitId: idSchema.nullable().describe('Set for a kiosk call, and for a PIN.'),
    membershipId: idSchema.nullable().describe('The person’s, or that of a key’s issuer.'),
    unitId: idSchema.nullable(),
    doorName: z.string(),
    userName: z.string().nullable(),
    holderName: z.string().nullable().describe('The guest whose key was used.'),
    issuerName: z.string().nullable().describe('The resident who shared that key.'),
    reasonText: z.string().nullable().describe('The sentence that accompanied `reason`.'),
    doorMovement: z.enum(DOOR_MOVEMENTS).nullable().describe('null unless a sensor saw the door.'),
    unitLabel: z.string().nullable(),
    unitBuilding: z.string().nullable(),
  })
  .meta({ id: 'AccessLogEntry' });
export type AccessLogEntry = z.infer<typeof accessLogEntrySchema>;

export const MAX_ACCESS_LOG_SEARCH_LENGTH = 100;

/** The range includes `from` and excludes `to`. */
export const accessLogFilterSchema = z.object({
  doorId: idSchema.optional(),
  unitId: idSchema.optional(),
  membershipId: idSchema.optional().describe('One person and their guests.'),
  search: createTextSchema(MAX_ACCESS_LOG_SEARCH_LENGTH)
    .optional()
    .describe('Words of userName, holderName or issuerName.'),
  method: z.enum(ACCESS_METHODS).optional(),
  result: z.enum(ACCESS_RESULTS).optional(),
  relayStatus: z.enum(RELAY_STATUSES).optional(),
  from: instantSchema.optional(),
  to: instantSchema.optional(),
});
export type AccessLogFilter = z.infer<typeof accessLogFilterSchema>;

export const accessLogQuerySchema = pageQuerySchema.extend(accessLogFilterSchema.shape);
export type AccessLogQuery = z.infer<typeof accessLogQuerySchema>;

export const accessLogOptionsSchema = z
  .object({
    doors: z.array(z.object({ id: idSchema, name: z.string(), isRetired: z.boolean() })),
    units: z.array(z.object({ id: idSchema, label: z.string(), building: z.string() })),
  })
  .meta({ id: 'AccessLogOptions' });
export type AccessLogOptions = z.infer<typeof accessLogOptionsSchema>;
