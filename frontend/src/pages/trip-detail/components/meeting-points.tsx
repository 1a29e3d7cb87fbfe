// The places where the driver can pick this passenger up, to choose on a map or in a list.
import type { Ride } from '@carpool/domain/contracts/search-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { RadioCard, RadioGroup } from '@/components/choice';
import { RouteMap } from '@/components/route-map';
import { usePlace } from '@/src/hooks/use-places';
import type { RideChoice } from '@/src/hooks/use-ride-choice';
import { useI18n } from '@/src/i18n/i18n';
import { describeDistance, joinDetails } from '@/src/i18n/ride-text';

interface MeetingPointsProps {
  trip: Trip;
  rides: Ride[];
  choice: RideChoice;
  /** The place that was searched from. */
  fromId?: string;
}

export function MeetingPoints({ trip, rides, choice, fromId }: MeetingPointsProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const from = usePlace(fromId ?? trip.originPlace.placeId);
  const title = t('search.trip.meetingPoint');
  const markers = rides.map((ride) => ({
    ...ride.pickup.place,
    id: ride.pickup.place.placeId,
    kind: 'option' as const,
    selected: ride === choice.ride,
  }));
  const pricesDiffer = rides.some(({ totalCents }) => totalCents !== choice.ride.totalCents);
  return (
    <Card title={title}>
      <RouteMap
        label={t('search.trip.meetingMap')}
        polyline={trip.polyline}
        markers={markers}
        focus={markers}
        className="h-44 rounded-2xl"
        onChoose={choice.choosePickup}
      />
      <RadioGroup label={title}>
        {rides.map((ride) => (
          <RadioCard
            key={ride.pickup.place.placeId}
            label={ride.pickup.place.label}
            hint={joinDetails([
              format.time(ride.pickup.at),
              describeDistance(ride.pickup.distanceKm, from, i18n),
              pricesDiffer && format.money(ride.totalCents),
            ])}
            selected={ride === choice.ride}
            onPress={() => choice.choosePickup(ride.pickup.place.placeId)}
          />
        ))}
      </RadioGroup>
    </Card>
  );
}
