import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import * as z from 'zod';
import { type Coupon, couponFieldsSchema } from './coupons';
import { createIntegerTextSchema } from './integer-text-schema';
import { adjustPointsSchema, createPointCountSchema } from './points';
import { createRewardSchema, type Reward } from './rewards';
import { fromWallClock, toWallClock } from './wall-clock';

const DEFAULT_COUPON_LIFETIME_DAYS = 30;
const DEFAULT_POINTS_ON_USE = 10;

/** The end of the day that is `dayCount` days from today in `timeZone`. */
export function getPresetExpiry(dayCount: number, timeZone: string): string {
  const lastDay = addDays(toWallClock(new Date(), timeZone), dayCount);
  return fromWallClock(endOfDay(lastDay), timeZone).toISOString();
}

export const couponFormSchema = couponFieldsSchema.extend({
  pointsOnUse: createIntegerTextSchema(couponFieldsSchema.shape.pointsOnUse),
});

export function getCouponFormValues(
  coupon: Coupon | undefined,
  timeZone: string,
): z.input<typeof couponFormSchema> {
  return {
    businessName: coupon?.businessName ?? '',
    title: coupon?.title ?? '',
    details: coupon?.details ?? '',
    code: coupon?.code ?? '',
    expiresAt: coupon?.expiresAt ?? getPresetExpiry(DEFAULT_COUPON_LIFETIME_DAYS, timeZone),
    pointsOnUse: String(coupon?.pointsOnUse ?? DEFAULT_POINTS_ON_USE),
    pictureId: coupon?.pictureId ?? null,
  };
}

export const rewardFormSchema = createRewardSchema.extend({
  pointsCost: createIntegerTextSchema(createRewardSchema.shape.pointsCost),
  stock: createIntegerTextSchema(createRewardSchema.shape.stock),
});

export function getRewardFormValues(reward: Reward | undefined): z.input<typeof rewardFormSchema> {
  return {
    title: reward?.title ?? '',
    pointsCost: String(reward?.pointsCost ?? ''),
    stock: String(reward?.stock ?? ''),
    pictureId: reward?.pictureId ?? null,
  };
}

export const ADJUSTMENT_DIRECTIONS = [
  { value: 'credit', label: 'Add' },
  { value: 'debit', label: 'Deduct' },
] as const;

export const adjustmentFormSchema = z
  .object({
    direction: z.enum(['credit', 'debit']),
    pointCount: createIntegerTextSchema(createPointCountSchema(1)),
    note: adjustPointsSchema.shape.note,
  })
  .transform(({ direction, pointCount, note }) => ({
    delta: direction === 'credit' ? pointCount : -pointCount,
    note,
  }));
