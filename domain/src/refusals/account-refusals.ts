// Why signing in, verifying an identity or changing an account is refused.
import { MAX_VEHICLES } from '../contracts/vehicle-contract';
import { invalidField } from './common-refusals';
import { Refusal } from './refusal';

export const badContact = (field: string): Refusal =>
  invalidField('invalid_input', field, {
    en: 'Enter a phone number with its area code, or an e-mail address.',
    fr: 'Entrez un numéro de téléphone avec l’indicatif régional, ou une adresse courriel.',
  });

export const noSms = (field: string): Refusal =>
  invalidField('sms_unavailable', field, {
    en: 'We can’t send text messages. Use an e-mail address.',
    fr: 'Nous ne pouvons pas envoyer de textos. Utilisez une adresse courriel.',
  });

export const codeNotSent = (): Refusal =>
  new Refusal(503, 'code_not_sent', {
    en: 'We could not send the code. Check the number or address, and try again.',
    fr: 'Nous n’avons pas pu envoyer le code. Vérifiez le numéro ou l’adresse, puis réessayez.',
  });

export const codeWrong = (): Refusal =>
  invalidField('code_wrong', 'code', { en: 'That code is not right.', fr: 'Ce code n’est pas le bon.' });

export const codeExpired = (): Refusal =>
  invalidField('code_expired', 'code', {
    en: 'That code no longer works. Ask for a new one.',
    fr: 'Ce code ne fonctionne plus. Demandez-en un nouveau.',
  });

export const accountSuspended = (): Refusal =>
  new Refusal(403, 'account_suspended', { en: 'This account is suspended.', fr: 'Ce compte est suspendu.' });

export const identityRequired = (): Refusal =>
  new Refusal(403, 'identity_required', { en: 'Verify your identity', fr: 'Vérifiez votre identité' });

export const identityNotOpen = (idStatus: 'pending' | 'verified'): Refusal =>
  new Refusal(
    409,
    `identity_${idStatus}`,
    idStatus === 'pending'
      ? { en: 'Your photos are already being checked.', fr: 'Vos photos sont déjà en cours de vérification.' }
      : { en: 'Your identity is already verified.', fr: 'Votre identité est déjà vérifiée.' },
  );

export const noTriesLeft = (): Refusal =>
  new Refusal(409, 'identity_tries_used', {
    en: 'You have no tries left. Write to support and we will help.',
    fr: 'Il ne vous reste aucun essai. Écrivez au soutien et nous vous aiderons.',
  });

export const identityDecided = (): Refusal =>
  new Refusal(409, 'identity_decided', {
    en: 'This check is no longer pending.',
    fr: 'Cette vérification n’est plus en attente.',
  });

export const unreadableImage = (field: string): Refusal =>
  invalidField('unreadable_image', field, {
    en: 'We can’t open this file. Send a JPEG, PNG or WebP photo.',
    fr: 'Nous ne pouvons pas ouvrir ce fichier. Envoyez une photo JPEG, PNG ou WebP.',
  });

export const tooManyVehicles = (): Refusal =>
  new Refusal(409, 'too_many_vehicles', {
    en: `You can keep ${MAX_VEHICLES} vehicles. Remove one first.`,
    fr: `Vous pouvez garder ${MAX_VEHICLES} véhicules. Retirez-en un d’abord.`,
  });

export const vehicleInSeries = (): Refusal =>
  new Refusal(409, 'vehicle_in_series', {
    en: 'A weekly trip uses this vehicle. Give it another vehicle, or end it, first.',
    fr: 'Un trajet hebdomadaire utilise ce véhicule. Choisissez-lui un autre véhicule ou mettez-y fin d’abord.',
  });
