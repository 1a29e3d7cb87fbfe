// The rides found for a search.
import { dateField, timeField } from '@carpool/domain/contracts/fields';
import { SORTS } from '@carpool/domain/contracts/search-contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { LoadMore } from '@/components/load-more';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Tabs } from '@/components/tabs';
import { useDayName } from '@/src/hooks/use-day-name';
import { useRouteTitle } from '@/src/hooks/use-places';
import { useResults } from '@/src/hooks/use-results';
import { useToday } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';
import { joinDetails } from '@/src/i18n/ride-text';
import { useAppNavigation } from '@/src/router/navigation';
import type { PageProps } from '@/src/router/routes';
import { DayStrip } from './components/day-strip';
import { FilterBar } from './components/filter-bar';
import { NoRides } from './components/no-rides';
import { ResultCard } from './components/result-card';

export function ResultsPage({ route: { params } }: PageProps<'Results'>): ReactElement {
  const { t, format } = useI18n();
  const navigation = useAppNavigation();
  const { from, to } = params;
  // A link can hold anything, and only a real date can be written out.
  const today = useToday();
  const date = dateField.safeParse(params.date).data ?? today;
  const time = timeField.safeParse(params.time).data;
  const journey = { from, to, date, time, seats: Number(params.seats ?? 1) };
  const results = useResults(journey);
  const details = [useDayName()(date), time && format.time(time), t('common.seats', { count: journey.seats })];
  const showDay = (day: string): void => navigation.setParams({ date: day });
  return (
    <Screen
      title={useRouteTitle(journey)}
      subtitle={joinDetails(details)}
      actions={
        <IconButton
          icon={ArrowLeftRight}
          label={t('search.swap')}
          tone="green"
          onPress={() => navigation.setParams({ from: to, to: from })}
        />
      }
      bodyClassName="gap-3 p-0"
      onRefresh={results.refresh}
    >
      {results.days ? <DayStrip days={results.days} date={date} onChoose={showDay} /> : <View />}
      {!results.firstOpenDate && <FilterBar results={results} seats={journey.seats} />}
      <View className="grow gap-3 px-4 pb-4">
        {results.matches.data?.total !== 0 && (
          <Tabs
            variant="underline"
            label={t('search.sortBy')}
            options={SORTS.map((value) => ({ value, label: t(`search.sorts.${value}`) }))}
            value={results.sort}
            className="-mt-2"
            onChange={results.setSort}
          />
        )}
        <QueryState query={results.matches}>
          {({ rides }) =>
            rides.length === 0 ? (
              <NoRides journey={journey} results={results} onChooseDay={showDay} />
            ) : (
              <>
                {rides.map((match) => (
                  <ResultCard key={match.trip.id} match={match} journey={journey} />
                ))}
                <LoadMore query={results.matches} />
              </>
            )
          }
        </QueryState>
      </View>
    </Screen>
  );
}
