import * as z from 'zod';
import { accessEventSchema, unlockRequestSchema } from './access-events';
import { CALL_REPLIES } from './call-replies';
import { idSchema, instantSchema } from './common';
import { PIN_LENGTH } from './key-pin';
import { registerValidationMessage } from './messages';

/** "pin" marks a visit without a call: the visitor entered a PIN. */
export const CALL_STATES = [
  'ringing',
  'answered',
  'declined',
  'missed',
  'dnd_skipped',
  'pin',
] as const;
export type CallState = (typeof CALL_STATES)[number];

export const ENTRY_PHOTO_RETENTION_DAYS = 90;

const visitSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    kioskId: idSchema,
    unitId: idSchema.nullable().describe('null for a call to the office.'),
    photoUrl: z.string().nullable().describe('null until the kiosk’s photo has been stored.'),
    callState: z.enum(CALL_STATES),
    openedDoor: z.boolean(),
    startedAt: instantSchema,
    endedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Visit' });

const iceServerSchema = z
  .object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })
  .meta({ id: 'IceServer' });
export type IceServer = z.infer<typeof iceServerSchema>;

/** A call in progress, as a resident's device sees it. */
const incomingCallSchema = z
  .object({
    kind: z.enum(['unit', 'office', 'test']).describe('A test call has no stored visit or kiosk.'),
    visit: visitSchema,
    kiosk: z.object({
      id: idSchema,
      doorId: idSchema,
      name: z.string(),
      hasMicrophone: z.boolean(),
    }),
    photoUrl: z.string().nullable(),
    iceServers: z.array(iceServerSchema),
    remainingMs: z.int().describe('Time until the server ends the call in its current state.'),
  })
  .meta({ id: 'IncomingCall' });
export type IncomingCall = z.infer<typeof incomingCallSchema>;

export const participantCallSchema = z
  .object({
    call: incomingCallSchema
      .nullable()
      .describe('null once the call is over for this participant.'),
  })
  .meta({ id: 'ParticipantCall' });
export type ParticipantCall = z.infer<typeof participantCallSchema>;

export const ringConfirmationSchema = z.object({ visitId: idSchema });
export type RingConfirmation = z.infer<typeof ringConfirmationSchema>;

export const sendReplySchema = z.object({ reply: z.enum(CALL_REPLIES) });
export type SendReplyInput = z.infer<typeof sendReplySchema>;

const missedCallSchema = z
  .object({
    visitId: idSchema,
    communityId: idSchema,
    kioskName: z.string(),
    startedAt: instantSchema,
  })
  .meta({ id: 'MissedCall' });
export type MissedCall = z.infer<typeof missedCallSchema>;

export const userCallsSchema = z
  .object({
    activeCalls: z.array(incomingCallSchema).describe('Ringing, or answered by this device.'),
    missedCalls: z
      .array(missedCallSchema)
      .describe('Not dismissed, of the last day, newest first.'),
  })
  .meta({ id: 'UserCalls' });
export type UserCalls = z.infer<typeof userCallsSchema>;

/** A call as its kiosk sees it. It has no callState, which would reveal Do Not Disturb. */
const kioskCallSchema = z
  .object({
    visitId: idSchema,
    status: z.enum(['calling', 'connected', 'unavailable', 'no_answer', 'ended']),
    answeringPeerId: idSchema.nullable(),
  })
  .meta({ id: 'KioskCall' });
export type KioskCall = z.infer<typeof kioskCallSchema>;

export const placedCallSchema = kioskCallSchema
  .extend({ iceServers: z.array(iceServerSchema) })
  .meta({ id: 'PlacedCall' });
export type PlacedCall = z.infer<typeof placedCallSchema>;

export const latestCallSchema = z
  .object({ call: kioskCallSchema.nullable() })
  .meta({ id: 'LatestCall' });
export type LatestCall = z.infer<typeof latestCallSchema>;

const PIN_FORMAT_MESSAGE = registerValidationMessage(
  /* i18n */ { id: 'Enter the {length}-digit PIN', values: { length: PIN_LENGTH } },
);

export const pinEntrySchema = unlockRequestSchema.extend({
  pin: z
    .string(PIN_FORMAT_MESSAGE)
    .overwrite((pin) => pin.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), PIN_FORMAT_MESSAGE),
});
export type PinEntryInput = z.infer<typeof pinEntrySchema>;

/** What a kiosk learns of an access event. */
export const pinOpeningSchema = accessEventSchema
  .pick({ at: true, openDurationMs: true })
  .meta({ id: 'PinOpening' });
export type PinOpening = z.infer<typeof pinOpeningSchema>;
