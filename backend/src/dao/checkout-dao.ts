// Holds, and the statements of a checkout. Each of the hot ones is a transaction in itself.
import { WELCOME_BONUS } from '@carpool/domain/rules/promo-rules';
import type { Leg } from '../matching/trip-leg';
import { deleteClaims, type BookingRow } from './booking-dao';
import { runPrepared, type Db, type Pool } from './database';
import type { Posted } from './message-dao';
import type { StepRow } from './payment-step-dao';
import { toWallet, type Wallet } from './promo-dao';

const EXPIRY_BATCH = 500;

/** What the database can answer other than `ok`. */
export type CheckoutFault =
  | 'closed'
  | 'changed'
  | 'detour'
  | 'barred'
  | 'seat_taken'
  | 'too_many_holds'
  | 'too_many_requests'
  | 'hold_gone'
  | 'paying'
  | 'promo_taken';
type Outcome = { outcome: 'ok' | CheckoutFault };

const HOLD_SEATS = {
  name: 'hold-seats',
  text: 'SELECT hold_seats($1, $2, $3, $4, $5, $6, $7, int4range($8, $9), $10, $11, $12) AS outcome',
};

interface NewHold {
  id: string;
  passengerId: string;
  leg: Leg;
  seatNumbers: number[];
  expiresAt: Date;
}

export async function insertHold(
  pool: Pool,
  { id, passengerId, leg, seatNumbers, expiresAt }: NewHold,
  now: Date,
  maxHolds: number | null,
): Promise<Outcome['outcome']> {
  const { tripId, tripVersion, pickup, dropoff } = leg;
  const places = [pickup.place.placeId, dropoff.place.placeId];
  const claim = [seatNumbers, pickup.metres, dropoff.metres];
  const values = [id, tripId, tripVersion, passengerId, ...places, ...claim, now, expiresAt, maxHolds];
  return (await runPrepared<Outcome>(pool, HOLD_SEATS, values))[0]!.outcome;
}

interface HeldSeats {
  tripId: string;
  pickupId: string;
  dropoffId: string;
  departAt: Date;
  isPaying: boolean;
  seatNumbers: number[];
  /** Null when no promo is wanted. */
  wallet: Wallet | null;
}

const READ_HOLD = {
  name: 'read-hold',
  text: `SELECT trip_id AS "tripId", pickup_place_id AS "pickupId", dropoff_place_id AS "dropoffId",
           depart_at AS "departAt", step_id IS NOT NULL AS "isPaying", seat_numbers AS "seatNumbers",
           CASE WHEN $4 THEN read_wallet($2, $3, $5, $6) END AS wallet
         FROM holds WHERE id = $1 AND passenger_id = $2 AND expires_at > $3`,
};

/** A hold that still stands, with the wallet that a choice of promo needs. */
export async function readHold(
  pool: Pool,
  passengerId: string,
  { holdId, promoCode }: { holdId: string; promoCode?: string | null },
  now: Date,
): Promise<HeldSeats | null> {
  const values = [holdId, passengerId, now, promoCode !== null, promoCode, WELCOME_BONUS.code];
  const [hold] = await runPrepared<HeldSeats>(pool, READ_HOLD, values);
  return hold ? { ...hold, wallet: hold.wallet && toWallet(hold.wallet) } : null;
}

const BEGIN_CHECKOUT = {
  name: 'begin-checkout',
  text: 'SELECT begin_checkout($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) AS outcome',
};

export async function beginCheckout(
  pool: Pool,
  { id, subjectId, tripId, userId, target, amountCents, dueAt }: StepRow,
  promo: { code: string | null; hasRow: boolean },
  maxRequests: number | null,
): Promise<Outcome['outcome']> {
  const values = [id, subjectId, tripId, userId, target, amountCents, promo.code, promo.hasRow, dueAt, maxRequests];
  return (await runPrepared<Outcome>(pool, BEGIN_CHECKOUT, values))[0]!.outcome;
}

const FINISH_CHECKOUT = { name: 'finish-checkout', text: 'SELECT * FROM finish_checkout($1, $2, $3)' };

const columns = new Map<string, string>();
function toColumn(field: string): string {
  if (!columns.has(field)) columns.set(field, field.replace(/[A-Z]/g, '_$&').toLowerCase());
  return columns.get(field)!;
}

/** What a request doesn't have yet. */
type Unset =
  'threadId' | 'toldPickupAt' | 'toldDropoffAt' | 'earningState' | 'earningDueAt' | 'acceptedAt' | 'completedAt';
export type NewBooking = Omit<
  BookingRow,
  Unset | 'endedAt' | 'ending' | 'endingReason' | 'driverNoShow' | 'passengerNoShow'
>;
type Finished = { outcome: 'ok'; posted: Posted } | { outcome: CheckoutFault };

export async function finishCheckout(
  pool: Pool,
  stepId: string,
  tripVersion: number,
  booking: NewBooking,
): Promise<Finished> {
  const row = Object.fromEntries(Object.entries(booking).map(([field, value]) => [toColumn(field), value]));
  return (await runPrepared<Finished>(pool, FINISH_CHECKOUT, [stepId, tripVersion, JSON.stringify(row)]))[0]!;
}

/** Frees the hold, if it is still tied to this authorisation, for another try. */
export async function untieHold(db: Db, id: string, stepId: string): Promise<void> {
  await db.hold.updateMany({ where: { id, stepId }, data: { stepId: null } });
}

export async function findHeldTripId(db: Db, id: string, passengerId: string): Promise<string | undefined> {
  return (await db.hold.findFirst({ where: { id, passengerId } }))?.tripId;
}

/** Leaves a hold that is being paid for. */
export async function deleteIdleHold(db: Db, id: string): Promise<void> {
  const { count } = await db.hold.deleteMany({ where: { id, stepId: null } });
  if (count > 0) await deleteClaims(db, { ownerId: id });
}

/** Passes over holds that are being paid for, and over busy trips, which the next round gets. */
export async function deleteExpiredHolds(db: Db, now: Date): Promise<number> {
  const gone = await db.$queryRaw<unknown[]>`
    WITH due AS (
      SELECT h.id FROM holds h JOIN trips t ON t.id = h.trip_id WHERE h.expires_at <= ${now} AND h.step_id IS NULL
      LIMIT ${EXPIRY_BATCH} FOR NO KEY UPDATE OF t SKIP LOCKED
    ), gone AS (
      DELETE FROM holds WHERE id IN (SELECT id FROM due) AND step_id IS NULL RETURNING id
    ), freed AS (
      DELETE FROM seat_claims WHERE owner_id IN (SELECT id FROM gone)
    )
    SELECT id FROM gone`;
  return gone.length;
}
