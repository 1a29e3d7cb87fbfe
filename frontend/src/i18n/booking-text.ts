// A booking in words: its seats, its status, and what happened to it and its money.
import type { BookingDetail, BookingStatus } from '@carpool/domain/contracts/booking-contract';
import type { TripStatus } from '@carpool/domain/contracts/trip-contract';
import type { Person } from '@carpool/domain/contracts/user-contract';
import type { Tone } from '@/config/theme';
import type { I18n } from './i18n';

export interface StatusText {
  label: string;
  tone: Tone;
}

const TONES: Record<BookingStatus | TripStatus, Tone> = {
  requested: 'amber',
  confirmed: 'green',
  declined: 'red',
  cancelled: 'red',
  completed: 'grey',
  refunded: 'purple',
  open: 'green',
  full: 'purple',
  started: 'blue',
};

export function describeStatus(status: BookingStatus | TripStatus, { t }: I18n): StatusText {
  return { label: t(`booking.status.${status}`), tone: TONES[status] };
}

export function describeBookingStatus(booking: BookingDetail, i18n: I18n): StatusText {
  const isUnderWay = booking.status === 'confirmed' && booking.trip.status === 'started';
  return describeStatus(isUnderWay ? 'started' : booking.status, i18n);
}

export function findOtherSide(booking: BookingDetail): Person {
  return booking.role === 'passenger' ? booking.driver : booking.passenger;
}

/** "Seat 2", "Seats 1, 2". */
export function describeSeats(seatNumbers: number[], { t }: I18n): string {
  return t('booking.seatNumbers', { count: seatNumbers.length, numbers: seatNumbers.join(', ') });
}

/** Where the booking stands, for the side that is looking, and then what became of the money. */
export function explainBooking(booking: BookingDetail, { t, format }: I18n): string {
  const { role, status, ending, refundedCents, earningCents } = booking;
  const live = status === 'requested' || status === 'confirmed' ? status : 'completed';
  const story = t(`booking.story.${role}.${ending ?? live}`, {
    name: findOtherSide(booking).name,
    time: format.dateTime(booking.answerBy),
  });
  if (role === 'driver') {
    const keeps = ending !== null && earningCents > 0;
    return keeps ? `${story} ${t('booking.story.driverKeeps', { amount: format.money(earningCents) })}` : story;
  }
  if (refundedCents > 0) return `${story} ${t('booking.story.refunded', { amount: format.money(refundedCents) })}`;
  return story;
}
