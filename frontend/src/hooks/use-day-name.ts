// "Today", "Tomorrow" or the date.
import { useI18n } from '../i18n/i18n';
import { dateOf, shiftDate } from '../utils/calendar';
import { useToday } from './use-terms';

export function useDayName(): (iso: string) => string {
  const { t, format } = useI18n();
  const today = useToday();
  return (iso) => {
    if (dateOf(iso) === today) return t('common.today');
    return dateOf(iso) === shiftDate(today, 1) ? t('common.tomorrow') : format.date(iso);
  };
}
