// A route on the phone's own map.
import { Fragment, useMemo, useRef, useState, useEffect, type ReactElement } from 'react';
import type { Ferry, LatLng } from '@carpool/domain/contracts/place-contract';
import { isRunningInExpoGo } from 'expo';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng as Coordinate } from 'react-native-maps';
import { useColours } from '@/src/hooks/use-colours';
import { useI18n } from '@/src/i18n/i18n';
import { cx } from '@/src/utils/class-names';
import { decodeRoute } from '@/src/utils/map-drawing';
import { CarPin, MAP_CLASSES, Pin, type RouteMapProps } from './map-pins';

/** Expo Go holds no key of ours, so it keeps the platform's own map. */
const PROVIDER = isRunningInExpoGo() ? undefined : PROVIDER_GOOGLE;
const CENTRE = { x: 0.5, y: 0.5 };
const DASH_PX = 8;
const DASHES_AND_GAPS = 15;
const edgePadding = { top: 40, right: 40, bottom: 40, left: 40 };

const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });

/** Google's map on iOS measures dashes in metres, and the others in pixels. */
function toDashes({ fromKm, toKm }: Ferry): number[] {
  const isInMetres = Platform.OS === 'ios' && PROVIDER !== undefined;
  const length = isInMetres ? ((toKm - fromKm) * 1000) / DASHES_AND_GAPS : DASH_PX;
  return [length, length];
}

export function RouteMap({
  label,
  polyline,
  otherPolyline,
  ferries,
  markers,
  onChoose,
  car,
  focus,
  interactive = false,
  className,
}: RouteMapProps): ReactElement {
  const { t } = useI18n();
  const colours = useColours();
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const route = useMemo(() => decodeRoute(polyline).map(toCoordinate), [polyline]);
  // As text, so that an equal list doesn't undo the user's own panning.
  const focusJson = focus?.length ? JSON.stringify(focus.map(toCoordinate)) : undefined;

  useEffect(() => {
    if (isReady)
      map.current?.fitToCoordinates(focusJson ? (JSON.parse(focusJson) as Coordinate[]) : route, {
        edgePadding,
        animated: false,
      });
  }, [isReady, focusJson, route]);

  return (
    <View aria-label={label} className={cx(MAP_CLASSES, className)}>
      <MapView
        ref={map}
        provider={PROVIDER}
        style={StyleSheet.absoluteFill}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
      >
        {otherPolyline !== undefined && (
          <Polyline
            coordinates={decodeRoute(otherPolyline).map(toCoordinate)}
            strokeColor={colours.edge}
            strokeWidth={3}
          />
        )}
        <Polyline coordinates={route} strokeColor={colours.primary} strokeWidth={4} />
        {ferries?.map((ferry) => {
          const crossing = decodeRoute(ferry.polyline).map(toCoordinate);
          return (
            <Fragment key={ferry.fromKm}>
              <Polyline coordinates={crossing} strokeColor={colours.card} strokeWidth={6} zIndex={1} />
              <Polyline
                coordinates={crossing}
                strokeColor={colours.blue}
                strokeWidth={4}
                lineDashPattern={toDashes(ferry)}
                zIndex={2}
              />
            </Fragment>
          );
        })}
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={toCoordinate(marker)}
            title={marker.label}
            zIndex={marker.selected ? 1 : 0}
            anchor={CENTRE}
            onPress={() => marker.kind === 'option' && onChoose?.(marker.id)}
          >
            <View className="h-11 w-11 items-center justify-center">
              <Pin marker={marker} />
            </View>
          </Marker>
        ))}
        {car && (
          <Marker coordinate={toCoordinate(car)} title={t('common.car')} anchor={CENTRE} zIndex={1}>
            <CarPin />
          </Marker>
        )}
      </MapView>
    </View>
  );
}
