import * as z from 'zod';
import {
  createPatchSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
} from './common';
import { pictureFieldsSchema, pictureIdSchema } from './photos';
import { createPointCountSchema, MAX_PERKS_SEARCH_LENGTH } from './points';

export const MAX_COUPON_DETAILS_LENGTH = 500;
const MAX_COUPON_TITLE_LENGTH = 100;
const MAX_COUPON_CODE_LENGTH = 64;

export const couponSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    businessName: z.string(),
    title: z.string(),
    details: z.string(),
    code: z.string(),
    expiresAt: instantSchema,
    pointsOnUse: z.int(),
    ...pictureFieldsSchema.shape,
    useCount: z.int(),
    usedAt: instantSchema.nullable().describe('When the caller used the coupon.'),
  })
  .meta({ id: 'Coupon' });
export type Coupon = z.infer<typeof couponSchema>;

export const couponFieldsSchema = z.object({
  businessName: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the name of the business'),
  title: createRequiredTextSchema(MAX_COUPON_TITLE_LENGTH, 'Describe the offer'),
  details: createTextSchema(MAX_COUPON_DETAILS_LENGTH),
  code: createTextSchema(MAX_COUPON_CODE_LENGTH).describe('Generated when empty.'),
  expiresAt: instantSchema,
  pointsOnUse: createPointCountSchema(0),
  pictureId: pictureIdSchema,
});

export const createCouponSchema = couponFieldsSchema
  .partial({
    details: true,
    code: true,
    pointsOnUse: true,
    pictureId: true,
  })
  .extend({ requestId: idSchema.optional().describe('A repeat returns the first coupon.') });
export type CreateCouponInput = z.infer<typeof createCouponSchema>;

export const updateCouponSchema = createPatchSchema(couponFieldsSchema);
export type UpdateCouponInput = z.infer<typeof updateCouponSchema>;

export const COUPON_SORTS = ['newest', 'earliest_expiry', 'most_used', 'business'] as const;
export type CouponSort = (typeof COUPON_SORTS)[number];

export const couponQuerySchema = pageQuerySchema.extend({
  sort: z.enum(COUPON_SORTS).default('newest'),
  scope: z.enum(['current', 'all']).default('current').describe('"all" includes expired coupons.'),
  search: createTextSchema(MAX_PERKS_SEARCH_LENGTH)
    .default('')
    .describe('Words of the business’s name or the offer.'),
});
export type CouponQuery = z.infer<typeof couponQuerySchema>;

export const couponUseSchema = z
  .object({
    couponId: idSchema,
    userId: idSchema,
    usedAt: instantSchema,
    pointsEarned: z.int(),
  })
  .meta({ id: 'CouponUse' });
export type CouponUse = z.infer<typeof couponUseSchema>;

export function isCouponExpired(coupon: { expiresAt: Date | string }, now: Date): boolean {
  return now >= new Date(coupon.expiresAt);
}
