// What stands on a route map, on phones and on the web alike.
import type { Ferry, LatLng } from '@carpool/domain/contracts/place-contract';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/src/utils/class-names';
import { Icon } from './icon';
import { Text } from './text';

const PINS = {
  origin: 'h-5 w-5 border-white bg-brand',
  stop: 'h-3.5 w-3.5 border-primary bg-card',
  destination: 'h-5 w-5 border-white bg-destination',
  searched: 'h-5 w-5 border-card bg-blue',
  option: 'h-7 w-7 items-center justify-center border-2 border-primary bg-card',
};

export interface MapMarker extends LatLng {
  id: string;
  label: string;
  /** Only an `option` can be chosen. */
  kind: keyof typeof PINS;
  selected?: boolean;
  /** Ties an `option` to its row in a list. */
  letter?: string;
}

export interface RouteMapProps {
  /** What a screen reader says of the map. */
  label: string;
  polyline: string;
  /** A route that was not chosen, drawn in grey. */
  otherPolyline?: string;
  /** The route's crossings, drawn over it in blue dashes. */
  ferries?: readonly Ferry[];
  markers: readonly MapMarker[];
  onChoose?: (markerId: string) => void;
  car?: LatLng | null;
  /** Frames these positions in place of the whole route. */
  focus?: readonly LatLng[];
  /** Lets a phone pan and zoom. Leave it off inside a page that scrolls. */
  interactive?: boolean;
  /** Gives the map its height. */
  className?: string;
}

export const MAP_CLASSES = 'h-56 overflow-hidden rounded-[20px] bg-land';

export function Pin({ marker }: { marker: MapMarker }): ReactElement {
  return (
    <View className={cx('rounded-full border-[3px]', PINS[marker.kind], marker.selected && 'border-card bg-primary')}>
      {marker.letter !== undefined && (
        <Text
          variant="caption"
          tone={marker.selected ? 'on-primary' : 'green'}
          allowFontScaling={false}
          className="font-bold"
        >
          {marker.letter}
        </Text>
      )}
    </View>
  );
}

export function CarPin(): ReactElement {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full border-2 border-white bg-blue">
      <Icon icon={CarFront} tone="card" size={18} />
    </View>
  );
}
