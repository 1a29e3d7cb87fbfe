// The date and time of a trip, and its weekly repeat.
import { MAX_DAYS_AHEAD, type Repeat } from '@carpool/domain/contracts/trip-contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { SwitchRow } from '@/components/choice';
import { DateField } from '@/components/date-field';
import { Field } from '@/components/field';
import { TimeField } from '@/components/time-field';
import { Text } from '@/components/text';
import { usePlace } from '@/src/hooks/use-places';
import { useToday } from '@/src/hooks/use-terms';
import type { TripForm } from '@/src/hooks/use-trip-form';
import { useI18n } from '@/src/i18n/i18n';
import { shiftDate } from '@/src/utils/calendar';
import { toggleItem } from '@/src/utils/toggle';
import { countDepartures, suggestRepeat } from '@/src/utils/trip-form';

/** Publishing something new, editing one trip, or editing a series. */
export type Purpose = 'publish' | 'trip' | 'series';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface RepeatFieldsProps {
  form: TripForm;
  repeat: Repeat;
  lastDate: string;
  isNew: boolean;
}

function RepeatFields({ form: { draft, change, errors }, repeat, lastDate, isNew }: RepeatFieldsProps): ReactElement {
  const { t, format } = useI18n();
  const count = countDepartures(draft.date, repeat);
  return (
    <>
      <Field label={t('publish.fields.repeat')} error={errors.repeat}>
        <View className="flex-row flex-wrap gap-0.5">
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              label={format.weekday(weekday)}
              aria-label={format.weekday(weekday, 'long')}
              selected={repeat.weekdays.includes(weekday)}
              className="px-0"
              onPress={() => change({ repeat: { ...repeat, weekdays: toggleItem(repeat.weekdays, weekday) } })}
            />
          ))}
        </View>
      </Field>
      <DateField
        label={t('publish.repeat.until')}
        hint={isNew ? t('publish.repeat.count', { count }) : undefined}
        value={repeat.until}
        min={draft.date}
        max={lastDate}
        onChange={(until) => change({ repeat: { ...repeat, until } })}
      />
    </>
  );
}

export function WhenCard({ form, purpose }: { form: TripForm; purpose: Purpose }): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const { draft, change, errors } = form;
  const origin = usePlace(draft.originId);
  const lastDate = shiftDate(today, MAX_DAYS_AHEAD - 1);
  return (
    <Card
      title={t('publish.when')}
      action={
        origin && (
          <Text variant="small" tone="muted" className="shrink text-right">
            {t('publish.localTime', { city: origin.city })}
          </Text>
        )
      }
    >
      <View className="flex-row flex-wrap gap-3">
        {purpose !== 'series' && (
          <DateField
            label={t(draft.repeat ? 'publish.repeat.from' : 'publish.fields.date')}
            value={draft.date}
            min={today}
            max={lastDate}
            error={errors.date}
            className="grow basis-40"
            onChange={(date) => change({ date })}
          />
        )}
        <TimeField
          label={t('publish.fields.time')}
          value={draft.time}
          error={errors.time}
          className="grow basis-36"
          onChange={(time) => change({ time })}
        />
      </View>
      {purpose === 'publish' && (
        <SwitchRow
          label={t('publish.repeat.weekly')}
          value={draft.repeat !== null}
          onChange={(repeats) => change({ repeat: repeats ? suggestRepeat(draft.date) : null })}
        />
      )}
      {draft.repeat && (
        <RepeatFields form={form} repeat={draft.repeat} lastDate={lastDate} isNew={purpose === 'publish'} />
      )}
    </Card>
  );
}
