// What travellers and their contacts are told by SMS or e-mail.
import type { AlertKind, SafetyAlert } from '@carpool/domain/contracts/safety-contract';
import type { Text } from '@carpool/domain/utils/text';
import { requirePlace } from '../geo/place-catalogue';
import type { Letter } from './delivery-service';
import type { Traveller } from './traveller-service';

const TROUBLES: Record<Exclude<AlertKind, 'sos'>, Text> = {
  offroute: {
    en: 'is off route: more than 2 km from the planned road for 3 minutes',
    fr: 'est hors itinéraire : à plus de 2 km de la route prévue depuis 3 minutes',
  },
  stopped: { en: 'has been stopped for 20 minutes', fr: 'est à l’arrêt depuis 20 minutes' },
};

/** The subjects hold no name, since a user's text has no place in a header. */
const SUBJECTS = {
  share: { en: 'Follow a carpool trip live', fr: 'Suivez un covoiturage en direct' },
  sos: { en: 'SOS from a carpool trip', fr: 'SOS pendant un covoiturage' },
  alert: { en: 'Carpool safety alert', fr: 'Alerte de sécurité de covoiturage' },
  fine: { en: 'Carpool: all is well', fr: 'Covoiturage : tout va bien' },
};

function joinSentences(...sentences: (Text | null)[]): Text {
  const kept = sentences.filter((sentence) => sentence !== null);
  return { en: kept.map(({ en }) => en).join('\n'), fr: kept.map(({ fr }) => fr).join('\n') };
}

function describeRide({ ride }: Traveller): string {
  return `${requirePlace(ride.pickupPlaceId).city} → ${requirePlace(ride.dropoffPlaceId).city}`;
}

function describeCar({ trip }: Traveller): Text {
  const { make, model, colour, plate } = trip.vehicle;
  return {
    en: `Car: ${make} ${model}, ${colour}, plate ${plate}, driven by ${trip.driver.name}.`,
    fr: `Voiture : ${make} ${model}, ${colour}, plaque ${plate}, conduite par ${trip.driver.name}.`,
  };
}

function describePosition({ lat, lng, near, at }: SafetyAlert): Text | null {
  if (lat === null || lng === null) return null;
  const [time, point] = [at.slice(11, 16), `${lat.toFixed(4)}, ${lng.toFixed(4)}`];
  if (!near) return { en: `Position: ${point}.`, fr: `Position : ${point}.` };
  return { en: `Position at ${time}: ${point} (${near}).`, fr: `Position à ${time} : ${point} (${near}).` };
}

const describeLink = (url: string): Text => ({ en: `Follow live: ${url}`, fr: `Suivre en direct : ${url}` });

export function writeShareLetter(traveller: Traveller, url: string): Letter {
  const [{ name }, ride] = [traveller.user, describeRide(traveller)];
  const opening = {
    en: `${name} is sharing a carpool trip with you (${ride}).`,
    fr: `${name} partage un covoiturage avec vous (${ride}).`,
  };
  return { subject: SUBJECTS.share, body: joinSentences(opening, describeLink(url)) };
}

function describeAlert(traveller: Traveller, kind: AlertKind): Text {
  const [{ name }, ride] = [traveller.user, describeRide(traveller)];
  if (kind === 'sos') {
    return {
      en: `SOS: ${name} needs help on a carpool trip (${ride}). If you can’t reach them, call 911.`,
      fr: `SOS : ${name} a besoin d’aide pendant un covoiturage (${ride}). Sans nouvelles, composez le 911.`,
    };
  }
  return {
    en: `Safety alert: the car carrying ${name} (${ride}) ${TROUBLES[kind].en}. Please check on them.`,
    fr: `Alerte de sécurité : la voiture qui transporte ${name} (${ride}) ${TROUBLES[kind].fr}. Prenez de ses nouvelles.`,
  };
}

/** `url` is null when the traveller isn't sharing. */
export function writeContactAlert(traveller: Traveller, alert: SafetyAlert, url: string | null): Letter {
  const link = url === null ? null : describeLink(url);
  return {
    subject: alert.kind === 'sos' ? SUBJECTS.sos : SUBJECTS.alert,
    body: joinSentences(describeAlert(traveller, alert.kind), describePosition(alert), describeCar(traveller), link),
  };
}

export function writePassengerAlert(kind: keyof typeof TROUBLES, liveTripUrl: string): Letter {
  const body = {
    en: `Safety alert: your car ${TROUBLES[kind].en}. In an emergency, call 911. If all is well, tell us: ${liveTripUrl}`,
    fr: `Alerte de sécurité : votre voiture ${TROUBLES[kind].fr}. En cas d’urgence, composez le 911. Si tout va bien, dites-le-nous : ${liveTripUrl}`,
  };
  return { subject: SUBJECTS.alert, body, urgent: true };
}

export function writeFineLetter(traveller: Traveller): Letter {
  const [{ name }, ride] = [traveller.user, describeRide(traveller)];
  const body = {
    en: `${name} answered “I’m fine” on their carpool trip (${ride}).`,
    fr: `${name} a répondu « Tout va bien » pendant son covoiturage (${ride}).`,
  };
  return { subject: SUBJECTS.fine, body };
}
