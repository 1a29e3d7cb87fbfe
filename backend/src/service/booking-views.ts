// Bookings, and the trips that they are on, as each side sees them.
import type * as contract from '@carpool/domain/contracts/booking-contract';
import type { DeclineReason } from '@carpool/domain/contracts/payment-contract';
import type { TripStatus } from '@carpool/domain/contracts/trip-contract';
import { ROLES, type Role } from '@carpool/domain/contracts/user-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { DECLINE_WORDING } from '@carpool/domain/refusals/payment-refusals';
import { isRiding, listActions } from '@carpool/domain/rules/booking-rules';
import * as cancelling from '@carpool/domain/rules/cancellation-rules';
import { findCompleteTime, findStartTime, listTripActions } from '@carpool/domain/rules/driving-rules';
import type { Language } from '@carpool/domain/utils/text';
import type { BookingKey, BookingRow, DetailedBooking } from '../dao/booking-dao';
import type { NewBooking } from '../dao/checkout-dao';
import type { DrivenTripRow } from '../dao/driving-dao';
import type { GeoPlace } from '../geo/geo-types';
import { requirePlace, toPlace } from '../geo/place-catalogue';
import { toZonedIso } from '../utils/zoned-time';
import { toPerson } from './user-views';

/** To anyone but its two sides, a booking doesn't exist. */
export function requireRole(booking: BookingKey | null | undefined, userId: string): Role {
  if (booking?.passengerId === userId) return 'passenger';
  if (booking?.driverId === userId) return 'driver';
  throw notFound();
}

interface Call {
  place: GeoPlace;
  at: Date;
}

export function toStops(pickup: Call, dropoff: Call, language: Language): contract.Stops {
  return {
    pickup: toPlace(pickup.place, language),
    dropoff: toPlace(dropoff.place, language),
    pickupAt: toZonedIso(pickup.at, pickup.place.timeZone),
    dropoffAt: toZonedIso(dropoff.at, dropoff.place.timeZone),
  };
}

export function toBooking(row: NewBooking & { threadId: string }, language: Language): contract.Booking {
  const pickup = { place: requirePlace(row.pickupPlaceId), at: row.pickupAt };
  const dropoff = { place: requirePlace(row.dropoffPlaceId), at: row.dropoffAt };
  return {
    id: row.id,
    tripId: row.tripId,
    passengerId: row.passengerId,
    threadId: row.threadId,
    status: row.status,
    seatNumbers: row.seatNumbers,
    seatPriceCents: row.subtotalCents / row.seatNumbers.length,
    subtotalCents: row.subtotalCents,
    feeCents: row.feeCents,
    discountCents: row.discountCents,
    totalCents: row.totalCents,
    promoCode: row.promoCode,
    refundedCents: row.refundedCents,
    paymentIntentId: row.paymentIntentId,
    pickupStopId: row.pickupPlaceId,
    dropoffStopId: row.dropoffPlaceId,
    ...toStops(pickup, dropoff, language),
    answerBy: toZonedIso(row.answerBy, pickup.place.timeZone),
    createdAt: toZonedIso(row.createdAt, pickup.place.timeZone),
  };
}

export function toTripSummary(
  trip: Omit<DetailedBooking['trip'], 'vehicle'>,
  language: Language,
): contract.TripSummary {
  const [origin, dest] = [requirePlace(trip.originId), requirePlace(trip.destId)];
  return {
    id: trip.id,
    status: trip.status as TripStatus,
    originPlace: toPlace(origin, language),
    destPlace: toPlace(dest, language),
    departAt: toZonedIso(trip.departAt, origin.timeZone),
    arriveAt: toZonedIso(trip.arriveAt, dest.timeZone),
  };
}

function previewCancellation(row: BookingRow, role: Role, now: Date, timeZone: string): contract.Cancellation {
  const ending = cancelling.findEnding(row, role, now);
  const refundKind = ending === 'late_cancellation' ? 'late' : 'full';
  return {
    kind: row.status === 'requested' ? 'release' : refundKind,
    refundCents: cancelling.findRefundCents(row, ending, now),
    freeUntil: toZonedIso(cancelling.findFreeCancellationEnd(row.departAt), timeZone),
    pickupMoved: cancelling.hasPickupMoved(row),
    strike: cancelling.earnsStrike(row, ending),
  };
}

function explainEnding({ ending, endingReason }: BookingRow, role: Role, language: Language): string | null {
  if (ending !== 'capture_failed') return endingReason;
  return role === 'passenger' ? DECLINE_WORDING[endingReason as DeclineReason][language] : null;
}

export function toBookingDetail(
  row: DetailedBooking,
  viewerId: string,
  language: Language,
  now: Date,
): contract.BookingDetail {
  const role = requireRole(row, viewerId);
  const booking = toBooking(row, language);
  const { timeZone } = booking.pickup;
  const hasReviewed = row.reviews.some((review) => review.authorId === viewerId);
  const actions = listActions(row, role, now).filter((action) => action !== 'review' || !hasReviewed);
  const noShows = { driver: row.driverNoShow, passenger: row.passengerNoShow };
  return {
    ...booking,
    promoCode: role === 'passenger' ? row.promoCode : null,
    role,
    actions,
    cancellation: actions.includes('cancel') ? previewCancellation(row, role, now, timeZone) : null,
    ending: row.ending,
    endingReason: explainEnding(row, role, language),
    absent: ROLES.filter((side) => noShows[side] === 'reported'),
    completedAt: row.completedAt && toZonedIso(row.completedAt, timeZone),
    trip: toTripSummary(row.trip, language),
    driver: toPerson(row.driver),
    passenger: toPerson(row.passenger),
    vehicle: { ...row.trip.vehicle, plate: isRiding(row) ? row.trip.vehicle.plate : null },
    detourMin: row.pickupDetourMin + row.dropoffDetourMin,
    earningCents: row.status === 'requested' ? row.subtotalCents : row.earningCents,
    earningState: row.earningCents > 0 ? row.earningState : null,
  };
}

export function toDrivenTrip(trip: DrivenTripRow, language: Language, now: Date): contract.DrivenTrip {
  const summary = toTripSummary(trip, language);
  const withStatus = (...statuses: string[]): DrivenTripRow['bookings'] =>
    trip.bookings.filter((booking) => statuses.includes(booking.status));
  const facts = { ...trip, pickupTimes: withStatus('confirmed').map((booking) => booking.pickupAt) };
  return {
    ...summary,
    seriesId: trip.seriesId,
    seatsTotal: trip.seatsTotal,
    seatPriceCents: trip.seatPriceCents,
    seatsBooked: new Set(withStatus('confirmed', 'completed').flatMap((booking) => booking.seatNumbers)).size,
    requestCount: withStatus('requested').length,
    earningCents: trip.bookings.reduce((sum, booking) => sum + booking.earningCents, 0),
    actions: listTripActions(facts, now),
    startFrom: toZonedIso(findStartTime(facts), summary.originPlace.timeZone),
    completeFrom: toZonedIso(findCompleteTime(facts), summary.originPlace.timeZone),
    cancelStrike: withStatus('requested', 'confirmed').length > 0,
  };
}
