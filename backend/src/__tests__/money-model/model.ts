// What should happen to seats and money, written apart from the product's own rules. Times are minutes, places 0 to 2.
export const HOUR = 60;
export const CAMPAIGN = { code: 'FEW', maxUses: 3 };

export interface ModelTrip {
  id: string;
  driverId: string;
  /** When the car is at each of its three places. */
  times: number[];
  status: 'open' | 'started' | 'ended';
  endedAt?: number;
}

export interface ModelHold {
  id: string;
  trip: ModelTrip;
  passengerId: string;
  seats: number[];
  from: number;
  to: number;
  heldAt: number;
}

export interface ModelBooking extends ModelHold {
  status: 'requested' | 'confirmed' | 'declined' | 'cancelled' | 'completed' | 'refunded';
  subtotal: number;
  fee: number;
  total: number;
  /** Null once it has come back. */
  promo: string | null;
  answerBy: number;
  captureFails: boolean;
  isCapturing?: boolean;
  wasConfirmed?: boolean;
  isHeld?: boolean;
  refunded: number;
  earning: number;
}

export const isLive = ({ status }: ModelBooking) => status === 'requested' || status === 'confirmed';
export const clash = (a: ModelHold, b: ModelHold) =>
  a.trip === b.trip && a.from < b.to && b.from < a.to && a.seats.some((seat) => b.seats.includes(seat));

/** Each action returns whether the product should allow it, and applies it if so. */
export class Model {
  trips: ModelTrip[] = [];
  holds: ModelHold[] = [];
  bookings: ModelBooking[] = [];

  constructor(public now: number) {}

  canRide = ({ trip, from }: ModelHold) => trip.status === 'open' && this.now < trip.times[from]!;
  private isStanding = (hold: ModelHold) => this.now < hold.heldAt + 10;

  hold(hold: ModelHold) {
    const others = this.holds.filter((other) => other.trip !== hold.trip || other.passengerId !== hold.passengerId);
    const claims = [...others.filter(this.isStanding), ...this.bookings.filter(isLive)];
    if (!this.canRide(hold) || claims.some((claim) => clash(claim, hold))) return false;
    this.holds = [...others, hold];
    return true;
  }

  book(hold: ModelHold, terms: Pick<ModelBooking, 'subtotal' | 'fee' | 'total' | 'promo' | 'captureFails'>) {
    if (!this.isStanding(hold) || !this.canRide(hold)) return false;
    const answerBy = Math.min(this.now + 12 * HOUR, hold.trip.times[hold.from]!);
    this.holds = this.holds.filter((other) => other !== hold);
    this.bookings.push({ ...hold, ...terms, status: 'requested', answerBy, refunded: 0, earning: 0 });
    return true;
  }

  private endInFull(booking: ModelBooking, status: ModelBooking['status']) {
    if (booking.status === 'confirmed') booking.refunded = booking.total;
    Object.assign(booking, { status, earning: 0, promo: null });
  }

  private capture(booking: ModelBooking) {
    booking.isCapturing = false;
    if (booking.status !== 'requested') booking.refunded = booking.captureFails ? 0 : booking.total;
    else if (booking.captureFails) this.endInFull(booking, 'declined');
    else Object.assign(booking, { status: 'confirmed', wasConfirmed: true, earning: booking.subtotal });
  }

  accept(booking: ModelBooking, isProcessorDown: boolean) {
    if (booking.status !== 'requested' || booking.isCapturing) return false;
    if (isProcessorDown) booking.isCapturing = true;
    else this.capture(booking);
    return booking.wasConfirmed === true;
  }

  decline(booking: ModelBooking) {
    if (booking.status !== 'requested' || booking.isCapturing) return false;
    this.endInFull(booking, 'declined');
    return true;
  }

  cancel(booking: ModelBooking, byDriver: boolean) {
    if (!isLive(booking)) return false;
    const { trip, subtotal, fee, total } = booking;
    if (byDriver || booking.status === 'requested' || trip.times[0]! - this.now > 24 * HOUR) {
      this.endInFull(booking, 'cancelled');
      return true;
    }
    if (this.now > trip.times[booking.from]!) return false;
    const refund = Math.min(Math.ceil(subtotal / 2), total - fee);
    const refunded = Math.min(total, booking.refunded + refund);
    Object.assign(booking, { status: 'cancelled', refunded, earning: total - refund - fee });
    return true;
  }

  refund(booking: ModelBooking, cents: number) {
    if (!booking.wasConfirmed || booking.refunded + cents > booking.total) return false;
    booking.refunded += cents;
    if (booking.refunded < booking.total) return true;
    if (booking.status === 'confirmed') booking.earning = 0;
    Object.assign(booking, { status: 'refunded', promo: null });
    return true;
  }

  start(trip: ModelTrip) {
    if (trip.status !== 'open' || this.now < trip.times[0]! - HOUR) return false;
    trip.status = 'started';
    return true;
  }

  private listLive = (trip: ModelTrip) => this.bookings.filter((booking) => booking.trip === trip && isLive(booking));

  private finish(trip: ModelTrip, endedAt: number) {
    for (const booking of this.listLive(trip)) {
      if (booking.status === 'requested') this.endInFull(booking, 'declined');
      else Object.assign(booking, { status: 'completed', isHeld: trip.status === 'open' && booking.promo !== null });
    }
    Object.assign(trip, { status: 'ended', endedAt });
  }

  complete(trip: ModelTrip) {
    const pickups = this.listLive(trip).flatMap(({ status, from }) => (status === 'confirmed' ? [from] : []));
    if (trip.status !== 'started' || this.now < trip.times[Math.max(0, ...pickups)]!) return false;
    this.finish(trip, this.now);
    return true;
  }

  cancelTrip(trip: ModelTrip) {
    if (trip.status === 'ended') return false;
    for (const booking of this.listLive(trip)) this.endInFull(booking, 'cancelled');
    Object.assign(trip, { status: 'ended', endedAt: this.now });
    return true;
  }

  advance(minutes: number) {
    this.now += minutes;
    for (const booking of this.bookings) {
      if (booking.isCapturing) this.capture(booking);
      if (booking.status === 'requested' && booking.answerBy <= this.now) this.endInFull(booking, 'declined');
    }
    for (const trip of this.trips) {
      const dueAt = trip.times[2]! + 6 * HOUR;
      if (trip.status !== 'ended' && dueAt <= this.now) this.finish(trip, dueAt);
    }
    this.holds = this.holds.filter((hold) => this.now < hold.heldAt + HOUR);
  }

  /** Where a booking's earning stands. `due` takes in what is being, or has been, paid out. */
  findEarningState({ status, isHeld, trip }: ModelBooking) {
    if (status === 'confirmed') return 'booked';
    if (isHeld) return 'held';
    return trip.endedAt !== undefined && trip.endedAt + 24 * HOUR <= this.now ? 'due' : 'upcoming';
  }
}
