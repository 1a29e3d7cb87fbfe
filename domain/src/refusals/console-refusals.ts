// Refusals that only a support agent meets.
import { invalidField } from './common-refusals';
import { Refusal } from './refusal';

export const ownCase = (): Refusal =>
  new Refusal(403, 'own_case', {
    en: 'This concerns you, so another agent must handle it.',
    fr: 'Ce dossier vous concerne : un autre agent doit s’en occuper.',
  });

export const alreadyDone = (): Refusal =>
  new Refusal(409, 'already_done', {
    en: 'This has already been dealt with.',
    fr: 'Ce dossier a déjà été traité.',
  });

export const chatClaimed = (): Refusal =>
  new Refusal(409, 'chat_claimed', {
    en: 'Another agent has claimed this chat.',
    fr: 'Un autre agent a pris cette conversation en charge.',
  });

export const unseenMessage = (): Refusal =>
  new Refusal(409, 'unseen_message', {
    en: 'The user has just written. Read their message before you close the chat.',
    fr: 'Cette personne vient d’écrire. Lisez son message avant de fermer la conversation.',
  });

export const photosUnseen = (): Refusal =>
  new Refusal(409, 'photos_unseen', {
    en: 'Look at this check’s photos before you decide.',
    fr: 'Regardez les photos de cette vérification avant de décider.',
  });

export const needsNoTries = (): Refusal =>
  new Refusal(409, 'needs_no_tries', {
    en: 'This user is verified, or has all their tries.',
    fr: 'Cette personne est vérifiée, ou dispose de tous ses essais.',
  });

export const endsInThePast = (): Refusal =>
  invalidField('ends_in_the_past', 'validUntil', { en: 'This day has passed.', fr: 'Cette date est passée.' });
