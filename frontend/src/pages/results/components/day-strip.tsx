// The days around the one searched for, each with its number of rides and its lowest price.
import type { DaySummary } from '@carpool/domain/contracts/search-contract';
import { toDay, toWeekday } from '@carpool/domain/utils/calendar-day';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useTextScale } from '@/src/hooks/use-text-scale';
import { useI18n } from '@/src/i18n/i18n';
import { cx } from '@/src/utils/class-names';

const DAY_WIDTH = 72;

function Day({ day, selected, onPress }: { day: DaySummary; selected: boolean; onPress: () => void }): ReactElement {
  const { t, format } = useI18n();
  const price = day.lowestCents === null ? undefined : format.money(day.lowestCents);
  const rides = price ? t('search.rides', { count: day.rides }) : t('search.strip.none');
  const quiet = selected ? 'on-primary' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={`${format.date(day.date, 'long')}, ${price ? t('search.strip.from', { rides, price }) : rides}`}
      className={cx('flex-1 items-center rounded-2xl py-2', selected && 'bg-primary')}
      onPress={onPress}
    >
      <Text variant="caption" tone={quiet}>
        {`${format.weekday(toWeekday(toDay(day.date)))} ${Number(day.date.slice(-2))}`}
      </Text>
      <Text variant="label" tone={selected || !price ? quiet : 'ink'} className="font-bold">
        {price ?? '–'}
      </Text>
      <Text variant="caption" tone={quiet} className="font-normal">
        {rides}
      </Text>
    </Tappable>
  );
}

interface DayStripProps {
  days: DaySummary[];
  date: string;
  onChoose: (date: string) => void;
}

/** It shows as many days as fit, around the chosen one, so that a tap at either end brings more. */
export function DayStrip({ days, date, onChoose }: DayStripProps): ReactElement {
  const { t } = useI18n();
  const textScale = useTextScale();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const count = Math.max(3, Math.floor(width / (DAY_WIDTH * textScale)));
  const centred = days.findIndex((day) => day.date === date) - Math.floor((count - 1) / 2);
  const first = Math.max(0, Math.min(centred, days.length - count));
  return (
    <View
      role={days.length > 0 ? 'tablist' : undefined}
      aria-label={days.length > 0 ? t('search.strip.label') : undefined}
      className="min-h-[85px] flex-row border-b border-line bg-card p-2"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {days.slice(first, first + count).map((day) => (
        <Day key={day.date} day={day} selected={day.date === date} onPress={() => onChoose(day.date)} />
      ))}
    </View>
  );
}
