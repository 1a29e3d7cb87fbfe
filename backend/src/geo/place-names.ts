// Reduces a place's name to what people can be relied on to type.

/** Lower-case words with no accents or punctuation: "St. John’s" gives st, johns. */
export function toWords(name: string): string[] {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘`ʼ]/gu, '')
    .replaceAll('œ', 'oe')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['sainte', 'st'],
  ['ste', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['mont', 'mt'],
  ['port', 'pt'],
  ['highway', 'hwy'],
]);
const LONG_FORMS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['hwy', 'highway'],
]);

export const joinShort = (words: string[]): string => words.map((word) => SHORT_FORMS.get(word) ?? word).join('');
export const joinLong = (words: string[]): string => words.map((word) => LONG_FORMS.get(word) ?? word).join('');
