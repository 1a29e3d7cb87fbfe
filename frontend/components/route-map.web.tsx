// A route drawn over the server's own base map, with no tile host.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle, type ViewStyle } from 'react-native';
import { useBaseMap } from '@/src/hooks/use-base-map';
import { useColours } from '@/src/hooks/use-colours';
import { useI18n } from '@/src/i18n/i18n';
import { cx } from '@/src/utils/class-names';
import {
  decodeRoute,
  frameMap,
  placeTownNames,
  traceBaseMap,
  tracePath,
  type MapFrame,
  type MapLayer,
} from '@/src/utils/map-drawing';
import { CarPin, MAP_CLASSES, Pin, type RouteMapProps } from './map-pins';
import { Tappable } from './tappable';

const SPOT_PX = 44;
const SPOT_CLASSES = 'absolute h-11 w-11 items-center justify-center';

type DrawingProps = Pick<RouteMapProps, 'polyline' | 'otherPolyline'> & { frame: MapFrame };

const Drawing = memo(function Drawing({ frame, polyline, otherPolyline }: DrawingProps): ReactElement {
  const colours = useColours();
  const baseMap = useBaseMap(frame);
  const route = tracePath(frame, [polyline]);
  const layers: MapLayer[] = [
    ...(baseMap ? traceBaseMap(frame, baseMap) : []),
    { path: tracePath(frame, otherPolyline ? [otherPolyline] : []), stroke: 'edge', strokeWidth: 3 },
    { path: route, stroke: 'card', strokeWidth: 7 },
    { path: route, stroke: 'primary', strokeWidth: 4 },
  ];
  return (
    <svg
      aria-hidden
      width={frame.width}
      height={frame.height}
      strokeLinejoin="round"
      strokeLinecap="round"
      style={{ position: 'absolute', background: colours[baseMap ? 'water' : 'land'] }}
    >
      {layers.map(({ path, fill, stroke, strokeWidth, dashes }, index) => (
        <path
          key={index}
          d={path}
          fill={fill ? colours[fill] : 'none'}
          stroke={stroke && colours[stroke]}
          strokeWidth={strokeWidth}
          strokeDasharray={dashes}
        />
      ))}
      <g
        fill={colours.grey}
        stroke={colours.land}
        strokeWidth={3}
        paintOrder="stroke"
        fontSize={12}
        fontWeight={500}
        textAnchor="middle"
      >
        {baseMap &&
          placeTownNames(frame, baseMap).map(({ name, x, y }, index) => (
            <text key={index} x={x} y={y - 14}>
              {name}
            </text>
          ))}
      </g>
    </svg>
  );
});

function FramedMap({
  polyline,
  otherPolyline,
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
      <Drawing frame={frame} polyline={polyline} otherPolyline={otherPolyline} />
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
