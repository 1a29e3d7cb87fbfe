// Pages of lists that are ordered by a time and then an id. Any page costs the same, however long the list.
import type { Paging } from '@carpool/domain/contracts/fields';

export type { Paging };

interface PageQuery {
  where: object;
  orderBy: Record<string, 'asc' | 'desc'>[];
  take: number;
}

/** Prisma's arguments for the rows of `where` past the cursor, and one more, which tells whether a page follows. */
export function queryPage(where: object, field: string, order: 'asc' | 'desc', { limit, cursor }: Paging): PageQuery {
  const past = order === 'asc' ? 'gt' : 'lt';
  const range = cursor && {
    [field]: { [`${past}e`]: cursor.at },
    OR: [{ [field]: { [past]: cursor.at } }, { id: { [past]: cursor.id } }],
  };
  return { where: { ...where, ...range }, orderBy: [{ [field]: order }, { id: order }], take: limit + 1 };
}

export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** `rows` were read with one more than the limit. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { rows: rows.slice(0, limit), nextCursor: last ? cursorOf(last) : null };
}

export function toTimeCursor(at: Date, id: string): string {
  return `${at.toISOString()}_${id}`;
}

/** For lists that stay short, such as a queue or one person's bookings. The cursor counts the rows already read. */
export async function readByOffset<Row>(
  { limit, cursor = 0 }: { limit: number; cursor?: number },
  read: (range: { skip: number; take: number }) => Promise<Row[]>,
): Promise<Page<Row>> {
  return toPage(await read({ skip: cursor, take: limit + 1 }), limit, () => String(cursor + limit));
}
