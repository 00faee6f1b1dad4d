import * as z from 'zod';
import { idSchema } from './common';

const OUTSIDE_SERVICES = [
  'email',
  'sms',
  'telephone',
  'call_relay',
  'file_storage',
  'maps',
  'smart_home',
] as const;
export type OutsideService = (typeof OUTSIDE_SERVICES)[number];

/** The settings from which listPrivacySections writes a community's privacy page. */
export const privacyPolicySchema = z
  .object({
    communityId: idSchema,
    communityName: z.string(),
    address: z.string(),
    privacyContact: z.string().describe('Empty if the manager has named nobody.'),
    accessLogRetentionDays: z.int().nullable(),
    hasKiosk: z.boolean(),
    hasApiKey: z.boolean().describe('Whether another program can read the community’s records.'),
    outsideServices: z.array(z.enum(OUTSIDE_SERVICES)),
  })
  .meta({ id: 'PrivacyPolicy' });
export type PrivacyPolicy = z.infer<typeof privacyPolicySchema>;

export const privacyPolicyQuerySchema = z.object({ communityId: idSchema });
export type PrivacyPolicyQuery = z.infer<typeof privacyPolicyQuerySchema>;
