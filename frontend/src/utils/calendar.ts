// Calendar dates as YYYY-MM-DD. The phone's zone never shifts a date or a time that the server sent.
import { toDate, toDay } from '@carpool/domain/utils/calendar-day';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The date written in a date or an ISO time. */
export const dateOf = (iso: string): string => iso.slice(0, 10);

/** The HH:mm written in an ISO time. */
export const timeOf = (iso: string): string => iso.slice(11, 16);

/** An instant on this phone's own clock, for things that happen at no place: a message, a payment, today. */
export const toPhoneTime = (instant: string | number | Date): string => formatISO(new Date(instant));

/** Noon on that date, which every zone has, for date-fns to work on. */
export const toNoon = (iso: string): Date => parseISO(`${dateOf(iso)}T12:00`);

export const shiftDate = (date: string, days: number): string => toDate(toDay(dateOf(date)) + days);

export const laterOf = (date: string, other: string): string => (date > other ? date : other);
