// Money, dates, times and distances as each language writes them. Times are read as written, with no zone maths.
import { formatCents } from '@carpool/domain/utils/money';
import type { Language } from '@carpool/domain/utils/text';
import { format } from 'date-fns/format';
import { enCA } from 'date-fns/locale/en-CA';
import { frCA } from 'date-fns/locale/fr-CA';
import { shiftDate, timeOf, toNoon } from '../utils/calendar';

const A_SUNDAY = '2023-01-01';
const LOCALES = { en: enCA, fr: frCA };
const DATE_PATTERNS = {
  short: { en: 'EEE, MMM d', fr: 'EEE d MMM' },
  long: { en: 'EEEE, MMMM d', fr: 'EEEE d MMMM' },
  full: { en: 'MMM d, yyyy', fr: 'd MMM yyyy' },
  month: { en: 'MMMM yyyy', fr: 'MMMM yyyy' },
  shortMonth: { en: 'MMM', fr: 'MMM' },
};
const WEEKDAY_PATTERNS = { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' };

export interface Formats {
  money: (cents: number) => string;
  /** From a date or an ISO time: `Fri, Jan 15` by default. */
  date: (iso: string, style?: keyof typeof DATE_PATTERNS) => string;
  /** From HH:mm or an ISO time: `8:05 a.m.`, `8 h 05`. */
  time: (iso: string) => string;
  dateTime: (iso: string) => string;
  /** Monday is 1, Sunday 7. */
  weekday: (weekday: number, style?: keyof typeof WEEKDAY_PATTERNS) => string;
  duration: (minutes: number) => string;
  distance: (km: number) => string;
  /** To one decimal. */
  decimal: (value: number) => string;
  /** `+15145550142` as `514 555-0142`. E-mail addresses and other countries' numbers stay as they are. */
  contact: (contact: string) => string;
}

const keepTogether = (text: string): string => text.replaceAll(' ', '\u00a0');

function formatTime(iso: string, language: Language): string {
  const clock = iso.includes('T') ? timeOf(iso) : iso;
  const [hour, minute] = [Number(clock.slice(0, 2)), clock.slice(3, 5)];
  if (language === 'fr') return keepTogether(`${hour} h ${minute}`);
  return keepTogether(`${hour % 12 || 12}:${minute} ${hour < 12 ? 'a.m.' : 'p.m.'}`);
}

function formatDuration(totalMin: number): string {
  const [hours, minutes] = [Math.floor(Math.round(totalMin) / 60), Math.round(totalMin) % 60];
  if (hours === 0) return keepTogether(`${minutes} min`);
  return keepTogether(minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`);
}

export function createFormats(language: Language): Formats {
  const formatDay = (iso: string, pattern: string): string =>
    format(toNoon(iso), pattern, { locale: LOCALES[language] });
  const date: Formats['date'] = (iso, style = 'short') => formatDay(iso, DATE_PATTERNS[style][language]);
  const localise = (number: string): string => (language === 'fr' ? number.replace('.', ',') : number);
  return {
    money: (cents) => formatCents(cents, language),
    date,
    time: (iso) => formatTime(iso, language),
    dateTime: (iso) => `${date(iso)} ${language === 'fr' ? 'à' : 'at'} ${formatTime(iso, language)}`,
    weekday: (weekday, style = 'short') => formatDay(shiftDate(A_SUNDAY, weekday), WEEKDAY_PATTERNS[style]),
    duration: formatDuration,
    distance: (km) => keepTogether(`${localise(String(km < 10 ? Math.round(km * 10) / 10 : Math.round(km)))} km`),
    decimal: (value) => localise(value.toFixed(1)),
    contact: (contact) => contact.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '$1\u00a0$2-$3'),
  };
}
