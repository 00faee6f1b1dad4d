import * as z from 'zod';
import { idSchema, instantSchema } from './common';
import { CALL_STATES } from './visits';

export const activityItemSchema = z
  .object({
    id: idSchema.describe('The id of the access event, or of a call’s visit.'),
    kind: z.enum(['tap', 'ble', 'pin', 'key_link', 'key_pin', 'call']),
    at: instantSchema,
    locationName: z.string().describe('The name of the door, or of a call’s kiosk.'),
    holderName: z.string().nullable().describe('Set for a guest’s entry.'),
    callState: z.enum(CALL_STATES).nullable().describe('Set for a call.'),
    openedDoor: z.boolean(),
  })
  .meta({ id: 'ActivityItem' });
export type ActivityItem = z.infer<typeof activityItemSchema>;
