// A time of day chosen with the phone's own picker.
import DateTimePicker from '@react-native-community/datetimepicker';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useI18n } from '@/src/i18n/i18n';
import { timeOf, toPhoneTime } from '@/src/utils/calendar';
import { Button } from './button';
import { PickerField, type FieldProps } from './field';
import { Sheet } from './sheet';

/** The picker wants a whole date. On this one no clock changes. */
const toPickerDate = (time: string): Date => new Date(`2023-01-15T${time}:00`);
const fromPickerDate = (date: Date): string => timeOf(toPhoneTime(date));

export interface TimeFieldProps extends FieldProps {
  /** HH:mm. */
  value?: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const { t, format, language } = useI18n();
  const [draft, setDraft] = useState<string>();
  const close = (): void => setDraft(undefined);
  const choose = (time: string): void => {
    close();
    onChange(time);
  };
  return (
    <>
      <PickerField
        {...field}
        icon={Clock}
        value={value ? format.time(value) : undefined}
        placeholder={t('common.chooseTime')}
        onPress={() => setDraft(value || '08:00')}
      />
      {draft !== undefined && Platform.OS === 'android' && (
        <DateTimePicker
          mode="time"
          is24Hour={language === 'fr'}
          value={toPickerDate(draft)}
          onDismiss={close}
          onValueChange={(_event, date) => choose(fromPickerDate(date))}
        />
      )}
      {draft !== undefined && Platform.OS === 'ios' && (
        <Sheet
          open
          title={field.label}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            mode="time"
            display="spinner"
            locale={`${language}-CA`}
            style={{ alignSelf: 'center' }}
            value={toPickerDate(draft)}
            onValueChange={(_event, date) => setDraft(fromPickerDate(date))}
          />
        </Sheet>
      )}
    </>
  );
}
