// Why a message, a block or a report can be refused.
import { MAX_BLOCKS } from '../contracts/moderation-contract';
import { Refusal } from './refusal';

export const threadEnded = (): Refusal =>
  new Refusal(409, 'thread_read_only', {
    en: 'This chat is read-only because its booking has ended.',
    fr: 'Cette conversation est en lecture seule, car sa réservation est terminée.',
  });

/** Says the same to both sides, so that nobody learns who blocked whom. */
export const threadBlocked = (): Refusal =>
  new Refusal(403, 'blocked', {
    en: 'You can no longer write to this person.',
    fr: 'Vous ne pouvez plus écrire à cette personne.',
  });

export const notYourself = (): Refusal =>
  new Refusal(400, 'own_account', {
    en: 'You can’t report or block yourself.',
    fr: 'Vous ne pouvez pas vous signaler ni vous bloquer.',
  });

export const tooManyBlocks = (): Refusal =>
  new Refusal(409, 'too_many_blocks', {
    en: `You can block at most ${MAX_BLOCKS} people. Unblock someone first.`,
    fr: `Vous pouvez bloquer au plus ${MAX_BLOCKS} personnes. Débloquez d’abord quelqu’un.`,
  });
