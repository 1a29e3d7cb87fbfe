// Calendar dates (YYYY-MM-DD) as days since 1970, for arithmetic that no clock change can upset.
import { DAY_MS } from './duration';
import type { Language } from './text';

export const toDay = (date: string): number => Date.parse(date) / DAY_MS;
export const toDate = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const spellDate = (date: string, language: Language): string =>
  new Date(date).toLocaleDateString(`${language}-CA`, { dateStyle: 'long', timeZone: 'UTC' });
/** Monday is 1, Sunday 7. */
export const toWeekday = (day: number): number => ((day + 3) % 7) + 1;
