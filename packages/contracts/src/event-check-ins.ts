import * as z from 'zod';
import { createRequiredTextSchema, instantSchema } from './common';

export const EVENT_CHECK_IN_POINTS = 25;
export const CHECK_IN_CODE_PREFIX = 'foyer-check-in:';
const MAX_CHECK_IN_CODE_LENGTH = 100;

const checkInWindowSchema = z.object({
  state: z.enum(['upcoming', 'open', 'closed']),
  opensAt: instantSchema,
  closesAt: instantSchema,
});
export type CheckInWindow = z.infer<typeof checkInWindowSchema>;

export const checkInStatusSchema = checkInWindowSchema
  .extend({ checkedInAt: instantSchema.nullable().describe('When the caller checked in.') })
  .meta({ id: 'CheckInStatus' });
export type CheckInStatus = z.infer<typeof checkInStatusSchema>;

export const checkInCodeSchema = checkInWindowSchema
  .extend({ code: z.string().describe('The content of the QR code.'), checkInCount: z.int() })
  .meta({ id: 'CheckInCode' });
export type CheckInCode = z.infer<typeof checkInCodeSchema>;

export const createCheckInSchema = z.object({
  code: createRequiredTextSchema(
    MAX_CHECK_IN_CODE_LENGTH,
    /* i18n */ 'Scan the event’s check-in code',
  ),
});
export type CreateCheckInInput = z.infer<typeof createCheckInSchema>;

/** Returns null for any other QR code, so that its content is never sent to the API. */
export function parseCheckInCode(scannedText: string): string | null {
  return scannedText.startsWith(CHECK_IN_CODE_PREFIX) ? scannedText : null;
}
