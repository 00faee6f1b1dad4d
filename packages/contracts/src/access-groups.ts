import * as z from 'zod';
import {
  createPatchSchema,
  createRequiredTextSchema,
  createTextSchema,
  errorResponseSchema,
  idSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
} from './common';
import { doorIdsSchema, doorSchema } from './doors';
import { ROLES } from './users';

export const MAX_ACCESS_GROUP_COUNT = 200;
export const MAX_MEMBER_SEARCH_LENGTH = 100;
const MAX_ADDED_MEMBER_COUNT = 2000;

export const accessGroupSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    name: z.string(),
    doorIds: z.array(idSchema),
    memberCount: z.int(),
  })
  .meta({ id: 'AccessGroup' });
export type AccessGroup = z.infer<typeof accessGroupSchema>;

export const createAccessGroupSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the group’s name'),
  doorIds: doorIdsSchema,
});
export type CreateAccessGroupInput = z.infer<typeof createAccessGroupSchema>;

export const updateAccessGroupSchema = createPatchSchema(createAccessGroupSchema);
export type UpdateAccessGroupInput = z.infer<typeof updateAccessGroupSchema>;

export const addGroupMembersSchema = z.object({
  membershipIds: z
    .array(idSchema, 'Choose at least one person')
    .min(1)
    .max(MAX_ADDED_MEMBER_COUNT, `Add at most ${MAX_ADDED_MEMBER_COUNT} people at a time`),
});
export type AddGroupMembersInput = z.infer<typeof addGroupMembersSchema>;

/** A resident or a staff member. `id` is that of the membership. */
export const accessHolderSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    role: z.enum(ROLES),
    unit: z.object({ id: idSchema, label: z.string(), building: z.string() }).nullable(),
    groupIds: z.array(idSchema),
  })
  .meta({ id: 'AccessHolder' });
export type AccessHolder = z.infer<typeof accessHolderSchema>;

export const accessHolderQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_MEMBER_SEARCH_LENGTH).optional(),
  groupId: idSchema.optional(),
});
export type AccessHolderQuery = z.infer<typeof accessHolderQuerySchema>;

/** One of a member's doors, with every source of their right to it. */
export const doorEntitlementSchema = doorSchema
  .pick({ id: true, name: true, kind: true, audience: true, building: true })
  .extend({
    isByRole: z.boolean(),
    isByAudience: z.boolean(),
    groupNames: z.array(z.string()),
    denial: errorResponseSchema.nullable().describe('What a tap would be answered with now.'),
  })
  .meta({ id: 'DoorEntitlement' });
export type DoorEntitlement = z.infer<typeof doorEntitlementSchema>;
