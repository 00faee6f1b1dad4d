import * as z from 'zod';
import {
  createPatchSchema,
  createRequiredTextSchema,
  createTextSchema,
  idempotentRequestSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';
import { normalizeOneTimeCode } from './one-time-codes';
import { pictureFieldsSchema, pictureIdSchema } from './photos';
import { createPointCountSchema, MAX_PERKS_SEARCH_LENGTH } from './points';

export const STOCK_CHANGED_CODE = 'stock_changed';
const MAX_REWARD_TITLE_LENGTH = 100;

const stockSchema = z.int('Enter a whole number from 0 to 1,000,000').min(0).max(1_000_000);

export const rewardSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    title: z.string(),
    pointsCost: z.int(),
    stock: z.int(),
    ...pictureFieldsSchema.shape,
    redemptionCount: z.int(),
  })
  .meta({ id: 'Reward' });
export type Reward = z.infer<typeof rewardSchema>;

export const REWARD_SORTS = ['newest', 'lowest_stock', 'lowest_cost', 'most_redeemed'] as const;
export type RewardSort = (typeof REWARD_SORTS)[number];

export const rewardQuerySchema = pageQuerySchema.extend({
  sort: z.enum(REWARD_SORTS).default('newest'),
  search: createTextSchema(MAX_PERKS_SEARCH_LENGTH).default('').describe('Words of the title.'),
});
export type RewardQuery = z.infer<typeof rewardQuerySchema>;

const rewardFieldsSchema = z.object({
  title: createRequiredTextSchema(MAX_REWARD_TITLE_LENGTH, 'Name the reward'),
  pointsCost: createPointCountSchema(1),
  stock: stockSchema,
  pictureId: pictureIdSchema.optional(),
});

export const createRewardSchema = rewardFieldsSchema.extend({
  requestId: idSchema.optional().describe('A repeat returns the first reward.'),
});
export type CreateRewardInput = z.infer<typeof createRewardSchema>;

export const updateRewardSchema = createPatchSchema(
  rewardFieldsSchema.extend({
    expectedStock: stockSchema.describe(
      'The stock that the caller last read. The update is refused if it has changed since.',
    ),
  }),
).refine(({ stock, expectedStock }) => (stock === undefined) === (expectedStock === undefined), {
  path: ['expectedStock'],
  error: 'Send stock together with expectedStock, the stock that you last read',
});
export type UpdateRewardInput = z.infer<typeof updateRewardSchema>;

export const redeemRewardSchema = idempotentRequestSchema.extend({
  expectedPointsCost: createPointCountSchema(1)
    .optional()
    .describe('The cost that the member agreed to. Any other cost refuses the redemption.'),
});
export type RedeemRewardInput = z.infer<typeof redeemRewardSchema>;

export const redemptionSchema = z
  .object({
    id: idSchema,
    requestId: idSchema.describe('The request that made this redemption.'),
    rewardId: idSchema,
    rewardTitle: z.string(),
    pointsCost: z.int(),
    claimCode: z.string(),
    redeemedAt: instantSchema,
    handedOverAt: instantSchema.nullable(),
    voidedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Redemption' });
export type Redemption = z.infer<typeof redemptionSchema>;

export const communityRedemptionSchema = redemptionSchema
  .extend({
    membershipId: idSchema,
    displayName: z.string(),
    unitId: idSchema.nullable(),
    building: z.string().nullable(),
    unitLabel: z.string().nullable(),
  })
  .meta({ id: 'CommunityRedemption' });
export type CommunityRedemption = z.infer<typeof communityRedemptionSchema>;

export const REDEMPTION_STATES = ['pending', 'handed_over', 'voided'] as const;
export type RedemptionState = (typeof REDEMPTION_STATES)[number];

export const REDEMPTION_SORTS = ['newest', 'oldest'] as const;
export type RedemptionSort = (typeof REDEMPTION_SORTS)[number];

export const redemptionQuerySchema = pageQuerySchema.extend({
  sort: z.enum(REDEMPTION_SORTS).default('newest'),
  state: z.enum(REDEMPTION_STATES).default('pending'),
  claimCode: createTextSchema(MAX_PERKS_SEARCH_LENGTH)
    .overwrite(normalizeOneTimeCode)
    .default('')
    .describe('The start of a claim code. It matches redemptions in any state.'),
  search: createTextSchema(MAX_PERKS_SEARCH_LENGTH)
    .default('')
    .describe('Like claimCode, but it also matches words of the resident’s name or unit.'),
});
export type RedemptionQuery = z.infer<typeof redemptionQuerySchema>;
