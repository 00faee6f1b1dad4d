import * as z from 'zod';
import { createVerbatimTextSchema, idSchema } from './common';

const MAX_SDP_LENGTH = 50_000;
const MAX_CANDIDATE_LENGTH = 1000;

const signalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['offer', 'answer']), sdp: createVerbatimTextSchema(MAX_SDP_LENGTH) }),
  z.object({
    type: z.literal('candidate'),
    candidate: createVerbatimTextSchema(MAX_CANDIDATE_LENGTH),
    sdpMid: createVerbatimTextSchema(MAX_CANDIDATE_LENGTH).nullable(),
    sdpMLineIndex: z.int().min(0).nullable(),
  }),
]);
/** One WebRTC negotiation message. */
export type Signal = z.infer<typeof signalSchema>;

/** A signal between the API and a resident's device. A new connectionId replaces the connection. */
export const callSignalSchema = z.object({
  visitId: idSchema,
  connectionId: idSchema,
  signal: signalSchema,
});
export type CallSignal = z.infer<typeof callSignalSchema>;

/** A signal between the API and a kiosk. peerId names the resident's device. */
export const kioskSignalSchema = callSignalSchema.extend({ peerId: idSchema });
export type KioskSignal = z.infer<typeof kioskSignalSchema>;
