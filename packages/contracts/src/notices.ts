import { addHours } from 'date-fns/addHours';
import * as z from 'zod';
import { BUILDING_NAME_REQUIRED_MESSAGE } from './building-name';
import {
  createPatchSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
} from './common';
import { pictureFieldsSchema, pictureIdSchema } from './photos';
import type { Instant } from './wall-clock';

export const NOTICE_KINDS = ['maintenance', 'event', 'general'] as const;
const MAX_NOTICE_TITLE_LENGTH = 100;
export const MAX_NOTICE_BODY_LENGTH = 4000;
const MAX_LOCATION_LENGTH = 100;
const MAX_BUILDING_COUNT = 200;
export const MAX_POST_SEARCH_LENGTH = 100;

/** A post without endsAt counts as over this long after its start. */
export const DEFAULT_DURATION_HOURS = 6;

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
    endsAt: instantSchema.nullable(),
    location: z.string(),
    ...pictureFieldsSchema.shape,
    isCommunityWide: z.boolean(),
    buildings: z.array(z.string()).describe('The names of the buildings whose residents see it.'),
    isUrgent: z.boolean(),
    pushSent: z.boolean().describe('Whether every household of its audience has been sent it.'),
    createdAt: instantSchema,
    editedAt: instantSchema.nullable(),
    cancelledAt: instantSchema.nullable(),
  })
  .meta({ id: 'Notice' });
export type Notice = z.infer<typeof noticeSchema>;

interface NoticePeriod {
  startsAt?: Instant | null;
  endsAt?: Instant | null;
}

export function getEffectiveEnd({ startsAt, endsAt }: NoticePeriod & { startsAt: Instant }): Date {
  return endsAt ? new Date(endsAt) : addHours(startsAt, DEFAULT_DURATION_HOURS);
}

/** Whether the post has a start time, is not over and is not cancelled. */
export function isScheduled(
  { startsAt, endsAt, cancelledAt }: NoticePeriod & { cancelledAt: Instant | null },
  now: Date,
): boolean {
  if (!startsAt || cancelledAt) return false;
  return getEffectiveEnd({ startsAt, endsAt }) > now;
}

/** Deleting such a post announces its cancellation. */
export function isUpcomingEvent(
  notice: NoticePeriod & { kind: NoticeKind; cancelledAt: Instant | null },
  now: Date,
): boolean {
  return notice.kind === 'event' && isScheduled(notice, now);
}

export function findPeriodError({
  kind,
  startsAt,
  endsAt,
}: NoticePeriod & { kind: NoticeKind }):
  | { field: keyof NoticePeriod; message: string }
  | undefined {
  if (!startsAt && kind === 'event') {
    return { field: 'startsAt', message: 'Choose when the event starts' };
  }
  if (!startsAt && endsAt) return { field: 'startsAt', message: 'Choose when it starts' };
  if (startsAt && endsAt && new Date(endsAt) <= new Date(startsAt)) {
    return { field: 'endsAt', message: 'The end must be after the start' };
  }
  return undefined;
}

const noticeFieldsSchema = z.object({
  kind: noticeKindSchema,
  title: createRequiredTextSchema(MAX_NOTICE_TITLE_LENGTH, 'Enter a title'),
  body: createRequiredTextSchema(MAX_NOTICE_BODY_LENGTH, 'Enter a message'),
  startsAt: instantSchema.nullish(),
  endsAt: instantSchema.nullish(),
  location: createTextSchema(MAX_LOCATION_LENGTH).optional(),
  pictureId: pictureIdSchema.optional(),
});

export const createNoticeSchema = noticeFieldsSchema
  .extend({
    buildings: z
      .array(createRequiredTextSchema(MAX_NAME_LENGTH, BUILDING_NAME_REQUIRED_MESSAGE))
      .max(MAX_BUILDING_COUNT, `Choose at most ${MAX_BUILDING_COUNT} buildings`)
      .optional()
      .describe('Building names. Without any, the post goes to everyone.'),
    isUrgent: z.boolean().optional(),
    /** A repeated requestId returns the first notice, and notifies nobody again. */
    requestId: idSchema.optional(),
  })
  .superRefine((input, context) => {
    const error = findPeriodError(input);
    if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.message });
  });
export type CreateNoticeInput = z.infer<typeof createNoticeSchema>;

/** buildings and isUrgent cannot change, because the post has already been sent. */
export const updateNoticeSchema = createPatchSchema(noticeFieldsSchema);
export type UpdateNoticeInput = z.infer<typeof updateNoticeSchema>;

export const noticeListQuerySchema = pageQuerySchema.extend({
  /** "upcoming_events" is ordered by start time; "notices" is every other post, newest first. */
  section: z.enum(['all', 'upcoming_events', 'notices']).default('all'),
});
export type NoticeListQuery = z.infer<typeof noticeListQuerySchema>;

export const POST_SORTS = ['newest', 'oldest', 'title'] as const;
export type PostSort = (typeof POST_SORTS)[number];

export const managedNoticeQuerySchema = noticeListQuerySchema.extend({
  search: createTextSchema(MAX_POST_SEARCH_LENGTH).optional(),
  sort: z.enum(POST_SORTS).optional().describe('Replaces the order of the section.'),
});
export type ManagedNoticeQuery = z.infer<typeof managedNoticeQuerySchema>;
