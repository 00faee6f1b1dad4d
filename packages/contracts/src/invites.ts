import * as z from 'zod';
import { idSchema, instantSchema } from './common';
import { oneTimeCodeSchema } from './one-time-codes';
import { roleSchema } from './users';

export const INVITE_LIFETIME_DAYS = 30;

export const inviteSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    role: roleSchema,
    unitId: idSchema.nullable(),
    maxUses: z.int(),
    useCount: z.int(),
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
  })
  .refine((invite) => invite.role === 'manager' || invite.unitId, {
    path: ['unitId'],
    error: 'Choose the resident’s unit',
  });
export type CreateInviteInput = z.infer<typeof createInviteSchema>;

export const acceptInviteSchema = z.object({ inviteCode: oneTimeCodeSchema });
export type AcceptInviteInput = z.infer<typeof acceptInviteSchema>;
