// The white card of Search, and the picker of each of its rows.
import { MAX_SEATS } from '@carpool/domain/contracts/vehicle-contract';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { Calendar } from '@/components/calendar';
import { Card, Divider } from '@/components/card';
import { Chip, ChipRow } from '@/components/chip';
import { FieldError } from '@/components/field';
import { IconTile } from '@/components/icon';
import { PlacePicker } from '@/components/place-picker';
import { PlaceRow } from '@/components/place-row';
import { Sheet } from '@/components/sheet';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { useDayName } from '@/src/hooks/use-day-name';
import type { SearchForm } from '@/src/hooks/use-search-form';
import { useToday } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';
import type { Journey } from '@/src/store/recent-store';

/** The time only ranks, so the hour is precise enough. */
const HOURS = Array.from({ length: 18 }, (_, index) => `${String(index + 5).padStart(2, '0')}:00`);

function Pickers({ form: { journey, change, picking, pick } }: { form: SearchForm }): ReactElement | null {
  const { t, format } = useI18n();
  const today = useToday();
  const close = (): void => pick();
  const choose = (changes: Partial<Journey>): void => {
    close();
    change(changes);
  };
  if (!picking) return null;
  if (picking === 'date') {
    return (
      <Sheet open title={t('search.dateQuestion')} onClose={close}>
        <Calendar value={journey.date} min={today} onChange={(date) => choose({ date })} />
      </Sheet>
    );
  }
  if (picking === 'time') {
    return (
      <Sheet open title={t('search.timeQuestion')} onClose={close}>
        <Text tone="muted">{t('search.timeHint')}</Text>
        <ChipRow>
          {[undefined, ...HOURS].map((time) => (
            <Chip
              key={time ?? 'any'}
              role="radio"
              label={time ? format.time(time) : t('search.anyTime')}
              selected={journey.time === time}
              className={time ? 'grow basis-[30%] px-0' : 'w-full'}
              onPress={() => choose({ time })}
            />
          ))}
        </ChipRow>
      </Sheet>
    );
  }
  return (
    <PlacePicker
      title={t(`search.place.questions.${picking}`)}
      offerPosition={picking === 'from'}
      onChoose={(placeId) => change({ [picking]: placeId })}
      onClose={close}
    />
  );
}

export function SearchCard({ form }: { form: SearchForm }): ReactElement {
  const { t, format } = useI18n();
  const nameDay = useDayName();
  const { journey, change, pick } = form;
  return (
    <Card className="gap-0 rounded-3xl border-0 pt-2">
      <View className="justify-center pr-12">
        <PlaceRow kind="from" placeId={journey.from} onPress={() => pick('from')} />
        <Divider className="ml-12" />
        <PlaceRow kind="to" placeId={journey.to} onPress={() => pick('to')} />
        <IconButton
          icon={ArrowUpDown}
          label={t('search.swap')}
          tone="green"
          className="absolute right-0 border border-line"
          onPress={() => change({ from: journey.to, to: journey.from })}
        />
      </View>
      <FieldError message={form.isCircular ? t('search.samePlace') : undefined} />
      <Divider />
      <View className="flex-row flex-wrap gap-x-2">
        <ValueRow
          icon={CalendarDays}
          tone="blue"
          label={t('search.date')}
          value={nameDay(journey.date)}
          className="grow"
          onPress={() => pick('date')}
        />
        <ValueRow
          icon={Clock}
          tone="blue"
          label={t('search.time')}
          value={journey.time && format.time(journey.time)}
          placeholder={t('search.anyTime')}
          className="grow"
          onPress={() => pick('time')}
        />
      </View>
      <Divider />
      <View className="flex-row items-center gap-3 pb-3 pt-2">
        <IconTile icon={Users} tone="purple" size={36} round />
        <View className="flex-1">
          <Stepper
            label={t('search.seats')}
            value={journey.seats}
            min={1}
            max={MAX_SEATS}
            onChange={(seats) => change({ seats })}
          />
        </View>
      </View>
      <Button label={t('search.submit')} icon={Search} onPress={() => form.search()} />
      <Pickers form={form} />
    </Card>
  );
}
