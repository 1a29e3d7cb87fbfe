// Drivers and passengers rate each other.
import type { ReplyOf } from '@carpool/domain/contracts/contract';
import type { listReviewsContract, Review, ReviewDraft } from '@carpool/domain/contracts/review-contract';
import { bookingObstructed } from '@carpool/domain/refusals/booking-refusals';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { alreadyReviewed, reviewTooEarly } from '@carpool/domain/refusals/safety-refusals';
import { findObstacle, isLive } from '@carpool/domain/rules/booking-rules';
import type { AppContext } from '../config/context';
import { findBooking } from '../dao/booking-dao';
import { inTransaction } from '../dao/database';
import type { Paging } from '../dao/paging';
import { findReview, findReviewPage, insertReview, type ReviewRow } from '../dao/review-dao';
import { requireRole } from './booking-views';
import { toPerson } from './user-views';

function toReview({ author, booking, createdAt, ...columns }: ReviewRow): Review {
  const authorRole = author.id === booking.driverId ? 'driver' : 'passenger';
  return { ...columns, createdAt: createdAt.toISOString(), author: toPerson(author), authorRole };
}

export async function reviewBooking(
  app: AppContext,
  authorId: string,
  bookingId: string,
  { stars, text }: ReviewDraft,
): Promise<Review> {
  const booking = await findBooking(app.db, bookingId);
  if (!booking) throw notFound();
  const role = requireRole(booking, authorId);
  const createdAt = app.clock.now();
  const obstacle = findObstacle('review', booking, role, createdAt);
  if (obstacle) throw isLive(booking) ? reviewTooEarly() : bookingObstructed(obstacle);
  const subjectId = role === 'driver' ? booking.passengerId : booking.driverId;
  const id = await inTransaction(app, ({ db }) =>
    insertReview(db, { bookingId, authorId, subjectId, stars, text: text ?? '', createdAt }),
  );
  if (!id) throw alreadyReviewed();
  return toReview(await findReview(app.db, id));
}

export async function listReviews(
  app: AppContext,
  subjectId: string,
  paging: Paging,
): Promise<ReplyOf<typeof listReviewsContract>> {
  const { rows, nextCursor } = await findReviewPage(app.db, subjectId, paging);
  return { reviews: rows.map(toReview), nextCursor };
}
