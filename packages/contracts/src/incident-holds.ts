import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema } from './common';

export const MAX_HOLD_RANGE_DAYS = 31;
export const MAX_HOLD_YEARS = 5;
export const MAX_HOLD_COUNT = 100;
const MAX_HOLD_REASON_LENGTH = 200;

export const incidentHoldSchema = z
  .object({
    id: idSchema,
    doorId: idSchema,
    doorName: z.string(),
    from: instantSchema,
    to: instantSchema,
    reason: z.string(),
    endsAt: instantSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'IncidentHold' });
export type IncidentHold = z.infer<typeof incidentHoldSchema>;

export const updateIncidentHoldSchema = z.object({
  endsAt: instantSchema.describe('After this time, the retention period applies again.'),
});
export type UpdateIncidentHoldInput = z.infer<typeof updateIncidentHoldSchema>;

/** The range includes `from` and excludes `to`. */
export const createIncidentHoldSchema = z
  .object({
    requestId: idSchema.optional(),
    doorId: z.uuid('Choose a door').toLowerCase(),
    from: instantSchema,
    to: instantSchema,
    reason: createRequiredTextSchema(MAX_HOLD_REASON_LENGTH, 'Say why these records are needed'),
    ...updateIncidentHoldSchema.shape,
  })
  .refine(({ from, to }) => Date.parse(to) > Date.parse(from), {
    path: ['to'],
    error: 'The end must be after the start',
  })
  .refine(
    ({ from, to }) => Date.parse(to) - Date.parse(from) <= MAX_HOLD_RANGE_DAYS * millisecondsInDay,
    { path: ['to'], error: `Choose a range of at most ${MAX_HOLD_RANGE_DAYS} days` },
  );
export type CreateIncidentHoldInput = z.infer<typeof createIncidentHoldSchema>;
