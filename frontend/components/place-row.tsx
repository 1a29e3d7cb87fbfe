// One place of a route in a form, with any buttons that act on it.
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { usePlace } from '@/src/hooks/use-places';
import { useI18n } from '@/src/i18n/i18n';
import { ValueRow } from './value-row';

const TILES = {
  from: { icon: Navigation, tone: 'green' },
  stop: { icon: CircleDot, tone: 'grey' },
  to: { icon: MapPin, tone: 'orange' },
} as const;

interface PlaceRowProps {
  kind: keyof typeof TILES;
  /** Empty until one is chosen. */
  placeId: string;
  onPress: () => void;
  children?: ReactNode;
}

export function PlaceRow({ kind, placeId, onPress, children }: PlaceRowProps): ReactElement {
  const { t } = useI18n();
  const place = usePlace(placeId);
  return (
    <View className="flex-row items-center">
      <ValueRow
        {...TILES[kind]}
        label={t(`search.place.labels.${kind}`)}
        value={place?.label}
        placeholder={t(placeId ? 'common.loading' : 'search.place.choose')}
        className="flex-1"
        onPress={onPress}
      />
      {children}
    </View>
  );
}
