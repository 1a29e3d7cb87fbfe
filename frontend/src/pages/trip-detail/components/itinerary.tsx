// The passenger's leg on a map, then the trip's stops and the leg's ferries in order, with its two ends standing out.
import type { Ride } from '@carpool/domain/contracts/search-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { ChipRow } from '@/components/chip';
import { RouteMap } from '@/components/route-map';
import { RouteRail, type RailStop } from '@/components/route-rail';
import { useI18n } from '@/src/i18n/i18n';
import { describeArrival, describeDuration, joinDetails } from '@/src/i18n/ride-text';
import { isPartOfTrip, listCalls, type Call } from '@/src/utils/itinerary';
import { layOutLeg, type Crossing } from '@/src/utils/leg-layout';

export function Itinerary({ trip, ride }: { trip: Trip; ride?: Ride }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const calls = useMemo(() => listCalls(trip, ride), [trip, ride]);
  const { stretch, steps } = useMemo(() => layOutLeg(trip, calls, ride), [trip, calls, ride]);
  // `via` names one highway of the whole trip, which a part of it may never touch.
  const showsVia = !ride || !isPartOfTrip(ride, trip.originPlace.city, trip.destPlace.city);
  const lastIndex = steps.findIndex(({ kind }) => kind === 'destination');
  const details = ride && {
    origin: t(ride.pickup.place.kind === 'meeting' ? 'search.trip.pickup' : 'search.trip.pickupInTown'),
    stop: undefined,
    destination: joinDetails([t('search.trip.dropoff'), describeArrival(ride, i18n)]),
  };
  const toCallRow = ({ place, at, kind }: Call, index: number): RailStop => ({
    kind,
    label: place.label,
    detail: details?.[kind],
    // Times after the drop-off leave out this ride's detours, and could read as earlier than it.
    time: index <= lastIndex ? format.time(at) : undefined,
  });
  const toFerryRow = ({ kind, name, durationMin }: Crossing): RailStop => ({
    kind,
    label: name,
    detail: t('search.ferry.crossing', { duration: format.duration(durationMin) }),
  });
  return (
    <Card className="gap-0 overflow-hidden p-0">
      <RouteMap
        label={t('search.trip.map')}
        polyline={trip.polyline}
        ferries={trip.ferries}
        focus={stretch}
        markers={calls.map(({ place, kind }) => ({ ...place, id: place.placeId, kind }))}
        className="h-48 rounded-none"
      />
      <View className="gap-3 p-4">
        <RouteRail
          stops={steps.map((step, index) => (step.kind === 'ferry' ? toFerryRow(step) : toCallRow(step, index)))}
        />
        <ChipRow>
          <Badge
            tone="blue"
            icon={Clock}
            label={ride ? describeDuration(ride, i18n) : format.duration(trip.durationMin)}
          />
          {showsVia && <Badge icon={Route} label={t('search.trip.via', { road: trip.via })} />}
        </ChipRow>
      </View>
    </Card>
  );
}
