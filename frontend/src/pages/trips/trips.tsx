// The Trips tab: upcoming and past trips, as a passenger or as a driver.
import type { Role } from '@carpool/domain/contracts/user-contract';
import CarFront from 'lucide-react-native/icons/car-front';
import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { LoadMore } from '@/components/load-more';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Tabs } from '@/components/tabs';
import { useMyTrips } from '@/src/hooks/use-my-trips';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { BookingCard } from './components/booking-card';
import { DrivenTripCard } from './components/driven-trip-card';

function NoTrips({ role, when }: { role: Role; when: 'upcoming' | 'past' }): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isDriver = role === 'driver';
  return (
    <EmptyState
      icon={isDriver ? CarFront : Luggage}
      title={t(`booking.trips.empty.${when}`)}
      message={t(`booking.trips.empty.${role}`)}
    >
      <Button
        label={t(isDriver ? 'booking.trips.publish' : 'booking.trips.find')}
        onPress={() => navigation.navigate('Tabs', { screen: isDriver ? 'Publish' : 'Search' })}
      />
    </EmptyState>
  );
}

export function TripsPage(): ReactElement {
  const { t } = useI18n();
  const { role, when, show, bookings, trips, driven, requestCount, refresh } = useMyTrips();
  const query = role === 'driver' ? trips : bookings;
  const cards =
    role === 'driver'
      ? driven.map((trip) => <DrivenTripCard key={trip.id} trip={trip} />)
      : bookings.data?.pages.flatMap((page) => page.bookings.map((one) => <BookingCard key={one.id} booking={one} />));
  return (
    <Screen title={t('common.tabs.Trips')} onRefresh={refresh}>
      <View className="-mx-4 -mt-4 gap-1 bg-card pt-3">
        <Tabs
          label={t('booking.trips.role')}
          className="mx-4"
          value={role}
          options={[
            { value: 'passenger', label: t('common.roles.passenger') },
            { value: 'driver', label: t('common.roles.driver'), count: role === 'driver' ? 0 : requestCount },
          ]}
          onChange={(next) => show(next, when)}
        />
        <Tabs
          label={t('booking.trips.when')}
          variant="underline"
          value={when}
          options={[
            { value: 'upcoming', label: t('booking.trips.upcoming') },
            { value: 'past', label: t('booking.trips.past') },
          ]}
          onChange={(next) => show(role, next)}
        />
      </View>
      <QueryState query={{ ...query, refetch: refresh }}>
        {() => (cards?.length ? cards : <NoTrips role={role} when={when} />)}
      </QueryState>
      <LoadMore query={query} />
    </Screen>
  );
}
