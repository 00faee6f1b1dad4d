import * as z from 'zod';
import {
  createPatchSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
} from './common';
import { LOCALES } from './locales';

export const STAFF_ROLES = ['manager', 'concierge', 'technician'] as const;
export const ROLES = ['resident', ...STAFF_ROLES] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  resident: /* i18n */ 'Resident',
  manager: /* i18n */ 'Manager',
  concierge: /* i18n */ 'Concierge',
  technician: /* i18n */ 'Technician',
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
    locale: z.enum(LOCALES).nullable().describe('The language that the user chose, if any.'),
    deviceLocale: z.enum(LOCALES).nullable().describe('Used for mail and calls without `locale`.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const updateUserSchema = createPatchSchema(
  z.object({
    displayName: createRequiredTextSchema(MAX_NAME_LENGTH, /* i18n */ 'Enter your name'),
    locale: z.enum(LOCALES).nullable(),
    deviceLocale: z.enum(LOCALES),
  }),
);
export type UpdateUserInput = z.infer<typeof updateUserSchema>;
