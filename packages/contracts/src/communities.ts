import * as z from 'zod';
import {
  createPatchSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
} from './common';
import { LOCALES } from './locales';
import { retentionDaysSchema } from './retention';
import { findTimeZoneName } from './time-zone-names';

const timeZoneSchema = z
  .string()
  .trim()
  .refine(findTimeZoneName, 'Enter a time zone such as America/Los_Angeles')
  .overwrite((input) => findTimeZoneName(input) ?? input);

export const communitySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    timezone: z.string(),
    locale: z.enum(LOCALES).describe('For the kiosks, and for people whose language is unknown.'),
    smartHomeEnabled: z.boolean(),
    smartHomeUrl: z.string().nullable(),
    requiresAuthenticator: z.boolean().describe('Whether staff need an authenticator app.'),
    accessLogRetentionDays: z
      .int()
      .nullable()
      .describe('After this, records no longer identify anyone. null means no limit.'),
    isRetentionChosen: z
      .boolean()
      .describe('false after an upgrade, until a manager sets accessLogRetentionDays.'),
    privacyContact: z.string().describe('Whom the privacy page tells people to ask.'),
  })
  .meta({ id: 'Community' });
export type Community = z.infer<typeof communitySchema>;

export const communityDetailsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the community’s name'),
  address: createRequiredTextSchema(200, 'Enter the street address'),
  lat: latitudeSchema,
  lng: longitudeSchema,
  timezone: timeZoneSchema,
});
export type CommunityDetails = z.infer<typeof communityDetailsSchema>;

export const smartHomeSettingsSchema = z.object({
  smartHomeEnabled: z.boolean(),
  smartHomeUrl: createTextSchema(2000)
    .check(
      z.url({
        protocol: /^https$/,
        normalize: true,
        error: 'Enter an address that starts with https://',
      }),
    )
    .nullable(),
});

export const privacyContactSchema = z.object({ privacyContact: createTextSchema(200) });

export const updateCommunitySchema = createPatchSchema(
  communityDetailsSchema.extend({
    ...smartHomeSettingsSchema.shape,
    locale: z.enum(LOCALES),
    ...privacyContactSchema.shape,
    requiresAuthenticator: z.boolean(),
    accessLogRetentionDays: retentionDaysSchema.nullable(),
  }),
);
export type UpdateCommunityInput = z.infer<typeof updateCommunitySchema>;
