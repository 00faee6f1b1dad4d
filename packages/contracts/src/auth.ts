import * as z from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema } from './common';
import { registerValidationMessage } from './messages';
import { normalizeOneTimeCode } from './one-time-codes';
import { userSchema } from './users';

export const SIGN_IN_CODE_LENGTH = 6;
/** The same message's second code. It still works after wrong attempts have blocked the first. */
export const LONG_SIGN_IN_CODE_LENGTH = 16;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_DEVICE_NAME_LENGTH = 100;

const INVALID_CODE_MESSAGE = registerValidationMessage(
  /* i18n */ { id: 'Enter the {length}-digit code', values: { length: SIGN_IN_CODE_LENGTH } },
);
const INVALID_LONG_CODE_MESSAGE = registerValidationMessage(
  /* i18n */ {
    id: 'Enter the {length}-digit code at the end of the message',
    values: { length: LONG_SIGN_IN_CODE_LENGTH },
  },
);

export const requestCodeSchema = z.object({
  identifier: createRequiredTextSchema(254, /* i18n */ 'Enter your email or phone number'),
});
export type RequestCodeInput = z.infer<typeof requestCodeSchema>;

export const codeDeliverySchema = z
  .object({
    channel: z.enum(['email', 'phone']),
    identifier: z.string().describe('A lowercase email address or an E.164 phone number.'),
  })
  .meta({ id: 'CodeDelivery' });
export type CodeDelivery = z.infer<typeof codeDeliverySchema>;

export const createSessionSchema = requestCodeSchema.extend({
  code: z
    .string(INVALID_CODE_MESSAGE)
    .overwrite(normalizeOneTimeCode)
    .regex(new RegExp(`^(\\d{${SIGN_IN_CODE_LENGTH}}|\\d{${LONG_SIGN_IN_CODE_LENGTH}})$`)),
  deviceName: createTextSchema(MAX_DEVICE_NAME_LENGTH).optional(),
});
export type CreateSessionInput = z.infer<typeof createSessionSchema>;

export const longCodeFormSchema = z.object({
  code: z
    .string(INVALID_LONG_CODE_MESSAGE)
    .overwrite(normalizeOneTimeCode)
    .regex(new RegExp(`^\\d{${LONG_SIGN_IN_CODE_LENGTH}}$`)),
});

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.infer<typeof signInResultSchema>;

export const sessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    isCurrent: z.boolean(),
    createdAt: instantSchema,
    lastUsedAt: instantSchema,
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
