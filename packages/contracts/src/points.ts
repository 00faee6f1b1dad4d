import * as z from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idempotentRequestSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';
import { i18n } from './i18n';

const MAX_POINTS_PER_ENTRY = 100_000;
export const MAX_ADJUSTMENT_NOTE_LENGTH = 200;
export const MAX_PERKS_SEARCH_LENGTH = 100;

export const POINTS_REASONS = [
  'coupon',
  'maintenance_feedback',
  'event',
  'redeem',
  'adjust',
] as const;
export type PointsReason = (typeof POINTS_REASONS)[number];

/** "1 point", "1,250 points" */
export function formatPoints(pointCount: number): string {
  return i18n.t('{pointCount, plural, one {# point} other {# points}}', { pointCount });
}

export function createPointCountSchema(minPoints: number): z.ZodInt {
  const [minText, maxText] = [minPoints, MAX_POINTS_PER_ENTRY].map((limit) =>
    limit.toLocaleString('en-US'),
  );
  return z
    .int(`Enter a whole number from ${minText} to ${maxText}`)
    .min(minPoints)
    .max(MAX_POINTS_PER_ENTRY);
}

export const pointsEntrySchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    delta: z.int(),
    reason: z.enum(POINTS_REASONS),
    refId: idSchema.describe('The coupon, ticket, notice, redemption or adjustment request.'),
    description: z.string().describe('The subject’s name at the time, or an adjustment’s note.'),
    at: instantSchema,
  })
  .meta({ id: 'PointsEntry' });
export type PointsEntry = z.infer<typeof pointsEntrySchema>;

export const residentBalanceSchema = z
  .object({
    id: idSchema.describe('The membership’s id.'),
    displayName: z.string(),
    unitId: idSchema,
    building: z.string(),
    unitLabel: z.string(),
    pointsBalance: z.int(),
  })
  .meta({ id: 'ResidentBalance' });
export type ResidentBalance = z.infer<typeof residentBalanceSchema>;

export const BALANCE_SORTS = ['unit', 'highest_balance'] as const;
export type BalanceSort = (typeof BALANCE_SORTS)[number];

export const balanceQuerySchema = pageQuerySchema.extend({
  sort: z.enum(BALANCE_SORTS).default('unit'),
  search: createTextSchema(MAX_PERKS_SEARCH_LENGTH)
    .default('')
    .describe('Words of a resident’s name, email address, phone number, building or unit.'),
});
export type BalanceQuery = z.infer<typeof balanceQuerySchema>;

export const adjustPointsSchema = idempotentRequestSchema.extend({
  membershipId: idSchema,
  delta: createPointCountSchema(-MAX_POINTS_PER_ENTRY).refine(
    (delta) => delta !== 0,
    'Enter a number other than 0',
  ),
  note: createRequiredTextSchema(MAX_ADJUSTMENT_NOTE_LENGTH, 'Say why the points are changing'),
});
export type AdjustPointsInput = z.infer<typeof adjustPointsSchema>;
