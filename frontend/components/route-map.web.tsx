// A route drawn over the server's own base map, with no tile host.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle, type ViewStyle } from 'react-native';
import { useBaseMap } from '@/src/hooks/use-base-map';
import { useI18n } from '@/src/i18n/i18n';
import { cx } from '@/src/utils/class-names';
import { decodeRoute, frameMap } from '@/src/utils/map-drawing';
import { CarPin, MAP_CLASSES, Pin, type RouteMapProps } from './map-pins';
import { MapSvg } from './map-svg';
import { Tappable } from './tappable';

const SPOT_PX = 44;
const SPOT_CLASSES = 'absolute h-11 w-11 items-center justify-center';

function FramedMap({
  polyline,
  otherPolyline,
  ferries,
  markers,
  onChoose,
  car,
  focus,
  size,
}: RouteMapProps & { size: LayoutRectangle }): ReactElement {
  const { t } = useI18n();
  const frame = useMemo(
    () => frameMap(focus?.length ? focus : decodeRoute(polyline), size.width, size.height),
    [focus, polyline, size],
  );
  const toSpot = (position: LatLng): ViewStyle => {
    const { x, y } = frame.project(position);
    return { left: x - SPOT_PX / 2, top: y - SPOT_PX / 2 };
  };
  return (
    <>
      <MapSvg
        frame={frame}
        polyline={polyline}
        otherPolyline={otherPolyline}
        ferries={ferries}
        pins={markers}
        baseMap={useBaseMap(frame)}
      />
      {markers.map((marker) =>
        marker.kind === 'option' && onChoose ? (
          <Tappable
            key={marker.id}
            aria-label={marker.label}
            className={cx(SPOT_CLASSES, marker.selected && 'z-10')}
            style={toSpot(marker)}
            onPress={() => onChoose(marker.id)}
          >
            <Pin marker={marker} />
          </Tappable>
        ) : (
          <View
            key={marker.id}
            role="img"
            aria-label={marker.label}
            pointerEvents="none"
            className={SPOT_CLASSES}
            style={toSpot(marker)}
          >
            <Pin marker={marker} />
          </View>
        ),
      )}
      {car && (
        <View role="img" aria-label={t('common.car')} className={SPOT_CLASSES} style={toSpot(car)}>
          <CarPin />
        </View>
      )}
    </>
  );
}

export function RouteMap(props: RouteMapProps): ReactElement {
  const [size, setSize] = useState<LayoutRectangle>();
  return (
    <View
      role="group"
      aria-label={props.label}
      className={cx(MAP_CLASSES, props.className)}
      // A page under another one measures zero.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <FramedMap {...props} size={size} />}
    </View>
  );
}
