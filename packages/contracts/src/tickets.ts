import * as z from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';
import { TICKET_STATES } from './ticket-states';

export const TICKET_CATEGORIES = ['plumbing', 'electrical', 'appliance', 'hvac', 'other'] as const;
export type TicketCategory = (typeof TICKET_CATEGORIES)[number];

const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_COMMENT_LENGTH = 1000;
export const MAX_TICKET_PHOTOS = 3;

const categorySchema = z.enum(TICKET_CATEGORIES, 'Choose a category');
const stateSchema = z.enum(TICKET_STATES, 'Choose a state');

export const ticketSchema = z
  .object({
    id: idSchema,
    unitId: idSchema,
    unit: z.object({ label: z.string(), building: z.string() }),
    creatorId: idSchema,
    category: categorySchema,
    description: z.string(),
    /** Signed paths, relative to the API's origin. */
    photoUrls: z.array(z.string()),
    permissionToEnter: z.boolean(),
    state: stateSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Ticket' });
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketCommentSchema = z
  .object({
    id: idSchema,
    ticketId: idSchema,
    authorId: idSchema,
    body: z.string(),
    at: instantSchema,
  })
  .meta({ id: 'TicketComment' });
export type TicketComment = z.infer<typeof ticketCommentSchema>;

/** A state change has `state`, and a comment has `body`. The other field is null. */
const timelineEntrySchema = z
  .object({
    id: idSchema,
    authorId: idSchema,
    authorName: z.string(),
    state: stateSchema.nullable(),
    body: z.string().nullable(),
    at: instantSchema,
  })
  .meta({ id: 'TicketTimelineEntry' });
export type TicketTimelineEntry = z.infer<typeof timelineEntrySchema>;

export const ticketDetailSchema = ticketSchema
  .extend({
    creatorName: z.string(),
    /** In the order of `photoUrls`. */
    thumbnailUrls: z.array(z.string()),
    /** null before the ticket is resolved, and again after it is reopened. */
    resolvedAt: instantSchema.nullable(),
    /** Oldest first, starting with the submission. */
    timeline: z.array(timelineEntrySchema),
  })
  .meta({ id: 'TicketDetail' });
export type TicketDetail = z.infer<typeof ticketDetailSchema>;

export const createTicketSchema = z.object({
  /** A repeated requestId returns the ticket that it created first. */
  requestId: idSchema.optional(),
  category: categorySchema,
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(
    MIN_DESCRIPTION_LENGTH,
    `Describe the problem in at least ${MIN_DESCRIPTION_LENGTH} characters`,
  ),
  /** The `url` of each photo that the creator uploaded. */
  photoUrls: z
    .array(z.string().max(500))
    .max(MAX_TICKET_PHOTOS, `Add at most ${MAX_TICKET_PHOTOS} photos`)
    .default([]),
  permissionToEnter: z.boolean('Say whether staff may enter').default(false),
});
export type CreateTicketInput = z.infer<typeof createTicketSchema>;

export const ticketTransitionSchema = z.object({
  state: stateSchema,
  /** The state that the caller saw. The change is refused if the ticket has left it. */
  fromState: stateSchema.optional(),
});
export type TicketTransitionInput = z.infer<typeof ticketTransitionSchema>;

export const createTicketCommentSchema = z.object({
  /** A repeated requestId returns the comment that it created first. */
  requestId: idSchema.optional(),
  body: createRequiredTextSchema(MAX_COMMENT_LENGTH, 'Write a comment'),
});
export type CreateTicketCommentInput = z.infer<typeof createTicketCommentSchema>;

export const ticketCountsQuerySchema = z.object({ category: categorySchema.optional() });
export type TicketCountsQuery = z.infer<typeof ticketCountsQuerySchema>;

export const ticketListQuerySchema = pageQuerySchema.extend({
  /** "own" limits a manager's list to the tickets that they created. A resident sees no others. */
  scope: z.enum(['own', 'community']).default('community'),
  state: stateSchema.optional(),
  category: categorySchema.optional(),
});
export type TicketListQuery = z.infer<typeof ticketListQuerySchema>;

export const ticketCountsSchema = z
  .object({
    /** Tickets that still need work: submitted, assigned or in progress. */
    open: z.int(),
    submitted: z.int(),
    assigned: z.int(),
    in_progress: z.int(),
    resolved: z.int(),
    closed: z.int(),
    cancelled: z.int(),
  })
  .meta({ id: 'TicketCounts' });
export type TicketCounts = z.infer<typeof ticketCountsSchema>;
