import * as z from 'zod';
import { createTextSchema, instantSchema } from './common';
import { registerValidationMessage } from './messages';

export const TICKET_RATING_POINTS = 10;
export const MAX_RATING_SCORE = 5;
export const MAX_RATING_COMMENT_LENGTH = 500;

export const ticketRatingSchema = z
  .object({ score: z.int(), comment: z.string(), ratedAt: instantSchema })
  .meta({ id: 'TicketRating' });
export type TicketRating = z.infer<typeof ticketRatingSchema>;

export const ticketRatingStatusSchema = z
  .object({
    rating: ticketRatingSchema.nullable(),
    canRate: z.boolean().describe('Whether the caller may rate the ticket now.'),
  })
  .meta({ id: 'TicketRatingStatus' });
export type TicketRatingStatus = z.infer<typeof ticketRatingStatusSchema>;

const INVALID_SCORE_MESSAGE = registerValidationMessage(
  /* i18n */ { id: 'Choose from 1 to {maxScore} stars', values: { maxScore: MAX_RATING_SCORE } },
);

export const rateTicketSchema = z.object({
  score: z.int(INVALID_SCORE_MESSAGE).min(1).max(MAX_RATING_SCORE),
  comment: createTextSchema(MAX_RATING_COMMENT_LENGTH).optional(),
});
export type RateTicketInput = z.infer<typeof rateTicketSchema>;
