import * as z from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
} from './common';
import { LOCALES } from './locales';
import { memberRecordSchema, membershipPeriodSchema, phoneInputSchema } from './memberships';
import { unitSchema } from './units';
import { emailSchema, INVALID_EMAIL_MESSAGE, MAX_EMAIL_LENGTH, roleSchema } from './users';

export const MAX_HOUSEHOLD_SEARCH_LENGTH = 100;

const joinStatusSchema = z
  .enum(['joined', 'no_account', 'invited', 'not_invited', 'unconfirmed'])
  .describe(
    'unconfirmed: listed before a move-out from the unit, and so left out of bulk invites.',
  );
export type JoinStatus = z.infer<typeof joinStatusSchema>;

export const HOUSEHOLD_FILTERS = ['all', 'joined', 'not_joined', 'vacant'] as const;
export type HouseholdFilter = (typeof HOUSEHOLD_FILTERS)[number];

export const householdQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_HOUSEHOLD_SEARCH_LENGTH).default(''),
  filter: z.enum(HOUSEHOLD_FILTERS).default('all'),
});
export type HouseholdQuery = z.infer<typeof householdQuerySchema>;

export const householdSummarySchema = unitSchema
  .pick({ id: true, building: true, label: true, floor: true })
  .extend({
    residents: z.array(
      z.object({
        displayName: z.string(),
        status: joinStatusSchema,
        ...membershipPeriodSchema.shape,
      }),
    ),
  })
  .meta({ id: 'HouseholdSummary' });
export type HouseholdSummary = z.infer<typeof householdSummarySchema>;

const contactSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});

/** `id` is that of the membership, and `displayName` is the name on record. */
export const memberSchema = contactSchema
  .extend({
    role: roleSchema,
    joinedAt: instantSchema,
    ...membershipPeriodSchema.shape,
    hasAccount: z.boolean(),
    callPhone: z.string().nullable(),
    listedInDirectory: z.boolean(),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const managerSchema = memberSchema
  .extend({
    unit: unitSchema.pick({ id: true, building: true, label: true }).nullable(),
    hasAuthenticator: z.boolean(),
  })
  .meta({ id: 'Manager' });
export type Manager = z.infer<typeof managerSchema>;

const householdMemberSchema = memberSchema.extend({
  listing: contactSchema
    .nullable()
    .describe('For a member without an account, the expected resident to invite.'),
});
export type HouseholdMember = z.infer<typeof householdMemberSchema>;

const listingLocaleSchema = z
  .enum(LOCALES)
  .nullable()
  .describe('null for the community’s language.');

const expectedResidentSchema = contactSchema.extend({
  locale: listingLocaleSchema,
  status: joinStatusSchema,
  ...membershipPeriodSchema.shape,
});
export type ExpectedResident = z.infer<typeof expectedResidentSchema>;

const moveOutSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  endedAt: instantSchema,
  endedByName: z.string().nullable().describe('null when the member left by themselves.'),
});
export type MoveOut = z.infer<typeof moveOutSchema>;

export const householdSchema = z
  .object({
    unit: unitSchema,
    members: z.array(householdMemberSchema),
    expectedResidents: z.array(expectedResidentSchema),
    moveOuts: z.array(moveOutSchema),
  })
  .meta({ id: 'Household' });
export type Household = z.infer<typeof householdSchema>;

/** An empty `email` or `phone` means that the person has none. Other omitted fields stay. */
export const expectedResidentInputSchema = z.object({
  displayName: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the resident’s name'),
  email: createTextSchema(MAX_EMAIL_LENGTH)
    .toLowerCase()
    .refine((email) => email === '' || emailSchema.safeParse(email).success, INVALID_EMAIL_MESSAGE)
    .optional(),
  phone: phoneInputSchema.optional(),
  locale: listingLocaleSchema.optional(),
  ...membershipPeriodSchema.partial().shape,
});
export type ExpectedResidentInput = z.infer<typeof expectedResidentInputSchema>;

/** An omitted field stays. An empty `email` or `phone` is removed. */
export const updateExpectedResidentSchema = expectedResidentInputSchema.partial();
export type UpdateExpectedResidentInput = z.infer<typeof updateExpectedResidentSchema>;

export const savedResidentSchema = contactSchema.meta({ id: 'SavedResident' });
export type SavedResident = z.infer<typeof savedResidentSchema>;

export const accountlessMembershipSchema = memberRecordSchema
  .pick({ callPhone: true, listedInDirectory: true })
  .partial()
  .default({});
export type AccountlessMembershipInput = z.infer<typeof accountlessMembershipSchema>;

const MAX_MOVE_OUT_SIZE = 100;

/** The people are named, because a unit may also list the household that is about to move in. */
export const moveOutInputSchema = z
  .object({
    membershipIds: z.array(idSchema).max(MAX_MOVE_OUT_SIZE).default([]),
    residentIds: z
      .array(idSchema)
      .max(MAX_MOVE_OUT_SIZE)
      .default([])
      .describe('Listed people who have not joined.'),
    endsAt: instantSchema
      .optional()
      .describe('Schedules the move-out. Without it, they move out now.'),
  })
  .refine(({ membershipIds, residentIds }) => membershipIds.length + residentIds.length > 0, {
    path: ['membershipIds'],
    error: 'Choose who moves out',
  });
export type MoveOutInput = z.infer<typeof moveOutInputSchema>;

export const cancelMoveOutQuerySchema = z.object({
  personId: idSchema.optional().describe('One member or listed person. Defaults to everyone.'),
});
export type CancelMoveOutQuery = z.infer<typeof cancelMoveOutQuerySchema>;
