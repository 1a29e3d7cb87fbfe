// Why a contact, a ping, a link or a review is refused.
import { MAX_CONTACTS } from '../contracts/safety-contract';
import { invalidField } from './common-refusals';
import { Refusal } from './refusal';

export const tooManyContacts = (): Refusal =>
  new Refusal(409, 'too_many_contacts', {
    en: `You can have ${MAX_CONTACTS} trusted contacts. Remove one first.`,
    fr: `Vous pouvez avoir ${MAX_CONTACTS} contacts de confiance. Retirez-en un d’abord.`,
  });

export const pingAhead = (index: number): Refusal =>
  invalidField('invalid_input', `pings.${index}.at`, {
    en: 'This position’s time is in the future. Check the phone’s clock.',
    fr: 'L’heure de cette position est dans le futur. Vérifiez l’horloge du téléphone.',
  });

export const tripOver = (): Refusal =>
  new Refusal(409, 'trip_over', {
    en: 'This trip is over. In an emergency, call 911.',
    fr: 'Ce trajet est terminé. En cas d’urgence, composez le 911.',
  });

export const shareEnded = (): Refusal =>
  new Refusal(410, 'share_ended', { en: 'This link has ended.', fr: 'Ce lien n’est plus actif.' });

export const noOpenAlert = (): Refusal =>
  new Refusal(409, 'no_open_alert', {
    en: 'No alert is waiting for your answer.',
    fr: 'Aucune alerte n’attend votre réponse.',
  });

export const alreadyReviewed = (): Refusal =>
  new Refusal(409, 'already_reviewed', {
    en: 'You have already rated this ride.',
    fr: 'Vous avez déjà évalué ce trajet.',
  });

export const reviewTooEarly = (): Refusal =>
  new Refusal(409, 'review_too_early', {
    en: 'You can rate this ride once it is completed.',
    fr: 'Vous pourrez évaluer ce trajet une fois qu’il sera terminé.',
  });
