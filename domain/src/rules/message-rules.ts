// What a chat message may hold.
import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_MESSAGE_CHARACTERS = 1000;

/** White space, and characters that draw nothing. */
const BLANK = /^[\s\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164\uffa0\ufe0f]*$/;

/** Matched against text with no accents or capitals. "Cash" alone would also catch "the cash register". */
const OUTSIDE_PAYMENT =
  /\b(cash(?! (register|machine|desk))|e[ -]?transfer\w*|interac|emt|paypal|venmo|virement|comptant|en (especes|liquide)|argent liquide)\b/;

/** As a person counts them: an emoji or an accented letter is one. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** On one line, and never cut through an emoji. */
export function shorten(text: string, maxCharacters: number): string {
  const characters = collectGraphemes(text.replace(/\s+/g, ' '));
  return characters.slice(0, maxCharacters).join('') + (characters.length > maxCharacters ? '…' : '');
}

export function isBlank(text: string): boolean {
  return BLANK.test(text);
}

export function mentionsOutsidePayment(text: string): boolean {
  return OUTSIDE_PAYMENT.test(
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase(),
  );
}
