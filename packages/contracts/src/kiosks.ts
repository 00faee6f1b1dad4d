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

const MAX_PHONE_LENGTH = 30;

export const kioskSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    doorId: idSchema,
    name: z.string(),
    isKeypadOnly: z.boolean().describe('It takes PINs, and has no directory or calls.'),
    afterHoursPhone: z.string().describe('Shown to visitors who call the office. May be empty.'),
    hasMicrophone: z.boolean().describe('As its tablet last reported.'),
    isPaired: z.boolean(),
    online: z.boolean(),
    pairedAt: instantSchema.nullable(),
    lastSeenAt: instantSchema.nullable(),
    retiredAt: instantSchema.nullable(),
  })
  .meta({ id: 'Kiosk' });
export type Kiosk = z.infer<typeof kioskSchema>;

export const kioskListQuerySchema = z.object({
  scope: z
    .enum(['in_service', 'all'])
    .default('in_service')
    .describe('"all" adds retired kiosks, whose entry photos can still be recalled.'),
});
export type KioskListQuery = z.infer<typeof kioskListQuerySchema>;

export const kioskSettingsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the kiosk’s name'),
  isKeypadOnly: z.boolean().optional(),
  afterHoursPhone: createTextSchema(MAX_PHONE_LENGTH)
    .regex(/^$|\d/, 'Enter a phone number, or leave this empty')
    .optional(),
});

export const updateKioskSchema = createPatchSchema(kioskSettingsSchema);
export type UpdateKioskInput = z.infer<typeof updateKioskSchema>;

export const createKioskSchema = kioskSettingsSchema.extend({ doorId: idSchema });
export type CreateKioskInput = z.infer<typeof createKioskSchema>;

export const kioskPairingSchema = z
  .object({ kioskId: idSchema, token: z.string() })
  .meta({ id: 'KioskPairing' });
export type KioskPairing = z.infer<typeof kioskPairingSchema>;

export const kioskMediaStatusSchema = z.object({ hasMicrophone: z.boolean() });
export type KioskMediaStatus = z.infer<typeof kioskMediaStatusSchema>;

export const directoryUnitSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    building: z.string(),
    residentNames: z.array(z.string()).describe('Only residents who chose to be listed.'),
  })
  .meta({ id: 'DirectoryUnit' });
export type DirectoryUnit = z.infer<typeof directoryUnitSchema>;

export const kioskDirectorySchema = z
  .object({
    kioskName: z.string(),
    communityId: z.string(),
    communityName: z.string(),
    locale: z.enum(LOCALES),
    isKeypadOnly: z.boolean(),
    afterHoursPhone: z.string(),
    units: z
      .array(directoryUnitSchema)
      .describe('Those whose residents may open the kiosk’s door.'),
  })
  .meta({ id: 'KioskDirectory' });
export type KioskDirectory = z.infer<typeof kioskDirectorySchema>;
