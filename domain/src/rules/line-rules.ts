// The wording of system lines, for the thread, the push and the SMS or e-mail alike.
import type { Line } from '../contracts/chat-contract';
import { formatCents } from '../utils/money';
import type { Language, Text } from '../utils/text';

const WORDING: Record<Line['code'], Text> = {
  requested: { en: 'Booking requested', fr: 'Réservation demandée' },
  accepted: { en: 'Booking accepted', fr: 'Réservation acceptée' },
  declined: { en: 'Request declined', fr: 'Demande refusée' },
  expired: { en: 'Request expired with no answer', fr: 'Demande expirée sans réponse' },
  capture_failed: {
    en: 'Request declined: the payment did not go through',
    fr: 'Demande refusée : le paiement n’a pas abouti',
  },
  withdrawn: { en: 'Request withdrawn', fr: 'Demande retirée' },
  cancelled_by_passenger: { en: 'Booking cancelled by the passenger', fr: 'Réservation annulée par le passager' },
  cancelled_by_driver: { en: 'Booking cancelled by the driver', fr: 'Réservation annulée par le conducteur' },
  pickup_moved: { en: 'Pickup time changed to {time}', fr: 'Heure d’embarquement déplacée à {time}' },
  dropoff_moved: { en: 'Arrival time changed to {time}', fr: 'Heure d’arrivée déplacée à {time}' },
  started: { en: 'Trip started', fr: 'Trajet commencé' },
  completed: { en: 'Trip completed', fr: 'Trajet terminé' },
  passenger_no_show: {
    en: 'The driver reported that the passenger never came',
    fr: 'Le conducteur a signalé l’absence du passager',
  },
  driver_no_show: {
    en: 'The passenger reported that the driver never came',
    fr: 'Le passager a signalé l’absence du conducteur',
  },
  refunded: { en: 'Support refunded {amount} to the passenger', fr: 'Le soutien a remboursé {amount} au passager' },
  erased: { en: 'Message erased with its author’s account', fr: 'Message effacé avec le compte de son auteur' },
  automatic_reply: {
    en: 'Automatic reply: we have your message, and an agent will answer here. In an emergency, call 911.',
    fr: 'Réponse automatique : nous avons bien reçu votre message et un agent vous répondra ici. En cas d’urgence, composez le 911.',
  },
};

export function describeLine(
  { code, pickupAt, dropoffAt, amountCents = 0 }: Line,
  language: Language,
  formatTime = (iso: string): string => iso.slice(11, 16),
): string {
  const at = pickupAt ?? dropoffAt;
  return WORDING[code][language]
    .replace('{time}', () => (at ? formatTime(at) : ''))
    .replace('{amount}', () => formatCents(amountCents, language));
}
