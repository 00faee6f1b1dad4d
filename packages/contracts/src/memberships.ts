import * as z from 'zod';
import { createPatchSchema, idSchema } from './common';
import { communitySchema } from './communities';
import { unitSchema } from './units';
import { roleSchema } from './users';

const membershipSettingsSchema = z.object({
  dnd: z.boolean(),
  bleAutoUnlock: z.boolean(),
  listedInDirectory: z.boolean().describe('Whether kiosks show the resident’s name.'),
});

export const membershipSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    communityId: idSchema,
    unitId: idSchema.nullable(),
    role: roleSchema,
    ...membershipSettingsSchema.shape,
    pointsBalance: z.int(),
    community: communitySchema,
    unit: unitSchema.nullable(),
  })
  .meta({ id: 'Membership' });
export type Membership = z.infer<typeof membershipSchema>;

export const updateMembershipSchema = createPatchSchema(membershipSettingsSchema);
export type UpdateMembershipInput = z.infer<typeof updateMembershipSchema>;

export const changeRoleSchema = z.object({ role: roleSchema });
export type ChangeRoleInput = z.infer<typeof changeRoleSchema>;
