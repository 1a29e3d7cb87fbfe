// How threads and messages are named, in the Inbox, in a thread and in a push.
import type { Message, Ride, Thread } from '@carpool/domain/contracts/chat-contract';
import { describeLine } from '@carpool/domain/rules/line-rules';
import { shiftDate } from '../utils/calendar';
import type { I18n } from './i18n';
import { namePerson } from './person-text';

export function nameThread({ other }: Thread, i18n: I18n): string {
  return other ? namePerson(other, i18n) : i18n.t('chat.support');
}

export const nameRide = ({ pickup, dropoff }: Ride): string => `${pickup.city} → ${dropoff.city}`;

export function describeMessage({ body, line }: Message, { language, format }: I18n): string {
  return line ? describeLine(line, language, format.time) : body;
}

export function nameDay(date: string, today: string, { t, format }: I18n): string {
  if (date === today) return t('common.today');
  if (date === shiftDate(today, -1)) return t('common.yesterday');
  return format.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full');
}
