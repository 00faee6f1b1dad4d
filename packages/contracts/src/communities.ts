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
    smartHomeEnabled: z.boolean(),
    smartHomeUrl: z.string().nullable(),
    requiresAuthenticator: z.boolean().describe('Whether staff need an authenticator app.'),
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

export const updateCommunitySchema = createPatchSchema(
  communityDetailsSchema.extend({
    ...smartHomeSettingsSchema.shape,
    requiresAuthenticator: z.boolean(),
  }),
);
export type UpdateCommunityInput = z.infer<typeof updateCommunitySchema>;
