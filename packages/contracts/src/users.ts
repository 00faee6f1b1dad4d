import * as z from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema, MAX_NAME_LENGTH } from './common';

export const ROLES = ['resident', 'manager'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    phone: z.string().nullable(),
    displayName: z.string().describe('Empty until the user has entered a name.'),
    role: roleSchema.describe('manager when any current membership has that role.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const updateUserSchema = z.object({
  displayName: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter your name'),
});
export type UpdateUserInput = z.infer<typeof updateUserSchema>;
