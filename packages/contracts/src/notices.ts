import * as z from 'zod';
import {
  createPatchSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';

export const NOTICE_KINDS = ['maintenance', 'event', 'general'] as const;
const MAX_NOTICE_TITLE_LENGTH = 100;
export const MAX_NOTICE_BODY_LENGTH = 4000;

/** An event has no end time, so it stays among the upcoming ones for this long after its start. */
export const EVENT_DURATION_HOURS = 6;

export const MISSING_EVENT_START_MESSAGE = 'Choose when the event starts';

const noticeKindSchema = z.enum(NOTICE_KINDS, 'Choose a kind of post');
export type NoticeKind = z.infer<typeof noticeKindSchema>;

export const noticeSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    kind: noticeKindSchema,
    title: z.string(),
    body: z.string(),
    startsAt: instantSchema.nullable(),
    pushSent: z.boolean(),
    createdAt: instantSchema,
    editedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Notice' });
export type Notice = z.infer<typeof noticeSchema>;

const noticeFieldsSchema = z.object({
  kind: noticeKindSchema,
  title: createRequiredTextSchema(MAX_NOTICE_TITLE_LENGTH, 'Enter a title'),
  body: createRequiredTextSchema(MAX_NOTICE_BODY_LENGTH, 'Enter a message'),
  startsAt: instantSchema.nullish(),
});

export const createNoticeSchema = noticeFieldsSchema
  .extend({
    /** A repeated requestId returns the first notice, and notifies nobody again. */
    requestId: idSchema.optional(),
  })
  .refine(({ kind, startsAt }) => kind !== 'event' || Boolean(startsAt), {
    path: ['startsAt'],
    error: MISSING_EVENT_START_MESSAGE,
  });
export type CreateNoticeInput = z.infer<typeof createNoticeSchema>;

export const updateNoticeSchema = createPatchSchema(noticeFieldsSchema);
export type UpdateNoticeInput = z.infer<typeof updateNoticeSchema>;

export const noticeListQuerySchema = pageQuerySchema.extend({
  /** "upcoming_events" is ordered by start time; "notices" is every other post, newest first. */
  section: z.enum(['all', 'upcoming_events', 'notices']).default('all'),
});
export type NoticeListQuery = z.infer<typeof noticeListQuerySchema>;
