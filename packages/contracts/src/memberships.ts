import * as z from 'zod';
import {
  createPatchSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
} from './common';
import { communitySchema } from './communities';
import { unitSchema } from './units';
import { roleSchema } from './users';

const membershipSettingsSchema = z.object({
  dnd: z.boolean(),
  bleAutoUnlock: z.boolean(),
  listedInDirectory: z.boolean().describe('Whether kiosks show the resident’s name.'),
});

export const membershipPeriodSchema = z.object({
  startsAt: instantSchema.nullable().describe('The move-in. Nothing opens or rings before it.'),
  endsAt: instantSchema.nullable().describe('The scheduled move-out.'),
});

/** As typed. An empty text means no number. */
export const phoneInputSchema = createTextSchema(40);

export const membershipSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    communityId: idSchema,
    unitId: idSchema.nullable(),
    role: roleSchema,
    ...membershipSettingsSchema.shape,
    ...membershipPeriodSchema.shape,
    nameOnRecord: z.string().describe('The name that staff see. Only a manager changes it.'),
    pointsBalance: z.int(),
    privacyAcceptedAt: instantSchema
      .nullable()
      .describe('When the member accepted the privacy page. Doors open without it.'),
    needsAuthenticator: z
      .boolean()
      .describe('The staff role grants nothing until the user adds an authenticator app.'),
    community: communitySchema,
    unit: unitSchema.nullable(),
  })
  .meta({ id: 'Membership' });
export type Membership = z.infer<typeof membershipSchema>;

export const updateMembershipSchema = createPatchSchema(membershipSettingsSchema);
export type UpdateMembershipInput = z.infer<typeof updateMembershipSchema>;

/** What management records about a member. */
export const memberRecordSchema = z.object({
  nameOnRecord: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name'),
  callPhone: phoneInputSchema.describe('A telephone number that kiosk calls ring.'),
  listedInDirectory: z.boolean().describe('Only for a resident without an account.'),
});

export const updateMemberSchema = createPatchSchema(
  z.object({
    role: roleSchema,
    unitId: idSchema.describe(
      'Transfers the member to this unit, and cancels a scheduled move-out.',
    ),
    startsAt: membershipPeriodSchema.shape.startsAt,
    endsAt: instantSchema.nullable().describe('When the membership ends, with any staff role.'),
    ...memberRecordSchema.shape,
  }),
);
export type UpdateMemberInput = z.infer<typeof updateMemberSchema>;
