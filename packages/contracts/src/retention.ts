import * as z from 'zod';

export const DEFAULT_RETENTION_DAYS = 90;
const MAX_RETENTION_DAYS = 3650;

const DAYS_MESSAGE = `Enter a number of days from 1 to ${MAX_RETENTION_DAYS}`;

export const retentionDaysSchema = z.int(DAYS_MESSAGE).min(1).max(MAX_RETENTION_DAYS);

export const retentionPreviewQuerySchema = z.object({
  retentionDays: z.coerce.number(DAYS_MESSAGE).int().min(1).max(MAX_RETENTION_DAYS),
});
export type RetentionPreviewQuery = z.infer<typeof retentionPreviewQuerySchema>;

/** What a retention period would erase now. Records under an incident hold are not counted. */
export const retentionPreviewSchema = z
  .object({
    accessEventCount: z.int(),
    visitCount: z.int(),
    keyCount: z.int(),
    formerResidentCount: z.int(),
  })
  .meta({ id: 'RetentionPreview' });
export type RetentionPreview = z.infer<typeof retentionPreviewSchema>;
