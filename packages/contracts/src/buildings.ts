import * as z from 'zod';
import { BUILDING_NAME_REQUIRED_MESSAGE } from './building-name';
import { createPageSchema, createRequiredTextSchema, idSchema, MAX_NAME_LENGTH } from './common';

export const buildingSchema = z
  .object({ id: idSchema, name: z.string(), unitCount: z.int() })
  .meta({ id: 'Building' });
export type Building = z.infer<typeof buildingSchema>;

export const buildingPageSchema = createPageSchema(
  z.string().describe('A building’s name.'),
).extend({
  buildings: z
    .array(buildingSchema)
    .describe('The buildings that `items` names, in the same order.'),
});
export type BuildingPage = z.infer<typeof buildingPageSchema>;

export const renameBuildingSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, BUILDING_NAME_REQUIRED_MESSAGE),
});
export type RenameBuildingInput = z.infer<typeof renameBuildingSchema>;
