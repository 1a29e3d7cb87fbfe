// Reviews: reading someone's, and writing one.
import type { ReplyOf } from '@carpool/domain/contracts/contract';
import {
  listReviewsContract,
  reviewBookingContract,
  type ReviewDraft,
} from '@carpool/domain/contracts/review-contract';
import { getProfileContract } from '@carpool/domain/contracts/user-contract';
import { refreshBookings } from './booking-api';
import { call } from './client';
import { invalidate, pagesOf, type PagedQuery } from './queries';

export type ReviewPage = ReplyOf<typeof listReviewsContract>;

export const reviewsQuery = (userId: string): PagedQuery<ReviewPage> => pagesOf(listReviewsContract, { id: userId });

export async function reviewBooking(id: string, draft: ReviewDraft): Promise<void> {
  await call(reviewBookingContract, { id, ...draft });
  void Promise.all([refreshBookings(), invalidate(listReviewsContract, getProfileContract)]);
}
