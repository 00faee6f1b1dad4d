import * as z from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
} from './common';

export const ROLES = ['resident', 'manager'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

const IS_STAFF_BY_ROLE: Record<Role, boolean> = { resident: false, manager: true };

/** Staff work for the community, and so need no unit in it. */
export function isStaffRole(role: Role): boolean {
  return IS_STAFF_BY_ROLE[role];
}

export const MAX_EMAIL_LENGTH = 254;
export const INVALID_EMAIL_MESSAGE = 'Enter a valid email address';

/** Accepts any letter case and surrounding spaces, and outputs the lowercase address. */
export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .refine((email) => z.regexes.email.test(email), INVALID_EMAIL_MESSAGE);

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
