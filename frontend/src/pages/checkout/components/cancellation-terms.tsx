// What cancelling would cost, said before paying.
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { Notice } from '@/components/notice';
import { useNow } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';

export function CancellationTerms({ freeUntil }: { freeUntil: string }): ReactElement {
  const { t, format } = useI18n();
  if (useNow() >= new Date(freeUntil)) {
    return <Notice tone="amber" title={t('booking.terms.lateTitle')} message={t('booking.terms.late')} />;
  }
  return (
    <Notice
      icon={CalendarCheck}
      title={t('booking.terms.freeUntil', { time: format.dateTime(freeUntil) })}
      message={t('booking.terms.afterwards')}
    />
  );
}
