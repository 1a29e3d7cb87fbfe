// Why a trip can't be published, changed, searched for or ridden.
import { MAX_ROUTE_ALERTS } from '../contracts/route-alert-contract';
import { MAX_SERIES } from '../contracts/series-contract';
import { MAX_DAYS_AHEAD } from '../contracts/trip-contract';
import { formatCents } from '../utils/money';
import { invalidField } from './common-refusals';
import { Refusal } from './refusal';

export const priceOutOfRange = (minCents: number, maxCents: number): Refusal =>
  invalidField(
    'price_out_of_range',
    'seatPriceCents',
    {
      en: `Set a seat price from ${formatCents(minCents, 'en')} to ${formatCents(maxCents, 'en')} for this route.`,
      fr: `Fixez un prix par place de ${formatCents(minCents, 'fr')} à ${formatCents(maxCents, 'fr')} pour ce trajet.`,
    },
    { minCents, maxCents },
  );

export const repeatedPlace = (field: string): Refusal =>
  invalidField('same_place', field, {
    en: 'Choose a different place: this one is already on the route.',
    fr: 'Choisissez un autre lieu : celui-ci est déjà sur le trajet.',
  });

export const privatePlace = (field: string): Refusal =>
  invalidField('private_place', field, {
    en: 'Choose a town or a meeting point. Your own position can’t be published.',
    fr: 'Choisissez une ville ou un point de rencontre. Votre position ne peut pas être publiée.',
  });

export const unknownVehicle = (): Refusal =>
  new Refusal(404, 'not_found', { en: 'Choose one of your vehicles.', fr: 'Choisissez un de vos véhicules.' });

export const tooManySeats = (seats: number): Refusal =>
  invalidField('too_many_seats', 'seatsTotal', {
    en: `Offer at most ${seats}: this vehicle has no more passenger seats.`,
    fr: `Offrez-en au plus ${seats} : ce véhicule n’a pas d’autres places.`,
  });

export const inThePast = (field: string): Refusal =>
  invalidField('in_the_past', field, {
    en: 'This has already passed at the place of departure.',
    fr: 'Ce moment est déjà passé au lieu de départ.',
  });

export const tooFarAhead = (field: string): Refusal =>
  invalidField('too_far_ahead', field, {
    en: `Choose a date within the next ${MAX_DAYS_AHEAD} days.`,
    fr: `Choisissez une date dans les ${MAX_DAYS_AHEAD} prochains jours.`,
  });

export const skippedTime = (): Refusal =>
  invalidField('time_does_not_exist', 'time', {
    en: 'This time does not exist on that date, because the clocks go forward. Choose another time.',
    fr: 'Cette heure n’existe pas ce jour-là, car on avance l’heure. Choisissez-en une autre.',
  });

export const emptySeries = (field: string): Refusal =>
  invalidField('empty_series', field, {
    en: 'None of the chosen weekdays comes before this end date.',
    fr: 'Aucun des jours choisis ne précède cette date de fin.',
  });

/** Takes the other trip's local departure, as `YYYY-MM-DD` and `HH:mm`. */
export function tripsOverlap(date: string, time: string): Refusal {
  const describe = (locale: string): string =>
    new Date(`${date}T${time}Z`).toLocaleString(locale, { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' });
  return new Refusal(409, 'trips_overlap', {
    en: `This overlaps your trip on ${describe('en-CA')}, so choose another time.`,
    fr: `Ce trajet chevauche celui du ${describe('fr-CA')}. Choisissez une autre heure.`,
  });
}

export const tripHasBookings = (): Refusal =>
  new Refusal(409, 'trip_has_bookings', {
    en: 'This trip has a booking, so it can’t be changed.',
    fr: 'Ce trajet a une réservation et ne peut donc pas être modifié.',
  });

export const tripClosed = (): Refusal =>
  new Refusal(409, 'trip_closed', {
    en: 'This trip has left or is no longer offered.',
    fr: 'Ce trajet est parti ou n’est plus offert.',
  });

export const seriesEnded = (): Refusal =>
  new Refusal(409, 'series_ended', { en: 'This series has ended.', fr: 'Cette série est terminée.' });

export const tooManySeries = (): Refusal =>
  new Refusal(409, 'too_many_series', {
    en: `You have ${MAX_SERIES} weekly series. End one first.`,
    fr: `Vous avez ${MAX_SERIES} séries hebdomadaires. Terminez-en une d’abord.`,
  });

export const notOnRoute = (field: string): Refusal =>
  invalidField('invalid_leg', field, {
    en: 'This trip can’t stop at this place.',
    fr: 'Ce trajet ne peut pas s’arrêter à cet endroit.',
  });

export const wrongOrder = (): Refusal =>
  invalidField('invalid_leg', 'dropoffId', {
    en: 'The drop-off must come after the pickup.',
    fr: 'Le point d’arrivée doit suivre le point de départ.',
  });

export const pickupPassed = (): Refusal =>
  new Refusal(409, 'pickup_passed', {
    en: 'The time of this pickup has passed.',
    fr: 'L’heure de ce départ est passée.',
  });

export const detourExceeded = (): Refusal =>
  new Refusal(409, 'detour_exceeded', {
    en: 'These stops would take the driver too far out of their way. Choose another meeting point.',
    fr: 'Ces arrêts imposeraient un trop long détour. Choisissez un autre point de rencontre.',
  });

export const badCursor = (): Refusal =>
  invalidField('invalid_input', 'cursor', {
    en: 'Use the nextCursor of the page before.',
    fr: 'Utilisez le nextCursor de la page précédente.',
  });

export const ridesAvailable = (): Refusal =>
  new Refusal(409, 'rides_available', {
    en: 'There are already rides on this route that day. Search again without filters.',
    fr: 'Il y a déjà des trajets ce jour-là. Relancez la recherche sans filtres.',
  });

export const tooManyRouteAlerts = (): Refusal =>
  new Refusal(409, 'too_many_alerts', {
    en: `You have ${MAX_ROUTE_ALERTS} alerts. Remove one first.`,
    fr: `Vous avez ${MAX_ROUTE_ALERTS} alertes. Supprimez-en une d’abord.`,
  });
