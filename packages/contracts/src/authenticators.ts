import * as z from 'zod';
import { createSessionSchema } from './auth';
import { normalizeOneTimeCode, ONE_TIME_CODE_LENGTH } from './one-time-codes';

export const TOTP_CODE_PATTERN = /^\d{6}$/;

/** A TOTP code or a recovery code, in any letter case and with any spaces or dashes. */
const authenticatorCodeSchema = z
  .string(/* i18n */ 'Enter the 6-digit code from your authenticator app, or a recovery code')
  .overwrite(normalizeOneTimeCode)
  .regex(new RegExp(`${TOTP_CODE_PATTERN.source}|^[0-9A-Z]{${ONE_TIME_CODE_LENGTH}}$`));

export const authenticatorStatusSchema = z
  .object({ isEnabled: z.boolean(), recoveryCodeCount: z.int() })
  .meta({ id: 'AuthenticatorStatus' });
export type AuthenticatorStatus = z.infer<typeof authenticatorStatusSchema>;

export const authenticatorSetupSchema = z
  .object({
    secret: z.string().describe('In Base32.'),
    uri: z.string().describe('An otpauth:// URI, for a QR code.'),
  })
  .meta({ id: 'AuthenticatorSetup' });
export type AuthenticatorSetup = z.infer<typeof authenticatorSetupSchema>;

export const confirmAuthenticatorSchema = z.object({
  setupCode: z
    .string(/* i18n */ 'Enter the 6-digit code from your authenticator app')
    .overwrite(normalizeOneTimeCode)
    .regex(TOTP_CODE_PATTERN)
    .describe('A code for the secret of the latest setup.'),
  authenticatorCode: authenticatorCodeSchema
    .optional()
    .describe('To replace an authenticator: one of its codes, or a recovery code.'),
});
export type ConfirmAuthenticatorInput = z.infer<typeof confirmAuthenticatorSchema>;

/** The codes are returned only once, because the server stores their hashes. */
export const recoveryCodesSchema = z
  .object({ recoveryCodes: z.array(z.string()) })
  .meta({ id: 'RecoveryCodes' });
export type RecoveryCodes = z.infer<typeof recoveryCodesSchema>;

export const authenticatorProofSchema = z.object({ authenticatorCode: authenticatorCodeSchema });
export type AuthenticatorProof = z.infer<typeof authenticatorProofSchema>;

export const answerChallengeSchema = authenticatorProofSchema.extend({
  challenge: z.base64url().min(40).max(200),
  deviceName: createSessionSchema.shape.deviceName,
});
export type AnswerChallengeInput = z.infer<typeof answerChallengeSchema>;
