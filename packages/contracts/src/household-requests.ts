import * as z from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema, MAX_NAME_LENGTH } from './common';
import { unitSchema } from './units';
import { emailSchema } from './users';

export const HOUSEHOLD_REQUEST_STATES = ['pending', 'approved', 'declined'] as const;
const stateSchema = z.enum(HOUSEHOLD_REQUEST_STATES);
export type HouseholdRequestState = z.infer<typeof stateSchema>;

export const createHouseholdRequestSchema = z.object({
  displayName: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter their name'),
  email: emailSchema,
});
export type CreateHouseholdRequestInput = z.infer<typeof createHouseholdRequestSchema>;

export const householdDecisionSchema = z.object({ state: stateSchema.exclude(['pending']) });
export type HouseholdDecision = z.infer<typeof householdDecisionSchema>;

const ownRequestSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  email: z.string(),
  state: stateSchema,
});

export const householdRequestSchema = ownRequestSchema
  .extend({
    requesterName: z.string(),
    unit: unitSchema.pick({ id: true, building: true, label: true }),
    createdAt: instantSchema,
  })
  .meta({ id: 'HouseholdRequest' });
export type HouseholdRequest = z.infer<typeof householdRequestSchema>;

/** What a resident sees of their unit: its members' names, and their own requests. */
export const ownHouseholdSchema = z
  .object({
    members: z.array(z.object({ id: idSchema, displayName: z.string() })),
    requests: z.array(ownRequestSchema),
  })
  .meta({ id: 'OwnHousehold' });
export type OwnHousehold = z.infer<typeof ownHouseholdSchema>;
