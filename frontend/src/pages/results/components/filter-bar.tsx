// The scrolling chips above the results: the way to every filter, those that are set, and the quickest.
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/chip';
import { PreferenceChips } from '@/components/preferences';
import type { Results } from '@/src/hooks/use-results';
import { useI18n, type I18n } from '@/src/i18n/i18n';
import { ANY_TIME, countFilters, findDayPart, toCriteria, type Filters } from '@/src/utils/search-filters';
import { DayPartChips, FilterSheet } from './filter-sheet';

/** The filters that only the sheet can set, each with the change that lifts it. */
function listLimits(filters: Filters, { t, format }: I18n): { label: string; lift: Partial<Filters> }[] {
  const { earliest, latest, maxPickupKm, maxPriceCents } = toCriteria(filters);
  const limits = [];
  if ((earliest ?? latest) && !findDayPart(filters)) {
    limits.push({ label: `${format.time(earliest ?? '00:00')} – ${format.time(latest ?? '23:59')}`, lift: ANY_TIME });
  }
  if (maxPickupKm !== undefined) {
    const label = t('search.filters.within', { distance: format.distance(maxPickupKm) });
    limits.push({ label, lift: { maxPickupKm: undefined } });
  }
  if (maxPriceCents !== undefined) {
    const label = t('search.filters.upTo', { price: format.money(maxPriceCents) });
    limits.push({ label, lift: { maxPriceCents: Infinity } });
  }
  return limits;
}

export function FilterBar({ results, seats }: { results: Results; seats: number }): ReactElement {
  const i18n = useI18n();
  const [open, setOpen] = useState(false);
  const { filters, filter } = results;
  const count = countFilters(filters);
  const title = i18n.t('search.filters.title');
  return (
    <>
      <ChipRow scroll>
        <Chip
          role="button"
          icon={SlidersHorizontal}
          label={count > 0 ? `${title} · ${count}` : title}
          selected={count > 0}
          onPress={() => setOpen(true)}
        />
        {listLimits(filters, i18n).map(({ label, lift }) => (
          <Chip key={label} selected icon={X} label={label} onPress={() => filter(lift)} />
        ))}
        <DayPartChips results={results} />
        <PreferenceChips value={filters.prefs} onChange={(prefs) => filter({ prefs })} />
      </ChipRow>
      {open && <FilterSheet results={results} seats={seats} onClose={() => setOpen(false)} />}
    </>
  );
}
