import * as z from 'zod';
import {
  createPatchSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
} from './common';
import { registerValidationMessage } from './messages';
import { photoSchema } from './photos';
import { isTicketOpen, TICKET_STATES } from './ticket-states';

export const TICKET_CATEGORIES = ['plumbing', 'electrical', 'appliance', 'hvac', 'other'] as const;
export type TicketCategory = (typeof TICKET_CATEGORIES)[number];

/** Most pressing first, which is also their order in PostgreSQL. */
export const TICKET_PRIORITIES = ['urgent', 'high', 'normal', 'low'] as const;
export type TicketPriority = (typeof TICKET_PRIORITIES)[number];

const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_COMMENT_LENGTH = 1000;
export const MAX_TICKET_PHOTOS = 3;
export const MAX_TICKET_SEARCH_LENGTH = 100;

const categorySchema = z.enum(TICKET_CATEGORIES, /* i18n */ 'Choose a category');
const stateSchema = z.enum(TICKET_STATES, 'Choose a state');
export const ticketPrioritySchema = z.enum(TICKET_PRIORITIES, 'Choose a priority');
const permissionToEnterSchema = z.boolean(/* i18n */ 'Say whether staff may enter');

/** The `url` of each photo that the caller uploaded. */
const photoUrlsSchema = z
  .array(z.string().max(500))
  .max(
    MAX_TICKET_PHOTOS,
    registerValidationMessage(
      /* i18n */ { id: 'Add at most {maxCount} photos', values: { maxCount: MAX_TICKET_PHOTOS } },
    ),
  );

export const ticketSchema = z
  .object({
    id: idSchema,
    unitId: idSchema.nullable().describe('null for a common area.'),
    unit: z
      .object({ label: z.string(), building: z.string() })
      .describe('For a common area, building is its name and label is empty.'),
    location: z.string().describe('The common area, if its creator named it.'),
    creatorId: idSchema,
    creatorName: z.string(),
    isFiledByStaff: z.boolean(),
    hasMovedOut: z.boolean().describe('The resident who created it no longer lives in the unit.'),
    assigneeId: idSchema.nullable().describe('A user id, like creatorId.'),
    assigneeMembershipId: idSchema.nullable(),
    assigneeName: z.string().nullable(),
    priority: ticketPrioritySchema,
    hasNewComment: z
      .boolean()
      .describe('The creator has commented since staff last replied or changed the state.'),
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
    isInternal: z.boolean(),
    photos: z.array(photoSchema),
    at: instantSchema,
  })
  .meta({ id: 'TicketComment' });
export type TicketComment = z.infer<typeof ticketCommentSchema>;

/** A state change has `state`, and a comment has `body`. The other field is null. */
const timelineEntrySchema = z
  .object({
    id: idSchema,
    authorId: idSchema,
    authorMembershipId: idSchema,
    authorName: z.string(),
    state: stateSchema.nullable(),
    body: z.string().nullable(),
    isInternal: z.boolean(),
    photos: z.array(photoSchema),
    at: instantSchema,
  })
  .meta({ id: 'TicketTimelineEntry' });
export type TicketTimelineEntry = z.infer<typeof timelineEntrySchema>;

const ticketContactSchema = z.object({
  membershipId: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type TicketContact = z.infer<typeof ticketContactSchema>;

export const ticketDetailSchema = ticketSchema
  .extend({
    creatorMembershipId: idSchema,
    contacts: z
      .array(ticketContactSchema)
      .describe('Empty without tickets.work, and once the ticket is closed or cancelled.'),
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
    registerValidationMessage(
      /* i18n */ {
        id: 'Describe the problem in at least {minLength} characters',
        values: { minLength: MIN_DESCRIPTION_LENGTH },
      },
    ),
  ),
  photoUrls: photoUrlsSchema.default([]),
  permissionToEnter: permissionToEnterSchema.default(false),
  unitId: z
    .uuid('Choose a unit')
    .toLowerCase()
    .nullish()
    .describe('Staff name any unit, or null for a common area. The default is the caller’s unit.'),
  location: createTextSchema(MAX_NAME_LENGTH).optional().describe('Staff name the common area.'),
  priority: ticketPrioritySchema.optional().describe('For staff.'),
});
export type CreateTicketInput = z.infer<typeof createTicketSchema>;

export const updateTicketSchema = createPatchSchema(
  z.object({
    assigneeId: idSchema.nullable().describe('A user id. Needs tickets.work.'),
    priority: ticketPrioritySchema.describe('Needs tickets.work.'),
    permissionToEnter: permissionToEnterSchema.describe('For the ticket’s creator.'),
  }),
);
export type UpdateTicketInput = z.infer<typeof updateTicketSchema>;

export function canChangePermissionToEnter(
  ticket: Pick<Ticket, 'creatorId' | 'unitId' | 'hasMovedOut' | 'state'>,
  userId: string,
): boolean {
  const isOwnUnitTicket = ticket.creatorId === userId && ticket.unitId !== null;
  return isOwnUnitTicket && !ticket.hasMovedOut && isTicketOpen(ticket);
}

export const ticketAssigneeSchema = z
  .object({ id: idSchema.describe('The user id.'), name: z.string() })
  .meta({ id: 'TicketAssignee' });
export type TicketAssignee = z.infer<typeof ticketAssigneeSchema>;

export const MISSING_REASON_MESSAGE = /* i18n */ 'Say why this request is being cancelled';

export const ticketCancellationSchema = z.object({
  reason: createRequiredTextSchema(MAX_COMMENT_LENGTH, MISSING_REASON_MESSAGE),
});

export const ticketTransitionSchema = z.object({
  state: stateSchema,
  /** The state that the caller saw. The change is refused if the ticket has left it. */
  fromState: stateSchema.optional(),
  reason: ticketCancellationSchema.shape.reason
    .optional()
    .describe('Added as a comment. Required when staff cancel.'),
});
export type TicketTransitionInput = z.infer<typeof ticketTransitionSchema>;

export const createTicketCommentSchema = z.object({
  /** A repeated requestId returns the comment that it created first. */
  requestId: idSchema.optional(),
  body: createRequiredTextSchema(MAX_COMMENT_LENGTH, /* i18n */ 'Write a comment'),
  isInternal: z
    .boolean()
    .optional()
    .describe('Only members with tickets.work write and read these.'),
  photoUrls: photoUrlsSchema.optional().describe('Needs tickets.work.'),
});
export type CreateTicketCommentInput = z.infer<typeof createTicketCommentSchema>;

export const ticketCountsQuerySchema = z.object({
  /** "own" keeps only the caller's requests for their own unit. */
  scope: z.enum(['own', 'community']).optional(),
  category: categorySchema.optional(),
  priority: ticketPrioritySchema.optional(),
  assignee: z.union([z.enum(['me', 'none']), idSchema], 'Choose an assignee').optional(),
  search: createTextSchema(MAX_TICKET_SEARCH_LENGTH)
    .optional()
    .describe('Words of the description, unit, common area or creator’s name.'),
});
export type TicketCountsQuery = z.infer<typeof ticketCountsQuerySchema>;

export const ticketFilterSchema = ticketCountsQuerySchema.extend({
  state: z.enum([...TICKET_STATES, 'open'], 'Choose a state').optional(),
  sort: z
    .enum(['newest', 'oldest', 'priority'])
    .optional()
    .describe('The default is "newest". "priority" lists the oldest of each priority first.'),
});
export type TicketFilter = z.infer<typeof ticketFilterSchema>;

export const ticketListQuerySchema = pageQuerySchema.extend(ticketFilterSchema.shape);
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
