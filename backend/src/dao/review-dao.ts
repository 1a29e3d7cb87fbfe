// Reviews, and the sums behind each user's rating.
import type { Prisma } from '../generated/client';
import type { Db } from './database';
import { queryPage, toPage, toTimeCursor, type Page, type Paging } from './paging';
import { PERSON_COLUMNS } from './user-dao';

const WITH_AUTHOR = { author: { select: PERSON_COLUMNS }, booking: { select: { driverId: true } } } as const;

export type ReviewRow = Prisma.ReviewGetPayload<{ include: typeof WITH_AUTHOR }>;

/** Adds the stars to the subject's rating too. Returns its id, or null when the author has reviewed the booking. */
export async function insertReview(db: Db, data: Prisma.ReviewCreateManyInput): Promise<string | null> {
  const [review] = await db.review.createManyAndReturn({ data, skipDuplicates: true, select: { id: true } });
  if (!review) return null;
  await db.user.updateMany({
    where: { id: data.subjectId },
    data: { ratingSum: { increment: data.stars }, ratingCount: { increment: 1 } },
  });
  return review.id;
}

export function findReview(db: Db, id: string): Promise<ReviewRow> {
  return db.review.findUniqueOrThrow({ where: { id }, include: WITH_AUTHOR });
}

export async function findReviewPage(db: Db, subjectId: string, paging: Paging): Promise<Page<ReviewRow>> {
  const rows = await db.review.findMany({
    ...queryPage({ subjectId }, 'createdAt', 'desc', paging),
    include: WITH_AUTHOR,
  });
  return toPage(rows, paging.limit, ({ createdAt, id }) => toTimeCursor(createdAt, id));
}

/** What a user wrote and what was written of them. The stars stay, so that nobody's rating moves. */
export async function eraseReviewTexts(db: Db, userId: string): Promise<void> {
  await db.review.updateMany({ where: { OR: [{ authorId: userId }, { subjectId: userId }] }, data: { text: '' } });
}
