// Why seats can't be held or booked, and why an action on a booking or a trip is refused.
import { MAX_HOLDS, MAX_OPEN_REQUESTS, type Obstacle } from '../rules/booking-rules';
import type { TripObstacle } from '../rules/driving-rules';
import type { Text } from '../utils/text';
import { invalidField, notAllowed } from './common-refusals';
import { Refusal } from './refusal';

export const seatUnavailable = (): Refusal =>
  new Refusal(409, 'seat_unavailable', { en: 'Seat no longer available', fr: 'Cette place n’est plus disponible' });

export const noSuchSeat = (seatsTotal: number): Refusal =>
  invalidField('invalid_input', 'seatNumbers', {
    en: `The last seat of this trip is number ${seatsTotal}.`,
    fr: `La dernière place de ce trajet porte le numéro ${seatsTotal}.`,
  });

export const ownTrip = (): Refusal =>
  new Refusal(403, 'own_trip', {
    en: 'You can’t book your own trip.',
    fr: 'Vous ne pouvez pas réserver votre propre trajet.',
  });

/** Doesn't say who blocked whom, or that anyone is suspended. */
export const bookingBarred = (): Refusal =>
  new Refusal(403, 'blocked', { en: 'You can’t book this trip.', fr: 'Vous ne pouvez pas réserver ce trajet.' });

export const tripChanged = (): Refusal =>
  new Refusal(409, 'trip_changed', {
    en: 'The driver has just changed this trip. Check it, then try again. You have not been charged.',
    fr: 'Le conducteur vient de modifier ce trajet. Vérifiez-le, puis réessayez. Rien ne vous a été facturé.',
  });

export const holdExpired = (): Refusal =>
  new Refusal(409, 'hold_expired', {
    en: 'Your seats are no longer held. Choose them again. You have not been charged.',
    fr: 'Vos places ne sont plus retenues. Choisissez-les de nouveau. Rien ne vous a été facturé.',
  });

export const alreadyBooked = (): Refusal =>
  new Refusal(409, 'already_booked', {
    en: 'You have already booked these seats. You have not been charged again.',
    fr: 'Vous avez déjà réservé ces places. Rien de plus ne vous a été facturé.',
  });

export const tooManyHolds = (): Refusal =>
  new Refusal(409, 'too_many_holds', {
    en: `You are holding seats on ${MAX_HOLDS} trips. Book one, or wait a few minutes.`,
    fr: `Vous retenez des places sur ${MAX_HOLDS} trajets. Réservez-en un ou attendez quelques minutes.`,
  });

export const tooManyRequests = (): Refusal =>
  new Refusal(409, 'too_many_open_requests', {
    en: `You have ${MAX_OPEN_REQUESTS} requests waiting for drivers. Withdraw one, or wait for an answer.`,
    fr: `Vous avez ${MAX_OPEN_REQUESTS} demandes en attente. Retirez-en une ou attendez une réponse.`,
  });

const OBSTACLES: Record<Exclude<Obstacle, 'other_side'>, Text> = {
  requested: { en: 'This request has not been accepted yet.', fr: 'Cette demande n’a pas encore été acceptée.' },
  confirmed: { en: 'This booking is already confirmed.', fr: 'Cette réservation est déjà confirmée.' },
  declined: { en: 'This request has already been declined.', fr: 'Cette demande a déjà été refusée.' },
  cancelled: { en: 'This booking has already been cancelled.', fr: 'Cette réservation a déjà été annulée.' },
  completed: { en: 'This ride is already completed.', fr: 'Ce trajet est déjà terminé.' },
  refunded: { en: 'This booking has already been refunded.', fr: 'Cette réservation a déjà été remboursée.' },
  being_accepted: {
    en: 'This request is already accepted, and its payment is going through.',
    fr: 'Cette demande est déjà acceptée et son paiement est en cours.',
  },
  answer_too_late: { en: 'This request has expired.', fr: 'Cette demande est expirée.' },
  pickup_passed: {
    en: 'Your pickup time has passed, so you can no longer cancel. If the driver never came, report it.',
    fr: 'L’heure de votre départ est passée : vous ne pouvez plus annuler. Si le conducteur n’est pas venu, signalez-le.',
  },
  before_pickup: { en: 'Wait until the pickup time first.', fr: 'Attendez d’abord l’heure du départ.' },
  feedback_closed: {
    en: 'This ride ended too long ago. Write to support.',
    fr: 'Ce trajet est terminé depuis trop longtemps. Écrivez au soutien.',
  },
  already_reported: { en: 'You have already reported this.', fr: 'Vous l’avez déjà signalé.' },
  not_asked: {
    en: 'This booking is not waiting for that answer.',
    fr: 'Cette réservation n’attend pas cette réponse.',
  },
};

export const bookingObstructed = (obstacle: Obstacle): Refusal =>
  obstacle === 'other_side' ? notAllowed() : new Refusal(409, `booking_${obstacle}`, OBSTACLES[obstacle]);

const TRIP_OBSTACLES: Record<TripObstacle, Text> = {
  started: { en: 'This trip has already started.', fr: 'Ce trajet est déjà commencé.' },
  completed: { en: 'This trip is already completed.', fr: 'Ce trajet est déjà terminé.' },
  cancelled: { en: 'This trip has already been cancelled.', fr: 'Ce trajet a déjà été annulé.' },
  start_too_early: {
    en: 'You can start this trip from one hour before it departs.',
    fr: 'Vous pourrez commencer ce trajet une heure avant son départ.',
  },
  not_started: { en: 'Start this trip first.', fr: 'Commencez d’abord ce trajet.' },
  pickup_ahead: {
    en: 'You can complete this trip once the time of its last pickup has come.',
    fr: 'Vous pourrez terminer ce trajet après l’heure du dernier embarquement.',
  },
};

export const tripObstructed = (obstacle: TripObstacle): Refusal =>
  new Refusal(409, `trip_${obstacle}`, TRIP_OBSTACLES[obstacle]);
