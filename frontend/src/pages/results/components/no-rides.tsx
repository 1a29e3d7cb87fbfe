// A search that found nothing, and the ways forward: fewer filters, an alert, or another day.
import type { DaySummary } from '@carpool/domain/contracts/search-contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CarFront from 'lucide-react-native/icons/car-front';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { useMe } from '@/src/hooks/use-me';
import type { Results } from '@/src/hooks/use-results';
import { useRouteAlerts } from '@/src/hooks/use-route-alerts';
import { useI18n } from '@/src/i18n/i18n';
import type { Journey } from '@/src/store/recent-store';
import { countFilters, NO_FILTERS } from '@/src/utils/search-filters';

function AlertOffer({ journey: { from, to, date, seats } }: { journey: Journey }): ReactElement {
  const { t, format } = useI18n();
  const { contact } = useMe();
  const { query, save } = useRouteAlerts();
  const isSaved = query.data?.alerts.some(
    (alert) => alert.from === from && alert.to === to && alert.date === date && alert.seats === seats && !alert.firedAt,
  );
  if (isSaved) {
    return (
      <View role="status" className="w-80 max-w-full">
        <Notice
          icon={BellRing}
          title={t('search.alerts.saved')}
          message={t('search.alerts.savedHint', { contact: format.contact(contact) })}
        />
      </View>
    );
  }
  return (
    <Button
      label={t('search.alerts.save')}
      icon={BellRing}
      busy={save.isPending}
      onPress={() => save.mutate({ from, to, date, seats })}
    />
  );
}

function findClosestDay(days: DaySummary[], date: string): DaySummary | undefined {
  const served = days.filter((day) => day.rides > 0 && day.date !== date);
  return served.find((day) => day.date > date) ?? served.at(-1);
}

interface NoRidesProps {
  journey: Journey;
  results: Results;
  onChooseDay: (date: string) => void;
}

export function NoRides({ journey, results, onChooseDay }: NoRidesProps): ReactElement {
  const { t, format } = useI18n();
  const { firstOpenDate } = results;
  const other = findClosestDay(results.days ?? [], journey.date);
  const otherDay = other && (
    <Button
      label={t('search.empty.otherDay', { count: other.rides, date: format.date(other.date) })}
      variant={firstOpenDate ? 'primary' : 'ghost'}
      onPress={() => onChooseDay(other.date)}
    />
  );
  if (firstOpenDate) {
    return (
      <EmptyState icon={CalendarX} tone="grey" title={t('search.empty.passed')} message={t('search.empty.passedHint')}>
        {otherDay ?? (
          <Button
            label={t('search.empty.searchDay', { date: format.date(firstOpenDate) })}
            onPress={() => onChooseDay(firstOpenDate)}
          />
        )}
      </EmptyState>
    );
  }
  if (countFilters(results.filters) > 0) {
    return (
      <EmptyState icon={SlidersHorizontal} tone="grey" title={t('search.empty.filtered')}>
        <Button label={t('search.empty.clearFilters')} onPress={() => results.filter(NO_FILTERS)} />
        {otherDay}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={CarFront} title={t('search.empty.title')} message={t('search.empty.hint')}>
      <AlertOffer journey={journey} />
      {otherDay}
    </EmptyState>
  );
}
