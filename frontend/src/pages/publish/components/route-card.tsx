// The places of a trip, and the roads between them on a map.
import { MAX_STOPS, type RouteChoice } from '@carpool/domain/contracts/place-contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { RadioCard, RadioGroup } from '@/components/choice';
import { FerryNotices } from '@/components/ferry-notices';
import { FieldError } from '@/components/field';
import { FailureNotice } from '@/components/notice';
import { PlacePicker } from '@/components/place-picker';
import { PlaceRow } from '@/components/place-row';
import { QueryState } from '@/components/query-state';
import { RouteMap } from '@/components/route-map';
import { RowLabel } from '@/components/row-label';
import { usePlaces } from '@/src/hooks/use-places';
import type { TripForm } from '@/src/hooks/use-trip-form';
import { useI18n } from '@/src/i18n/i18n';
import { joinDetails } from '@/src/i18n/ride-text';
import { isRefusal } from '@/src/utils/api-error';

type Kind = 'from' | 'stop' | 'to';
const PINS = { from: 'origin', stop: 'stop', to: 'destination' } as const;

const findKind = (index: number, count: number): Kind => (index === 0 ? 'from' : index === count - 1 ? 'to' : 'stop');

function Places({ form: { placeIds, setPlaceIds, hasEnds } }: { form: TripForm }): ReactElement {
  const { t } = useI18n();
  const [picking, setPicking] = useState<{ kind: Kind; index: number; replaced: number }>();
  const splice = (index: number, replaced: number, ...added: string[]): void =>
    setPlaceIds([...placeIds.slice(0, index), ...added, ...placeIds.slice(index + replaced)]);
  const stopCount = placeIds.length - 2;
  return (
    <View>
      {placeIds.map((placeId, index) => {
        const kind = findKind(index, placeIds.length);
        return (
          <View key={index}>
            {index > 0 && <Divider className="ml-12" />}
            <PlaceRow kind={kind} placeId={placeId} onPress={() => setPicking({ kind, index, replaced: 1 })}>
              {kind === 'from' && hasEnds && (
                <IconButton
                  icon={ArrowUpDown}
                  tone="green"
                  label={t('publish.route.reverse')}
                  onPress={() => setPlaceIds([...placeIds].reverse())}
                />
              )}
              {kind === 'stop' && index > 1 && (
                <IconButton
                  icon={ArrowUp}
                  tone="muted"
                  label={t('publish.route.moveUp', { index })}
                  onPress={() => splice(index - 1, 2, ...placeIds.slice(index - 1, index + 1).reverse())}
                />
              )}
              {kind === 'stop' && (
                <IconButton
                  icon={X}
                  tone="muted"
                  label={t('publish.route.removeStop', { index })}
                  onPress={() => splice(index, 1)}
                />
              )}
            </PlaceRow>
          </View>
        );
      })}
      {hasEnds && stopCount < MAX_STOPS && (
        <Button
          label={t('publish.route.addStop')}
          icon={Plus}
          variant="dashed"
          size="small"
          className="mt-1"
          onPress={() => setPicking({ kind: 'stop', index: stopCount + 1, replaced: 0 })}
        />
      )}
      {picking && (
        <PlacePicker
          title={t(`search.place.questions.${picking.kind}`)}
          onChoose={(placeId) => splice(picking.index, picking.replaced, placeId)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </View>
  );
}

function Roads({ form, routes, route }: { form: TripForm; routes: RouteChoice[]; route: RouteChoice }): ReactElement {
  const { t, format } = useI18n();
  const markers = usePlaces(form.placeIds).flatMap((place, index, { length }) =>
    place ? [{ ...place, id: place.placeId, kind: PINS[findKind(index, length)] }] : [],
  );
  const describe = ({ via, distanceKm, durationMin, tolls }: RouteChoice): { label: string; hint?: string } => ({
    label: t('search.trip.via', { road: via }),
    hint: joinDetails([
      format.duration(durationMin),
      format.distance(distanceKm),
      tolls.some(({ kind }) => kind === 'road') && t('publish.route.tolls'),
    ]),
  });
  return (
    <>
      <RouteMap
        label={t('search.trip.map')}
        polyline={route.polyline}
        otherPolyline={routes.find((choice) => choice !== route)?.polyline}
        ferries={route.ferries}
        markers={markers}
        className="h-44 rounded-2xl"
      />
      {routes.length === 1 ? (
        <View className="flex-row">
          <RowLabel {...describe(route)} />
        </View>
      ) : (
        <RadioGroup label={t('publish.fields.via')}>
          {routes.map((choice) => (
            <RadioCard
              key={choice.via}
              {...describe(choice)}
              selected={choice === route}
              onPress={() => choice !== route && form.change({ via: choice.via, tollCents: null })}
            />
          ))}
        </RadioGroup>
      )}
      <FerryNotices ferries={route.ferries} />
    </>
  );
}

export function RouteCard({ form }: { form: TripForm }): ReactElement {
  const { routes, route, errors } = form;
  return (
    <Card className={form.hasEnds ? 'pt-2' : 'py-2'}>
      <Places form={form} />
      <FieldError message={errors.originId ?? errors.stopIds ?? errors.destId ?? errors.via} />
      {isRefusal(routes.error) ? (
        <FailureNotice message={routes.error.message} />
      ) : (
        form.hasEnds && (
          <QueryState query={routes}>
            {(choices) => route && <Roads form={form} routes={choices} route={route} />}
          </QueryState>
        )
      )}
    </Card>
  );
}
