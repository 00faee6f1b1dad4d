import * as z from 'zod';
import { noticeSchema } from './notices';

export const homeSummarySchema = z
  .object({ latestNotice: noticeSchema.nullable(), unreadNotificationCount: z.int() })
  .meta({ id: 'HomeSummary' });
export type HomeSummary = z.infer<typeof homeSummarySchema>;
