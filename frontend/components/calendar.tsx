// A month of days to choose from. The header and the days are ours, for their labels, size and theme.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import MonthGrid from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars/src/types';
import { useI18n } from '@/src/i18n/i18n';
import { cx } from '@/src/utils/class-names';
import { IconButton } from './button';
import { Tappable } from './tappable';
import { Text } from './text';

const SUNDAY_FIRST = [7, 1, 2, 3, 4, 5, 6];
const BARE = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
};

interface HeaderProps {
  month: { toString: (pattern: string) => string };
  addMonth: (months: number) => void;
}

function Header({ month, addMonth }: HeaderProps): ReactElement {
  const { t, format } = useI18n();
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-center justify-between">
        <IconButton icon={ChevronLeft} label={t('common.previousMonth')} onPress={() => addMonth(-1)} />
        <Text variant="strong" aria-live="polite" className="capitalize">
          {format.date(month.toString('yyyy-MM-dd'), 'month')}
        </Text>
        <IconButton icon={ChevronRight} label={t('common.nextMonth')} onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden className="flex-row">
        {SUNDAY_FIRST.map((weekday) => (
          <Text key={weekday} variant="caption" tone="muted" className="flex-1 text-center">
            {format.weekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date: DateData) => void;
}

function Day({ date, state, marking, onPress }: DayProps): ReactElement | null {
  const { format } = useI18n();
  if (!date) return null;
  const disabled = state === 'disabled';
  return (
    <Tappable
      aria-label={format.date(date.dateString, 'long')}
      disabled={disabled}
      className={cx(
        'items-center justify-center rounded-full',
        marking?.selected && 'bg-primary',
        disabled && 'opacity-30',
      )}
      onPress={() => onPress?.(date)}
    >
      <Text tone={marking?.selected ? 'on-primary' : 'ink'} maxFontSizeMultiplier={1.5} className="font-medium">
        {date.day}
      </Text>
    </Tappable>
  );
}

export interface CalendarProps {
  /** YYYY-MM-DD, like `min` and `max`. */
  value?: string;
  min?: string;
  max?: string;
  onChange: (date: string) => void;
}

export function Calendar({ value, min, max, onChange }: CalendarProps): ReactElement {
  return (
    <MonthGrid
      current={value || min}
      minDate={min}
      maxDate={max}
      markedDates={value ? { [value]: { selected: true } } : undefined}
      hideExtraDays
      customHeader={Header}
      dayComponent={Day}
      theme={BARE}
      style={{ marginHorizontal: -16 }}
      onDayPress={(day) => onChange(day.dateString)}
    />
  );
}
