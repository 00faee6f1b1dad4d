import * as z from 'zod';
import { idSchema, instantSchema, pageQuerySchema } from './common';
import { LOCALES } from './locales';
import { oneTimeCodeSchema } from './one-time-codes';
import { unitSchema } from './units';
import { emailSchema, isStaffRole, ROLES, roleSchema, STAFF_ROLES } from './users';

export const INVITE_LIFETIME_DAYS = 30;

export const INVITE_DELIVERIES = ['code', 'email', 'letter'] as const;

export const inviteSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    role: roleSchema,
    unitId: idSchema.nullable(),
    delivery: z.enum(INVITE_DELIVERIES),
    email: z.string().nullable(),
    emailState: z.enum(['queued', 'sent', 'failed']).nullable(),
    maxUses: z.int(),
    useCount: z.int(),
    startsAt: instantSchema.nullable(),
    expiresAt: instantSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof inviteSchema>;

/** The code is returned only at creation, because the server stores its hash. */
export const createdInviteSchema = inviteSchema
  .extend({ inviteCode: z.string() })
  .meta({ id: 'CreatedInvite' });
export type CreatedInvite = z.infer<typeof createdInviteSchema>;

export const createInviteSchema = z
  .object({
    role: roleSchema,
    unitId: idSchema.nullish(),
    maxUses: z.int('Enter a number from 1 to 10').min(1).max(10).default(1),
    startsAt: instantSchema.nullish().describe('The move-in. The code itself works at once.'),
  })
  .refine((invite) => isStaffRole(invite.role) || invite.unitId, {
    path: ['unitId'],
    error: 'Choose the resident’s unit',
  });
export type CreateInviteInput = z.infer<typeof createInviteSchema>;

/** The error code of a join that waits for a manager's approval. */
export const APPROVAL_REQUIRED_CODE = 'approval_required';

export const inviteCodeSchema = z.object({ inviteCode: oneTimeCodeSchema });
export type InviteCodeInput = z.infer<typeof inviteCodeSchema>;

export const acceptInviteSchema = inviteCodeSchema.extend({
  acceptsPrivacyPolicy: z
    .boolean()
    .optional()
    .describe('Without it, the app asks the member later.'),
});
export type AcceptInviteInput = z.infer<typeof acceptInviteSchema>;

export const inviteQuerySchema = pageQuerySchema.extend({
  unitId: idSchema.optional(),
  role: z
    .enum([...ROLES, 'staff'])
    .optional()
    .describe('staff matches every staff role.'),
});
export type InviteQuery = z.infer<typeof inviteQuerySchema>;

export const inviteManagerSchema = z.object({
  email: emailSchema,
  role: z.enum(STAFF_ROLES).default('manager'),
});
export type InviteManagerInput = z.infer<typeof inviteManagerSchema>;

export const inviteCountsSchema = z
  .object({
    emailCount: z.int().describe('Residents with an email address and no email invite.'),
    letterCount: z.int().describe('Units with a resident who has no invite.'),
    printedLetterCount: z.int().describe('Units with a resident whose only invite is a letter.'),
  })
  .meta({ id: 'InviteCounts' });
export type InviteCounts = z.infer<typeof inviteCountsSchema>;

export const emailRecipientSchema = z
  .object({
    id: idSchema.describe('The expected resident.'),
    displayName: z.string(),
    email: z.string(),
    unit: unitSchema.pick({ building: true, label: true }),
  })
  .meta({ id: 'EmailRecipient' });
export type EmailRecipient = z.infer<typeof emailRecipientSchema>;

/** Keeps the request within the size limit of a JSON body. */
export const MAX_EMAIL_BATCH_SIZE = 1000;

export const emailResidentsSchema = z
  .object({
    residentIds: z
      .array(idSchema)
      .max(MAX_EMAIL_BATCH_SIZE)
      .optional()
      .describe('Limits the invites to these recipients.'),
  })
  .default({});
export type EmailResidentsInput = z.infer<typeof emailResidentsSchema>;

export const emailBatchSchema = z.object({ emailCount: z.int() }).meta({ id: 'EmailBatch' });
export type EmailBatch = z.infer<typeof emailBatchSchema>;

export const createLettersSchema = z.object({
  unitId: idSchema.optional().describe('Defaults to every unit with a resident who has no invite.'),
  includesPrinted: z.boolean().optional().describe('Also replaces letters that are still needed.'),
});
export type CreateLettersInput = z.infer<typeof createLettersSchema>;

/** A letter names no resident, because anyone may pick it up. */
export const inviteLetterSchema = z
  .object({
    unit: unitSchema.pick({ id: true, building: true, label: true }),
    inviteCode: z.string(),
    url: z.string(),
    maxUses: z.int(),
    expiresAt: instantSchema,
    locales: z.array(z.enum(LOCALES)).describe('The languages on its recipients’ listings.'),
  })
  .meta({ id: 'InviteLetter' });
export type InviteLetter = z.infer<typeof inviteLetterSchema>;
