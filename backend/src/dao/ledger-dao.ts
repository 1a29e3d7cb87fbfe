// The ledger, which is only ever added to, and what is read from it.
import type { Account, Entry } from '@carpool/domain/rules/ledger-rules';
import type { Prisma } from '../generated/client';
import type { Db } from './database';
import { toPage, type Page } from './paging';

export type Posting = Entry & Omit<Prisma.LedgerEntryCreateManyInput, 'id'>;

export interface MonthTotal {
  month: string | null;
  account: Account;
  cents: number;
}

const CARD_MOVES = { kind: { in: ['charge', 'refund'] } };
const PAYMENT = {
  id: true,
  kind: true,
  cents: true,
  postedAt: true,
  booking: { select: { id: true, pickupPlaceId: true, dropoffPlaceId: true } },
} as const;
export type PaymentRow = Prisma.LedgerEntryGetPayload<{ select: typeof PAYMENT }> & {
  kind: 'charge' | 'refund';
  booking: object;
};

/** The caller holds the driver's lock, which guards their totals. */
export async function insertPostings(db: Db, data: Posting[]): Promise<void> {
  if (data.length > 0) await db.ledgerEntry.createMany({ data });
}

/** Months before `firstMonth`, or all of them if it is left out, are summed under a month of null. */
export function findMonthTotals(db: Db, driverId: string, firstMonth: string | null = null): Promise<MonthTotal[]> {
  return db.$queryRaw`
    SELECT CASE WHEN month >= ${firstMonth} THEN month END AS month, account, sum(cents)::int AS cents
    FROM ledger_totals WHERE driver_id = ${driverId}::uuid GROUP BY 1, 2`;
}

export async function findPaymentPage(
  db: Db,
  passengerId: string,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<Page<PaymentRow>> {
  const where = { passengerId, ...CARD_MOVES, id: cursor ? { lt: BigInt(cursor) } : undefined };
  const rows = await db.ledgerEntry.findMany({ where, orderBy: { id: 'desc' }, take: limit + 1, select: PAYMENT });
  return toPage(rows as PaymentRow[], limit, (row) => String(row.id));
}

export async function findBookingPayments(db: Db, bookingId: string): Promise<PaymentRow[]> {
  const where = { bookingId, ...CARD_MOVES };
  return (await db.ledgerEntry.findMany({ where, orderBy: { id: 'asc' }, select: PAYMENT })) as PaymentRow[];
}

export interface BookedMoney {
  id: string;
  intentId: string;
  status: string;
  totalCents: number;
  decidedRefundCents: number;
  chargedCents: number;
  refundedCents: number;
  /** What the ledger still owes the passenger. */
  owedCents: number;
}

/** Every booking beside what the ledger holds for it. */
export function sumBookings(db: Db): Promise<BookedMoney[]> {
  return db.$queryRaw<BookedMoney[]>`
    SELECT b.id, b.payment_intent_id AS "intentId", b.status, b.total_cents AS "totalCents",
      b.refunded_cents AS "decidedRefundCents",
      coalesce(sum(e.cents) FILTER (WHERE e.debit = 'processor'), 0)::int AS "chargedCents",
      coalesce(sum(e.cents) FILTER (WHERE e.credit = 'processor'), 0)::int AS "refundedCents",
      coalesce(sum(e.cents * ((e.credit = 'passenger')::int - (e.debit = 'passenger')::int)), 0)::int AS "owedCents"
    FROM bookings b LEFT JOIN ledger_entries e ON e.booking_id = b.id GROUP BY b.id`;
}

export function sumPaidPayouts(db: Db): Promise<{ id: string; cents: number }[]> {
  return db.$queryRaw`SELECT payout_id AS id, sum(cents)::int AS cents FROM ledger_entries WHERE credit = 'paid' GROUP BY 1`;
}

/** Drivers' accounts whose running total is not the sum of their entries. */
export function findStrayTotals(db: Db): Promise<{ driverId: string; account: string; cents: number }[]> {
  return db.$queryRaw`
    SELECT driver_id AS "driverId", account, sum(cents)::int AS cents FROM (
      SELECT driver_id, account, cents FROM ledger_totals
      UNION ALL SELECT driver_id, credit, -cents FROM ledger_entries
      UNION ALL SELECT driver_id, debit, cents FROM ledger_entries
    ) AS sides GROUP BY 1, 2 HAVING sum(cents) <> 0`;
}
