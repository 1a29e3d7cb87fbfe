// A sheet in which a place is chosen as its name is typed. Mount it to open it.
import type { Place } from '@carpool/domain/contracts/place-contract';
import Building2 from 'lucide-react-native/icons/building-2';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { usePlacePicker } from '@/src/hooks/use-place-picker';
import { usePlace } from '@/src/hooks/use-places';
import { useI18n } from '@/src/i18n/i18n';
import { describeError } from '@/src/utils/api-error';
import { EmptyState } from './empty-state';
import type { LucideIcon } from './icon';
import { Input } from './input';
import { MenuRow } from './menu';
import { FailureNotice, Notice } from './notice';
import { QueryState } from './query-state';
import { Sheet } from './sheet';
import { Spinner } from './spinner';

const MAX_TYPED_LENGTH = 100;
/** Offered before anything is typed, so that a first search needs no keyboard. */
const BIG_CITY_IDS = [
  'toronto-on',
  'montreal-qc',
  'vancouver-bc',
  'calgary-ab',
  'ottawa-on',
  'edmonton-ab',
  'quebec-qc',
];
const KIND_TILES: Record<Place['kind'], { icon: LucideIcon; tone: Tone }> = {
  city: { icon: Building2, tone: 'green' },
  neighbourhood: { icon: House, tone: 'purple' },
  meeting: { icon: MapPin, tone: 'orange' },
  position: { icon: LocateFixed, tone: 'blue' },
};

type Picker = ReturnType<typeof usePlacePicker>;

function Suggestions({ picker }: { picker: Picker }): ReactElement {
  const { t } = useI18n();
  return (
    <QueryState query={picker.suggestions}>
      {(places) =>
        places.length === 0 ? (
          <EmptyState icon={SearchX} tone="grey" title={t('search.place.none')} message={t('search.place.noneHint')} />
        ) : (
          places.map((place) => (
            <MenuRow
              key={place.placeId}
              {...KIND_TILES[place.kind]}
              label={place.label}
              hint={place.kind === 'city' ? undefined : t(`search.place.kinds.${place.kind}`)}
              onPress={() => picker.choose(place)}
            />
          ))
        )
      }
    </QueryState>
  );
}

function PositionRow({ picker: { locating, choosePosition } }: { picker: Picker }): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <MenuRow
        {...KIND_TILES.position}
        label={t('search.place.usePosition')}
        trailing={locating.isPending && <Spinner />}
        onPress={choosePosition}
      />
      <View aria-live="polite">
        {typeof locating.data === 'string' && <Notice tone="amber" message={t(`search.place.${locating.data}`)} />}
      </View>
      <FailureNotice message={locating.error ? describeError(locating.error) : undefined} />
    </>
  );
}

function ShortcutRow({ placeId, picker }: { placeId: string; picker: Picker }): ReactElement | null {
  const place = usePlace(placeId);
  if (!place) return null;
  const tile = picker.recentIds.includes(placeId) ? ({ icon: History, tone: 'grey' } as const) : KIND_TILES.city;
  return <MenuRow {...tile} label={place.label} onPress={() => picker.choose(place)} />;
}

interface PlacePickerProps {
  title: string;
  /** Passengers may search from where they stand; a driver's position is never published. */
  offerPosition?: boolean;
  onChoose: (placeId: string) => void;
  onClose: () => void;
}

export function PlacePicker({ title, offerPosition, onChoose, onClose }: PlacePickerProps): ReactElement {
  const { t } = useI18n();
  const picker = usePlacePicker((placeId) => {
    onClose();
    onChoose(placeId);
  });
  return (
    <Sheet open tall title={title} onClose={onClose}>
      <Input
        hideLabel
        autoFocus
        label={t('search.place.input')}
        placeholder={t('search.place.input')}
        icon={Search}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        maxLength={MAX_TYPED_LENGTH}
        value={picker.text}
        onChangeText={picker.setText}
        onSubmitEditing={picker.chooseFirst}
      />
      <View>
        {picker.isTyping ? (
          <Suggestions picker={picker} />
        ) : (
          <>
            {offerPosition && <PositionRow picker={picker} />}
            {[...new Set([...picker.recentIds, ...BIG_CITY_IDS])].map((placeId) => (
              <ShortcutRow key={placeId} placeId={placeId} picker={picker} />
            ))}
          </>
        )}
      </View>
    </Sheet>
  );
}
