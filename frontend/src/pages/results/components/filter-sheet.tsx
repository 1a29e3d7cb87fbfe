// Every filter of a search. Each applies at once, so that the button can count the rides that are left.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Divider } from '@/components/card';
import { Chip, ChipRow } from '@/components/chip';
import { Field } from '@/components/field';
import { MoneyInput } from '@/components/money-input';
import { PreferenceChips } from '@/components/preferences';
import { Sheet } from '@/components/sheet';
import { TimeField } from '@/components/time-field';
import type { Results } from '@/src/hooks/use-results';
import { useI18n } from '@/src/i18n/i18n';
import { ANY_TIME, DAY_PARTS, findDayPart, NO_FILTERS } from '@/src/utils/search-filters';

const PICKUP_LIMITS_KM = [2, 5, 10, 20];

export function DayPartChips({ results: { filters, filter } }: { results: Results }): ReactElement[] {
  const { t } = useI18n();
  const chosen = findDayPart(filters);
  return DAY_PARTS.map((part) => (
    <Chip
      key={part.name}
      className="grow"
      label={t(`search.filters.${part.name}`)}
      selected={part === chosen}
      onPress={() => filter(part === chosen ? ANY_TIME : part.window)}
    />
  ));
}

interface FilterSheetProps {
  results: Results;
  seats: number;
  onClose: () => void;
}

export function FilterSheet({ results, seats, onClose }: FilterSheetProps): ReactElement {
  const { t, format } = useI18n();
  const { filters, filter } = results;
  const count = results.matches.data?.total;
  const footer = (
    <View className="flex-row gap-2">
      <Button label={t('search.filters.clear')} variant="ghost" className="px-3" onPress={() => filter(NO_FILTERS)} />
      <Button
        label={count ? t('search.filters.show', { count }) : t(count === 0 ? 'search.filters.none' : 'common.done')}
        className="flex-1 px-3"
        onPress={onClose}
      />
    </View>
  );
  return (
    <Sheet open title={t('search.filters.title')} footer={footer} onClose={onClose}>
      <Field label={t('search.filters.window')}>
        <ChipRow>
          <DayPartChips results={results} />
        </ChipRow>
      </Field>
      <View className="flex-row gap-3">
        {(['earliest', 'latest'] as const).map((end) => (
          <TimeField
            key={end}
            label={t(`search.filters.${end}`)}
            value={filters[end]}
            className="flex-1"
            onChange={(time) => filter({ [end]: time || undefined })}
          />
        ))}
      </View>
      <Divider />
      <Field label={t('search.filters.pickup')}>
        <ChipRow>
          {PICKUP_LIMITS_KM.map((km) => (
            <Chip
              key={km}
              label={format.distance(km)}
              selected={filters.maxPickupKm === km}
              className="grow px-0"
              onPress={() => filter({ maxPickupKm: filters.maxPickupKm === km ? undefined : km })}
            />
          ))}
        </ChipRow>
      </Field>
      <MoneyInput
        label={t('search.filters.price')}
        hint={t('search.filters.priceHint', { count: seats })}
        placeholder={t('search.filters.anyPrice')}
        cents={filters.maxPriceCents}
        blankCents={Infinity}
        onChange={(maxPriceCents) => filter({ maxPriceCents })}
      />
      <Divider />
      <Field label={t('search.filters.prefs')}>
        <PreferenceChips value={filters.prefs} onChange={(prefs) => filter({ prefs })} />
      </Field>
    </Sheet>
  );
}
