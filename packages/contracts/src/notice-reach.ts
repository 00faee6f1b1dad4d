import * as z from 'zod';
import { createPageSchema, idSchema } from './common';
import { LOCALES } from './locales';

export const noticeReachSchema = z
  .object({
    householdCount: z
      .int()
      .describe('The units of the audience that had a resident, joined or not.'),
    sentCount: z.int().describe('Those that were notified, emailed or texted, or have read it.'),
    readCount: z.int().describe('Those in which someone opened it in the app.'),
    queuedCount: z.int().describe('Those not yet sent it, whose email or text is in the outbox.'),
  })
  .meta({ id: 'NoticeReach' });
export type NoticeReach = z.infer<typeof noticeReachSchema>;

/** "vacant" marks a unit in which nobody was listed when the post was sent. */
export const UNREAD_STATUSES = ['not_sent', 'sent', 'vacant'] as const;
export type UnreadStatus = (typeof UNREAD_STATUSES)[number];

const unreadUnitSchema = z
  .object({
    id: idSchema,
    building: z.string(),
    label: z.string(),
    status: z.enum(UNREAD_STATUSES),
    locales: z.array(z.enum(LOCALES)).describe('The languages of its residents.'),
  })
  .meta({ id: 'UnreadUnit' });
export type UnreadUnit = z.infer<typeof unreadUnitSchema>;

export const unreadUnitPageSchema = createPageSchema(unreadUnitSchema);

export function listReachFigures(reach: NoticeReach): { label: string; count: number }[] {
  const figures = [
    { label: 'Households', count: reach.householdCount },
    { label: 'Sent', count: reach.sentCount },
    { label: 'Read in the app', count: reach.readCount },
    { label: 'Not reached', count: reach.householdCount - reach.sentCount - reach.queuedCount },
  ];
  if (reach.queuedCount > 0) figures.push({ label: 'Still sending', count: reach.queuedCount });
  return figures;
}
