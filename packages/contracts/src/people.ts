import * as z from 'zod';
import { MAX_MEMBER_SEARCH_LENGTH } from './access-groups';
import { createTextSchema, idSchema, instantSchema, pageQuerySchema } from './common';
import { memberSchema } from './households';
import { unitSchema } from './units';

export const PEOPLE_SCOPES = ['all', 'current', 'former'] as const;
export type PeopleScope = (typeof PEOPLE_SCOPES)[number];

export const peopleQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_MEMBER_SEARCH_LENGTH).optional(),
  scope: z.enum(PEOPLE_SCOPES).default('all'),
});
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;

/** One membership. Once it has ended, nothing of the person's account is included. */
export const personSummarySchema = memberSchema
  .extend({
    unit: unitSchema.pick({ id: true, building: true, label: true }).nullable(),
    endedAt: instantSchema.nullable().describe('Set for a former resident or staff member.'),
  })
  .meta({ id: 'PersonSummary' });
export type PersonSummary = z.infer<typeof personSummarySchema>;

export const personSchema = personSummarySchema
  .extend({
    privacyAcceptedAt: instantSchema.nullable(),
    isErased: z.boolean(),
    groupNames: z.array(z.string()),
    otherMemberships: z
      .array(z.object({ id: idSchema, joinedAt: instantSchema }))
      .describe('The same account’s earlier and later memberships in this community.'),
  })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;
