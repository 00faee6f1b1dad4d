import * as z from 'zod';
import { idSchema } from './common';
import { directoryUnitSchema } from './kiosks';
import { registerValidationMessage } from './messages';

const MAX_PARCEL_UNIT_COUNT = 500;

export const NOT_A_DELIVERY_CODE = 'not_a_delivery';

export const parcelUnitsSchema = z
  .object({ units: z.array(directoryUnitSchema) })
  .meta({ id: 'ParcelUnits' });
export type ParcelUnits = z.infer<typeof parcelUnitsSchema>;

export const reportParcelsSchema = z.object({
  unitIds: z
    .array(idSchema, /* i18n */ 'Choose at least one unit')
    .min(1)
    .max(
      MAX_PARCEL_UNIT_COUNT,
      registerValidationMessage(
        /* i18n */ {
          id: 'Choose at most {maxCount} units',
          values: { maxCount: MAX_PARCEL_UNIT_COUNT },
        },
      ),
    ),
});
export type ReportParcelsInput = z.infer<typeof reportParcelsSchema>;
