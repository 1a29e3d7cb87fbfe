// How a trip's fuel and tolls are shared between a full car and its driver.
import type { RouteChoice } from '@carpool/domain/contracts/place-contract';
import { estimateCostShare, type CostSettings } from '@carpool/domain/rules/price-rules';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { MoneyInput } from '@/components/money-input';
import { MoneyRow } from '@/components/money-row';
import { Text } from '@/components/text';
import type { TripForm } from '@/src/hooks/use-trip-form';
import { useI18n } from '@/src/i18n/i18n';

interface CostCardProps {
  form: TripForm;
  route: RouteChoice;
  settings: CostSettings;
}

function Tolls({ form: { draft, change, errors }, route }: Omit<CostCardProps, 'settings'>): ReactElement {
  const { t, format } = useI18n();
  const [isAdded, setIsAdded] = useState(draft.tollCents !== 0);
  if (!isAdded && route.tolls.length === 0) {
    return (
      <Button
        label={t('publish.cost.addTolls')}
        icon={Plus}
        variant="dashed"
        size="small"
        onPress={() => setIsAdded(true)}
      />
    );
  }
  const estimates = route.tolls.map(({ name, cents }) => `${name} ${format.money(cents)}`).join(', ');
  return (
    <MoneyInput
      label={t('publish.fields.tollCents')}
      hint={estimates ? t('publish.cost.knownTolls', { estimates }) : t('publish.cost.tollsHint')}
      cents={draft.tollCents}
      blankCents={0}
      error={errors.tollCents}
      onChange={(tollCents) => change({ tollCents })}
    />
  );
}

export function CostCard({ form, route, settings }: CostCardProps): ReactElement {
  const { t, format } = useI18n();
  const { seatsTotal: seats, tollCents, seatPriceCents } = form.draft;
  const share = estimateCostShare(
    { distanceKm: route.distanceKm, seats, tollCents: tollCents || 0, seatPriceCents: seatPriceCents || 0 },
    settings,
  );
  const sharedPercent = Math.round((100 * (share.costCents - share.driverPaysCents)) / Math.max(1, share.costCents));
  return (
    <Card title={t('publish.cost.title')}>
      <View className="gap-1.5">
        <View aria-hidden className="h-2.5 overflow-hidden rounded-full bg-destination">
          <View className="h-full bg-brand" style={{ width: `${sharedPercent}%` }} />
        </View>
        <Text variant="small">{t('publish.cost.covered', { percent: sharedPercent })}</Text>
      </View>
      <View className="gap-2">
        <MoneyRow label={t('publish.cost.fuel')} cents={share.fuelCents} />
        {tollCents > 0 && <MoneyRow label={t('publish.cost.tolls')} cents={tollCents} />}
        <MoneyRow label={t('publish.cost.fullCar')} cents={share.fullCarCents} />
        <Divider className="my-1" />
        <MoneyRow label={t('publish.cost.driverPays')} cents={share.driverPaysCents} variant="total" />
      </View>
      <Text variant="small" tone="muted">
        {share.upkeepCents > 0 && `${t('publish.cost.upkeep', { amount: format.money(share.upkeepCents) })} `}
        {t('publish.cost.basis', {
          litres: format.decimal(settings.litresPer100Km),
          price: format.money(Math.round(settings.fuelCentsPerLitre)),
        })}
      </Text>
      <Tolls form={form} route={route} />
    </Card>
  );
}
