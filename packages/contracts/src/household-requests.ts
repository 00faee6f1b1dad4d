import * as z from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema, MAX_NAME_LENGTH } from './common';
import { unitSchema } from './units';
import { emailSchema } from './users';

export const HOUSEHOLD_REQUEST_STATES = ['pending', 'approved', 'declined'] as const;
const stateSchema = z.enum(HOUSEHOLD_REQUEST_STATES);
export type HouseholdRequestState = z.infer<typeof stateSchema>;

/**
 * A resident asks for an `invite` or, as for a child, for a membership with `no_account`. A `join`
 * comes from someone who entered a letter's code under a name that the letter was not printed for.
 */
export const HOUSEHOLD_REQUEST_KINDS = ['invite', 'no_account', 'join'] as const;
const kindSchema = z.enum(HOUSEHOLD_REQUEST_KINDS);
export type HouseholdRequestKind = z.infer<typeof kindSchema>;

const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, /* i18n */ 'Enter their name');

export const createHouseholdRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('invite').optional(), displayName: nameSchema, email: emailSchema }),
  z.object({ kind: z.literal('no_account'), displayName: nameSchema }),
]);
export type CreateHouseholdRequestInput = z.infer<typeof createHouseholdRequestSchema>;

export const householdDecisionSchema = z
  .object({
    state: stateSchema.exclude(['pending']),
    residentId: idSchema.optional().describe('Approves the person as this one of `candidates`.'),
    isNewPerson: z.boolean().optional().describe('Approves the person as none of `conflicts`.'),
  })
  .refine(({ residentId, isNewPerson }) => !(residentId && isNewPerson), {
    path: ['residentId'],
    error: 'Choose a listed person or a new one, not both',
  });
export type HouseholdDecision = z.infer<typeof householdDecisionSchema>;

const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  email: z.string().nullable(),
});

const conflictSchema = personSchema.extend({ kind: z.enum(['listed', 'member', 'request']) });
export type RequestConflict = z.infer<typeof conflictSchema>;

const requestSummarySchema = personSchema.extend({ kind: kindSchema, state: stateSchema });

export const householdRequestSchema = requestSummarySchema
  .extend({
    phone: z.string().nullable().describe('For a join, the number with which the person signs in.'),
    requesterName: z.string(),
    unit: unitSchema.pick({ id: true, building: true, label: true }),
    createdAt: instantSchema,
    conflicts: z
      .array(conflictSchema)
      .describe('People and pending requests of the unit with this name or email address.'),
    candidates: z.array(personSchema).describe('Listed people whom the request may be about.'),
  })
  .meta({ id: 'HouseholdRequest' });
export type HouseholdRequest = z.infer<typeof householdRequestSchema>;

const ownRequestSchema = requestSummarySchema.extend({
  hasInvite: z.boolean().describe('Whether an invite to `email` still works.'),
});
export type OwnRequest = z.infer<typeof ownRequestSchema>;

/** What a resident sees of their unit: its members' names, and their own requests. */
export const ownHouseholdSchema = z
  .object({
    members: z.array(z.object({ id: idSchema, displayName: z.string() })),
    requests: z.array(ownRequestSchema),
  })
  .meta({ id: 'OwnHousehold' });
export type OwnHousehold = z.infer<typeof ownHouseholdSchema>;
