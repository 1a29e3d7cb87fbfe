// The life of a booking: its deadlines, and what each side may do with it at any moment.
import type { BookingAction, BookingStatus, EarningState } from '../contracts/booking-contract';
import type { Role } from '../contracts/user-contract';
import { DAY_MS, HOUR_MS, MINUTE_MS, addMs } from '../utils/duration';
import type { Price } from './price-rules';

export const HOLD_MS = 10 * MINUTE_MS;
/** These three keep anyone from blocking cars for free. */
export const MAX_HOLDS = 10;
export const MAX_HOLDS_PER_TRIP_AND_DAY = 12;
export const MAX_OPEN_REQUESTS = 20;

const ANSWER_MS = 12 * HOUR_MS;
const FEEDBACK_MS = 14 * DAY_MS;

export const LIVE_STATUSES: BookingStatus[] = ['requested', 'confirmed'];

export type NoShow = 'reported' | 'dismissed';

export interface BookingFacts extends Price {
  status: BookingStatus;
  refundedCents: number;
  earningCents: number;
  earningState: EarningState | null;
  departAt: Date;
  pickupAt: Date;
  promisedPickupAt: Date;
  answerBy: Date;
  acceptedAt: Date | null;
  completedAt: Date | null;
  driverNoShow: NoShow | null;
  passengerNoShow: NoShow | null;
  rideInDoubt: boolean;
}

export function isLive(booking: { status: BookingStatus }): boolean {
  return LIVE_STATUSES.includes(booking.status);
}

export function isRiding(booking: { status: BookingStatus }): boolean {
  return booking.status === 'confirmed' || booking.status === 'completed';
}

export function findAnswerDeadline(requestedAt: Date, pickupAt: Date): Date {
  return new Date(Math.min(addMs(requestedAt, ANSWER_MS).getTime(), pickupAt.getTime()));
}

/** Reviews and no-show reports are open for the same time after a ride. */
function isOpenForFeedback(completedAt: Date, now: Date): boolean {
  return now <= addMs(completedAt, FEEDBACK_MS);
}

/** Why an action is refused. A status means that the booking already has that status. */
export type Obstacle =
  | BookingStatus
  | 'other_side'
  | 'being_accepted'
  | 'answer_too_late'
  | 'pickup_passed'
  | 'before_pickup'
  | 'feedback_closed'
  | 'already_reported'
  | 'not_asked';

type Check = (booking: BookingFacts, role: Role, now: Date) => Obstacle | null;

const checkAnswer: Check = (booking, role, now) => {
  if (role !== 'driver') return 'other_side';
  if (booking.status !== 'requested') return booking.status;
  if (booking.acceptedAt) return 'being_accepted';
  return now >= booking.answerBy ? 'answer_too_late' : null;
};

const checkCancel: Check = (booking, role, now) => {
  if (!isLive(booking)) return booking.status;
  return role === 'passenger' && booking.status === 'confirmed' && now > booking.pickupAt ? 'pickup_passed' : null;
};

const checkFeedback: Check = (booking, _role, now) => {
  if (!isRiding(booking)) return booking.status;
  return booking.completedAt && !isOpenForFeedback(booking.completedAt, now) ? 'feedback_closed' : null;
};

const checkNoShow: Check = (booking, role, now) => {
  const obstacle = checkFeedback(booking, role, now);
  if (obstacle) return obstacle;
  if (!booking.completedAt && now < booking.pickupAt) return 'before_pickup';
  return (role === 'driver' ? booking.passengerNoShow : booking.driverNoShow) ? 'already_reported' : null;
};

/** A passenger who was reported as absent answers with the same report against the driver. */
export function isDispute(booking: BookingFacts, role: Role): boolean {
  return role === 'passenger' && booking.passengerNoShow === 'reported';
}

const CHECKS: Record<BookingAction, Check> = {
  accept: checkAnswer,
  decline: checkAnswer,
  cancel: checkCancel,
  review: (booking, role, now) => (booking.completedAt ? checkFeedback(booking, role, now) : booking.status),
  report_no_show: (booking, role, now) => (isDispute(booking, role) ? 'not_asked' : checkNoShow(booking, role, now)),
  dispute: (booking, role, now) => (isDispute(booking, role) ? checkNoShow(booking, role, now) : 'not_asked'),
  confirm_ride: (booking, role, now) => {
    if (role !== 'passenger') return 'other_side';
    return booking.rideInDoubt ? checkFeedback(booking, role, now) : 'not_asked';
  },
};

export function findObstacle(action: BookingAction, booking: BookingFacts, role: Role, now: Date): Obstacle | null {
  return CHECKS[action](booking, role, now);
}

export function listActions(booking: BookingFacts, role: Role, now: Date): BookingAction[] {
  const actions = (Object.keys(CHECKS) as BookingAction[]).filter((action) => !CHECKS[action](booking, role, now));
  // A driver's way to turn down a request is to decline it.
  return actions.includes('decline') ? actions.filter((action) => action !== 'cancel') : actions;
}
