import * as z from 'zod';
import { instantSchema } from './common';

export const DATA_EXPORT_FILE_NAME = 'foyer-data.json';
export const EXPORT_PHOTO_LINK_HOURS = 24;

/** Every other field is a list of records, such as `memberships`, `accessEvents` or `tickets`. */
export const dataExportSchema = z
  .looseObject({
    exportedAt: instantSchema,
    account: z
      .object({
        displayName: z.string(),
        email: z.string().nullable(),
        phone: z.string().nullable(),
        locale: z.string().nullable(),
        deviceLocale: z.string().nullable(),
        createdAt: instantSchema,
      })
      .nullable()
      .describe('null in a manager’s export.'),
  })
  .meta({ id: 'DataExport' });
export type DataExport = z.infer<typeof dataExportSchema>;

export function formatDataExport(dataExport: DataExport): string {
  return JSON.stringify(dataExport, null, 2);
}
