import { millisecondsInDay } from 'date-fns/constants';
import { endOfMinute } from 'date-fns/endOfMinute';
import { min } from 'date-fns/min';
import * as z from 'zod';
import { idSchema, instantSchema, pageQuerySchema } from './common';
import { CALL_STATES } from './visits';

export const MAX_RECALL_DAYS = 7;

function getDurationMs({ from, to }: { from: string; to: string }): number {
  return Date.parse(to) - Date.parse(from);
}

/** The range includes both `from` and `to`. */
export const recallFilterSchema = z
  .object({ kioskId: idSchema, from: instantSchema, to: instantSchema })
  .superRefine((range, context) => {
    const durationMs = getDurationMs(range);
    if (durationMs <= 0) {
      context.addIssue({
        code: 'custom',
        path: ['to'],
        message: 'The end must be after the start',
      });
    }
    if (durationMs > MAX_RECALL_DAYS * millisecondsInDay) {
      context.addIssue({
        code: 'custom',
        path: ['to'],
        message: `Choose a range of at most ${MAX_RECALL_DAYS} days`,
      });
    }
  });
export type RecallFilter = z.infer<typeof recallFilterSchema>;

/** Extends a range entered in minutes to the end of its last minute, within MAX_RECALL_DAYS. */
export function includeLastMinute<Range extends { from: string; to: string }>(range: Range): Range {
  const latestEnd = Date.parse(range.from) + MAX_RECALL_DAYS * millisecondsInDay;
  return { ...range, to: min([endOfMinute(range.to), latestEnd]).toISOString() };
}

export const entryPhotoQuerySchema = recallFilterSchema.safeExtend(pageQuerySchema.shape);
export type EntryPhotoQuery = z.infer<typeof entryPhotoQuerySchema>;

export const entryPhotoSchema = z
  .object({
    id: idSchema.describe('The id of the visit.'),
    kioskId: idSchema,
    kioskName: z.string(),
    photoUrl: z.string().nullable().describe('null when the kiosk’s camera failed.'),
    thumbnailUrl: z.string().nullable(),
    unit: z
      .object({ label: z.string(), building: z.string() })
      .nullable()
      .describe('null for a call to the office, and for a PIN that belongs to no unit.'),
    callState: z.enum(CALL_STATES),
    openedDoor: z.boolean(),
    openerName: z.string().nullable().describe('Who let the visitor in, or whose PIN did.'),
    isWrongPin: z.boolean(),
    startedAt: instantSchema,
  })
  .meta({ id: 'EntryPhoto' });
export type EntryPhoto = z.infer<typeof entryPhotoSchema>;

export const photoRecallSchema = z
  .object({
    id: idSchema,
    managerMembershipId: idSchema,
    managerName: z.string(),
    kioskId: idSchema,
    kioskName: z.string(),
    from: instantSchema,
    to: instantSchema,
    recalledAt: instantSchema,
  })
  .meta({ id: 'PhotoRecall' });
export type PhotoRecall = z.infer<typeof photoRecallSchema>;
