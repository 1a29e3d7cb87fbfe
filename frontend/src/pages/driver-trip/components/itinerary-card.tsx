// The trip as it will be driven: its map, and who gets in and out at each stop.
import type { BookingDetail, DrivenTrip } from '@carpool/domain/contracts/booking-contract';
import type { Place } from '@carpool/domain/contracts/place-contract';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Card, Divider } from '@/components/card';
import { RouteMap } from '@/components/route-map';
import { RouteRail } from '@/components/route-rail';
import { useItinerary } from '@/src/hooks/use-booking';
import { describeStatus } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { toRailStop } from '../../booking/components/leg-rail';
import { TripFigures } from './trip-figures';

function Movements({ place, riders }: { place: Place; riders: BookingDetail[] }): ReactElement {
  const { t } = useI18n();
  const listAt = (end: 'pickup' | 'dropoff'): ReactElement[] =>
    riders
      .filter((booking) => booking[end].placeId === place.placeId)
      .map(({ id, passenger }) => (
        <Badge
          key={id}
          className="mt-1"
          icon={end === 'pickup' ? LogIn : LogOut}
          tone={end === 'pickup' ? 'green' : 'orange'}
          label={t(`booking.drive.${end}`, { name: passenger.name })}
        />
      ));
  return <View className="items-start">{[...listAt('dropoff'), ...listAt('pickup')]}</View>;
}

export function ItineraryCard({ trip, riders }: { trip: DrivenTrip; riders: BookingDetail[] }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const itinerary = useItinerary(trip.id);
  const calls = [
    { place: trip.originPlace, at: trip.departAt, kind: 'origin' as const },
    ...(itinerary?.stops ?? []).map(({ place, etaAt }) => ({ place, at: etaAt, kind: 'stop' as const })),
    { place: trip.destPlace, at: trip.arriveAt, kind: 'destination' as const },
  ];
  return (
    <Card title={t('booking.drive.itinerary')} action={<Badge {...describeStatus(trip.status, i18n)} />}>
      {itinerary && (
        <RouteMap
          className="h-44"
          label={t('booking.detail.map', { from: trip.originPlace.label, to: trip.destPlace.label })}
          polyline={itinerary.polyline}
          ferries={itinerary.ferries}
          markers={calls.map(({ place: { placeId, lat, lng, label }, kind }) => ({
            id: placeId,
            lat,
            lng,
            label,
            kind,
          }))}
        />
      )}
      <RouteRail
        stops={calls.map(({ place, at }) => ({
          ...toRailStop(place, at, trip.departAt, i18n),
          extra: <Movements place={place} riders={riders} />,
        }))}
      />
      <Divider />
      <TripFigures trip={trip} />
    </Card>
  );
}
