// The car, its seats and their price, with the suggestion and the no-profit warning.
import type { RouteChoice } from '@carpool/domain/contracts/place-contract';
import { MAX_SEATS } from '@carpool/domain/contracts/vehicle-contract';
import { checkNoProfit, prefillSeatPrice, priceSeats } from '@carpool/domain/rules/price-rules';
import CarFront from 'lucide-react-native/icons/car-front';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { RadioCard, RadioGroup } from '@/components/choice';
import { FieldError } from '@/components/field';
import { MenuRow } from '@/components/menu';
import { MoneyInput } from '@/components/money-input';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import type { TripForm } from '@/src/hooks/use-trip-form';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';

interface OfferProps {
  form: TripForm;
  route: RouteChoice;
}

export function AddVehicleButton(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return <Button label={t('publish.addVehicle')} icon={Plus} onPress={() => navigation.navigate('AddVehicle')} />;
}

function Vehicles({ form }: { form: TripForm }): ReactElement {
  const { t } = useI18n();
  return (
    <QueryState query={form.vehicles}>
      {({ vehicles }) => {
        const rows = vehicles.map(({ id, make, model, colour, plate }) => ({
          id,
          text: { icon: CarFront, label: `${make} ${model}`, hint: `${colour} · ${plate}` },
        }));
        if (rows.length < 2) return rows.map(({ id, text }) => <MenuRow key={id} {...text} />);
        return (
          <RadioGroup label={t('publish.fields.vehicleId')}>
            {rows.map(({ id, text }) => (
              <RadioCard
                key={id}
                {...text}
                selected={id === form.vehicle?.id}
                onPress={() => form.change({ vehicleId: id })}
              />
            ))}
          </RadioGroup>
        );
      }}
    </QueryState>
  );
}

function NoProfitWarning({ form: { draft, costSettings, change }, route }: OfferProps): ReactElement | null {
  const { t, format } = useI18n();
  const trip = { distanceKm: route.distanceKm, seats: draft.seatsTotal, seatPriceCents: draft.seatPriceCents };
  const warning = costSettings && checkNoProfit(trip, costSettings);
  if (!warning) return null;
  const seatPriceCents = warning.highestSeatPriceCents;
  const figures = { limit: format.money(warning.limitCents), price: format.money(seatPriceCents) };
  return (
    <Notice tone="amber" icon={Scale} title={t('publish.noProfit.title')} message={t('publish.noProfit.hint', figures)}>
      {seatPriceCents >= route.minCents && (
        <Button
          label={t('publish.noProfit.use', figures)}
          variant="outline"
          size="small"
          className="mt-1 self-start"
          onPress={() => change({ seatPriceCents })}
        />
      )}
    </Notice>
  );
}

export function OfferCard({ form, route }: OfferProps): ReactElement {
  const { t, format } = useI18n();
  const { draft, change, errors } = form;
  const paid = priceSeats(draft.seatPriceCents, 1).totalCents;
  const isPriced = !Number.isNaN(paid) && !errors.seatPriceCents;
  const withTollsCents = prefillSeatPrice(route, draft.tollCents || 0, draft.seatsTotal);
  const range = { min: format.money(route.minCents), max: format.money(route.maxCents) };
  return (
    <Card title={t('publish.offer')}>
      <Vehicles form={form} />
      <Stepper
        label={t('publish.fields.seatsTotal')}
        value={draft.seatsTotal}
        min={1}
        max={form.vehicle?.seats ?? MAX_SEATS}
        onChange={(seatsTotal) => change({ seatsTotal })}
      />
      <FieldError message={errors.seatsTotal} />
      <MoneyInput
        label={t('publish.fields.seatPriceCents')}
        hint={isPriced ? t('publish.price.withFee', { price: format.money(paid) }) : t('publish.price.range', range)}
        cents={draft.seatPriceCents}
        error={errors.seatPriceCents}
        inputClassName="text-[20px] font-bold"
        onChange={(seatPriceCents) => change({ seatPriceCents })}
      />
      <Notice
        icon={Lightbulb}
        title={t('publish.price.suggested', { price: format.money(route.suggestedCents) })}
        message={t('publish.price.basis', { ...range, distance: format.distance(route.distanceKm) })}
      >
        {withTollsCents > route.suggestedCents && (
          <Text variant="small">{t('publish.price.withTolls', { price: format.money(withTollsCents) })}</Text>
        )}
      </Notice>
      {isPriced && <NoProfitWarning form={form} route={route} />}
    </Card>
  );
}
