import * as z from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
} from './common';

export const STAFF_ROLES = ['manager', 'concierge', 'technician'] as const;
export const ROLES = ['resident', ...STAFF_ROLES] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  resident: 'Resident',
  manager: 'Manager',
  concierge: 'Concierge',
  technician: 'Technician',
};

/** Staff work for the community, and so need no unit in it. */
export function isStaffRole(role: Role): boolean {
  return STAFF_ROLES.some((staffRole) => staffRole === role);
}

export const MAX_EMAIL_LENGTH = 254;
export const INVALID_EMAIL_MESSAGE = /* i18n */ 'Enter a valid email address';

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
    role: roleSchema.describe('The broadest role among the current memberships.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const updateUserSchema = z.object({
  displayName: createRequiredTextSchema(MAX_NAME_LENGTH, /* i18n */ 'Enter your name'),
});
export type UpdateUserInput = z.infer<typeof updateUserSchema>;
