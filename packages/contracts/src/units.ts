import * as z from 'zod';
import {
  createPatchSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
} from './common';

export const MAX_UNIT_LABEL_LENGTH = 20;

export const unitSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    label: z.string(),
    building: z.string().describe('Empty when the unit has no building name.'),
    floor: z.int().nullable(),
    directionsText: z.string(),
  })
  .meta({ id: 'Unit' });
export type Unit = z.infer<typeof unitSchema>;

export const directionsTextSchema = createTextSchema(1000);

export const createUnitSchema = z.object({
  label: createRequiredTextSchema(MAX_UNIT_LABEL_LENGTH, 'Enter the unit number'),
  building: createTextSchema(MAX_NAME_LENGTH).optional(),
  floor: z.int('Enter a floor from -20 to 300').min(-20).max(300).nullable().optional(),
  directionsText: directionsTextSchema.optional(),
});
export type CreateUnitInput = z.infer<typeof createUnitSchema>;

export const updateUnitSchema = createPatchSchema(createUnitSchema);
export type UpdateUnitInput = z.infer<typeof updateUnitSchema>;
