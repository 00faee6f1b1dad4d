import * as z from 'zod';
import { BUILDING_NAME_REQUIRED_MESSAGE } from './building-name';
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

const newBuildingShape = {
  isNewBuilding: z
    .boolean()
    .optional()
    .describe('Confirms that an unknown `building` is an added one, and not a new spelling.'),
};

const newBuildingCheck = z.refine<{ building?: string; isNewBuilding?: boolean }>(
  ({ building, isNewBuilding }) => isNewBuilding === undefined || Boolean(building),
  { path: ['building'], error: BUILDING_NAME_REQUIRED_MESSAGE },
);

export const unitFormSchema = createUnitSchema.extend(newBuildingShape).check(newBuildingCheck);
export type UnitFormInput = z.infer<typeof unitFormSchema>;

export const updateUnitSchema = createPatchSchema(createUnitSchema.extend(newBuildingShape)).check(
  newBuildingCheck,
);
export type UpdateUnitInput = z.infer<typeof updateUnitSchema>;
