// Refusals that any route can give.
import type { Text } from '../utils/text';
import { Refusal } from './refusal';

export function invalidInput(fields: Record<string, Text>): Refusal {
  const faults = Object.entries(fields);
  const text = {
    en: faults.map(([name, reason]) => `${name}: ${reason.en}`).join(' '),
    fr: faults.map(([name, reason]) => `${name} : ${reason.fr}`).join(' '),
  };
  return new Refusal(400, 'invalid_input', text, { fields });
}

/** A 400 with its own code, whose reason belongs beside one field. */
export function invalidField(code: string, field: string, text: Text, details?: Record<string, unknown>): Refusal {
  return new Refusal(400, code, text, { fields: { [field]: text }, details });
}

export const signInRequired = (): Refusal =>
  new Refusal(401, 'unauthorised', { en: 'Sign in to continue.', fr: 'Connectez-vous pour continuer.' });

export const notAllowed = (): Refusal =>
  new Refusal(403, 'forbidden', {
    en: 'You are not allowed to do this.',
    fr: 'Vous n’avez pas le droit de faire cela.',
  });

/** Also the answer for something that exists but belongs to someone else. */
export const notFound = (): Refusal =>
  new Refusal(404, 'not_found', { en: 'We could not find this.', fr: 'Cet élément est introuvable.' });

export const tooLarge = (field: string, limit: Text): Refusal => {
  const text = {
    en: `This is too large. The limit is ${limit.en}.`,
    fr: `C’est trop volumineux. La limite est de ${limit.fr}.`,
  };
  return new Refusal(413, 'too_large', text, { fields: { [field]: text } });
};

export const tooFast = (retryAfterSec: number): Refusal => {
  const wait = retryAfterSec < 120 ? `${retryAfterSec} s` : `${Math.ceil(retryAfterSec / 60)} min`;
  return new Refusal(
    429,
    'rate_limited',
    { en: `Too many attempts. Try again in ${wait}.`, fr: `Trop de tentatives. Réessayez dans ${wait}.` },
    { details: { retryAfterSec } },
  );
};

export const keyReused = (): Refusal =>
  new Refusal(409, 'idempotency_key_reused', {
    en: 'This Idempotency-Key was already used for a different request.',
    fr: 'Cette Idempotency-Key a déjà servi pour une autre requête.',
  });

export const stillRunning = (): Refusal =>
  new Refusal(409, 'request_in_progress', {
    en: 'We are still working on this. Try again in a moment.',
    fr: 'Le traitement est en cours. Réessayez dans un instant.',
  });

export const serverFault = (): Refusal =>
  new Refusal(500, 'server_error', {
    en: 'Something went wrong on our side. Try again.',
    fr: 'Un problème est survenu de notre côté. Réessayez.',
  });

export const notReady = (): Refusal =>
  new Refusal(503, 'not_ready', { en: 'The service is not ready.', fr: 'Le service n’est pas prêt.' });
