// The traveller's part of the route, or the kept track, with the car on it.
import type { LiveTrip } from '@carpool/domain/contracts/tracking-contract';
import { useMemo, type ReactElement } from 'react';
import { RouteMap } from '@/components/route-map';
import { useI18n } from '@/src/i18n/i18n';
import { widenFor } from '@/src/utils/map-drawing';

export function LiveMap({ trip }: { trip: LiveTrip }): ReactElement {
  const { t } = useI18n();
  const { from, to, position, track, polyline } = trip;
  const focus = useMemo(() => widenFor(track ?? polyline, position), [track, polyline, position]);
  return (
    <RouteMap
      interactive
      label={t('safety.live.map', { from: from.city, to: to.city })}
      polyline={track ?? polyline}
      otherPolyline={track === null ? undefined : polyline}
      markers={[
        { ...from, id: from.placeId, kind: 'origin' },
        { ...to, id: to.placeId, kind: 'destination' },
      ]}
      car={position}
      focus={focus}
      className="h-[38%] rounded-none"
    />
  );
}
