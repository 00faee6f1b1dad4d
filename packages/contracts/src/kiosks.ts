import * as z from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema, MAX_NAME_LENGTH } from './common';

export const kioskSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    doorId: idSchema,
    name: z.string(),
    isPaired: z.boolean(),
    online: z.boolean(),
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

export const updateKioskSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the kiosk’s name'),
});
export type UpdateKioskInput = z.infer<typeof updateKioskSchema>;

export const createKioskSchema = updateKioskSchema.extend({ doorId: idSchema });
export type CreateKioskInput = z.infer<typeof createKioskSchema>;

export const kioskPairingSchema = z
  .object({ kioskId: idSchema, token: z.string() })
  .meta({ id: 'KioskPairing' });
export type KioskPairing = z.infer<typeof kioskPairingSchema>;

const directoryUnitSchema = z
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
    communityName: z.string(),
    units: z.array(directoryUnitSchema),
  })
  .meta({ id: 'KioskDirectory' });
export type KioskDirectory = z.infer<typeof kioskDirectorySchema>;
