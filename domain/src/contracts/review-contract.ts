// The stars and words that drivers and passengers give each other.
import * as z from 'zod';
import { because } from '../utils/validation';
import { byId, defineContract } from './contract';
import { charactersField, timePagingSchema } from './fields';
import { personSchema, ROLES } from './user-contract';

export const MAX_REVIEW_CHARACTERS = 500;

const reviewSchema = z.object({
  id: z.uuid(),
  bookingId: z.uuid(),
  authorId: z.uuid(),
  subjectId: z.uuid(),
  stars: z.int(),
  text: z.string(),
  createdAt: z.string(),
  author: personSchema,
  authorRole: z.enum(ROLES),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewDraftSchema = z.object({
  stars: z
    .int()
    .refine((stars) => stars >= 1 && stars <= 5, because({ en: 'Give 1 to 5 stars.', fr: 'Donnez de 1 à 5 étoiles.' })),
  text: charactersField(MAX_REVIEW_CHARACTERS).nullish(),
});
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

export const reviewBookingContract = defineContract({
  method: 'POST',
  path: '/bookings/:id/review',
  summary: 'Rate the other side of a completed booking, once, within 14 days',
  input: reviewDraftSchema.extend(byId.shape),
  output: reviewSchema,
});

export const listReviewsContract = defineContract({
  method: 'GET',
  path: '/users/:id/reviews',
  summary: 'The reviews that a user has received, newest first',
  input: byId.extend(timePagingSchema.shape),
  output: z.object({ reviews: z.array(reviewSchema), nextCursor: z.string().nullable() }),
});
