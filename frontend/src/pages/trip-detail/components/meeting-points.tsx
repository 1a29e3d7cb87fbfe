// The places where the driver can pick this passenger up, to choose on a map or in a list.
import type { Ride } from '@carpool/domain/contracts/search-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { RadioCard, RadioGroup } from '@/components/choice';
import { Pin, type MapMarker } from '@/components/map-pins';
import { RouteMap } from '@/components/route-map';
import { Text } from '@/components/text';
import { usePlace } from '@/src/hooks/use-places';
import type { RideChoice } from '@/src/hooks/use-ride-choice';
import { useI18n } from '@/src/i18n/i18n';
import { describeDistance, joinDetails, nameSearchedPlace } from '@/src/i18n/ride-text';
import { isWhereAsked } from '@/src/utils/itinerary';

const LETTERS = 'ABC';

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
  const options = rides.map((ride, index) => {
    const { place } = ride.pickup;
    const marker: MapMarker = {
      ...place,
      id: place.placeId,
      kind: 'option',
      selected: ride === choice.ride,
      letter: LETTERS[index],
    };
    return { ride, marker };
  });
  // A meeting point at the very place marks it already.
  const searched: MapMarker | undefined =
    from && !rides.some(({ pickup }) => isWhereAsked(pickup))
      ? { ...from, id: from.placeId, kind: 'searched', label: nameSearchedPlace(from, i18n) }
      : undefined;
  const markers = [...(searched ? [searched] : []), ...options.map(({ marker }) => marker)];
  const pricesDiffer = rides.some(({ totalCents }) => totalCents !== choice.ride.totalCents);
  return (
    <Card title={title}>
      <RouteMap
        label={t('search.trip.meetingMap')}
        polyline={trip.polyline}
        ferries={trip.ferries}
        markers={markers}
        focus={markers}
        className="h-52 rounded-2xl"
        onChoose={choice.choosePickup}
      />
      {searched && (
        <View aria-hidden className="flex-row items-center gap-2">
          <Pin marker={searched} />
          <Text variant="small" tone="muted" className="flex-1">
            {searched.label}
          </Text>
        </View>
      )}
      <RadioGroup label={title}>
        {options.map(({ ride: { pickup, totalCents }, marker }) => (
          <RadioCard
            key={marker.id}
            leading={
              <View aria-hidden>
                <Pin marker={marker} />
              </View>
            }
            label={marker.label}
            hint={[
              joinDetails([format.time(pickup.at), pricesDiffer && format.money(totalCents)]),
              describeDistance(pickup, from, i18n),
            ]
              .filter(Boolean)
              .join('\n')}
            selected={Boolean(marker.selected)}
            onPress={() => choice.choosePickup(marker.id)}
          />
        ))}
      </RadioGroup>
    </Card>
  );
}
