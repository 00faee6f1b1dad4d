import * as z from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
} from './common';
import { createKeySchema, sharedKeySchema } from './keys';

export const PASS_PURPOSES = ['carrier', 'vendor', 'tour', 'lockout', 'other'] as const;
const passPurposeSchema = z
  .enum(PASS_PURPOSES, 'Choose what the pass is for')
  .describe('Only a carrier can report parcels at a kiosk.');
export type PassPurpose = z.infer<typeof passPurposeSchema>;

/** A key that belongs to the community. Its routes call it a community key. */
export const passSchema = sharedKeySchema
  .extend({
    purpose: passPurposeSchema,
    restrictedDoorIds: z.array(idSchema).describe('The doorIds that were managers-only at issue.'),
    issuerMembershipId: idSchema,
    issuerName: z.string(),
    arrivedAt: instantSchema.nullable().describe('The start of the holder’s latest visit.'),
    endsSoon: z.boolean().describe('The pass is valid, and its reminder is due or has been sent.'),
  })
  .meta({ id: 'Pass' });
export type Pass = z.infer<typeof passSchema>;

export const createPassSchema = createKeySchema.safeExtend({
  purpose: passPurposeSchema.default('other'),
});
export type CreatePassInput = z.infer<typeof createPassSchema>;

export const PASS_SCOPES = ['all', 'valid'] as const;
export type PassScope = (typeof PASS_SCOPES)[number];

export const PASS_SORTS = ['latest_end', 'earliest_end', 'newest', 'holder'] as const;
export type PassSort = (typeof PASS_SORTS)[number];

export const passQuerySchema = pageQuerySchema.extend({
  sort: z.enum(PASS_SORTS).default('latest_end'),
  scope: z.enum(PASS_SCOPES).default('all').describe('"valid" omits passes that have ended.'),
  search: createTextSchema(MAX_NAME_LENGTH).optional().describe('Part of holderName.'),
});
export type PassQuery = z.infer<typeof passQuerySchema>;
