// One trip as a passenger would ride it: route, meeting point, driver, seats and price.
import type { ReactElement } from 'react';
import { FerryNotices } from '@/components/ferry-notices';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useRideChoice } from '@/src/hooks/use-ride-choice';
import { useI18n } from '@/src/i18n/i18n';
import type { PageProps } from '@/src/router/routes';
import { joinEnds } from '@/src/utils/place-names';
import { BookBar, ManageButton } from './components/book-bar';
import { DriverCard } from './components/driver-card';
import { Itinerary } from './components/itinerary';
import { MeetingPoints } from './components/meeting-points';
import { PriceCard } from './components/price-card';
import { SeatMap } from './components/seat-map';

export function TripDetailPage({ route: { params } }: PageProps<'TripDetail'>): ReactElement {
  const { t, format } = useI18n();
  const { query, isOwn, choice } = useRideChoice({ ...params, seats: Number(params.seats ?? 1) });
  const shown = query.data?.trip;
  const start = choice?.ride.pickup ?? (shown && { place: shown.originPlace, at: shown.departAt });
  const end = choice?.ride.dropoff.place ?? shown?.destPlace;
  return (
    <Screen
      title={start && end ? joinEnds(start.place.city, end.city) : t('search.trip.title')}
      subtitle={start && format.dateTime(start.at)}
      footer={isOwn ? <ManageButton tripId={params.id} /> : choice && <BookBar choice={choice} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ trip, rides }) => (
          <>
            {!choice && !isOwn && (
              <Notice
                tone="amber"
                title={t(`search.trip.unavailable.${trip.status}`)}
                message={t('search.trip.unavailableHint')}
              />
            )}
            <Itinerary trip={trip} ride={choice?.ride} />
            <FerryNotices ferries={(choice?.ride ?? trip).ferries} />
            <DriverCard trip={trip} />
            {choice && (
              <>
                {rides.length > 1 && <MeetingPoints trip={trip} rides={rides} choice={choice} fromId={params.from} />}
                <SeatMap seatsTotal={trip.seatsTotal} choice={choice} />
                <PriceCard trip={trip} choice={choice} />
              </>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
